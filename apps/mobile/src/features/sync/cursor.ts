import { Instant } from '@mileage/core/day';
import { derivedId, Id } from '@mileage/core/id';
import { SCHEMAS } from '@mileage/core/records/tables';
import { once } from 'es-toolkit';
import { z } from 'zod';
import { localSetting, type Reader } from '../../db/store';

const Cursor = z.object({
  /** The phone has seen every change of this epoch up to `revision`. */
  epoch: z.int(),
  revision: z.int(),
  /** Stands for the tables, fields and values that the app understood when it saw them. */
  vocabulary: z.string(),
  /** Some record held a value that only a later version of the app understands. */
  hasSkipped: z.boolean(),
  /** Erased businesses whose records are still here, until the last page is in. */
  erasing: z.array(Id),
  /** When the phone last had everything. Null until the first download ends. */
  caughtUpAt: Instant.nullable(),
});
type Cursor = z.infer<typeof Cursor>;

export const cursorSetting = localSetting('sync.cursor', Cursor, {
  epoch: 0,
  revision: 0,
  vocabulary: '',
  hasSkipped: false,
  erasing: [],
  caughtUpAt: null,
});

// Every start needs this, and a JSON Schema of the same would take three times as long.
function describe(_key: string, part: unknown) {
  if (part instanceof RegExp) return part.source;
  return (part as Partial<z.core.$ZodType> | null)?._zod?.def ?? part;
}

const currentVocabulary = once(() => derivedId(JSON.stringify(SCHEMAS, describe)));

/** After an update that changes any record it is back at 0, to fetch what the old version ignored. */
export async function readCursor(reader: Reader): Promise<Cursor> {
  const cursor = await reader.local(cursorSetting);
  const vocabulary = currentVocabulary();
  return cursor.vocabulary === vocabulary
    ? cursor
    : { ...cursor, vocabulary, revision: 0, hasSkipped: false };
}
