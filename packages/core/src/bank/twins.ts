import { groupBy } from 'es-toolkit';
import type { Id } from '../id';
import { isInReach } from '../matching/find-matches';
import { isMarked, markKey } from '../matching/joined';
import { isStatementLine, isUndeposited } from '../matching/match';
import { pairLines } from '../matching/new-lines';
import type { BankChange } from '../records/bank-change';
import type { Transaction } from '../records/transaction';
import { isWithdrawn } from './changes';
import { holderFinder } from './holders';
import type { HeldLine, IncomingLine } from './line';

/** A file's row, or a line that its bank has let go of. The rows of an undone import are gone. */
const isLoose = (entry: Transaction) =>
  isStatementLine(entry) &&
  entry.bankTxnId === null &&
  !(entry.source === 'import' && entry.deletedAt !== null && entry.importId === null);

const mayHaveStoodFor = (line: Transaction, entry: Transaction) =>
  (isMarked(entry) && markKey(entry) === markKey(line)) ||
  (entry.amountCents === line.amountCents && isInReach(line, entry));

function looseAmong(entries: readonly Transaction[], questions: readonly BankChange[]) {
  const holdersOf = holderFinder(entries, questions);
  const withdrawn = entries.filter(isWithdrawn);
  const isHeld = ({ id }: Transaction) => holdersOf(id).length > 0;
  const isGoing = ({ id }: Transaction) => holdersOf(id).some(({ open }) => open?.isRemoval);
  // A joined or merged line stands for nothing once an entry has been withdrawn in its place.
  const isVoid = (line: Transaction) =>
    !isHeld(line) && withdrawn.some((entry) => mayHaveStoodFor(line, entry));
  // Only the owner can tell a removed line that is listed again from that of an equal entry.
  const awaitingLines = entries.filter(
    (entry) => (isLoose(entry) || isUndeposited(entry)) && isHeld(entry) && !isGoing(entry),
  );
  const isContested = (line: Transaction) =>
    isGoing(line) && awaitingLines.some((entry) => mayHaveStoodFor(line, entry));
  return entries.filter((entry) => isLoose(entry) && !isVoid(entry) && !isContested(entry));
}

/**
 * For each line with an id that is new to its link, the entry that already stands for it: one that
 * came under another id (`earlier`), or from a file.
 */
export async function findTwins(
  lines: readonly IncomingLine[],
  earlier: readonly HeldLine[],
  entries: readonly Transaction[],
  questions: readonly BankChange[],
): Promise<Map<string, Id>> {
  const entryIds = new Map<string, Id>();
  const allLoose = looseAmong(entries, questions);
  for (const [accountId, incoming] of Object.entries(groupBy(lines, (line) => line.accountId))) {
    const held = earlier.filter(
      (line) => line.accountId === accountId || line.accountKey === incoming[0]?.accountKey,
    );
    const loose = allLoose.filter((entry) => entry.accountId === accountId);

    const relinked = await pairLines(incoming, held);
    for (const [{ lineId }, { entryId }] of relinked.twins) entryIds.set(lineId, entryId);
    const imported = await pairLines(relinked.fresh, loose);
    for (const [{ lineId }, { id }] of imported.twins) entryIds.set(lineId, id);
  }
  return entryIds;
}
