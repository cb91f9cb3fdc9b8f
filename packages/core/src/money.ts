import { z } from 'zod';
import { typedDigits } from './decimal';
import { type Language, perLanguage } from './language';

/** The largest single amount: $999,999,999.99. */
export const MAX_CENTS = 99_999_999_999;

/** A signed whole number of cents. Money in is positive. */
export const Cents = z.int().min(-MAX_CENTS).max(MAX_CENTS).brand<'Cents'>();
export type Cents = z.infer<typeof Cents>;

export function cents(value: number): Cents {
  if (!Number.isSafeInteger(value)) throw new RangeError('Money is a whole number of cents');
  // Adding zero turns -0 into 0.
  return (value + 0) as Cents;
}

export const ZERO = cents(0);

export const negate = (amount: Cents) => cents(0 - amount);

export const magnitude = (amount: Cents) => cents(Math.abs(amount));

export function sumCents(amounts: Iterable<Cents>): Cents {
  let total = 0;
  for (const amount of amounts) total += amount;
  return cents(total);
}

export const sumAmounts = (items: readonly { amountCents: Cents }[]) =>
  sumCents(items.map(({ amountCents }) => amountCents));

/** A percentage (up to four decimals) of an amount. Half a cent rounds away from zero. */
export function percentOf(amount: Cents, percent: number): Cents {
  const millionths = BigInt(Math.abs(amount)) * BigInt(Math.round(percent * 10_000));
  return cents(Math.sign(amount) * Number((millionths + 500_000n) / 1_000_000n));
}

/**
 * Shares an amount among parts in proportion to their positive whole weights. The shares always
 * sum to the amount, and weights that already sum to it come back unchanged.
 */
export function allocate<Part extends { weight: number }>(amount: Cents, parts: readonly Part[]) {
  const totalWeight = parts.reduce((total, part) => total + BigInt(part.weight), 0n);
  let weightSoFar = 0n;
  let sharedSoFar = 0n;
  return parts.map((part) => {
    weightSoFar += BigInt(part.weight);
    const share = (BigInt(amount) * weightSoFar) / totalWeight - sharedSoFar;
    sharedSoFar += share;
    return { ...part, share: cents(Number(share)) };
  });
}

/** An unsigned amount as someone typed it, or null if it isn't one. */
export function parseCents(text: string, language: Language): Cents | null {
  const digits = typedDigits(text, language);
  if (!digits || digits.fraction.length > 2) return null;
  return Cents.safeParse(Number(digits.whole + digits.fraction.padEnd(2, '0'))).data ?? null;
}

/** `-1234.50`: no symbol or grouping, for files and for fields. */
export function plainAmount(amount: Cents, decimalMark = '.') {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return (amount < 0 ? '-' : '') + digits.slice(0, -2) + decimalMark + digits.slice(-2);
}

// A business's books hold one currency, and both are written "$" at home.
const moneyFormat = perLanguage(
  (locale) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency: locale.endsWith('CA') ? 'CAD' : 'USD',
    }),
);

/** `−$1,234.50` or `−1 234,50 $`, with a true minus. */
export const formatMoney = (amount: Cents, language: Language) =>
  (amount < 0 ? '−' : '') + moneyFormat(language).format(Math.abs(amount) / 100);
