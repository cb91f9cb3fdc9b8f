import { pick, uniqBy } from 'es-toolkit';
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

/** By the owner's own name for a kind of money: 1 for in, -1 for out, and 0 to leave it out. */
const Directions = z.record(Name, z.literal([1, -1, 0])).default({});
export type Directions = z.infer<typeof Directions>;
export const isDirectionName = (text?: string) => Name.safeParse(text).success;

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
  /** For the words in the direction column. */
  categoryDirections: Directions,
  /** For columns without a role, by header. Each figure in one is an entry of its own. */
  columnDirections: Directions,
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
  | { topic: 'categories' | 'columns'; names: string[] }
  | { topic: 'kind' }
  | { topic: 'unit' }
  | { topic: 'account'; choices: string[] }
  | { topic: 'currency'; currency: string };

export const DIRECTION_FIELDS = {
  categories: 'categoryDirections',
  columns: 'columnDirections',
} as const;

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

function earlierAnswer(question: Question, earlier: Mapping, guessed: Mapping) {
  const { dateOrder, decimalMark, isSignReversed, sharesDates, unit } = earlier;
  switch (question.topic) {
    case 'date-order':
      return question.choices.some(({ order }) => order === dateOrder) ? { dateOrder } : {};
    case 'decimal-mark':
      return { decimalMark };
    case 'shared-dates':
      return { sharesDates };
    case 'sign':
      return { isSignReversed };
    case 'categories':
    case 'columns': {
      const field = DIRECTION_FIELDS[question.topic];
      return { [field]: { ...guessed[field], ...pick(earlier[field], question.names) } };
    }
    case 'unit':
      return { unit };
    default:
      return {};
  }
}

/** Last month's file from the same source is the best guess at what this one leaves open. */
export const answeredAs = (earlier: Mapping, guessed: Mapping, questions: Question[]) =>
  questions.reduce<Mapping>(
    (mapping, question) => ({ ...mapping, ...earlierAnswer(question, earlier, guessed) }),
    guessed,
  );

/** The part of a mapping that decides a line's amount and wording. */
const readingOf = (mapping: Mapping) => ({
  ...pick(mapping, [
    'isSignReversed',
    'signsFollowBalance',
    'categoryDirections',
    'columnDirections',
  ]),
  columns: pick(mapping.columns, STATEMENT_ROLES),
});

/** The other ways in which earlier imports would read the file that `mapping` is for. */
export const otherReadings = (mapping: Mapping, earlier: { mapping: Mapping }[]): Mapping[] =>
  uniqBy(
    [{ mapping }, ...earlier].map((one) => readingOf(one.mapping)),
    (reading) => JSON.stringify(reading),
  )
    .slice(1)
    .map((reading) => ({ ...mapping, ...reading }));
