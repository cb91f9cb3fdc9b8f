import { compact, memoize } from 'es-toolkit';
import type { Day } from '../day';
import { type Cents, cents, MAX_CENTS } from '../money';
import { MAX_NOTE_LENGTH } from '../records/fields';
import type { Transaction } from '../records/transaction';
import { anyOf, fold } from '../words';
import { readFlag } from './flag-cell';
import { currencyInHeader, PAID_MARK_HEADER } from './headings';
import { type Mapping, STATEMENT_ROLES } from './mapping';
import type { Progress } from '../progress';
import { isBlank } from './profile';
import { readRows, saysNotPosted, type Unreadable } from './read-rows';
import { wordingReader } from './read-wording';
import { cellAt, foldedHeaderAt, type Sheet, type SheetRow, weekOf } from './sheet';
import { amountReader, oneWayReader } from './signed-amount';
import { dayInWeek } from './weekday';

export interface StatementRow extends Pick<Transaction, 'original'> {
  line: number;
  date: Day;
  /** The day in the file's date column, where the purchase was made earlier. */
  postedOn?: Day;
  /** The day in the file's date column, where the row is a whole week. */
  weekDate?: Day;
  /** Money in is positive. */
  amountCents: Cents;
  description: string;
  /** What a processor took from the amount. It is booked as an entry of its own. */
  feeCents: Cents;
  /** The amount in the file, where its fee had been taken from it. */
  netCents?: number;
  /** The description that a wallet's request would have as a payment. */
  asPayment?: string;
}

const UNPAID = anyOf(`UNPAID, NOT PAID, OVERDUE, PAST DUE, ^DRAFT$, IMPAYEE?, NON PAYEE?, EN RETARD,
  NO PAGAD[OA], SIN PAGAR, VENCID[OA]`);
const BALANCE_LINE =
  /^(?:(?:opening|closing|beginning|starting|ending|previous|daily) (?:ledger )?balance\b(?! (?:fee|charge|interest))|balance (?:brought |carried )?forward|solde (?:d.ouverture|de (?:fermeture|cl[ôo]ture)|pr[ée]c[ée]dent|report[ée]|initial|final)|saldo (?:inicial|anterior|final)|(?:sub)?totals?$)/iu;

const centsOf = ({ amountCents }: StatementRow) => amountCents;

interface Figures {
  amount: number | Unreadable;
  fee?: number;
  netCents?: number;
  /** The header of a column for one kind of money. */
  kind?: string;
  /** That column's day of the week, 1 for Monday. */
  weekday?: number;
}

function kindsReader(sheet: Sheet, mapping: Mapping) {
  const directions = new Map(Object.entries(mapping.columnDirections));
  const week = weekOf(sheet);
  const kinds = sheet.headers.flatMap((kind, column) => {
    const direction = directions.get(kind);
    const hasRole = STATEMENT_ROLES.some((role) => mapping.columns[role] === column);
    return direction && !hasRole
      ? { kind, direction, weekday: week[column], read: oneWayReader(sheet, column, mapping) }
      : [];
  });
  return (row: SheetRow): Figures[] =>
    kinds
      .map(({ direction, read, ...column }) => ({ ...column, amount: direction * read(row) }))
      .filter(({ amount }) => amount !== 0);
}

