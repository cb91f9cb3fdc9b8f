import type { Language } from '../language';
import { categoriesByName, CATEGORY_KEYS, type CategoryKey, categoryKind } from '../tax/categories';
import type { Direction, LedgerEntry } from './ledger';

const ROLES = ['income', 'expense', 'outside', 'refund'] as const;

/** What money in a category means, given the way it moved. Against the usual way, it is a refund. */
export type CategoryRole = (typeof ROLES)[number];

export function roleOf(key: CategoryKey, direction?: Direction): CategoryRole {
  const kind = categoryKind(key);
  const opposite = direction === 'in' ? 'expense' : 'income';
  return direction && kind === opposite ? 'refund' : kind;
}

/** Every category, with those that suit money moving this way first. */
export const categoriesFor = (language: Language, direction?: Direction) =>
  ROLES.flatMap((role) =>
    categoriesByName(language).filter((key) => roleOf(key, direction) === role),
  );

/** Tax on a sale is owed to someone else, so it leaves the income as a part of its own. */
export const isSale = (key: CategoryKey | null) => key !== null && categoryKind(key) === 'income';

export const SALE_KEYS = CATEGORY_KEYS.filter(isSale);

/** Whether all of an entry is personal, or only moves money. */
export const isOutsideProfit = (entry: LedgerEntry) =>
  (entry.splits ?? [entry]).every(
    ({ isBusiness, categoryKey }) =>
      !isBusiness || (categoryKey && categoryKind(categoryKey) === 'outside'),
  );
