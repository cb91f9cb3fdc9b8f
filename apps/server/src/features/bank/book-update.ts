import { isForeign } from '@mileage/core/bank/destinations';
import type { HeldLine, IncomingLine } from '@mileage/core/bank/line';
import { type NearbyBooks, reconcile } from '@mileage/core/bank/reconcile';
import { merchantCleaner } from '@mileage/core/categorize/merchant';
import type { Country } from '@mileage/core/country';
import { widened } from '@mileage/core/day';
import { MATCH_WINDOW_DAYS, reachOf } from '@mileage/core/matching/find-matches';
import { periodOf } from '@mileage/core/matching/new-lines';
import { magnitude, ZERO } from '@mileage/core/money';
import { update } from '@mileage/core/records/changes';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@mileage/core/records/fields';
import { uniq } from 'es-toolkit';
import { loadSuggester } from '../sync/load-suggester';
import type { FeedLine } from './bank-feed';
import type { FeedUpdate } from './fetch-update';
import { forgetLines, heldLines, holdLines, linesOfOtherLinks } from './held-lines';
import type { Link, LinkEdit } from './links';

/** The lines of the chosen accounts, in the terms of the books. */
function incomingLines(lines: readonly FeedLine[], link: Link, country: Country): IncomingLine[] {
  const accounts = new Map(link.accounts.map((account) => [account.feedId, account]));
  const clean = merchantCleaner();
  return lines.flatMap(({ id, accountFeedId, currency, amountCents, ...line }) => {
    const account = accounts.get(accountFeedId);
    if (!account?.accountId) return [];
    // No rate is invented: a line in another currency waits for the owner to give its amount.
    const original =
      currency && isForeign(currency, country)
        ? { amountCents: magnitude(amountCents), currency }
        : null;
    return {
      lineId: id,
      accountKey: account.key,
      accountId: account.accountId,
      date: line.date,
      postedOn: line.postedOn,
      amountCents: original ? ZERO : amountCents,
      original,
      merchant: (line.merchant ?? clean(line.descriptor))?.slice(0, MAX_NAME_LENGTH) ?? null,
      descriptor: line.descriptor.slice(0, MAX_NOTE_LENGTH),
      categoryKey: line.categoryKey,
    };
  });
}

async function loadNearbyBooks(
  { link, books, vault }: LinkEdit,
  lines: readonly IncomingLine[],
  removedIds: readonly string[],
): Promise<NearbyBooks | null> {
  const { businessId } = link;
  const held = await heldLines(vault, link, [...lines.map(({ lineId }) => lineId), ...removedIds]);
  const days = periodOf([...lines, ...held]);
  if (!days) return null;
  const earlier = await linesOfOtherLinks(vault, link, widened(days, MATCH_WINDOW_DAYS));
  const period = widened(days, Math.max(MATCH_WINDOW_DAYS, ...uniq(held.map(reachOf))));
  const around = await books.list('transactions', { businessId, period, withDeleted: true });
  const entries = new Map(around.map((entry) => [entry.id, entry]));

  // The owner may have moved an entry to another day, or to a business that has since been erased.
  const hasEntry = ({ entryId }: HeldLine) => entries.has(entryId);
  const ids = [...held, ...earlier].filter((line) => !hasEntry(line)).map(({ entryId }) => entryId);
  for (const moved of await books.list('transactions', { ids, withDeleted: true })) {
    entries.set(moved.id, moved);
  }
  return {
    held,
    earlier: earlier.filter(hasEntry),
    entries: [...entries.values()],
    questions: await books.list('bankChanges', { businessId }),
    suggest: await loadSuggester(books, businessId, days.to),
  };
}

export async function bookUpdate(edit: LinkEdit, { removedIds, ...feed }: FeedUpdate) {
  const { link, books, vault } = edit;
  const { businessId, since } = link;
  const business = await books.find('businesses', businessId);
  if (!business || !since) return;
  const lines = incomingLines(feed.lines, link, business.country);
  const nearby = await loadNearbyBooks(edit, lines, removedIds);
  if (!nearby) return;

  const { changes, held } = await reconcile({ businessId, since, lines, removedIds }, nearby);
  // An account can be deleted while it is empty, and is back with its first line.
  const accounts = uniq(held.map(({ accountId }) => accountId));
  await books.write([
    ...accounts.map((id) => update('accounts', id, { deletedAt: null })),
    ...changes,
  ]);
  await forgetLines(vault, link, removedIds);
  await holdLines(vault, link, held);
}
