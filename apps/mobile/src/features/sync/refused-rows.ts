import { LINKS, type RecordKey } from '@mileage/core/records/references';
import { TABLE_NAMES } from '@mileage/core/records/tables';
import type { RawTables } from '../../db/raw-tables';
import type { Reader } from '../../db/store';
import { listRefused } from './backlog';

const WAITING = { _refusal: null };

/** Puts every refused row back in line. */
export async function releaseAll(reader: Reader, tables: RawTables) {
  // The first screen waits for this, and there is seldom any.
  if ((await listRefused(reader)).length === 0) return;
  for (const table of TABLE_NAMES) await tables.markRefused(table, WAITING);
}

/** Puts back in line the refused rows that point to `added`, which the server now has. */
export async function releaseDependents(tables: RawTables, added: RecordKey[]) {
  for (const table of TABLE_NAMES) {
    for (const link of LINKS[table]) {
      const ids = added.filter((key) => key.table === link.table).map(({ id }) => id);
      if (ids.length > 0) await tables.markRefused(table, WAITING, { [link.field]: ids });
    }
  }
}

/** Gives up a refused edit. A row that the server doesn't have goes altogether. */
export async function discardRefused(tables: RawTables, { table, id }: RecordKey) {
  const standing = (await tables.byId(table, [id])).get(id)?.standing;
  if (!standing?._refusal) return;
  if (standing._status === 'created') return tables.destroy(table, { id: [id] });
  // Pushed with no edits, a row that differs from the server's makes the server send its own.
  await tables.mark(table, { ...WAITING, _changed: '', _version: 0 }, { id: [id] });
}
