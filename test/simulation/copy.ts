import { sortBy } from 'es-toolkit';
import type { Copy } from './model/model';

export const MODELLED_TABLES = ['businesses', 'trips', 'transactions'] as const;

/** The names of businesses, payments and the second of two identical lines, by id. */
export type Names = Map<string, string>;

/** Not its id, which the product chooses: a record that doubled would have a second one. */
function nameOf(row, names: Names): string {
  if (row.paymentId) return `${names.get(row.paymentId)} ${row.categoryKey}`;
  return names.get(row.id) ?? row.name ?? row.startLabel ?? row.descriptor ?? row.merchant;
}

/** The product's records as the model reads them. Each also keeps its `row`, for steps to act on. */
export function toCopy(rowsByTable, names: Names): Copy {
  const copy: Copy = new Map();
  for (const table of MODELLED_TABLES) {
    for (const row of sortBy(rowsByTable[table], [(each) => nameOf(each, names), 'id'])) {
      let name = nameOf(row, names);
      // It keeps that name on a phone that gets it a page before the first.
      while (copy.has(name)) names.set(row.id, (name += ' again'));
      const isDeleted = row.deletedAt !== null;
      const place =
        table === 'businesses' ? { isErased: isDeleted } : { business: names.get(row.businessId) };
      copy.set(name, { ...row, ...place, isDeleted, name, table, row });
    }
  }
  return copy;
}
