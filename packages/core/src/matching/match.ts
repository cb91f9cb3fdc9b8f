import { derivedId, type Id } from '../id';
import type { Transaction } from '../records/transaction';

/** A proposal that two entries are one movement of money. Nothing changes until it is accepted. */
export interface Match {
  id: Id;
  kind: 'duplicate' | 'join' | 'transfer';
  /**
   * - duplicate: the entry to keep, then its copy
   * - join: the owner's receipt or typed entry, then the bank's line
   * - transfer: money out, then money in
   */
  entries: [Transaction, Transaction];
}

/** The same on every phone, whichever entry comes first. */
export const matchId = (a: Id, b: Id) => derivedId('matchDismissals', ...[a, b].sort());

export const isStatementLine = ({ source }: Pick<Transaction, 'source'>) =>
  source === 'import' || source === 'bank';

export const isConfirmedTransfer = ({ status, categoryKey }: Transaction) =>
  status === 'confirmed' && categoryKey === 'transfer';
