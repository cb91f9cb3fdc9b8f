import type { Day } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { type Guess, guessMapping } from '@mileage/core/import/guess-mapping';
import { checkSize } from '@mileage/core/import/limits';
import { answeredAs } from '@mileage/core/import/mapping';
import { openSheet } from '@mileage/core/import/open-sheet';
import { type Preview, previewOf } from '@mileage/core/import/preview';
import { fingerprintOf, type Sheet } from '@mileage/core/import/sheet';
import { type Progress, stage, noProgress } from '@mileage/core/progress';
import type { Business } from '@mileage/core/records/business';
import type { Reader } from '../../db/store';
import type { PickedFile } from '../../device/file-picker';
import { accountHolding, earlierImport } from './queries';

/** A file as the app first understands it, before the owner corrects anything. */
export interface OpenedFile extends Guess {
  name: string;
  fingerprint: Id;
  sheet: Sheet;
  preview: Preview;
  accountId: Id | null;
}

async function bytesOf(file: PickedFile) {
  try {
    checkSize(file.size);
    return await file.read();
  } finally {
    file.release?.();
  }
}

export async function openFile(
  reader: Reader,
  { id, country }: Business,
  file: PickedFile,
  today: Day,
  progress: Progress = noProgress,
): Promise<OpenedFile> {
  const sheet = await openSheet(await bytesOf(file), stage(progress, 0, 0.5));
  const fingerprint = fingerprintOf(sheet);
  const earlier = await earlierImport(reader, id, file.name, fingerprint);
  const { mapping: guessed, questions: open } = guessMapping(sheet, { country, today });
  // Read another way, a file that was imported before would look new.
  const mapping =
    earlier?.fingerprint === fingerprint
      ? earlier.mapping
      : answeredAs(earlier?.mapping ?? guessed, guessed, open);
  const questions = open.filter(
    ({ topic }) =>
      topic !== 'categories' || mapping.columns.direction === guessed.columns.direction,
  );

  const preview = await previewOf(sheet, mapping, country, stage(progress, 0.5, 1));
  const lines = preview.kind === 'transactions' ? preview.rows : [];
  const accountId = (await accountHolding(reader, id, lines)) ?? earlier?.accountId ?? null;
  return { name: file.name, fingerprint, sheet, mapping, questions, preview, accountId };
}
