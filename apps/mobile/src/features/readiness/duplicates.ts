import { addDays, monthsOf, yearPeriod } from '@mileage/core/day';
import type { Progress } from '@mileage/core/progress';
import { MATCH_WINDOW_DAYS } from '@mileage/core/matching/find-matches';
import { likelyDuplicates } from '@mileage/core/readiness/duplicates';
import type { Transaction } from '@mileage/core/records/transaction';
import { Q } from '@nozbe/watermelondb';
import { uniqBy } from 'es-toolkit';
import { type BulkRead, jsonRow, readInBulk } from '../../db/read-in-bulk';
import type { Reader } from '../../db/store';
import type { BooksYear } from './queries';

/** Only entries with an equal amount nearby, outside their own statement, reach the matcher. */
const SUSPECTS: BulkRead<Transaction, Transaction> = {
  table: 'transactions',
  where: `status = 'confirmed' and exists (
    select 1 from transactions as other indexed by transactions_by_amount
    where other.businessId = transactions.businessId and other.amountCents = transactions.amountCents
      and other.deletedAt is null and other.status = 'confirmed' and other.rowid <> transactions.rowid
      and other.date between date(transactions.date, '-${MATCH_WINDOW_DAYS} days')
        and date(transactions.date, '+${MATCH_WINDOW_DAYS} days')
      and not (other.source in ('import', 'bank', 'payment') and other.source = transactions.source
        and other.importId is transactions.importId))`,
  pack: jsonRow('transactions'),
  unpack: (entry) => entry,
};

export async function findLikelyDuplicates(
  reader: Reader,
  { business, year }: BooksYear,
  progress: Progress,
) {
  const { from, to } = yearPeriod(year);
  const period = { from: addDays(from, -MATCH_WINDOW_DAYS), to: addDays(to, MATCH_WINDOW_DAYS) };
  const suspects: Transaction[][] = [];
  // A month at a time, so that a screen's reads and writes can go in between.
  for (const month of monthsOf(period))
    suspects.push(await readInBulk(reader, SUSPECTS, business.id, month, progress));
  const entries = uniqBy(suspects.flat(), ({ id }) => id);
  const dismissals = await reader.list('matchDismissals', Q.where('businessId', business.id));
  const dismissedIds = new Set(dismissals.map(({ id }) => id));
  return likelyDuplicates({ business, year, entries, dismissedIds }, progress);
}
