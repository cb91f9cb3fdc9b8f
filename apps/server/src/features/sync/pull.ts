import type { PulledPage } from '@mileage/core/sync/api';
import { firstPage, PULL_PAGE } from '@mileage/core/sync/pages';
import { gt } from 'drizzle-orm';
import { readCounter } from './revisions';
import { selectRecords, type Shelf, unseal } from './stored-records';
import { records } from './tables';

export async function pullPage(shelf: Shelf, after: number): Promise<PulledPage> {
  // Read first: every revision up to the counter's is committed, so the next query can't miss one.
  const { epoch, revision } = await readCounter(shelf);
  const newer =
    revision > after
      ? await selectRecords(shelf, gt(records.revision, after))
          .orderBy(records.revision)
          .limit(PULL_PAGE.rows)
      : [];
  const page = firstPage(newer, PULL_PAGE, ({ sealed }) => sealed?.length ?? 0);
  const latest = Math.max(revision, newer.at(-1)?.revision ?? 0);

  return {
    rows: page.flatMap(({ sealed, version, ...key }) =>
      sealed ? { table: key.table, row: unseal(shelf, key, sealed), version } : [],
    ),
    erased: page.filter(({ sealed }) => !sealed).map(({ table, id }) => ({ table, id })),
    epoch,
    through: page.at(-1)?.revision ?? latest,
    latest,
  };
}
