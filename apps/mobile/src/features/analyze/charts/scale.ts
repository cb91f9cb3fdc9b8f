import { formatDecimal } from '@mileage/core/decimal';
import type { Language } from '@mileage/core/language';
import { scaleLinear } from 'd3-scale';

/** In cents. An axis reaches at least this far, so that its ticks are whole dollars. */
const LEAST_REACH = 1000;
const FINE_STEPS = 10;

/** A scale for amounts in cents. It always includes zero, and ends just past the largest. */
export function moneyScale(amounts: readonly number[], range: [number, number], tickCount: number) {
  const domain = [Math.min(0, ...amounts), Math.max(LEAST_REACH, ...amounts)];
  const scale = scaleLinear(domain, range).nice(FINE_STEPS);
  return { position: (amount: number) => scale(amount), ticks: scale.ticks(tickCount) };
}

/** `$2.5k` or `2,5 k$`. Hermes has no compact notation on iOS. */
export function tickLabel(amountCents: number, language: Language) {
  const dollars = Math.abs(amountCents) / 100;
  const [size, prefix] = dollars >= 1e6 ? [1e6, 'M'] : dollars >= 1e3 ? [1e3, 'k'] : [1, ''];
  const digits = formatDecimal(dollars / size, language);
  const sign = amountCents < 0 ? '−' : '';
  return sign + (language === 'fr' ? `${digits}\u00a0${prefix}$` : `$${digits}${prefix}`);
}
