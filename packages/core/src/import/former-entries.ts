import { groupBy, partition, remove } from 'es-toolkit';
import { magnitude } from '../money';
import type { LineDraft } from './drafts';
import type { StatementRow } from './read-statement';

function coveredBy(former: LineDraft[], drafts: LineDraft[]): LineDraft[] {
  const left = [...drafts];
  const same = former.flatMap(({ id, amountCents }) => {
    const equal = left.filter((draft) => magnitude(draft.amountCents) === magnitude(amountCents));
    const twin = equal.find((draft) => draft.id === id) ?? equal[0];
    return remove(left, (draft) => draft === twin);
  });
  // A figure that none of them has, such as their total, stands for them all.
  return same.length < former.length ? drafts : same;
}

/**
 * Finds the drafts whose money is in the books already. `held` gives, by line of the file, the
 * entries that were made of it when it was read another way.
 */
export function pairWithFormer(
  rows: StatementRow[],
  draft: (row: StatementRow) => LineDraft[],
  held: ReadonlyMap<number, LineDraft[]>,
) {
  const [reread, others] = partition(rows, ({ line }) => held.has(line));
  // With its sign reversed, a refund has the id of its purchase.
  const taken = new Set(held.size > 0 ? others.flatMap(draft).map(({ id }) => id) : []);
  const lines = Object.entries(groupBy(reread, ({ line }) => line)).map(([line, own]) => ({
    former: held.get(Number(line))?.filter(({ id }) => !taken.has(id)) ?? [],
    drafts: own.flatMap(draft),
  }));
  return {
    covered: new Set(lines.flatMap(({ former, drafts }) => coveredBy(former, drafts))),
    ids: lines.flatMap(({ former }) => former.map(({ id }) => id)),
  };
}
