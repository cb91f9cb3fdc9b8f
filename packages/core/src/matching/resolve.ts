import { compact, pick, uniq } from 'es-toolkit';
import { TAXES } from '../books/entry-form';
import { alsoListedIn } from '../import/undo';
import { allocate } from '../money';
import { type Change, type Patch, remove, update, upsert } from '../records/changes';
import { MAX_NOTE_LENGTH } from '../records/fields';
import type { Transaction } from '../records/transaction';
import { markOf } from './joined';
import { filesOf, type Match, type MatchQuestion, wasBankedEarlier } from './match';

const DETAILS = [
  'merchant',
  'descriptor',
  'postedOn',
  'categoryKey',
  'original',
  'accountId',
  'vehicleId',
  'tripId',
  'receiptId',
] as const;

const hasTax = (entry: Transaction) => entry.gstCents + entry.qstCents + entry.otherTaxCents > 0;

/** What only the dropped entry knows. Other fields stay out, so edits on another phone survive. */
function inherited(kept: Transaction, dropped: Transaction): Patch<'transactions'> {
  const { status, categoryKey, isBusiness, splits, note, gstCents, qstCents, otherTaxCents } =
    dropped;
  const missing = DETAILS.filter((field) => kept[field] === null && dropped[field] !== null);
  // A split is always the owner's own work, and a receipt confirmed as it was read doesn't undo it.
  const isOnlySplit = splits && !kept.splits && kept.isBusiness;
  const isOnlyDecision = status === 'confirmed' && (kept.status === 'pending' || isOnlySplit);
  return {
    ...Object.fromEntries(missing.map((field) => [field, dropped[field]])),
    ...(isOnlyDecision && { status, categoryKey, isBusiness, splits }),
    ...(hasTax(dropped) && !hasTax(kept) && { gstCents, qstCents, otherTaxCents }),
    ...(note && note !== kept.note && { note: joinedNotes(kept.note, note) }),
  };
}

const joinedNotes = (first: string | null, second: string) =>
  (first ? `${first}\n${second}` : second).slice(0, MAX_NOTE_LENGTH);

/** For an entry that stands for more than its file's row. */
export const outOfImport = (entry: Transaction): Patch<'transactions'> => ({
  importId: null,
  ...alsoListedIn(entry, compact([entry.importId])),
});

/** The kept entry now stands for both, so undoing its import must not take it away. */
function sharedOrigin(kept: Transaction, dropped: Transaction): Patch<'transactions'> {
  if (!kept.importId) return {};
  if (!dropped.importId) return outOfImport(kept);
  return alsoListedIn(kept, filesOf(dropped));
}

/** A file's copy of a joined line leaves the mark alone, so that the bank's changes still arrive. */
const joinedTo = (own: Transaction, line: Transaction): Patch<'transactions'> => ({
  ...((own.descriptor === null || line.bankTxnId !== null) && markOf(line)),
  ...(line.importId && alsoListedIn(own, filesOf(line))),
  ...(wasBankedEarlier(own, line) && { date: line.date }),
});

function taxShares(line: Transaction, payments: Transaction[]): Patch<'transactions'>[] {
  const weights = payments.map(({ amountCents }) => ({ weight: amountCents }));
  const shared = TAXES.map((tax) => ({ tax, parts: allocate(line[tax], weights) }));
  return payments.map((_, index) =>
    Object.fromEntries(shared.map(({ tax, parts }) => [tax, parts[index]?.share])),
  );
}

const areBookedPlainly = (payments: Transaction[]) =>
  payments.every(({ splits, isBusiness }) => !splits && isBusiness) &&
  uniq(payments.map(({ categoryKey }) => categoryKey)).length === 1;

/**
 * Each payment keeps its own amount and customer, and one of them takes the deposit's slip. They
 * share a tax or a split that only the deposit was given.
 */
function acceptDeposit([line, ...payments]: Match['entries']): Change[] {
  const keeper = payments.find(({ receiptId }) => receiptId === null);
  const taxes = hasTax(line) && !payments.some(hasTax) ? taxShares(line, payments) : [];
  const splits = areBookedPlainly(payments) ? line.splits : null;
  const joins = payments.map((payment, index) =>
    update('transactions', payment.id, {
      ...pick(inherited(payment, line), ['accountId', 'status', 'categoryKey', 'note']),
      ...(payment === keeper && line.receiptId && { receiptId: line.receiptId }),
      ...taxes[index],
      ...(splits && { splits }),
      ...joinedTo(payment, line),
    }),
  );
  return [...joins, remove('transactions', line.id)];
}

/**
 * A dropped bank line stays in the books as a deleted record. That is what keeps its file or its
 * bank from bringing it back.
 */
export function acceptMatch({ kind, entries }: Match): Change[] {
  if (kind === 'transfer') {
    return entries.map(({ id }) =>
      update('transactions', id, { categoryKey: 'transfer', splits: null, status: 'confirmed' }),
    );
  }
  if (kind === 'deposit') return acceptDeposit(entries);
  const [kept, dropped] = entries;
  const charged = { amountCents: dropped.amountCents, ...joinedTo(kept, dropped) };
  return [
    update('transactions', kept.id, {
      ...inherited(kept, dropped),
      ...(kind === 'join' ? charged : sharedOrigin(kept, dropped)),
    }),
    remove('transactions', dropped.id),
  ];
}

export const dismissMatch = ({ id, entries: [{ businessId }] }: MatchQuestion): Change[] => [
  upsert('matchDismissals', { id, businessId }),
];
