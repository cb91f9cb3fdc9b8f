import { groupBy, omit, sortBy } from 'es-toolkit';
import { sharingOf, taxedAmount } from '../books/sharing';
import type { Day } from '../day';
import { cents, type Cents, magnitude, sumAmounts, sumCents } from '../money';
import { printedTaxes } from '../receipts/entry';
import type { Reading } from '../receipts/reading';
import type { Business } from '../records/business';
import { update } from '../records/changes';
import type { Receipt } from '../records/receipt';
import type { Transaction } from '../records/transaction';
import {
  type CanadianSalesTax,
  NO_TAX,
  rateBehind,
  salesTaxIn,
  type TaxAmounts,
  taxesWithin,
} from '../tax/canadian-sales-tax';
import type { CategoryKey } from '../tax/categories';
import { waive } from './waive';

const SALES: CategoryKey[] = ['sales', 'customer-refunds'];

const USUALLY_TAXED: CategoryKey[] = [
  'entertainment',
  'equipment',
  'equipment-fuel',
  'equipment-rental',
  'materials',
  'meals',
  'office',
  'phone-internet',
  'professional-fees',
  'repairs',
  'shipping',
  'supplies',
  'utilities',
  'vehicle-fuel',
  'vehicle-lease',
  'vehicle-maintenance',
];

/** Often exempt, or bought abroad or from a small supplier. */
const SOMETIMES_TAXED: CategoryKey[] = [
  'advertising',
  'bad-debts',
  'contract-labor',
  'education',
  'home-office',
  'memberships',
  'other-expenses',
  'parking-tolls',
  'processing-fees',
  'rent',
  'software',
  'travel',
];

/** Where an entry with no tax is questioned. Insurance, interest, wages and the like bear none. */
export const TAXABLE = { sales: SALES, purchases: [...USUALLY_TAXED, ...SOMETIMES_TAXED] };
export type TaxSide = keyof typeof TAXABLE;

const SUGGESTED = new Set<CategoryKey | null>([...SALES, ...USUALLY_TAXED]);

/** A merchant's latest entry whose tax, or lack of it, is settled. */
export type Precedent = TaxAmounts & Pick<Transaction, 'merchant' | 'amountCents' | 'date'>;

/** A rate, or the taxes that the entry's own receipt shows. */
export type TaxAnswer = CanadianSalesTax | ({ name: 'printed' } & TaxAmounts);

/** Entries that one answer settles. */
export interface TaxGroup {
  id: string;
  entries: [Transaction, ...Transaction[]];
  totalCents: Cents;
  suggestion: TaxAnswer | null;
}

const nameOf = ({ merchant }: Precedent) => merchant?.toLowerCase();

/** If that was the province's own rate, it follows any change in it. */
function rateAsBefore(precedent: Precedent, region: Business['region'], day: Day) {
  const rate = rateBehind(precedent.amountCents, precedent);
  return rate === salesTaxIn(region, precedent.date) ? salesTaxIn(region, day) : rate;
}

function suggestionFor(entry: Transaction, { region }: Business, precedent?: Precedent) {
  if (entry.original) return NO_TAX;
  const parts = (entry.splits ?? [entry]).filter((part) => part.isBusiness);
  const isUsual = parts.every((part) => SUGGESTED.has(part.categoryKey));
  const before = precedent && rateAsBefore(precedent, region, entry.date);
  if (before && (isUsual || parts.length === 1)) return before;
  return isUsual && region ? salesTaxIn(region, entry.date) : null;
}

function printedOn(reading: Reading | null | undefined, business: Business): TaxAnswer | null {
  if (reading?.currency !== 'CAD' || reading.doubtful.includes('taxes')) return null;
  const { gstCents, qstCents } = printedTaxes(reading, business);
  return gstCents + qstCents > 0 ? { name: 'printed', gstCents, qstCents } : null;
}

interface Evidence {
  business: Business;
  precedents: Precedent[];
  receipts: Receipt[];
}

/** Gathers entries by merchant and category, the largest totals first. */
export function taxGroups(entries: Transaction[], { business, precedents, receipts }: Evidence) {
  const settled = new Map(precedents.map((precedent) => [nameOf(precedent), precedent]));
  const readings = new Map(receipts.map(({ id, extracted }) => [id, extracted]));
  const suggest = (entry: Transaction) =>
    printedOn(entry.receiptId ? readings.get(entry.receiptId) : null, business) ??
    suggestionFor(entry, business, settled.get(nameOf(entry)));
  const alike = groupBy(entries, (entry) =>
    JSON.stringify([nameOf(entry) ?? entry.id, entry.categoryKey, suggest(entry)]),
  );
  const groups = Object.values(alike).flatMap(([first, ...others]): TaxGroup[] => {
    if (!first) return [];
    const totalCents = sumAmounts([first, ...others]);
    return [{ id: first.id, entries: [first, ...others], totalCents, suggestion: suggest(first) }];
  });
  return sortBy(groups, [(group) => -Math.abs(group.totalCents)]);
}

const taxesFor = (entry: Transaction, answer: TaxAnswer): TaxAmounts =>
  answer.name === 'printed'
    ? omit(answer, ['name'])
    : taxesWithin(taxedAmount(magnitude(entry.amountCents), sharingOf(entry).parts), answer);

/** The tax that an answer would mark, less that of any refunds. */
export function taxOfGroup({ entries }: TaxGroup, tax: TaxAnswer) {
  const signed = entries.map((entry) => {
    const { gstCents, qstCents } = taxesFor(entry, tax);
    return cents(Math.sign(entry.amountCents) * (gstCents + qstCents));
  });
  return magnitude(sumCents(signed));
}

/** Marks the tax within each amount. The amounts themselves stay. */
export const settleTax = ({ entries }: TaxGroup, tax: TaxAnswer) =>
  entries.map((entry) =>
    tax === NO_TAX ? waive('tax', entry) : update('transactions', entry.id, taxesFor(entry, tax)),
  );
