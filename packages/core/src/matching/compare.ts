import { intersection } from 'es-toolkit';
import { isSameMerchantKey } from '../categorize/merchant';
import { mayBeTransfer } from '../categorize/wording';
import { dayNumber } from '../day';
import type { Transaction } from '../records/transaction';
import { categoryKind } from '../tax/categories';
import { fold } from '../words';
import type { Candidate } from './candidate';
import { filesOf, isConfirmedTransfer, isPaidIn, isStatementLine, type Match } from './match';

export const POSTING_DAYS = 4;
const TRANSFER_DAYS = 5;
const EARLY_LINE_DAYS = 3;
/** A check can lie in the truck for weeks before it is deposited. */
export const DEPOSIT_DAYS = 30;
/** A customer may pay on the day of the job, and get the invoice later. */
export const EARLY_PAYMENT_DAYS = 14;
const LARGEST_TIP = 0.3;
const WIDEST_EXCHANGE_RATE = 1.6;

/** What each weakness of a pairing adds to its doubt. */
const DOUBT = {
  /** A line is likelier to be that of an entry that waits for one than to be a copy. */
  copy: 8,
  copyOfAnotherName: 15,
  copyOfAnotherDay: 10,
  joinOfAnotherName: 10,
  joinOfAnotherAmount: 20,
  /** Any line that agrees with the owner's date comes first. */
  lineBeforeEntry: 10 + DEPOSIT_DAYS,
  sideNotWordedAsTransfer: 15,
};

export interface Pairing extends Omit<Match, 'id'> {
  /** Lower is likelier. A day apart counts as one. */
  doubt: number;
}

const daysApart = (a: Candidate, b: Candidate) => Math.abs(a.day - b.day);

const namesResemble = (a: Candidate, b: Candidate) =>
  isSameMerchantKey(a.key, b.key) || a.ownWords.some((word) => b.ownWords.includes(word));

const NAMELESS = /^(?:CHECK|CHEQUE|(?:MOBILE|ATM)?DEPOSIT|DEPOT|ETRANSFER)?\d*$/;

/** Whether `line` may be the deposit of money that the owner entered on receiving it. */
export const mayBeDepositOf = (own: Candidate, line: Candidate) =>
  own.entry.amountCents === line.entry.amountCents &&
  !isStatementLine(own.entry) &&
  isPaidIn(line.entry);

/**
 * An invoice is often marked as paid weeks after its money was banked. A regular customer's line
 * from before the invoice, though, is likelier their last payment.
 */
export function isTooEarly(line: Candidate, { day, billedOn }: Candidate) {
  if (day - line.day <= EARLY_LINE_DAYS) return false;
  if (!billedOn) return true;
  return dayNumber(billedOn) - line.day > (line.isRegular ? 0 : EARLY_PAYMENT_DAYS);
}

/** A bank may charge another amount than a receipt says: a tip was added, or it was converted. */
function mayBeChargedAs(own: Transaction, line: Transaction) {
  const ratio = line.amountCents / own.amountCents;
  if (own.original) return ratio >= 1 / WIDEST_EXCHANGE_RATE && ratio <= WIDEST_EXCHANGE_RATE;
  const takesTips = own.categoryKey === 'meals' || own.categoryKey === 'travel';
  return own.receiptId !== null && takesTips && ratio > 1 && ratio <= 1 + LARGEST_TIP;
}

function asJoin(own: Candidate, line: Candidate): Pairing | null {
  const isJoinedAlready = own.entry.descriptor !== null;
  const hasTwoReceipts = own.entry.receiptId !== null && line.entry.receiptId !== null;
  if (isJoinedAlready || hasTwoReceipts || isTooEarly(line, own)) return null;
  if (isConfirmedTransfer(line.entry) && own.entry.categoryKey !== 'transfer') return null;

  const days = daysApart(own, line);
  const isLineEarly = own.day - line.day > EARLY_LINE_DAYS;
  const join = (doubt = 0): Pairing => ({
    kind: 'join',
    entries: [own.entry, line.entry],
    doubt: days + doubt + (isLineEarly ? DOUBT.lineBeforeEntry : 0),
  });
  if (own.entry.amountCents !== line.entry.amountCents) {
    const isLikely = days <= POSTING_DAYS && mayBeChargedAs(own.entry, line.entry);
    return isLikely && namesResemble(own, line) ? join(DOUBT.joinOfAnotherAmount) : null;
  }
  if (namesResemble(own, line)) return join();
  if (mayBeDepositOf(own, line)) return join(DOUBT.joinOfAnotherName);
  // A shop's legal name on a statement may share nothing with the name over its door.
  const isSameTrade = own.entry.categoryKey && own.entry.categoryKey === line.entry.categoryKey;
  const mayBeSame = isSameTrade || NAMELESS.test(own.key) || NAMELESS.test(line.key);
  return mayBeSame && days <= POSTING_DAYS && !isLineEarly ? join(DOUBT.joinOfAnotherName) : null;
}

