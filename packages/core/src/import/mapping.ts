import { intersection, omit, pick, union, uniqBy } from 'es-toolkit';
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

/** Counted from 0. */
const ColumnIndex = z.int().nonnegative();

/** How to read a sheet. It is guessed from the content, and the owner can correct all of it. */
export const Mapping = z.object({
  kind: z.enum(['transactions', 'trips']),
  /** The column that plays each role. */
  columns: z.partialRecord(Role, ColumnIndex.optional()),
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
  /** A row with both money in and money out is two entries, and not their difference. */
  splitsPairs: z.boolean().default(false),
  /** An amount is written before its fee or after it, or whoever pays adds the fee on top. */
  feeRule: z.enum(['before', 'after', 'on-top']).default('before'),
  isCard: z.boolean(),
  /** Each distance in one of these columns is a trip of its own. */
  moreDistances: z.array(ColumnIndex).max(200).default([]),
  /** A count of trips, or a mark for a round trip, by which to multiply the distance. */
  repeatsColumn: optional(ColumnIndex),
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
  | { topic: 'kind' | 'figures' | 'shared-dates' | 'sign' | 'unit' }
  | { topic: 'date-order'; example: string; choices: { order: DateOrder; day: Day }[] }
  | { topic: 'year'; choices: Day[] }
  | { topic: 'decimal-mark'; example: string }
  | { topic: 'categories' | 'columns'; names: string[] }
  | { topic: 'date-column' | 'amount-column' | 'more-distances'; columns: number[] }
  | { topic: 'fee' | 'repeats'; column: number }
  | { topic: 'account'; choices: string[] }
  | { topic: 'currency'; currency: string };

const IRRELEVANT_TOPICS: Record<Mapping['kind'], Question['topic'][]> = {
  transactions: ['unit', 'more-distances', 'repeats'],
  trips: ['amount-column', 'sign', 'categories', 'columns', 'fee', 'account', 'currency'],
};

/** A file that can be read as either kind has the questions of both. */
export const questionsFor = ({ kind }: Mapping, questions: Question[]) =>
  questions.filter(({ topic }) => !IRRELEVANT_TOPICS[kind].includes(topic));

export const DIRECTION_FIELDS = {
  categories: 'categoryDirections',
  columns: 'columnDirections',
} as const;

/** Whose file it is, and when. */
export interface Setting {
  country: Country;
  today: Day;
}

/** Choosing a column clears those that it stands in for, such as a pair for an amount. */
export function withColumn(mapping: Mapping, role: Role, column: number | undefined): Mapping {
  const columns = { ...mapping.columns, [role]: column };
  if (column === undefined) return { ...mapping, columns };
  if (role === 'distance') return { ...mapping, columns, moreDistances: [], repeatsColumn: null };
  if (role === 'amount') return { ...mapping, columns: omit(columns, ['moneyOut', 'moneyIn']) };
  const isOfPair = role === 'moneyOut' || role === 'moneyIn';
  return { ...mapping, columns: isOfPair ? omit(columns, ['amount']) : columns };
}

function earlierAnswer(question: Question, earlier: Mapping, guessed: Mapping) {
  const { dateOrder, decimalMark, isSignReversed, kind, sharesDates, unit } = earlier;
  switch (question.topic) {
    case 'date-order':
      return question.choices.some(({ order }) => order === dateOrder) ? { dateOrder } : {};
    case 'decimal-mark':
      return { decimalMark };
    case 'figures':
      return { kind };
    case 'shared-dates':
      return { sharesDates };
    case 'sign':
      return { isSignReversed };
    case 'categories':
    case 'columns': {
      const field = DIRECTION_FIELDS[question.topic];
      return { [field]: { ...guessed[field], ...pick(earlier[field], question.names) } };
    }
    case 'date-column':
      // Only the day paid carries over: the earlier list may have had nothing unpaid.
      return earlier.columns.date === question.columns.at(-1)
        ? { columns: { ...guessed.columns, date: earlier.columns.date } }
        : {};
    case 'amount-column':
      return question.columns.some((column) => column === earlier.columns.amount)
        ? withColumn(guessed, 'amount', earlier.columns.amount)
        : {};
    case 'fee':
      return earlier.columns.fee === question.column
        ? { feeRule: earlier.feeRule, columns: { ...guessed.columns, fee: question.column } }
        : {};
    case 'more-distances':
      return {
        moreDistances: union(
          guessed.moreDistances,
          intersection(question.columns, earlier.moreDistances),
        ),
      };
    case 'repeats':
      return earlier.repeatsColumn === question.column ? { repeatsColumn: question.column } : {};
    case 'unit':
      return { unit };
    default:
      return {};
  }
}

/** Last month's file from the same source is the best guess at what this one leaves open. */
export const answeredAs = (earlier: Mapping, guessed: Mapping, questions: Question[]) =>
  questions.reduce<Mapping>(
    (mapping, question) => ({ ...mapping, ...earlierAnswer(question, earlier, mapping) }),
    guessed,
  );

/** The parts of a mapping that decide a row's figures and wording. */
const DECISIVE = {
  transactions: {
    roles: STATEMENT_ROLES,
    fields: [
      'isSignReversed',
      'signsFollowBalance',
      'categoryDirections',
      'columnDirections',
      'splitsPairs',
      'feeRule',
    ],
  },
  trips: { roles: LOG_ROLES, fields: ['unit', 'moreDistances', 'repeatsColumn'] },
} as const;

function readingOf(mapping: Mapping) {
  const { roles, fields } = DECISIVE[mapping.kind];
  return { ...pick(mapping, fields), columns: pick(mapping.columns, roles) };
}

/** The other ways in which earlier imports would read the file that `mapping` is for. */
export const otherReadings = (mapping: Mapping, earlier: { mapping: Mapping }[]): Mapping[] =>
  uniqBy(
    [{ mapping }, ...earlier].map((one) => readingOf(one.mapping)),
    (reading) => JSON.stringify(reading),
  )
    .slice(1)
    .map((reading) => ({ ...mapping, ...reading }));