export function readStatement(
  sheet: Sheet,
  mapping: Mapping,
  homeCurrency: string,
  progress: Progress,
) {
  const { columns, feeRule, isCard, onlyAccount, rates } = mapping;
  const amountOf = amountReader(sheet, mapping);
  const headedCurrency = currencyInHeader(sheet.headers[columns.amount ?? -1]);
  const dateHeader = foldedHeaderAt(sheet, columns.date);
  const statusHeader = foldedHeaderAt(sheet, columns.status);
  const isUnpaid = (status: string) =>
    UNPAID.test(fold(status)) ||
    (PAID_MARK_HEADER.test(statusHeader) && (!status || readFlag(status) === false));
  const isNotPosted = memoize(
    (status: string) =>
      (/\bPENDING\b/.test(statusHeader) && readFlag(status)) ||
      saysNotPosted(status) ||
      // What a card bought is spent, even before its bill is paid.
      (!isCard && isUnpaid(status)),
  );
  const feeOf = oneWayReader(sheet, columns.fee, mapping);
  const net = sheet.headers.findIndex((header) => /^(?:net|total)$/i.test(header));
  const netOf = oneWayReader(sheet, net, mapping);
  function figuresOf(row: SheetRow): Figures {
    const [amount, fee] = [amountOf(row), columns.fee === undefined ? 0 : feeOf(row)];
    if (fee === 0) return { amount };
    const isAfterFee = feeRule === 'after' || (feeRule === 'on-top' && Number(amount) > 0);
    if (isAfterFee && typeof amount === 'number')
      return { amount: amount + fee, fee, netCents: amount };
    // A fee that was taken from no payment is a line like any other.
    const isFeeAlone =
      amount === 0 ||
      (isBlank(cellAt(row, columns.amount)) && !(Math.abs(netOf(row)) > Math.abs(fee)));
    return columns.amount !== undefined && isFeeAlone ? { amount: -fee } : { amount, fee };
  }

  const sides = (['moneyIn', 'moneyOut'] as const).map((side) =>
    amountReader(sheet, { ...mapping, columns: { [side]: columns[side] } }),
  );
  function bothSidesOf(row: SheetRow) {
    const amounts = sides.map((sideOf) => sideOf(row));
    return amounts.every(Number) && amounts.map((amount): Figures => ({ amount }));
  }

  const wordingOf = wordingReader(sheet, columns);
  const kindsOf = kindsReader(sheet, mapping);
  const mainColumns = [columns.amount, columns.moneyOut, columns.moneyIn];
  const isByDay = weekOf(sheet).length > 0 && mainColumns.every((column) => column === undefined);

  function entryOf(row: SheetRow, date: Day, figures: Figures) {
    const { amount, fee = 0, netCents, kind, weekday } = figures;
    const { wording, asPayment } = wordingOf(row, Number(amount) > 0);
    if (BALANCE_LINE.test(wording)) return 'no-entry';
    if (typeof amount === 'string') return amount;
    if (amount === 0 && fee === 0) return 'no-entry';

    const currency = headedCurrency ?? cellAt(row, columns.currency).toUpperCase();
    const isForeign = /^[A-Z]{3}$/.test(currency) && currency !== homeCurrency;
    const rate = isForeign ? rates[currency] : 1;
    if (!rate || rate < 0) return 'currency';
    if (!(Math.max(Math.abs(amount), Math.abs(fee)) * rate <= MAX_CENTS)) return 'amount';
    const converted = (value: number) =>
      cents(Math.sign(value) * Math.round(Math.abs(value) * rate));
    const original = isForeign ? { amountCents: cents(Math.abs(amount)), currency } : null;
    const [amountCents, feeCents] = [converted(amount), converted(-fee)];
    const withKind = (text: string) => compact([text, kind]).join(' - ').slice(0, MAX_NOTE_LENGTH);
    const entry: StatementRow = {
      line: row.line,
      date,
      amountCents,
      description: withKind(wording),
      feeCents,
      netCents,
      original,
    };
    if (asPayment) entry.asPayment = withKind(asPayment);
    if (weekday) return { ...entry, date: dayInWeek(date, dateHeader, weekday), weekDate: date };
    return row.madeOn ? { ...entry, date: row.madeOn, postedOn: date } : entry;
  }

  return readRows(sheet, mapping, progress, centsOf, (row, date) => {
    if (onlyAccount !== null && cellAt(row, columns.account) !== onlyAccount)
      return 'other-account';
    if (isNotPosted(cellAt(row, columns.status))) return 'not-posted';
    if (mapping.categoryDirections[cellAt(row, columns.direction)] === 0) return 'no-entry';
    const [main, kinds] = [figuresOf(row), kindsOf(row)];
    if (isByDay && kinds.length === 0) return 'no-entry';
    const hasOnlyKinds =
      kinds.length > 0 &&
      (main.amount === 0 || mainColumns.every((column) => isBlank(cellAt(row, column))));
    const parts = (mapping.splitsPairs && !main.fee && bothSidesOf(row)) || [main];
    const entries = (hasOnlyKinds ? kinds : [...parts, ...kinds]).map((figures) =>
      entryOf(row, date, figures),
    );
    return (
      entries.find((entry) => typeof entry === 'string') ??
      entries.filter((entry) => typeof entry !== 'string')
    );
  });
}
