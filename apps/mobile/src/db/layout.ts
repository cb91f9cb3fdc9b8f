import { type Column, COLUMNS } from './columns';
import { INDEXES } from './indexes';

/** What one version of the app expects of the store's file. */
export interface Layout {
  tables: Record<string, Column[]>;
  indexes: Record<string, string>;
  /**
   * The statements that lead from each version to the next, starting at version 1. New tables,
   * columns and indexes need none: they are for renaming and rewriting. Only ever append.
   */
  migrations: string[][];
}

export const LAYOUT: Layout = { tables: COLUMNS, indexes: INDEXES, migrations: [] };

export const versionOf = (layout: Layout) => layout.migrations.length + 1;
