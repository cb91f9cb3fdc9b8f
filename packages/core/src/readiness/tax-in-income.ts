import { partsOf } from '../books/ledger';
import { cents, ZERO } from '../money';
import { update } from '../records/changes';
import type { Transaction } from '../records/transaction';

/** Turns the sales tax that a sale only notes into a part of its own, which is outside profit. */
export function takeOutTax(sale: Transaction) {
  const { id, amountCents, otherTaxCents } = sale;
  const tax = Math.min(otherTaxCents, Math.abs(amountCents));
  const rest = partsOf(sale, cents(Math.sign(amountCents) * tax))
    .map(({ categoryKey, isBusiness, ...part }) => ({
      categoryKey,
      isBusiness,
      weight: Math.abs(part.gross - part.tax),
    }))
    .filter(({ weight }) => weight > 0);
  const asTax = { categoryKey: 'sales-tax', isBusiness: true } as const;
  const booking =
    rest.length > 0 ? { splits: [...rest, { ...asTax, weight: tax }] } : { ...asTax, splits: null };
  return update('transactions', id, { ...booking, otherTaxCents: ZERO });
}
