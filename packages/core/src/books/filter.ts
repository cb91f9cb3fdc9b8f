import { isUndefined, mapValues, omitBy } from 'es-toolkit';
import { z } from 'zod';
import { Day, type Period } from '../day';
import { Id } from '../id';
import { sumCents } from '../money';
import { Name } from '../records/fields';
import { Transaction } from '../records/transaction';
import { CATEGORY_KEYS, CategoryKey, categoryKind } from '../tax/categories';
import {
  CATCH_ALL,
  type LedgerEntry,
  type TaxStanding,
  type Totals,
  totalsOf,
  totalsOfCategories,
} from './ledger';

export const MAX_IDS = 500;

/** A link can hold anything, so a criterion that makes no sense is left out. */
const criterion = <Schema extends z.ZodType>(schema: Schema) => schema.optional().catch(undefined);

/** Which of a business's entries to show. It is read from, and written as, a link's parameters. */
export const EntryFilter = z.object({
  from: criterion(Day),
  to: criterion(Day),
  category: criterion(CategoryKey.or(z.literal('none'))),
  kind: criterion(z.enum(['income', 'expense', 'outside'])),
  status: criterion(Transaction.shape.status),
  use: criterion(z.enum(['business', 'personal'])),
  merchant: criterion(Name),
  accountId: criterion(Id),
  ids: criterion(
    z
      .string()
      .transform((list) => list.split(','))
      .pipe(z.array(Id).max(MAX_IDS)),
  ),
  search: criterion(z.string()),
});
export type EntryFilter = Partial<z.infer<typeof EntryFilter>>;

export const filterParams = (filter: EntryFilter) => mapValues(omitBy(filter, isUndefined), String);

/** The categories that the filter is about, or null if it takes them all. */
export function categoriesOf({ category, kind }: EntryFilter): CategoryKey[] | null {
  if (!category && !kind) return null;
  const named = category === 'none' ? Object.values(CATCH_ALL) : category && [category];
  return (named ?? CATEGORY_KEYS).filter((key) => !kind || categoryKind(key) === kind);
}

/** A split entry is listed if any part matches, but only the matching parts are totalled. */
export function matchingTotals({ byCategory }: Totals, filter: EntryFilter): Totals {
  const wanted = filter.use === 'personal' ? [] : (categoriesOf(filter) ?? CATEGORY_KEYS);
  return totalsOfCategories(new Map([...byCategory].filter(([key]) => wanted.includes(key))));
}

/** Whether the filter tells apart entries of one category on one day. */
export const singlesOutEntries = ({ merchant, accountId, ids, search }: EntryFilter) =>
  [merchant, accountId, ids, search].some(Boolean);

/** Whether the filter leaves out part of what makes up its period's profit. */
export const isNarrowed = (filter: EntryFilter) =>
  categoriesOf(filter) !== null || singlesOutEntries(filter);

/** The profit or, for a filter on what lies outside profit, the money that moved. */
export function leadingTotal({ profitCents, byCategory }: Totals, filter: EntryFilter) {
  const isOutside = categoriesOf(filter)?.every((key) => categoryKind(key) === 'outside');
  return isOutside ? sumCents(byCategory.values()) : profitCents;
}

/** What an entry adds to that total, if only a part: the rest is personal, tax or another category's. */
export function countedPartOf(entry: LedgerEntry, business: TaxStanding, filter: EntryFilter) {
  const counted = leadingTotal(matchingTotals(totalsOf([entry], business), filter), filter);
  return counted === 0 || counted === entry.amountCents ? null : counted;
}

/** The filter, limited to the days that it shares with a period. */
export const within = (filter: EntryFilter, { from, to }: Period): EntryFilter => ({
  ...filter,
  from: filter.from && filter.from > from ? filter.from : from,
  to: filter.to && filter.to < to ? filter.to : to,
});
