import { maxBy } from 'es-toolkit';
import type { Id } from '../id';
import { cents, sumAmounts } from '../money';
import type { BankChange } from '../records/bank-change';
import { type Change, create, remove, update } from '../records/changes';
import type { Transaction } from '../records/transaction';
import type { Holder } from './holders';
import type { ReportedLine } from './line';

type Figures = Pick<Transaction, 'date' | 'amountCents'>;

const haveSameFigures = (a: Figures, b: Figures) =>
  a.date === b.date && a.amountCents === b.amountCents;

/** Out of its account, a withdrawn line can't pass for one that the owner deleted, and keep it out. */
const withdraw = (id: Id): Change[] => [
  update('transactions', id, { accountId: null }),
  remove('transactions', id),
];

export const isWithdrawn = ({ deletedAt, accountId, descriptor }: Transaction) =>
  deletedAt !== null && accountId === null && descriptor !== null;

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

/** A deposit's correction falls to one of its payments: one that it cancels, or else the largest. */
function shareOf(entry: Transaction, sharers: readonly Transaction[], line: Figures) {
  const gain = line.amountCents - sumAmounts(sharers);
  const bearer =
    sharers.find(({ amountCents }) => amountCents === -gain) ??
    maxBy(sharers, ({ amountCents }) => amountCents);
  return cents(entry.amountCents + (entry === bearer ? gain : 0));
}

/** Takes only what the bank altered, so that a date which the owner picked stands. */
export function onLineChanged(
  { entry, sharers, open }: Holder,
  { before, after }: { before: ReportedLine; after: ReportedLine },
): Change[] {
  if (haveSameFigures(before, after)) return [];
  const asked = open ?? entry;
  const figures = {
    date: after.date === before.date ? asked.date : after.date,
    amountCents:
      after.amountCents === before.amountCents ? asked.amountCents : shareOf(entry, sharers, after),
  };
  if (haveSameFigures(figures, entry)) return dropQuestion(open);
  return [
    ...dropQuestion(open),
    isStillTheBanks(entry) ? update('transactions', entry.id, figures) : ask(entry, figures, false),
  ];
}

export function onLineRemoved({ entry, open }: Holder): Change[] {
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
