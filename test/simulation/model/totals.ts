import assert from 'node:assert';
import type { Copy } from './model';

const liveRecordsOf = (copy: Copy, business: string) =>
  [...copy.values()].filter((record) => record.business === business && !record.isDeleted);

/** Each business share of each confirmed entry, in fractions of a cent. */
const sharesOf = (copy: Copy, business: string) =>
  liveRecordsOf(copy, business)
    .filter(({ status }) => status === 'confirmed')
    .flatMap(({ amountCents, splits, ...entry }) => {
      const parts = splits ?? [{ ...entry, weight: 1 }];
      const whole = parts.reduce((sum, { weight }) => sum + weight, 0);
      return parts
        .filter(({ isBusiness }) => isBusiness)
        .map(({ categoryKey, weight }) => ({
          category: categoryKey ?? (amountCents > 0 ? 'other-income' : 'other-expenses'),
          cents: (amountCents * weight) / whole,
        }));
    });

/** The product may round each share of a split either way, and nothing else. */
export function checkMoney(copy: Copy, business: string, byCategory: Map<string, number>) {
  const shares = sharesOf(copy, business);
  for (const key of new Set([...byCategory.keys(), ...shares.map(({ category }) => category)])) {
    const total = (round) =>
      shares.reduce((sum, { category, cents }) => sum + (category === key ? round(cents) : 0), 0);
    const [least, found, most] = [total(Math.floor), byCategory.get(key) ?? 0, total(Math.ceil)];
    assert(least <= found && found <= most, `${business} totals ${found} in ${key}, not ${least}`);
  }
}

export function checkDistance(copy: Copy, business: string, businessMeters: number) {
  const expected = liveRecordsOf(copy, business)
    .filter((trip) => trip.class === 'business')
    .reduce((sum, { meters }) => sum + meters, 0);
  assert(businessMeters === expected, `${business} totals ${businessMeters} m, not ${expected}`);
}