const shareAFile = (a: Transaction, b: Transaction) =>
  intersection(filesOf(a), filesOf(b)).length > 0;

export const haveOneSource = (a: Transaction, b: Transaction) =>
  a.source === b.source && a.importId === b.importId;

/** A file's row that took in a synced line has left its import. */
const isSynced = ({ source, bankTxnId, importId, otherImportIds }: Transaction) =>
  source === 'bank' || bankTxnId !== null || (importId === null && otherImportIds !== null);

/** Equal lines within one file or one bank feed are real repeats, such as two tolls. */
const areListedTogether = (a: Transaction, b: Transaction) =>
  haveOneSource(a, b) || (isSynced(a) && isSynced(b)) || shareAFile(a, b);

function areSameLine(a: Candidate, b: Candidate) {
  const [first, second] = [a.entry, b.entry];
  if (areListedTogether(first, second)) return false;
  if (first.accountId !== second.accountId)
    return a.day === b.day && isSameMerchantKey(a.key, b.key);
  if (a.day === b.day) return true;
  return !a.isHabit && !b.isHabit && daysApart(a, b) <= POSTING_DAYS && namesResemble(a, b);
}

const areEnteredTwice = (a: Candidate, b: Candidate) =>
  a.day === b.day &&
  (a.entry.tripId === b.entry.tripId || !a.entry.tripId || !b.entry.tripId) &&
  (a.key && b.key ? namesResemble(a, b) : a.entry.categoryKey === b.entry.categoryKey);

/** The owner's work outranks a receipt, which outranks a line that the bank keeps up to date. */
const worth = ({ status, receiptId, source }: Transaction) =>
  (status === 'confirmed' ? 4 : 0) + (receiptId ? 2 : 0) + (source === 'bank' ? 1 : 0);

function asDuplicate(a: Candidate, b: Candidate): Pairing | null {
  if (!(isStatementLine(a.entry) ? areSameLine(a, b) : areEnteredTwice(a, b))) return null;
  const entries: Match['entries'] = [a.entry, b.entry];
  entries.sort(
    (x, y) => worth(y) - worth(x) || x.createdAt - y.createdAt || (x.id < y.id ? -1 : 1),
  );
  const doubt = daysApart(a, b) + (namesResemble(a, b) ? DOUBT.copy : DOUBT.copyOfAnotherName);
  return { kind: 'duplicate', entries, doubt };
}

/** A second file or the bank has brought a line that was joined. One copy from each is joined too. */
function asCopyOfJoined(dropped: Candidate, copy: Candidate): Pairing | null {
  const [first, ...others] = dropped.joined;
  const isLine = copy.entry.deletedAt === null && isStatementLine(copy.entry);
  const duplicate = isLine && asDuplicate(dropped, copy);
  if (!first || !duplicate || shareAFile(first, copy.entry)) return null;
  const doubt = duplicate.doubt + (dropped.day === copy.day ? 0 : DOUBT.copyOfAnotherDay);
  return others.length > 0
    ? { kind: 'deposit', entries: [copy.entry, first, ...others], doubt }
    : { kind: 'join', entries: [first, copy.entry], doubt };
}

const looksMoved = ({ categoryKey, descriptor, merchant }: Transaction) =>
  categoryKey === 'transfer' || mayBeTransfer(fold(descriptor ?? merchant ?? ''));

const looksSpent = ({ categoryKey }: Transaction) =>
  categoryKey !== null && categoryKind(categoryKey) === 'expense';

function asTransfer(out: Candidate, into: Candidate): Pairing | null {
  const entries: Match['entries'] = [out.entry, into.entry];
  const days = daysApart(out, into);
  if (out.entry.accountId === into.entry.accountId || days > TRANSFER_DAYS) return null;
  const doubtful = entries.filter((entry) => !looksMoved(entry));
  if (doubtful.length === 2 || doubtful.some((entry) => looksSpent(entry) || !entry.accountId)) {
    return null;
  }
  return {
    kind: 'transfer',
    entries,
    doubt: days + DOUBT.sideNotWordedAsTransfer * doubtful.length,
  };
}

/** How two entries a few days apart may be one movement of money, if they may. */
export function compare(a: Candidate, b: Candidate): Pairing | null {
  const [first, second] = [a.entry.amountCents, b.entry.amountCents];
  if (a.joined.length > 0) return first === second ? asCopyOfJoined(a, b) : null;
  if (b.joined.length > 0) return compare(b, a);
  if (first + second === 0) return first < 0 ? asTransfer(a, b) : asTransfer(b, a);
  if (isStatementLine(a.entry) !== isStatementLine(b.entry)) {
    return isStatementLine(b.entry) ? asJoin(a, b) : asJoin(b, a);
  }
  return first === second ? asDuplicate(a, b) : null;
}
