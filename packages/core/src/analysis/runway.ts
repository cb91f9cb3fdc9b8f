import { range } from 'es-toolkit';
import type { Totals } from '../books/ledger';
import { addDays, type Day, type Period } from '../day';
import { type Cents, cents, negate, sumCents } from '../money';
import type { Business } from '../records/business';
import type { CategoryKey } from '../tax/categories';
import { dividedBy } from './breakdown';
import { monthsEnding } from './periods';

export const BURN_MONTHS = 3;
const DAYS_PER_MONTH = 365.25 / 12;
const FORESEEABLE_MONTHS = 120;

/** A transfer stays within the business, and sales tax was never its own. */
const NOT_CASH: CategoryKey[] = ['transfer', 'sales-tax'];

/** Profit, and also draws, contributions, loans and equipment. */
const cashChange = ({ byCategory }: Totals) =>
  sumCents([...byCategory].filter(([key]) => !NOT_CASH.includes(key)).map(([, total]) => total));

export interface Burn extends Pick<Totals, 'incomeCents' | 'expenseCents'> {
  period: Period;
  months: number;
  /** Expenses less income, for an average month. Negative for a business that makes a profit. */
  monthlyCents: Cents;
  /** Draws, contributions, loans and equipment: they move cash, but are no part of the burn. */
  otherMonthlyCents: Cents;
}

export interface Cash {
  balance: NonNullable<Business['cashBalance']>;
  since: Period;
  changeCents: Cents;
  onHandCents: Cents;
  /** Infinite when nothing is burned. Rounded down to a tenth, so it never promises too much. */
  runwayMonths: number;
  /** Null when that is never, or too far off to name. */
  runsOutOn: Day | null;
}

export interface Outlook {
  burn: Burn;
  /** Null until the owner has stated a balance. */
  cash: Cash | null;
}

interface OutlookBooks {
  today: Day;
  /** The day of the first confirmed business entry. */
  firstDay: Day;
  balance: Business['cashBalance'];
  totalsIn: (period: Period) => Promise<Totals>;
}

async function burnOf({ today, firstDay, totalsIn }: OutlookBooks): Promise<Burn> {
  // The empty months before young books began would water the average down.
  const months =
    range(1, BURN_MONTHS).find((count) => monthsEnding(today, count).from <= firstDay) ??
    BURN_MONTHS;
  const period = monthsEnding(today, months);
  const totals = await totalsIn(period);
  return {
    period,
    months,
    incomeCents: totals.incomeCents,
    expenseCents: totals.expenseCents,
    monthlyCents: dividedBy(negate(totals.profitCents), months),
    otherMonthlyCents: dividedBy(cents(cashChange(totals) - totals.profitCents), months),
  };
}

async function cashOf({ today, balance, totalsIn }: OutlookBooks, { monthlyCents }: Burn) {
  if (!balance) return null;
  const since = { from: addDays(balance.day, 1), to: today };
  const changeCents = cashChange(await totalsIn(since));
  const onHandCents = cents(balance.amountCents + changeCents);
  const runwayMonths =
    monthlyCents > 0 ? Math.max(0, Math.floor((10 * onHandCents) / monthlyCents) / 10) : Infinity;
  const runsOutOn =
    runwayMonths <= FORESEEABLE_MONTHS
      ? addDays(today, Math.floor(runwayMonths * DAYS_PER_MONTH))
      : null;
  return { balance, since, changeCents, onHandCents, runwayMonths, runsOutOn };
}

/** Burn rate and runway, with every step of their working. The phone and the advisor share it. */
export async function outlookOf(books: OutlookBooks): Promise<Outlook> {
  const burn = await burnOf(books);
  return { burn, cash: await cashOf(books, burn) };
}
