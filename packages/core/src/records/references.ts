import { mapValues } from 'es-toolkit';
import type { Id } from '../id';
import type { Fields } from './apply-change';
import { REFERENCES, SCHEMAS, type TableName } from './tables';

export interface RecordKey {
  table: TableName;
  id: Id;
}

export const isTableName = (name: string): name is TableName => Object.hasOwn(SCHEMAS, name);

/** One text for each record, for maps that hold several tables. */
export const keyText = (table: string, id: Id) => `${table}/${id}`;

/** For each table, its fields that point into another. */
export const LINKS = mapValues(SCHEMAS, ({ shape }) =>
  Object.entries(REFERENCES)
    .filter(([field]) => field in shape)
    .map(([field, table]): { field: string; table: TableName } => ({ field, table })),
);

/** The records that `row` points to through any of `fields`. */
export const referencesOf = (table: TableName, row: Fields, fields: string[]): RecordKey[] =>
  LINKS[table]
    .filter(({ field }) => row[field] !== null && fields.includes(field))
    .map((link) => ({ table: link.table, id: row[link.field] as Id }));
