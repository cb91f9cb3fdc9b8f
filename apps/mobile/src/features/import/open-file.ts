import type { Day } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { type Guess, guessMapping } from '@mileage/core/import/guess-mapping';
import { checkSize } from '@mileage/core/import/limits';
import { openSheet } from '@mileage/core/import/open-sheet';
import { type Preview, previewOf } from '@mileage/core/import/preview';
import type { Sheet } from '@mileage/core/import/sheet';
import { type Pace, partOf, unpaced } from '@mileage/core/pace';
import type { Business } from '@mileage/core/records/business';
import type { Reader } from '../../db/store';
import type { PickedFile } from '../../device/file-picker';
import { likelyAccountId } from './queries';

/** A file as the app first understands it, before the owner corrects anything. */
export interface OpenedFile extends Guess {
  name: string;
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
  pace: Pace = unpaced,
): Promise<OpenedFile> {
  const sheet = await openSheet(await bytesOf(file), partOf(pace, 0, 0.5));
  const guess = guessMapping(sheet, { country, today });
  const preview = await previewOf(sheet, guess.mapping, country, partOf(pace, 0.5, 1));
  const lines = preview.kind === 'transactions' ? preview.rows : [];
  const accountId = await likelyAccountId(reader, id, file.name, lines);
  return { ...guess, name: file.name, sheet, preview, accountId };
}
