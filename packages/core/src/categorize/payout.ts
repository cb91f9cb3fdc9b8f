import { derivedId, type Id } from '../id';
import { type Cents, cents, negate } from '../money';
import { type Change, update, upsert } from '../records/changes';
import type { Transaction } from '../records/transaction';
import type { CategoryKey } from '../tax/categories';

const idBehind = (payoutId: Id, key: CategoryKey) => derivedId('transactions', payoutId, key);

/** The entries that `grossUpPayout` would have made. They go when the payout's import is undone. */
export const idsBehindPayout = (payoutId: Id) => [
  idBehind(payoutId, 'sales'),
  idBehind(payoutId, 'processing-fees'),
];

/**
 * Books the gross sales and the fee behind a processor's payout, as tax forms want them. The bank's
 * line keeps its amount and becomes a transfer.
 */
export function grossUpPayout(payout: Transaction, feeCents: Cents): Change[] {
  const { id, businessId, date, merchant, amountCents } = payout;
  const behind = (categoryKey: CategoryKey, amount: Cents) =>
    upsert('transactions', {
      id: idBehind(id, categoryKey),
      businessId,
      date,
      merchant,
      categoryKey,
      amountCents: amount,
      status: 'confirmed',
      source: 'manual',
    });
  return [
    update('transactions', id, { categoryKey: 'transfer', splits: null, status: 'confirmed' }),
    behind('sales', cents(amountCents + feeCents)),
    behind('processing-fees', negate(feeCents)),
  ];
}
