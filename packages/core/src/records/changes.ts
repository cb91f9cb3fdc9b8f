import type { z } from 'zod';
import type { Id } from '../id';
import type { Row, SCHEMAS, TableName } from './tables';

/** A new record. The store fills in defaults and `createdAt`, and the id unless one is given. */
export type Draft<Table extends TableName> = Omit<
  z.input<(typeof SCHEMAS)[Table]>,
  'id' | 'createdAt'
> & { id?: Id };

export type Patch<Table extends TableName> = Partial<Omit<Row<Table>, 'id' | 'createdAt'>>;

/**
 * An edit to the books, as plain data. Rules in core return changes; the phone's store and the
 * server each apply a list of them as one transaction.
 */
export type Change =
  | { action: 'create'; table: TableName; id?: Id; fields: object }
  | { action: 'upsert' | 'update'; table: TableName; id: Id; fields: object }
  | { action: 'remove'; table: TableName; id: Id };

/** Does nothing if the id exists, even deleted, so a record with a derived id is made once. */
export const create = <Table extends TableName>(
  table: Table,
  { id, ...fields }: Draft<Table>,
): Change => ({ action: 'create', table, id, fields });

/** Creates the record, or sets these fields on the existing one and restores it if deleted. */
export const upsert = <Table extends TableName>(
  table: Table,
  { id, ...fields }: Draft<Table> & { id: Id },
): Change => ({ action: 'upsert', table, id, fields });

export const update = <Table extends TableName>(
  table: Table,
  id: Id,
  fields: Patch<Table>,
): Change => ({ action: 'update', table, id, fields });

/** Sets `deletedAt`. */
export const remove = (table: TableName, id: Id): Change => ({ action: 'remove', table, id });
