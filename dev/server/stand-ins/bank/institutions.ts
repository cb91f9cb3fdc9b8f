import type { Country } from '@mileage/core/country';
import { type Day, DAY_MS } from '@mileage/core/day';
import { cents } from '@mileage/core/money';
import type { CategoryKey } from '@mileage/core/tax/categories';
import type { FeedAccount, FeedLine } from '@mileage/server/features/bank/bank-feed';

interface Habit {
  account: 'checking' | 'card';
  descriptor: string;
  merchant?: string;
  categoryKey?: CategoryKey;
  /** Dollars, money in positive. */
  between: [number, number];
  everyDays: number;
}

interface Institution {
  name: string;
  accounts: FeedAccount[];
  habits: Habit[];
  cardPayment: { out: string; in: string };
}

// prettier-ignore
export const INSTITUTIONS: Record<Country, Institution> = {
  US: {
    name: 'Prairie National Bank',
    accounts: [
      { feedId: 'checking', name: 'Business Checking', mask: '4821', kind: 'bank', currency: 'USD' },
      { feedId: 'card', name: 'Cash Back Visa', mask: '0937', kind: 'card', currency: 'USD' },
    ],
    habits: [
      { account: 'card', descriptor: 'SHELL OIL 57444213 AUSTIN TX', merchant: 'Shell', categoryKey: 'vehicle-fuel', between: [-38, -71], everyDays: 11 },
      { account: 'card', descriptor: 'THE HOME DEPOT #6542 AUSTIN TX', merchant: 'The Home Depot', between: [-19, -240], everyDays: 13 },
      { account: 'card', descriptor: 'TST* EL NOPALITO AUSTIN TX', categoryKey: 'meals', between: [-14, -46], everyDays: 17 },
      { account: 'card', descriptor: 'TXTAG 888 468 9824 TX', merchant: 'TxTag', categoryKey: 'parking-tolls', between: [-20, -20], everyDays: 23 },
      { account: 'checking', descriptor: 'VERIZON WIRELESS PAYMENTS PPD ID: 6223344794', merchant: 'Verizon', between: [-86.4, -86.4], everyDays: 30 },
      { account: 'checking', descriptor: 'ZELLE FROM ELM STREET PROPERTIES', between: [450, 1900], everyDays: 14 },
      { account: 'checking', descriptor: 'MONTHLY SERVICE FEE', categoryKey: 'bank-fees', between: [-15, -15], everyDays: 30 },
    ],
    cardPayment: { out: 'ONLINE PAYMENT TO CREDIT CARD 0937', in: 'PAYMENT - THANK YOU' },
  },
  CA: {
    name: 'Boreal Credit Union',
    accounts: [
      { feedId: 'checking', name: 'Business Chequing', mask: '7714', kind: 'bank', currency: 'CAD' },
      { feedId: 'card', name: 'Business Mastercard', mask: '2260', kind: 'card', currency: 'CAD' },
      { feedId: 'dollars', name: 'US Dollar Account', mask: '5508', kind: 'bank', currency: 'USD' },
    ],
    habits: [
      { account: 'card', descriptor: 'PETRO-CANADA 10432 MONTREAL QC', merchant: 'Petro-Canada', categoryKey: 'vehicle-fuel', between: [-52, -94], everyDays: 11 },
      { account: 'card', descriptor: 'BUREAU EN GROS #126 MONTREAL QC', categoryKey: 'office', between: [-17, -130], everyDays: 19 },
      { account: 'card', descriptor: 'TIM HORTONS #3318 LAVAL QC', merchant: 'Tim Hortons', between: [-4, -19], everyDays: 13 },
      { account: 'card', descriptor: 'STATIONNEMENT INDIGO MONTREAL QC', between: [-12, -12], everyDays: 23 },
      { account: 'checking', descriptor: 'VIDEOTRON LTEE PAIEMENT PREAUTORISE', merchant: 'Vidéotron', between: [-91.98, -91.98], everyDays: 30 },
      { account: 'checking', descriptor: 'INTERAC E-TRANSFER FROM ATELIER BEAUBIEN', between: [500, 2200], everyDays: 14 },
      { account: 'checking', descriptor: 'MONTHLY PLAN FEE', categoryKey: 'bank-fees', between: [-9.95, -9.95], everyDays: 30 },
    ],
    cardPayment: { out: 'BILL PAYMENT MASTERCARD 2260', in: 'PAYMENT - THANK YOU / PAIEMENT - MERCI' },
  },
};

export type LineSketch = Pick<FeedLine, 'descriptor'> &
  Partial<Omit<FeedLine, 'amountCents'>> & { amountCents: number };

export const lineOn = (date: Day, id: string, sketch: LineSketch): FeedLine => ({
  id,
  accountFeedId: 'checking',
  date,
  postedOn: sketch.date ?? date,
  currency: null,
  merchant: null,
  categoryKey: null,
  isPending: false,
  ...sketch,
  amountCents: cents(sketch.amountCents),
});

/** The same habit and `turn` always give the same amount. */
export function sketchOf({ account, between, ...habit }: Habit, turn: number): LineSketch {
  const [low, high] = between;
  const share = ((turn * 7919) % 1009) / 1009;
  return {
    accountFeedId: account,
    descriptor: habit.descriptor,
    merchant: habit.merchant ?? null,
    categoryKey: habit.categoryKey ?? null,
    amountCents: Math.round(100 * (low + share * (high - low))),
  };
}

const CARD_PAYMENT = { everyDays: 30, cents: 45_000 };

/** What a small business does at this bank on one day. */
export function linesOfDay({ habits, cardPayment }: Institution, day: Day): FeedLine[] {
  const turn = Date.parse(day) / DAY_MS;
  const sketches = habits
    .filter(({ everyDays }, index) => (turn + 3 * index) % everyDays === 0)
    .map((habit) => sketchOf(habit, turn));
  if (turn % CARD_PAYMENT.everyDays === 0) {
    sketches.push(
      { descriptor: cardPayment.out, amountCents: -CARD_PAYMENT.cents },
      { descriptor: cardPayment.in, amountCents: CARD_PAYMENT.cents, accountFeedId: 'card' },
    );
  }
  return sketches.map((sketch, index) => lineOn(day, `${day}-${index}`, sketch));
}
