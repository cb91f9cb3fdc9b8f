import type { z } from 'zod';
import { totalsOf } from '../../books/ledger';
import type { Suggester } from '../../categorize/suggest';
import type { Day, Period } from '../../day';
import { formatDecimal } from '../../decimal';
import type { Id } from '../../id';
import type { Language } from '../../language';
import type { MatchQuestion } from '../../matching/match';
import type { Link, Proposal } from '../../records/advisor-message';
import type { Business } from '../../records/business';
import type { Transaction } from '../../records/transaction';
import type { Trip } from '../../records/trip';
import type { MileageSummary } from '../../trips/mileage-year';
import type { Habits } from '../../trips/suggest';
import type { Facts } from '../facts';
import type { Wording } from '../wording/en';

/** All that a tool can reach: one business's live records, to read. */
export interface AdvisorBooks {
  business: Business;
  today: Day;
  /** Without a period, of all time. */
  entries: (period?: Period) => Promise<Transaction[]>;
  trips: (period: Period) => Promise<Trip[]>;
  entry: (id: Id) => Promise<Transaction | undefined>;
  trip: (id: Id) => Promise<Trip | undefined>;
  mileage: (year: number) => Promise<MileageSummary>;
  /** The duplicate, join or transfer that an entry may be half of. */
  matchOf: (entry: Transaction) => Promise<MatchQuestion | undefined>;
  /** How many wait for the owner, and the latest of them. */
  entriesToReview: (listed: number) => Promise<{ count: number; latest: Transaction[] }>;
  tripsToClassify: (listed: number) => Promise<{ count: number; latest: Trip[] }>;
  suggester: () => Promise<Suggester>;
  habits: () => Promise<Habits>;
}

export interface Desk {
  books: AdvisorBooks;
  language: Language;
  cite: Facts;
  say: Wording;
}

/** A record that the model may propose a change to, with what the app's own rules would propose. */
export interface ListedRecord {
  kind: Proposal['kind'];
  id: Id;
  summary: string;
  current: object;
  suggested?: object;
}

export interface ToolResult {
  /** Sentences in the owner's language, each true whatever stands around it. */
  findings: string[];
  records?: ListedRecord[];
  proposal?: Proposal;
  /** For the model, in English. */
  error?: string;
}

export const refused = (error: string): ToolResult => ({ findings: [], error });

export interface Tool {
  description: string;
  input: z.ZodType;
  run: (input: unknown, desk: Desk) => Promise<ToolResult>;
}

export const defineTool = <Input extends z.ZodType>(
  description: string,
  input: Input,
  run: (input: z.output<Input>, desk: Desk) => Promise<ToolResult> | ToolResult,
): Tool => ({
  description,
  input,
  async run(given, desk) {
    const parsed = input.safeParse(given);
    if (parsed.success) return run(parsed.data, desk);
    const problems = parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
    return refused(`Send the arguments as a valid JSON object. ${problems.join('; ')}`);
  },
});

export const totalsIn = async (period: Period, books: AdvisorBooks) =>
  totalsOf(await books.entries(period), books.business);

export const citeCount = (
  count: number,
  of: 'entries' | 'trips' | 'months',
  link: Link,
  { cite, say, language }: Desk,
) => cite.text(say[of](formatDecimal(count, language), count), link);

/** A heading and its items as one finding, or none if there are no items. */
export const headed = (heading: string, items: string[]) =>
  items.length > 0 ? [[heading, ...items].join('\n')] : [];
