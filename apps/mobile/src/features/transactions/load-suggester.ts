import { circumstancesOf } from '@mileage/core/categorize/built-in';
import { type Confirmation, createSuggester } from '@mileage/core/categorize/suggest';
import type { Id } from '@mileage/core/id';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../../db/store';

/** About a year of a busy owner's entries. It bounds the work however large the books grow. */
const REMEMBERED_CONFIRMATIONS = 2000;
const REMEMBERED_PAYOUTS = 1000;

async function latestConfirmations(reader: Reader, businessId: Id): Promise<Confirmation[]> {
  type Stored = Omit<Confirmation, 'isBusiness' | 'splits'>;
  const rows = await reader.sql<Stored & { isBusiness: number; splits: string | null }>(
    ['transactions'],
    `select merchant, amountCents, categoryKey, isBusiness, splits from transactions
     where businessId = ? and deletedAt is null and status = 'confirmed'
       and source != 'payment' and (source != 'manual' or importId is null)
     order by date desc limit ?`,
    [businessId, REMEMBERED_CONFIRMATIONS],
  );
  return rows.map((row) => ({
    ...row,
    isBusiness: row.isBusiness === 1,
    splits: row.splits ? (JSON.parse(row.splits) as Confirmation['splits']) : null,
  }));
}

/** A suggester that knows this business's rules, habits and accounts. */
export async function loadSuggester(reader: Reader, businessId: Id) {
  const ofBusiness = Q.where('businessId', businessId);
  const [rules, confirmed, accounts, payouts] = await Promise.all([
    reader.list('categoryRules', ofBusiness),
    latestConfirmations(reader, businessId),
    reader.list('accounts', ofBusiness),
    reader.list('payouts', Q.sortBy('date', Q.desc), Q.take(REMEMBERED_PAYOUTS)),
  ]);
  return createSuggester({ rules, confirmed, payouts, ...circumstancesOf(accounts) });
}
