import { compact } from 'es-toolkit';
import { isHandedIn } from '../categorize/wording';
import type { Day } from '../day';
import { derivedId, type Id } from '../id';
import type { Transaction } from '../records/transaction';
import { fold } from '../words';

/** A proposal that some entries are one movement of money. Nothing changes until it is accepted. */
export interface Match {
  id: Id;
  kind: 'duplicate' | 'join' | 'deposit' | 'transfer';
  /**
   * - duplicate: the entry to keep, then its copy
   * - join: the owner's receipt or typed entry, then the bank's line
   * - deposit: the bank's line, then the owner's entries for the payments in it
   * - transfer: money out, then money in
   */
  entries: [Transaction, Transaction, ...Transaction[]];
}

/** A deposit that may hold some of the payments in `choices`, though their amounts don't tell which. */
export interface OpenDeposit {
  id: Id;
  kind: 'open-deposit';
  entries: [Transaction];
  choices: Transaction[];
}

export type MatchQuestion = Match | OpenDeposit;

export const isMatch = (question: MatchQuestion) => question.kind !== 'open-deposit';

/** For an entry that is an invoice's income, the day that the invoice was issued. */
export type BillingDays = (entryId: Id) => Day | undefined;

/** The same on every phone, whichever entry comes first. */
export const matchId = (...ids: Id[]) => derivedId('matchDismissals', ...ids.sort());

export const isStatementLine = ({ source }: Pick<Transaction, 'source'>) =>
  source === 'import' || source === 'bank';

/** The imports that list an entry, or the line that it was joined to. */
export const filesOf = ({ importId, otherImportIds }: Transaction) =>
  compact([importId, ...(otherImportIds ?? [])]);

/** A bank's line for cash or checks that the owner took to it. */
export const isPaidIn = (entry: Transaction) =>
  entry.amountCents > 0 && isStatementLine(entry) && isHandedIn(fold(entry.descriptor ?? ''));

/** Money that the owner entered on receiving it, and that no bank's line has been joined to. */
export const isUndeposited = ({ amountCents, source, descriptor }: Transaction) =>
  amountCents > 0 && source === 'manual' && descriptor === null;

/** Money that the bank has can't come later, whatever day the owner entered it under. */
export const wasBankedEarlier = (own: Transaction, line: Transaction) =>
  own.amountCents > 0 && line.date < own.date;

export const isEarlyJoin = ({ kind, entries: [own, line] }: Omit<Match, 'id'>) =>
  kind === 'join' && wasBankedEarlier(own, line);

/** The owner's entries have their line already, and this one may be it again. */
export const isRejoin = ({ kind, entries: [first, second] }: Match) =>
  (kind === 'join' && first.descriptor !== null) ||
  (kind === 'deposit' && second.descriptor !== null);

export const isConfirmedTransfer = ({ status, categoryKey }: Transaction) =>
  status === 'confirmed' && categoryKey === 'transfer';
