import { tradeIn } from '../categorize/knowledge';
import { merchantKey } from '../categorize/merchant';
import { type Day, dayNumber } from '../day';
import type { Transaction } from '../records/transaction';
import { wordsOf } from '../words';
import { joinsAmong } from './joined';
import type { BillingDays } from './match';

/** An entry, with what comparing needs worked out once, and only if it is asked for. */
export class Candidate {
  readonly day: number;
  /** The same charge comes again and again, like a toll, so one on another day is no copy. */
  isHabit = false;
  /** Its payer paid the same within about a month. */
  isRegular = false;
  private cachedKey?: string;
  private cachedWords?: string[];

  constructor(
    readonly entry: Transaction,
    readonly billedOn?: Day,
    /** For a deleted line, the owner's entries that took its place. */
    readonly joined: Transaction[] = [],
  ) {
    this.day = dayNumber(entry.date);
  }

  get key() {
    return (this.cachedKey ??= merchantKey(this.entry.merchant ?? ''));
  }

  /** The words that tell this merchant from others of its trade. */
  get ownWords() {
    return (this.cachedWords ??= wordsOf(this.entry.merchant ?? '').filter(
      (word) => word.length > 3 && !tradeIn([word]),
    ));
  }
}

/** The entries that can be matched at all, in date order. A joined line can still have a copy. */
export function candidatesOf(entries: readonly Transaction[], billingDays?: BillingDays) {
  const joins = joinsAmong(entries);
  return entries
    .filter((entry) => entry.source !== 'payment' && entry.amountCents)
    .flatMap((entry) => {
      if (entry.deletedAt === null) return new Candidate(entry, billingDays?.(entry.id));
      const joined = joins.get(entry);
      return joined ? new Candidate(entry, undefined, joined) : [];
    })
    .sort((a, b) => a.day - b.day);
}
