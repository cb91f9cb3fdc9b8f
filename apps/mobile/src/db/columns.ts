import type { Id } from '@mileage/core/id';
import { BLANK_ROWS, type Fields } from '@mileage/core/records/apply-change';
import { type Row, SCHEMAS, type TableName } from '@mileage/core/records/tables';
import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { type SqlValue, toSqlValue } from './sql-driver';

export interface Column {
  name: string;
  kind: 'string' | 'number' | 'boolean' | 'json';
  field: z.ZodType;
}

/** What sync has yet to send. `_status` and `_changed` are WatermelonDB's own marks. */
interface SyncMarks {
  _status: 'created' | 'updated' | 'synced';
  /** The columns edited on this phone, joined by commas. */
  _changed: string;
  /** Why the server would not take the row. */
  _refusal: string | null;
}

export interface SyncStanding extends SyncMarks {
  /** How many of the edits that the server has taken are in this copy. */
  _version: number;
}

export const STANDING_COLUMNS = [
  { name: '_status', kind: 'string' },
  { name: '_changed', kind: 'string' },
  { name: '_refusal', kind: 'string' },
  { name: '_version', kind: 'number' },
] as const;

export interface Held {
  row: Row;
  standing: SyncStanding;
}

/** A record and its standing, as SQLite holds them. */
export type Raw = SyncStanding & { id: Id } & Record<string, SqlValue>;

export const SYNCED: SyncMarks = { _status: 'synced', _changed: '', _refusal: null };

/** SQLite uses the partial index only for a query that spells its condition the same way. */
export const IS_UNSYNCED = `_status <> 'synced'`;
export const IS_REFUSED = `${IS_UNSYNCED} and _refusal > ''`;

export const editedColumns = ({ _changed }: SyncMarks) => (_changed ? _changed.split(',') : []);

function kindOf(field: z.core.$ZodType): Column['kind'] {
  if (field instanceof z.ZodDefault || field instanceof z.ZodNullable)
    return kindOf(field.unwrap());
  if (field instanceof z.core.$ZodString || field instanceof z.ZodEnum) return 'string';
  if (field instanceof z.ZodNumber) return 'number';
  return field instanceof z.ZodBoolean ? 'boolean' : 'json';
}

export const columnsOf = ({ shape }: { shape: Record<string, z.ZodType> }): Column[] =>
  Object.entries(shape)
    .filter(([name]) => name !== 'id')
    .map(([name, field]) => ({ name, field, kind: kindOf(field) }));

export const COLUMNS: Record<TableName, Column[]> = mapValues(SCHEMAS, columnsOf);

export function encode({ kind }: Pick<Column, 'kind'>, value: unknown): SqlValue {
  if (value === null) return null;
  if (kind === 'json') return JSON.stringify(value);
  // SQLite's bindings end a text at its first NUL, which would lose the rest.
  if (typeof value === 'string') return value.replaceAll('\0', '\uFFFD');
  return toSqlValue(value as number | boolean);
}

function decode({ kind }: Column, value: SqlValue = null): unknown {
  if (value === null) return null;
  if (kind === 'json') return JSON.parse(String(value));
  return kind === 'boolean' ? value === 1 : value;
}

export function toRow<Table extends TableName>(table: Table, raw: Raw): Row<Table> {
  const row: Fields = { ...BLANK_ROWS[table], id: raw.id };
  for (const column of COLUMNS[table]) row[column.name] = decode(column, raw[column.name]);
  return row as Row<Table>;
}
