import { type Column, COLUMNS } from './columns';
import type { DerivedTable } from './derived';
import { ENTRY_TALLIES } from './derived-entries';
import { TRIP_OVERLAPS, TRIP_TALLIES } from './derived-trips';
import { INDEXES } from './indexes';

/** What one version of the app expects of the store's file. */
export interface Layout {
  tables: Record<string, Column[]>;
  indexes: Record<string, string>;
  derived?: DerivedTable[];
  /**
   * The statements that lead from each version to the next, starting at version 1. New tables,
   * columns and indexes need none: they are for renaming and rewriting. Only ever append.
   */
  migrations: string[][];
}

export const LAYOUT: Layout = {
  tables: COLUMNS,
  indexes: INDEXES,
  derived: [TRIP_TALLIES, TRIP_OVERLAPS, ENTRY_TALLIES],
  migrations: [
    [
      `insert into queue_items (queue, item)
       select key, value from local_storage where key = 'sync.outbox'`,
      `delete from local_storage where key = 'sync.outbox'`,
    ],
  ],
};

export const versionOf = (layout: Layout) => layout.migrations.length + 1;
