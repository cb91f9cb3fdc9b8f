import { type Figure, type Role, withRole } from './figures';
import type { Found } from './reading';
import type { Row } from './rows';
import { Tally } from './tally';

const LABEL_WEIGHT: Partial<Record<Role, number>> = {
  grandTotal: 5,
  total: 4,
  paid: 3,
  subtotal: 1,
  cash: 1,
};
const ARITHMETIC_WEIGHT = 3.5;
/** More than any one kind of evidence gives. */
const SURE_WEIGHT = 5.5;
const MAX_ADDITIONS = 8;
const MAX_CARD_MARKUP = 1.045;

export const TAXES: Role[] = ['gst', 'qst', 'tax'];
const ADDITIONS: Role[] = [...TAXES, 'allTaxes', 'tip', 'discount', 'item'];
const SUMS: Role[] = ['grandTotal', 'total', 'paid'];

const signed = ({ cents, isNegative, role }: Figure) =>
  isNegative || role === 'discount' ? -cents : cents;

/** The later figure that equals this one plus the taxes, tips and fees printed between them. */
export function sumBelow(figures: Figure[], start: Figure): Figure | undefined {
  let sum = start.cents;
  let taxes = 0;
  const from = figures.indexOf(start) + 1;
  for (const figure of figures.slice(from, from + MAX_ADDITIONS)) {
    if (sum !== start.cents && figure.cents === sum) return figure;
    const repeatsTaxes = figure.role === 'allTaxes' && figure.cents === taxes;
    if (ADDITIONS.includes(figure.role) && !repeatsTaxes && figure.cents !== start.cents) {
      sum += signed(figure);
    }
    if (TAXES.includes(figure.role)) taxes += figure.cents;
  }
  return undefined;
}

/** Blurred, `$12.85` reads as `512.85`. That has happened if the sums only work without the fives. */
export function withoutFalseFives(figures: Figure[]): Figure[] {
  const addsUp = (some: Figure[]) =>
    withRole(some, 'subtotal').some((subtotal) => sumBelow(some, subtotal));
  if (addsUp(figures)) return figures;
  const mended = figures.map((figure) => {
    const [, rest] = /^5(\d{3,})$/.exec(String(figure.cents)) ?? [];
    return rest && !figure.row.text.includes('$') ? { ...figure, cents: Number(rest) } : figure;
  });
  return addsUp(mended) ? mended : figures;
}

/** Subtotal + tax + tip, for a total that is torn off or misread. */
function expectedSum(figures: Figure[]): number | undefined {
  const subtotal = withRole(figures, 'subtotal').at(-1);
  if (!subtotal) return undefined;
  const below = figures.slice(figures.indexOf(subtotal) + 1);
  const end = below.findIndex(({ role }) => ![...TAXES, 'tip'].includes(role));
  const additions = end < 0 ? below : below.slice(0, end);
  if (additions.length === 0 && below[0]?.role === 'allTaxes') additions.push(below[0]);
  return additions.length
    ? additions.reduce((sum, { cents }) => sum + cents, subtotal.cents)
    : undefined;
}

function tenderedLessChange(figures: Figure[]): number | undefined {
  const [change] = withRole(figures, 'change');
  const tendered = change && figures[figures.indexOf(change) - 1];
  return tendered && tendered.cents > change.cents ? tendered.cents - change.cents : undefined;
}

/** A pump prints its volume and its price, both to three decimals. */
function volumeTimesPrice(figures: Figure[], rows: Row[]): number | undefined {
  const factors = rows.flatMap(({ text }) => text.match(/\d+[.,]\d{3}(?![\d.,])/g) ?? []);
  const [volume = 0, price = 0] = factors.map((factor) => Number(factor.replace(',', '.')));
  return figures.find(({ cents }) => Math.abs(cents - 100 * volume * price) < 1)?.cents;
}

function weigh(figures: Figure[], rows: Row[]): Tally<number> {
  const tally = new Tally<number>();
  const counted = new Set<string>();
  for (const { cents, role } of figures) {
    const weight = LABEL_WEIGHT[role] ?? 0.2;
    tally.add(cents, counted.has(role + cents) ? Math.floor(weight / 3) : weight);
    counted.add(role + cents);
  }
  const sums = figures.map((start) => {
    const sum = sumBelow(figures, start);
    return sum && (start.role === 'subtotal' || SUMS.includes(sum.role)) ? sum.cents : undefined;
  });
  const worked = new Set([...sums, expectedSum(figures) ?? volumeTimesPrice(figures, rows)]);
  for (const cents of [...worked, tenderedLessChange(figures)]) {
    if (cents) tally.add(cents, ARITHMETIC_WEIGHT);
  }
  return tally;
}

/** A tip or a card fee often comes after the first total, and makes another. */
function finalSum(figures: Figure[], total: Found<number>): Found<number> {
  const sums = withRole(figures, ...SUMS);
  const tips = withRole(figures, 'tip');
  const larger = [
    ...figures.filter(({ cents }) => cents === total.value).map((at) => sumBelow(figures, at)),
    ...sums.filter(({ cents }) => tips.some((tip) => total.value + tip.cents === cents)),
  ].find((sum) => sum && sums.includes(sum) && sum.cents > total.value);
  if (larger) return finalSum(figures, { value: larger.cents, isSure: true });

  // A bill may show a cash total and a dearer card total. The payment tells which it was.
  const byCard = withRole(figures, 'paid').find(
    ({ cents }) => cents > total.value && cents <= total.value * MAX_CARD_MARKUP,
  );
  if (byCard && withRole(figures, 'total').some(({ cents }) => cents === byCard.cents)) {
    return finalSum(figures, { value: byCard.cents, isSure: false });
  }

  const [tip] = tips;
  const isTipUnsummed =
    tip &&
    tips.length === 1 &&
    !tip.row.text.includes('%') &&
    tip.cents < total.value / 2 &&
    expectedSum(figures) === total.value &&
    figures.indexOf(tip) > figures.findIndex(({ cents }) => cents === total.value);
  return isTipUnsummed ? { value: total.value + tip.cents, isSure: false } : total;
}

/** The amount that labels, repetition and the receipt's own arithmetic speak for most. */
export function findTotal(printed: Figure[], rows: Row[]): Found<number> | null {
  // What was handed over, or charged with cash back, is another figure plus the change.
  const changes = withRole(printed, 'change')
    .filter(({ cents }) => cents > 0)
    .slice(0, 2);
  const tendered = new Set(
    withRole(printed, 'total').flatMap((total) => changes.map(({ cents }) => total.cents + cents)),
  );
  const figures = printed
    .filter(({ role, cents }) => role !== 'aside' && cents > 0)
    .map((figure): Figure => (tendered.has(figure.cents) ? { ...figure, role: 'cash' } : figure));
  const [best] = weigh(figures, rows).ranked((a, b) => b - a);
  if (!best) return null;
  // A misreading may well come twice, in the total and in the payment.
  const isFarOff = best.value > 2 * (expectedSum(figures) ?? Infinity);
  return finalSum(figures, { value: best.value, isSure: best.weight >= SURE_WEIGHT && !isFarOff });
}
