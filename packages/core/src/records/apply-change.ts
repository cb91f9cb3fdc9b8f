import { isEqual, isUndefined, mapValues, omitBy } from 'es-toolkit';
import type { Instant } from '../day';
import type { Id } from '../id';
import type { Change } from './changes';
import { parserOf } from './parsers';
import { type Row, SCHEMAS } from './tables';

/** A record of any table, for code that treats them all alike. */
export type Fields = Record<string, unknown>;

/** Filling in a copy of one is several times faster than adding fields to an object. */
export const BLANK_ROWS = mapValues(SCHEMAS, ({ shape }): Fields =>
  Object.fromEntries(Object.keys(shape).map((name) => [name, undefined])),
);

class MissingRecord extends Error {
  override readonly name = 'MissingRecord';
}

/** The fields that a change sets. One given as `undefined` counts as left out. */
export const givenFields = (change: Change): Fields =>
  change.action === 'remove' ? {} : omitBy(change.fields as Fields, isUndefined);

/** The record as `change` leaves it. Throws if that would not be a valid record. */
export function applyChange(
  change: Change & { id: Id },
  current: Row | undefined,
  now: Instant,
): Row | undefined {
  const { table, id } = change;
  if (change.action === 'remove') {
    return current && { ...current, deletedAt: current.deletedAt ?? now };
  }
  if (!current) {
    if (change.action === 'update') throw new MissingRecord(`There is no ${id} in ${table}`);
    return parserOf(table).parse({ ...BLANK_ROWS[table], ...change.fields, id, createdAt: now });
  }
  if (change.action === 'create') return current;
  const restored = change.action === 'upsert' && { deletedAt: null };
  const { createdAt } = current;
  return parserOf(table).parse({ ...current, ...restored, ...givenFields(change), id, createdAt });
}

export const changedFields = (before: Fields, after: Fields) =>
  Object.keys(after).filter(
    (field) => before[field] !== after[field] && !isEqual(before[field], after[field]),
  );
