import { groupBy, mapValues, partition, pick } from 'es-toolkit';
import { z } from 'zod';
import type { Fields } from '../records/apply-change';

/** Short, or a small request could make the server store a long text a thousand times. */
export const SharedValue = z.union([z.null(), z.boolean(), z.number(), z.string().max(64)]);

/** By table, the values that all of its rows in a push have. */
type SharedFields = Record<string, Record<string, z.infer<typeof SharedValue>>>;

interface TableRow {
  table: string;
  row: Fields;
}

function splitFields(rows: TableRow[]) {
  const first = rows[0]?.row ?? {};
  const [shared, own] = partition(
    Object.keys(first),
    (name) =>
      rows.length > 1 &&
      rows.every(({ row }) => row[name] === first[name]) &&
      SharedValue.safeParse(first[name]).success,
  );
  return { shared: pick(first, shared) as SharedFields[string], own };
}

/** Says once what a table's rows have in common, which is two thirds of an imported line. */
export function takeOutShared<Item extends TableRow>(rows: Item[]) {
  const fields = mapValues(
    groupBy(rows, ({ table }) => table),
    splitFields,
  );
  return {
    shared: mapValues(fields, ({ shared }) => shared),
    rows: rows.map((item): Item => ({
      ...item,
      row: pick(item.row, fields[item.table]?.own ?? []),
    })),
  };
}

export const putBackShared = <Item extends TableRow>(rows: Item[], shared: SharedFields) =>
  rows.map((item): Item => ({ ...item, row: { ...shared[item.table], ...item.row } }));
