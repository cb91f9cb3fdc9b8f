import { appSchema, Database, Model, tableSchema } from '@nozbe/watermelondb';
import { type Column, STANDING_COLUMNS } from './columns';
import { LAYOUT, versionOf } from './layout';
import { createSqlAdapter } from './sql-adapter';
import type { SqlDriver } from './sql-driver';

const columnSchema = ({ name, kind }: Pick<Column, 'name' | 'kind'>) => ({
  name,
  type: kind === 'json' ? ('string' as const) : kind,
  isOptional: true,
});

// The library adds these two to every table itself.
const SYNC_COLUMNS = STANDING_COLUMNS.filter(({ name }) => !['_status', '_changed'].includes(name));

const schema = appSchema({
  version: versionOf(LAYOUT),
  tables: Object.entries(LAYOUT.tables).map(([name, columns]) =>
    tableSchema({
      name,
      columns: [...SYNC_COLUMNS, ...columns].map(columnSchema),
    }),
  ),
});

const modelClasses = Object.keys(LAYOUT.tables).map(
  (name) =>
    class extends Model {
      static override table = name;
    },
);

export const createDatabase = (driver: SqlDriver) =>
  new Database({ adapter: createSqlAdapter(driver, schema), modelClasses });
