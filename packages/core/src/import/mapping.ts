import type { Country } from '../country';
import type { Day } from '../day';
import type { DistanceUnit } from '../distance';
import type { DateOrder } from './date-cell';
import type { DecimalMark } from './number-cell';

export const STATEMENT_ROLES = [
  'date',
  'description',
  'payer',
  'detail',
  'amount',
  'moneyOut',
  'moneyIn',
  'direction',
  'balance',
  'fee',
  'status',
  'currency',
  'account',
] as const;

export const LOG_ROLES = [
  'date',
  'distance',
  'personalDistance',
  'startOdometer',
  'endOdometer',
  'from',
  'to',
  'class',
  'purpose',
  'detail',
  'startTime',
  'endTime',
  'vehicle',
  'parking',
  'tolls',
] as const;

export type Role = (typeof STATEMENT_ROLES)[number] | (typeof LOG_ROLES)[number];

/** The column that plays each role, counted from 0. */
export type Columns = Partial<Record<Role, number>>;

/** How to read a sheet. It is guessed from the content, and the owner can correct all of it. */
export interface Mapping {
  kind: 'transactions' | 'trips';
  columns: Columns;
  dateOrder: DateOrder;
  decimalMark: DecimalMark;
  /** Card statements often list charges as positive. */
  isSignReversed: boolean;
  /** The amounts have no sign, and only the running balance tells which way each went. */
  signsFollowBalance: boolean;
  isCard: boolean;
  unit: DistanceUnit;
  /** Of a file with several accounts, the one to import. Null imports them all. */
  onlyAccount: string | null;
  /** What one unit of a foreign currency is worth. Rows in a currency with no rate are left out. */
  rates: Partial<Record<string, number>>;
}

/** What the file itself doesn't settle. The mapping holds the best guess. */
export type Question =
  | { topic: 'date-order'; example: string; choices: { order: DateOrder; day: Day }[] }
  | { topic: 'decimal-mark'; example: string }
  | { topic: 'sign' }
  | { topic: 'unit' }
  | { topic: 'account'; choices: string[] }
  | { topic: 'currency'; currency: string };

/** Whose file it is, and when. */
export interface Setting {
  country: Country;
  today: Day;
}

/** A statement has either one amount column or a pair, so choosing one kind clears the other. */
export function withColumn(columns: Columns, role: Role, column: number | undefined): Columns {
  const changed = { ...columns, [role]: column };
  if (column === undefined) return changed;
  if (role === 'amount') return { ...changed, moneyOut: undefined, moneyIn: undefined };
  return role === 'moneyOut' || role === 'moneyIn' ? { ...changed, amount: undefined } : changed;
}
