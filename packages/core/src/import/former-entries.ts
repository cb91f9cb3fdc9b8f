import { groupBy, partition, remove } from 'es-toolkit';
import type { Id } from '../id';
import { type Cents, magnitude } from '../money';

export type Entry = { id: Id } & ({ amountCents: Cents } | { meters: number });

const sizeOf = (entry: Entry) => ('meters' in entry ? entry.meters : magnitude(entry.amountCents));

function coveredBy(former: Entry[], drafts: Entry[]) {
  const left = [...drafts];
  const same = former.flatMap((entry) => {
    const equal = left.filter((draft) => sizeOf(draft) === sizeOf(entry));
    const twin = equal.find((draft) => draft.id === entry.id) ?? equal[0];
    return remove(left, (draft) => draft === twin);
  });
  // A figure that none of them has, such as their total, stands for them all.
  const differs = same.length < former.length;
  return { covered: differs ? drafts : same, differs };
}

/**
 * Finds the drafts whose money or distance is in the books already. `held` gives, by line of the
 * file, the entries that were made of it when it was read another way.
 */
export function pairWithFormer<Row extends { line: number }>(
  rows: Row[],
  draft: (row: Row) => Entry[],
  held: ReadonlyMap<number, Entry[]>,
) {
  const [reread, others] = partition(rows, ({ line }) => held.has(line));
  // With its sign reversed, a refund has the id of its purchase.
  const taken = new Set(held.size > 0 ? others.flatMap(draft).map(({ id }) => id) : []);
  const lines = Object.entries(groupBy(reread, ({ line }) => line)).map(([line, own]) => {
    const former = held.get(Number(line))?.filter(({ id }) => !taken.has(id)) ?? [];
    return { former, ...coveredBy(former, own.flatMap(draft)) };
  });
  return {
    covered: new Set(lines.flatMap(({ covered }) => covered)),
    ids: lines.flatMap(({ former }) => former.map(({ id }) => id)),
    differingCount: lines.filter(({ differs }) => differs).length,
  };
}
