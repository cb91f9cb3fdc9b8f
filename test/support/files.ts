import { guessMapping } from '@mileage/core/import/guess-mapping';
import { openSheet } from '@mileage/core/import/open-sheet';
import { previewOf } from '@mileage/core/import/preview';

/** A file's text as a test writes it: indented, after a line break. */
export const fileOf = (text: string) => Buffer.from(text.replace(/^\n/, '').replace(/^ +/gm, ''));

/** What the import preview shows for a file, after any `corrections` to the guessed mapping. */
export async function readFile(file: string | Uint8Array, country = 'US', corrections = {}) {
  const sheet = await openSheet(typeof file === 'string' ? fileOf(file) : file);
  const { mapping, questions } = guessMapping(sheet, { country, today: '2027-01-07' });
  const preview = await previewOf(sheet, { ...mapping, ...corrections }, country);
  return { ...preview, mapping, questions, topics: questions.map(({ topic }) => topic) };
}
