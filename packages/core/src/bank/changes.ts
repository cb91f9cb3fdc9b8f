import { daysBetween } from '../day';
import type { Id } from '../id';
import { reachOf } from '../matching/find-matches';
import { isStatementLine } from '../matching/match';
import type { BankChange } from '../records/bank-change';
import { type Change, create, remove, update } from '../records/changes';
import type { Transaction } from '../records/transaction';
import type { ReportedLine } from './line';

type Figures = Pick<Transaction, 'date' | 'amountCents'>;

const haveSameFigures = (a: Figures, b: Figures) =>
  a.date === b.date && a.amountCents === b.amountCents;

/** A line that was joined or merged is a deleted record. This finds the entry that took it in. */
export const successorOf = (dropped: Transaction, entries: readonly Transaction[]) =>
  entries.find(
    (entry) =>
      entry.deletedAt === null &&
      entry.bankTxnId === null &&
      entry.accountId === dropped.accountId &&
      entry.amountCents === dropped.amountCents &&
      Math.abs(daysBetween(entry.date, dropped.date)) <= reachOf(dropped) &&
      (isStatementLine(entry) || entry.descriptor === dropped.descriptor),
  );

/** Out of its account, a withdrawn line can't pass for one that the owner deleted, and keep it out. */
const withdraw = (id: Id): Change[] => [
  update('transactions', id, { accountId: null }),
  remove('transactions', id),
];

const isStillTheBanks = ({ status, source }: Transaction) =>
  status === 'pending' && source === 'bank';

export const dropQuestion = (open: BankChange | undefined): Change[] =>
  open ? [remove('bankChanges', open.id)] : [];

/** Each question is a new record, so that a phone's late answer to the last can't dismiss it. */
const ask = (entry: Transaction, { date, amountCents }: Figures, isRemoval: boolean) =>
  create('bankChanges', {
    businessId: entry.businessId,
    transactionId: entry.id,
    isRemoval,
    date,
    amountCents,
  });

/** Takes only what the bank altered, so that a date which the owner picked stands. */
export function onLineChanged(
  entry: Transaction,
  { before, after }: { before: ReportedLine; after: ReportedLine },
  open: BankChange | undefined,
): Change[] {
  if (haveSameFigures(before, after)) return [];
  const asked = open ?? entry;
  const figures = {
    date: after.date === before.date ? asked.date : after.date,
    amountCents: after.amountCents === before.amountCents ? asked.amountCents : after.amountCents,
  };
  if (haveSameFigures(figures, entry)) return dropQuestion(open);
  return [
    ...dropQuestion(open),
    isStillTheBanks(entry) ? update('transactions', entry.id, figures) : ask(entry, figures, false),
  ];
}

export function onLineRemoved(entry: Transaction, open: BankChange | undefined): Change[] {
  const isUntouched = isStillTheBanks(entry) && entry.receiptId === null && entry.note === null;
  return [...dropQuestion(open), ...(isUntouched ? withdraw(entry.id) : [ask(entry, entry, true)])];
}

export function acceptBankChange(change: BankChange): Change[] {
  const { transactionId, isRemoval, date, amountCents } = change;
  const edits = isRemoval
    ? withdraw(transactionId)
    : [update('transactions', transactionId, { date, amountCents })];
  return [...edits, ...dropQuestion(change)];
}
