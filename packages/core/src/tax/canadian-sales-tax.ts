import type { Day } from '../day';
import { type Cents, cents, magnitude, percentOf } from '../money';
import type { Transaction } from '../records/transaction';

const GST = { name: 'gst', gst: 5, qst: 0 } as const;
const GST_AND_QST = { name: 'gst-and-qst', gst: 5, qst: 9.975 } as const;
const HST_13 = { name: 'hst', gst: 13, qst: 0 } as const;
const HST_14 = { name: 'hst', gst: 14, qst: 0 } as const;
const HST_15 = { name: 'hst', gst: 15, qst: 0 } as const;
export const NO_TAX = { name: 'none', gst: 0, qst: 0 } as const;

/** In percent of the price before tax. A provincial sales tax is never recovered, so none is here. */
export const CANADIAN_SALES_TAXES = [GST, GST_AND_QST, HST_13, HST_14, HST_15, NO_TAX] as const;
export type CanadianSalesTax = (typeof CANADIAN_SALES_TAXES)[number];

const BY_PROVINCE: Record<string, CanadianSalesTax> = {
  NB: HST_15,
  NL: HST_15,
  NS: HST_14,
  ON: HST_13,
  PE: HST_15,
  QC: GST_AND_QST,
};

export const salesTaxIn = (province: string | null, day: Day) =>
  province === 'NS' && day < '2025-04-01' ? HST_15 : (BY_PROVINCE[province ?? ''] ?? GST);

export type TaxAmounts = Pick<Transaction, 'gstCents' | 'qstCents'>;

/** The taxes as an invoice for this total shows them: each is rounded from the price before tax. */
export function taxesWithin(total: Cents, { gst, qst }: CanadianSalesTax): TaxAmounts {
  const price = cents(Math.round((magnitude(total) * 100) / (100 + gst + qst)));
  return { gstCents: percentOf(price, gst), qstCents: percentOf(price, qst) };
}

/** The rate that gives exactly these taxes, if the whole amount was taxed alike. */
export const rateBehind = (total: Cents, { gstCents, qstCents }: TaxAmounts) =>
  gstCents + qstCents === 0
    ? NO_TAX
    : CANADIAN_SALES_TAXES.find((rate) => {
        const within = taxesWithin(total, rate);
        return within.gstCents === gstCents && within.qstCents === qstCents;
      });
