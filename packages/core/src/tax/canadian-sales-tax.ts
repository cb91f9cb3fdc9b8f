import { cents } from '../money';
import { update } from '../records/changes';
import type { Transaction } from '../records/transaction';

/** In percent. The customer's province decides which applies, so the owner chooses. */
export const CANADIAN_SALES_TAXES = [
  { name: 'gst', gst: 5, qst: 0 },
  { name: 'gst-and-qst', gst: 5, qst: 9.975 },
  { name: 'hst', gst: 13, qst: 0 },
  { name: 'hst', gst: 14, qst: 0 },
  { name: 'hst', gst: 15, qst: 0 },
] as const;

export type CanadianSalesTax = (typeof CANADIAN_SALES_TAXES)[number];

/** Marks the tax within what a customer paid. The amount itself stays. */
export function includeTax({ id, amountCents }: Transaction, { gst, qst }: CanadianSalesTax) {
  const share = (percent: number) => cents(Math.round((amountCents * percent) / (100 + gst + qst)));
  return update('transactions', id, { gstCents: share(gst), qstCents: share(qst) });
}
