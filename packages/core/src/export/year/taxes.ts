import { isUntaxed } from '../../books/sharing';
import { type Cents, cents, ZERO } from '../../money';
import { recoveredTaxes } from '../../tax/sales-tax-summary';
import type { PostedRow } from './year-records';

/** Signed like the amount. */
interface RowTaxes {
  /** What a registrant collected or can claim back. It lies outside the amount. */
  gstCents: Cents;
  qstCents: Cents;
  /** Tax that is never recovered, and so stays within the amount. */
  includedCents: Cents;
}

const UNTAXED: RowTaxes = { gstCents: ZERO, qstCents: ZERO, includedCents: ZERO };

/** How much of its entry a row stands for, from 0 to 1. */
export const shareOf = ({ entry, amountCents, recoverableTaxCents }: PostedRow) =>
  entry.amountCents === 0 ? 1 : (amountCents + recoverableTaxCents) / entry.amountCents;

/** The row's share of each tax printed on its entry. */
export function taxesOf(row: PostedRow): RowTaxes {
  const { gstCents, qstCents, otherTaxCents, amountCents } = row.entry;
  const printed = Math.min(gstCents + qstCents + otherTaxCents, Math.abs(amountCents));
  if (printed === 0) return UNTAXED;
  const recovered = recoveredTaxes(row);
  const holdsGst = row.recoverableTaxCents === 0 && !isUntaxed(row);
  const included = Math.round((holdsGst ? printed : otherTaxCents) * shareOf(row));
  return {
    gstCents: recovered.gstCents,
    qstCents: recovered.qstCents,
    includedCents: cents(Math.sign(amountCents) * included),
  };
}
