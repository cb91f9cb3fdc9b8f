import type { Instant } from '@mileage/core/day';
import { heirOf, takeBack } from '@mileage/core/import/undo';
import { noProgress, type Progress } from '@mileage/core/progress';
import { remove, update } from '@mileage/core/records/changes';
import type { FileImport } from '@mileage/core/records/file-import';
import { Q } from '@nozbe/watermelondb';
import { countBy } from 'es-toolkit';
import type { Store, Undo } from '../../db/store';
import { writeInBatches } from './import-file';
import { addedBy, behindPayouts, mergedIntoTakenBack } from './imported-records';

/** Takes back what only this import brought. The result puts it all back again. */
export async function undoImport(
  store: Store,
  { id, businessId }: Pick<FileImport, 'id' | 'businessId'>,
  now: Instant,
  progress: Progress = noProgress,
): Promise<Undo> {
  const records = await addedBy(store, { id, businessId });
  const others = await store.list(
    'imports',
    Q.where('businessId', businessId),
    Q.where('id', Q.notEq(id)),
  );
  const remaining = new Set(others.map((other) => other.id));
  const undos: Undo[] = [];
  await writeInBatches(store, records, progress, async (writer, batch) => {
    undos.push(await writer.write(batch.map((record) => takeBack(record, remaining, now))));
  });

  const inherited = countBy(records, (record) => `${record.table} ${heirOf(record, remaining)}`);
  const recounts = others.flatMap((heir) => {
    const gain = inherited[`${heir.mapping.kind} ${heir.id}`];
    return gain ? update('imports', heir.id, { rowCount: heir.rowCount + gain }) : [];
  });
  const gone = records.filter((record) => !heirOf(record, remaining));
  const orphans = (await behindPayouts(store, gone)).map((entry) =>
    remove('transactions', entry.id),
  );
  const wereShared = gone.some(({ otherImportIds }) => otherImportIds?.length);
  const copies = wereShared ? await mergedIntoTakenBack(store, businessId, now) : [];
  const freed = copies.map((copy) => update('transactions', copy.id, { importId: null }));
  undos.unshift(await store.write([remove('imports', id), ...recounts, ...orphans, ...freed]));
  return async () => {
    for (const undo of undos) await undo();
  };
}
