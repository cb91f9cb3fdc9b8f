import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDecimal } from './decimal';
import { formatDistance, fromMeters, toMeters } from './distance';
import { LANGUAGES } from './language';

test('a typed distance is shown as typed, in either unit and any language', () => {
  const units = fc.constantFrom('mi', 'km');
  fc.assert(
    fc.property(fc.nat(1e7), units, fc.constantFrom(...LANGUAGES), (tenths, unit, language) => {
      const shown = formatDistance(toMeters(tenths / 10, unit), unit, language);
      expect(parseDecimal(shown.replace(unit, ''), language)).toBe(tenths / 10);
    }),
  );
});

test('a mile is the international mile', () => {
  expect(fromMeters(toMeters(1000, 'mi'), 'km')).toBe(1609.344);
});
