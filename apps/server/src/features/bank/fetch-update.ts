import type { BankFeed, FeedLine } from './bank-feed';

export interface FeedUpdate {
  /** Posted lines only, each as it stands after the last page. */
  lines: FeedLine[];
  removedIds: string[];
  cursor: string | null;
}

/** Nothing is kept from a run of pages that fails, so the next try starts at the same cursor. */
async function allChangesAfter(bank: BankFeed, accessToken: string, start: string | null) {
  const lines = new Map<string, FeedLine>();
  const removedIds = new Set<string>();
  let cursor = start;
  for (let hasMore = true; hasMore;) {
    const page = await bank.changesAfter(accessToken, cursor);
    for (const line of page.lines.filter(({ isPending }) => !isPending)) {
      lines.set(line.id, line);
      removedIds.delete(line.id);
    }
    for (const id of page.removedIds) {
      lines.delete(id);
      removedIds.add(id);
    }
    cursor = page.cursor ?? cursor;
    hasMore = page.hasMore;
  }
  return { lines: [...lines.values()], removedIds: [...removedIds], cursor };
}

export async function fetchUpdate(
  bank: BankFeed,
  accessToken: string,
  { cursor, needsHistory }: { cursor: string | null; needsHistory: boolean },
): Promise<FeedUpdate> {
  const update = await allChangesAfter(bank, accessToken, cursor);
  if (!needsHistory || cursor === null) return update;
  // The history alone wouldn't tell what has been removed since the cursor.
  const { lines } = await allChangesAfter(bank, accessToken, null);
  return { ...update, lines };
}
