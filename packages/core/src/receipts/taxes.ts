import { sum, sumBy, uniq } from 'es-toolkit';
import type { Country } from '../country';
import { cents } from '../money';
import { type Figure, type Role, withRole } from './figures';
import type { Found, Reading } from './reading';
import { sumBelow } from './total';

type Taxes = Pick<Reading, 'gstCents' | 'qstCents' | 'otherTaxCents'>;

/** No sales tax comes near this share of a total, so a larger figure is the amount taxed. */
const MAX_SHARE = 0.25;
const GST_AND_HST_RATES = [0.05, 0.13, 0.14, 0.15];

export function findTaxes(figures: Figure[], total: number, country: Country): Found<Taxes> {
  const sumOf = (role: Role) => {
    const printed = withRole(figures, role).filter((figure) => figure.cents <= total * MAX_SHARE);
    // A hotel's bill taxes each night, then sums them.
    const summed = printed.find((figure) => figure.row.words.includes('TOTAL'));
    if (summed && 2 * summed.cents === sumBy(printed, (figure) => figure.cents))
      return summed.cents;
    // A tax that comes again below the total is the same tax, but two equal ones above it are two.
    const end = figures.findIndex((figure) => figure.cents === total);
    const above = printed.filter((figure) => figures.indexOf(figure) < end);
    const amounts = (above.length ? above : printed).map((figure) => figure.cents);
    return sum(above.length ? amounts : uniq(amounts));
  };
  const [qst, tip] = [sumOf('qst'), sumOf('tip')];
  let gst = sumOf('gst');
  let other = sumOf('tax') || Math.max(0, sumOf('allTaxes') - gst - qst);
  const addsUp = () =>
    withRole(figures, 'subtotal').some((subtotal) =>
      [0, tip].includes(total - subtotal.cents - gst - qst - other),
    );

  if (other === gst + qst && !addsUp()) other = 0;
  // A Canadian till may print just "Tax". Its rate tells whether that is the recoverable one.
  const isUnnamed = country === 'CA' && gst === 0 && other > 0;
  const hasRate = (rate: number) => Math.abs((total - tip - other) * rate - other) <= 1.5;
  if (isUnnamed && GST_AND_HST_RATES.some(hasRate)) [gst, other] = [other, 0];

  const isBorneOut = addsUp() || figures.some((start) => sumBelow(figures, start)?.cents === total);
  return {
    value: { gstCents: cents(gst), qstCents: cents(qst), otherTaxCents: cents(other) },
    isSure: gst + qst + other === 0 || (isBorneOut && !isUnnamed),
  };
}
