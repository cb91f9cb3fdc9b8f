import { NEXT_PAGE_HEADER, type PulledPage } from '@mileage/core/sync/api';
import { firstPage, OPENING_PAGE_ROWS, PULL_PAGE } from '@mileage/core/sync/pages';
import { gt, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import { builtOnce, UNNAMED } from '../../db/built-once';
import { JsonBytes } from '../../http/router';
import { readCounter } from './revisions';
import { anyOwner, type SealedRecord, selectRecords, type Shelf, unseal } from './stored-records';
import { records } from './tables';

// PostgreSQL expects an owner to have less than a page, and would read and sort all the rest for each
// one. A limit that it can't see makes it follow the index.
const selectNewer = builtOnce(UNNAMED, (db) =>
  selectRecords(anyOwner(db), gt(records.revision, sql.placeholder('after'))).orderBy(
    sql`${records.revision} limit (select ${sql.placeholder('limit')}::integer)`,
  ),
);

const [COMMA, ROW_END] = [Buffer.from(','), Buffer.from('}')];

/** Parsing each record only to write it out again would take as long as decrypting it. */
function rowsAsJson(shelf: Shelf, page: SealedRecord[]) {
  const bytesOf = memoize((text: string) => Buffer.from(text));
  const parts: Buffer[] = [];
  for (const record of page) {
    const { table, version, sealed } = record;
    if (!sealed) continue;
    const start = bytesOf(`{"table":"${table}","version":${version},"row":`);
    parts.push(COMMA, start, unseal(shelf, record, sealed), ROW_END);
  }
  return parts.slice(1);
}

export async function pullPage(shelf: Shelf, after: number) {
  // Read first: every revision up to the counter's is committed, so the next query can't miss one.
  const { epoch, revision } = await readCounter(shelf);
  const limit = after === 0 ? OPENING_PAGE_ROWS : PULL_PAGE.rows;
  const newer =
    revision > after ? await selectNewer(shelf.db, { userId: shelf.userId, after, limit }) : [];
  const page = firstPage(newer, PULL_PAGE, ({ sealed }) => sealed?.length ?? 0);
  const latest = Math.max(revision, newer.at(-1)?.revision ?? 0);

  const rest: Omit<PulledPage, 'rows'> = {
    erased: page.filter(({ sealed }) => !sealed).map(({ table, id }) => ({ table, id })),
    epoch,
    through: page.at(-1)?.revision ?? latest,
    latest,
  };
  return new JsonBytes(
    Buffer.concat([
      Buffer.from(`${JSON.stringify(rest).slice(0, -1)},"rows":[`),
      ...rowsAsJson(shelf, page),
      Buffer.from(']}'),
    ]),
    rest.through < latest ? { [NEXT_PAGE_HEADER]: String(rest.through) } : {},
  );
}
