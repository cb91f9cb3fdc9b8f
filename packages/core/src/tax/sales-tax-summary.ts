import { groupBy } from 'es-toolkit';
import { isSale } from '../books/category-role';
import {
  CATCH_ALL,
  directionOf,
  type LedgerEntry,
  type Posting,
  postingsOf,
  recoversTax,
  type TaxStanding,
} from '../books/ledger';
import { cents, type Cents, negate, sumAmounts, sumCents } from '../money';
import type { TaxAmounts } from './canadian-sales-tax';
import { isProrated, isVehicleCost } from './treatment';

/** Only a part of the tax on meals, a vehicle and a home can be claimed, so each stands apart. */
const TAX_SOURCES = ['sales', 'purchases', 'meals', 'vehicle', 'home'] as const;
export type TaxSource = (typeof TAX_SOURCES)[number];

type TaxedPosting = Posting & { entry: LedgerEntry };

export const taxedPostings = (entries: readonly LedgerEntry[], business: TaxStanding) =>
  entries
    .filter(({ date }) => recoversTax(business, date))
    .flatMap((entry) => postingsOf(entry, business).map((posting) => ({ ...posting, entry })));

function sourceOf({
  categoryKey: key,
  entry,
}: TaxedPosting): TaxSource | 'taken-out' | 'remittance' {
  if (key === 'sales-tax') {
    const unnamed = CATCH_ALL[directionOf(entry.amountCents)];
    const isOfSale = entry.splits?.some((part) => isSale(part.categoryKey ?? unnamed));
    return isOfSale ? 'taken-out' : 'remittance';
  }
  if (isSale(key)) return 'sales';
  if (key === 'meals' || key === 'entertainment') return 'meals';
  if (isProrated(entry, key)) return 'purchases';
  if (key === 'home-office') return 'home';
  return isVehicleCost(key) ? 'vehicle' : 'purchases';
}

/** A posting's recoverable tax, shared between the two taxes as on its entry. */
export function recoveredTaxes({ entry, recoverableTaxCents: both }: TaxedPosting): TaxAmounts {
  const gst = both && Math.round((both * entry.gstCents) / (entry.gstCents + entry.qstCents));
  return { gstCents: cents(gst), qstCents: cents(both - gst) };
}

/** What a registrant's return starts from. Each figure is positive unless refunds outweigh it. */
export interface SalesTaxSummary {
  incomeCents: Cents;
  /** The part of the income that shows no tax: exports, or sales that have yet to be marked. */
  untaxedCents: Cents;
  /** QST is among them only if there is any. */
  taxes: (keyof TaxAmounts)[];
  lines: (TaxAmounts & { source: TaxSource })[];
  /** Collected as a sale's own part under sales tax, which is how PST is booked. */
  takenOutCents: Cents;
  remittedCents: Cents;
}

export function salesTaxSummary(postings: readonly TaxedPosting[]): SalesTaxSummary {
  const bySource: Partial<Record<string, TaxedPosting[]>> = groupBy(postings, sourceOf);
  const from = (source: ReturnType<typeof sourceOf>) => bySource[source] ?? [];
  const lines = TAX_SOURCES.map((source) => {
    const taxes = from(source).map(recoveredTaxes);
    const total = (tax: keyof TaxAmounts) =>
      sumCents(taxes.map((each) => (source === 'sales' ? each[tax] : negate(each[tax]))));
    return { source, gstCents: total('gstCents'), qstCents: total('qstCents') };
  });
  return {
    incomeCents: sumAmounts(from('sales')),
    untaxedCents: sumAmounts(from('sales').filter((sale) => sale.recoverableTaxCents === 0)),
    taxes: lines.some(({ qstCents }) => qstCents) ? ['gstCents', 'qstCents'] : ['gstCents'],
    lines: lines.filter(
      ({ source, gstCents, qstCents }) => source === 'sales' || gstCents || qstCents,
    ),
    takenOutCents: sumAmounts(from('taken-out')),
    remittedCents: negate(sumAmounts(from('remittance'))),
  };
}
