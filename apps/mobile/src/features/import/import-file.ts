import type { Day } from '@mileage/core/day';
import { derivedId, type Id } from '@mileage/core/id';
import { withSuggestion } from '@mileage/core/import/drafts';
import { ROWS_PER_BATCH } from '@mileage/core/import/limits';
import { alsoListedIn } from '@mileage/core/import/undo';
import { inBatches, type Progress, stage, noProgress } from '@mileage/core/progress';
import type { Business } from '@mileage/core/records/business';
import { type Change, create, update, upsert } from '@mileage/core/records/changes';
import { MAX_NAME_LENGTH } from '@mileage/core/records/fields';
import { chunk, maxBy, uniq } from 'es-toolkit';
import type { Store, Writer } from '../../db/store';
import { type Delivery, findNew } from './find-new';
import { toMarkAsListed } from './imported-records';
import { loadSuggester } from '../transactions/load-suggester';
import type { OpenedFile } from './open-file';

export interface ImportResult {
  /** Null when the file held nothing new. */
  importId: Id | null;
  transactionCount: number;
  tripCount: number;
  lastTripDay?: Day;
}

/** How much of an import's time goes to finding what is new. */
const FINDING_SHARE = 0.2;

/** A commit rewrites much of the index of ids, so commits are few. Other work gets in between them. */
const ROWS_PER_COMMIT = 10 * ROWS_PER_BATCH;

export async function writeInBatches<Item>(
  store: Store,
  items: readonly Item[],
  progress: Progress,
  write: (writer: Writer, batch: Item[]) => Promise<void>,
) {
  let done = 0;
  for (const part of chunk(items, ROWS_PER_COMMIT)) {
    const step = stage(progress, done / items.length, (done + part.length) / items.length);
    await store.transaction((writer) =>
      inBatches(part, ROWS_PER_BATCH, step, (batch) => write(writer, batch)),
    );
    done += part.length;
  }
}

const destinationsOf = (businessId: Id, delivery: Delivery): Change[] =>
  delivery.kind === 'trips'
    ? [...delivery.vehicles.values()].map(({ id, name, unit }) =>
        upsert('vehicles', { id, businessId, name, unit }),
      )
    : [delivery.account].map(({ id, name, kind }) =>
        upsert('accounts', { id, businessId, name, kind }),
      );

/**
 * Adds what is new in a file. It is saved in parts, so that the rest of the app keeps
 * working. An import that was cut short can be undone, or finished by importing the file again.
 */
export async function importFile(
  store: Store,
  business: Business,
  { name, fingerprint, mapping }: Pick<OpenedFile, 'name' | 'fingerprint' | 'mapping'>,
  delivery: Delivery,
  progress: Progress = noProgress,
): Promise<ImportResult> {
  const { lines, trips, knownIds, undoneIds } = await findNew(
    store,
    business,
    delivery,
    stage(progress, 0, FINDING_SHARE),
  );
  const records = [...trips, ...lines];
  const counts = { transactionCount: lines.length, tripCount: trips.length };
  if (!records[0]) return { importId: null, ...counts };

  const importId = derivedId('imports', records[0].id, records.length);
  const fileImport = {
    id: importId,
    businessId: business.id,
    fileName: name.slice(0, MAX_NAME_LENGTH),
    fingerprint,
    mapping,
    accountId: delivery.kind === 'transactions' ? delivery.account.id : null,
  };
  await store.write(destinationsOf(business.id, delivery));
  const shared = await toMarkAsListed(store, knownIds, uniq(lines.map((line) => line.amountCents)));
  await writeInBatches(
    store,
    shared,
    stage(progress, FINDING_SHARE, FINDING_SHARE),
    async (writer, batch) => {
      await writer.write(
        batch.map((known) => update(known.table, known.id, alsoListedIn(known, [importId]))),
      );
    },
  );
  const suggest = await loadSuggester(store, business.id);

  let saved = 0;
  await writeInBatches(store, records, stage(progress, FINDING_SHARE, 1), async (writer, batch) => {
    const changes = batch.map((record) => {
      const save = undoneIds.has(record.id) ? upsert : create;
      return 'meters' in record
        ? save('trips', { ...record, importId })
        : save('transactions', { ...withSuggestion(record, suggest), importId });
    });
    saved += batch.length;
    const rowCount = Math.min(saved, trips.length || lines.length);
    await writer.write([upsert('imports', { ...fileImport, rowCount }), ...changes]);
  });
  return { importId, ...counts, lastTripDay: maxBy(trips, ({ startAt }) => startAt)?.day };
}
