import { z } from 'zod';
import type { Country } from '../country';
import { Day } from '../day';
import { DistanceUnit } from '../distance';
import { Name, optional } from '../records/fields';
import { DATE_ORDERS, type DateOrder } from './date-cell';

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

export const Role = z.enum([...STATEMENT_ROLES, ...LOG_ROLES]);
export type Role = z.infer<typeof Role>;

/** How to read a sheet. It is guessed from the content, and the owner can correct all of it. */
export const Mapping = z.object({
  kind: z.enum(['transactions', 'trips']),
  /** The column that plays each role, counted from 0. */
  columns: z.partialRecord(Role, z.int().nonnegative().optional()),
  dateOrder: z.enum(DATE_ORDERS),
  /** Dates without a year fall in the twelve months up to this day. */
  yearEnd: optional(Day),
  /** An entry without a date has the one above it. */
  sharesDates: z.boolean().default(false),
  decimalMark: z.enum(['.', ',']),
  /** Card statements often list charges as positive. */
  isSignReversed: z.boolean(),
  /** The amounts have no sign, and only the running balance tells which way each went. */
  signsFollowBalance: z.boolean(),
  isCard: z.boolean(),
  unit: DistanceUnit,
  /** Of a file with several accounts, the one to import. Null imports them all. */
  onlyAccount: Name.nullable(),
  /** What one unit of a foreign currency is worth. Rows in a currency with no rate are left out. */
  rates: z.record(
    z.string().regex(/^[A-Z]{3}$/),
    z.number().positive().optional().catch(undefined),
  ),
});
export type Mapping = z.infer<typeof Mapping>;
export type Columns = Mapping['columns'];

/** What the file itself doesn't settle. The mapping holds the best guess. */
export type Question =
  | { topic: 'date-order'; example: string; choices: { order: DateOrder; day: Day }[] }
  | { topic: 'year'; choices: Day[] }
  | { topic: 'decimal-mark'; example: string }
  | { topic: 'shared-dates' }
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

function earlierAnswer(
  question: Question,
  { dateOrder, decimalMark, isSignReversed, sharesDates, unit }: Mapping,
) {
  switch (question.topic) {
    case 'date-order':
      return question.choices.some(({ order }) => order === dateOrder) ? { dateOrder } : {};
    case 'decimal-mark':
      return { decimalMark };
    case 'shared-dates':
      return { sharesDates };
    case 'sign':
      return { isSignReversed };
    case 'unit':
      return { unit };
    default:
      return {};
  }
}

/** Last month's file from the same source is the best guess at what this one leaves open. */
export const answeredAs = (earlier: Mapping, guessed: Mapping, questions: Question[]) =>
  questions.reduce<Mapping>(
    (mapping, question) => ({ ...mapping, ...earlierAnswer(question, earlier) }),
    guessed,
  );
