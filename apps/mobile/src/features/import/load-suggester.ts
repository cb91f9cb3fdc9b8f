import { type Confirmation, createSuggester } from '@mileage/core/categorize/suggest';
import { processorIn } from '@mileage/core/categorize/wording';
import type { Id } from '@mileage/core/id';
import { fold } from '@mileage/core/words';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../../db/store';

/** About a year of a busy owner's entries. It bounds the work however large the books grow. */
const REMEMBERED_CONFIRMATIONS = 2000;

/** The processor behind the payments that the app takes and books itself. */
const OWN_PROCESSOR = 'Stripe';

async function latestConfirmations(reader: Reader, businessId: Id): Promise<Confirmation[]> {
  const rows = await reader.sql<Omit<Confirmation, 'isBusiness'> & { isBusiness: number }>(
    ['transactions'],
    `select merchant, amountCents, categoryKey, isBusiness from transactions
     where businessId = ? and deletedAt is null and status = 'confirmed'
       and splits is null and source != 'payment' and (source != 'manual' or importId is null)
     order by date desc limit ?`,
    [businessId, REMEMBERED_CONFIRMATIONS],
  );
  return rows.map((row) => ({ ...row, isBusiness: row.isBusiness === 1 }));
}

/** A suggester that knows this business's rules, habits and accounts. */
export async function loadSuggester(reader: Reader, businessId: Id) {
  const ofBusiness = Q.where('businessId', businessId);
  const [rules, confirmed, accounts, payments] = await Promise.all([
    reader.list('categoryRules', ofBusiness),
    latestConfirmations(reader, businessId),
    reader.list('accounts', ofBusiness),
    reader.list('payments', ofBusiness, Q.where('status', 'succeeded'), Q.take(1)),
  ]);
  return createSuggester({
    rules,
    confirmed,
    cardAccountIds: accounts.filter(({ kind }) => kind === 'card').map(({ id }) => id),
    bookedProcessors: [
      ...accounts.flatMap(({ name }) => processorIn(fold(name)) ?? []),
      ...payments.map(() => OWN_PROCESSOR),
    ],
  });
}
