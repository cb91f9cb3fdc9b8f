import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { percentOf } from '../money';
import { CANADIAN_SALES_TAXES, rateBehind, salesTaxIn, taxesWithin } from './canadian-sales-tax';

test.each([
  ['QC', '2026-03-01', -344_925, 15_000, 29_925],
  ['ON', '2026-03-01', 11_300, 1300, 0],
  ['AB', '2026-03-01', 10_500, 500, 0],
  ['NS', '2025-03-31', 11_500, 1500, 0],
  ['NS', '2025-04-01', 11_400, 1400, 0],
])(
  'in %s on %s, %i cents hold %i of GST or HST and %i of QST',
  (province, day, total, gstCents, qstCents) => {
    expect(taxesWithin(total, salesTaxIn(province, day))).toEqual({ gstCents, qstCents });
  },
);

test.each(CANADIAN_SALES_TAXES)(
  '$name at $gst is worked back from any invoice to the cent',
  (rate) => {
    const missed = range(500, 10_000).filter((price) => {
      const [gstCents, qstCents] = [percentOf(price, rate.gst), percentOf(price, rate.qst)];
      return rateBehind(price + gstCents + qstCents, { gstCents, qstCents }) !== rate;
    });
    expect(missed).toEqual([]);
  },
);
