import type { Posting } from '../books/ledger';
import { monthPeriod, type Period, yearPeriod } from '../day';
import { type Cents, cents, negate, sumCents } from '../money';
import type { TaxAmounts } from './canadian-sales-tax';
import { type CategoryKey, categoryKind } from './categories';
import { isVehicleCost } from './treatment';

/** Only a part of the tax on meals, a vehicle and a home can be claimed, so each stands apart. */
const TAX_SOURCES = ['sales', 'purchases', 'meals', 'vehicle', 'home'] as const;
export type TaxSource = (typeof TAX_SOURCES)[number];

function sourceOf(key: CategoryKey): TaxSource | 'remittance' {
  if (key === 'sales-tax') return 'remittance';
  if (key === 'home-office') return 'home';
  if (key === 'meals' || key === 'entertainment') return 'meals';
  if (isVehicleCost(key)) return 'vehicle';
  return categoryKind(key) === 'income' ? 'sales' : 'purchases';
}

export type TaxedPosting = Posting & { entry: TaxAmounts };

/** A posting's recoverable tax, shared between the two taxes as on its entry. */
export function recoveredTaxes({ entry, recoverableTaxCents: both }: TaxedPosting): TaxAmounts {
  const gst = both && Math.round((both * entry.gstCents) / (entry.gstCents + entry.qstCents));
  return { gstCents: cents(gst), qstCents: cents(both - gst) };
}

/** What a registrant's return starts from. Each figure is positive unless refunds outweigh it. */
export interface SalesTaxSummary {
  incomeCents: Cents;
  lines: (TaxAmounts & { source: TaxSource })[];
  remittedCents: Cents;
}

export function salesTaxSummary(postings: readonly TaxedPosting[]): SalesTaxSummary {
  const from = (source: ReturnType<typeof sourceOf>) =>
    postings.filter(({ categoryKey }) => sourceOf(categoryKey) === source);
  const lines = TAX_SOURCES.map((source) => {
    const taxes = from(source).map(recoveredTaxes);
    const total = (tax: keyof TaxAmounts) =>
      sumCents(taxes.map((each) => (source === 'sales' ? each[tax] : negate(each[tax]))));
    return { source, gstCents: total('gstCents'), qstCents: total('qstCents') };
  });
  const remitted = from('remittance').flatMap((it) => [it.amountCents, it.recoverableTaxCents]);
  return {
    incomeCents: sumCents(from('sales').map(({ amountCents }) => amountCents)),
    lines: lines.filter(
      ({ source, gstCents, qstCents }) => source === 'sales' || gstCents || qstCents,
    ),
    remittedCents: negate(sumCents(remitted)),
  };
}

export function quartersOf(year: number): Period[] {
  const { from: newYear } = yearPeriod(year);
  return [0, 3, 6, 9].map((month) => ({
    from: monthPeriod(newYear, month).from,
    to: monthPeriod(newYear, month + 2).to,
  }));
}
