import { circumstancesOf } from '@mileage/core/categorize/built-in';
import { createSuggester } from '@mileage/core/categorize/suggest';
import { addDays, type Day } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { orderBy } from 'es-toolkit';
import type { BooksReader } from './books';

/** Enough for a first suggestion. The review queue suggests again, from all that the phone holds. */
const REMEMBERED_DAYS = 60;

export async function loadSuggester(books: BooksReader, businessId: Id, to: Day) {
  const period = { from: addDays(to, -REMEMBERED_DAYS), to };
  const recent = await books.list('transactions', { businessId, period });
  const confirmed = recent.filter(
    ({ status, source }) => status === 'confirmed' && source !== 'payment',
  );
  return createSuggester({
    rules: await books.list('categoryRules', { businessId }),
    confirmed: orderBy(confirmed, ['date'], ['desc']),
    payouts: await books.list('payouts'),
    ...circumstancesOf(await books.list('accounts', { businessId })),
  });
}
