import { sum, sumBy, uniq } from 'es-toolkit';
import type { Country } from '../country';
import type { Day } from '../day';
import { cents } from '../money';
import { CANADIAN_SALES_TAXES, type CanadianSalesTax, salesTaxIn } from '../tax/canadian-sales-tax';
import { anyOf } from '../words';
import { type Figure, type Role, withRole } from './figures';
import type { Found, Reading } from './reading';
import { sumBelow, TAXES } from './total';

type Taxes = Pick<Reading, 'gstCents' | 'qstCents' | 'otherTaxCents'>;

/** No sales tax comes near this share of a total, so a larger figure is the amount taxed. */
const MAX_SHARE = 0.25;
const QST = anyOf('QST, TVQ');

export function findTaxes(
  figures: Figure[],
  total: number,
  country: Country,
  today: Day,
): Found<Taxes> {
  const end = figures.findIndex((figure) => figure.cents === total);
  // Above a subtotal that is then taxed, "TX" or "GST" only marks an item as taxable.
  const start = figures.findIndex(
    ({ role }, at) =>
      role === 'subtotal' && at < end && TAXES.some((tax) => tax === figures[at + 1]?.role),
  );
  const sumOf = (role: Role) => {
    const printed = withRole(figures.slice(start + 1), role).filter(
      (figure) => figure.cents <= total * MAX_SHARE,
    );
    // A hotel's bill taxes each night, then sums them.
    const summed = printed.find((figure) => figure.row.words.includes('TOTAL'));
    if (summed && 2 * summed.cents === sumBy(printed, (figure) => figure.cents))
      return summed.cents;
    // A tax that comes again below the total is the same tax, but two equal ones above it are two.
    const above = printed.filter((figure) => figures.indexOf(figure) < end);
    const amounts = (above.length ? above : printed).map((figure) => figure.cents);
    return sum(above.length ? amounts : uniq(amounts));
  };
  const tip = sumOf('tip');
  let [gst, qst] = [sumOf('gst'), sumOf('qst')];
  // "TPS + TVQ" may be one amount.
  if (qst === 0 && withRole(figures, 'gst').some(({ row }) => QST.test(row.words))) {
    const rates = salesTaxIn('QC', today);
    qst = Math.round((gst * rates.qst) / (rates.gst + rates.qst));
    gst -= qst;
  }
  let other = sumOf('tax') || Math.max(0, sumOf('allTaxes') - gst - qst);
  const addsUp = () =>
    withRole(figures, 'subtotal').some((subtotal) =>
      [0, tip].includes(total - subtotal.cents - gst - qst - other),
    );

  if (other === gst + qst && !addsUp()) other = 0;
  // A Canadian till may print just "Tax". Its rate tells whether that is the recoverable one.
  const isUnnamed = country === 'CA' && gst === 0 && other > 0;
  const hasRate = (rate: CanadianSalesTax) =>
    Math.abs(((total - tip - other) * rate.gst) / 100 - other) <= 1.5;
  if (isUnnamed && CANADIAN_SALES_TAXES.some(hasRate)) [gst, other] = [other, 0];

  const isBorneOut = addsUp() || figures.some((start) => sumBelow(figures, start)?.cents === total);
  return {
    value: { gstCents: cents(gst), qstCents: cents(qst), otherTaxCents: cents(other) },
    isSure: gst + qst + other === 0 || (isBorneOut && !isUnnamed),
  };
}
