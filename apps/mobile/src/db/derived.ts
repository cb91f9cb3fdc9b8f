import { xor } from 'es-toolkit';
import type { SqlDriver } from './sql-driver';

/**
 * A phone-only table that triggers keep in step with a table of records, so that a screen reads a
 * few sums however large the books are. It holds nothing that can't be made again.
 */
export interface DerivedTable {
  name: `derived_${string}`;
  /** What stands between the brackets of `create table`. It must name a primary key. */
  columns: string;
  source: string;
  /** The columns of `source` that it depends on. */
  watched: string[];
  /** Statements that take the record `new` into account. */
  add: string;
  /** Statements that take the record `old` out again. */
  subtract: string;
}

// Spelled as SQLite stores them, so that the two compare.
const definitionsOf = ({ name, columns, source, watched, add, subtract }: DerivedTable) => [
  `CREATE TABLE ${name} (${columns}) without rowid`,
  `CREATE TRIGGER ${name}_insert after insert on ${source} begin ${add} end`,
  `CREATE TRIGGER ${name}_delete after delete on ${source} begin ${subtract} end`,
  `CREATE TRIGGER ${name}_update after update of ${watched.join()} on ${source}
   when ${watched.map((column) => `old.${column} is not new.${column}`).join(' or ')}
   begin ${subtract} ${add} end`,
];

/** Runs `add` for each record that is there already, by passing them through a view. */
const fillingOf = ({ source, add }: DerivedTable) => [
  `create temp view filling as select * from ${source}`,
  `create temp trigger fill instead of insert on filling begin ${add} end`,
  `insert into filling select * from ${source}`,
  'drop view filling',
];

/** Builds them all again from the records if any is missing or was defined otherwise. */
export async function matchDerived(driver: SqlDriver, tables: DerivedTable[]) {
  const wanted = tables.flatMap(definitionsOf);
  const present = await driver.all<{ type: string; name: string; sql: string }>(
    `select type, name, sql from sqlite_master where name glob 'derived_*'`,
  );
  if (
    xor(
      wanted,
      present.map(({ sql }) => sql),
    ).length === 0
  )
    return;
  const drops = present.map(({ type, name }) => `drop ${type} ${name}`);
  for (const sql of [...drops, ...wanted, ...tables.flatMap(fillingOf)]) await driver.run(sql);
}
