// Prints what the import preview first shows for each file, as one line of JSON.
//   npm run -s read-file -- [--country US|CA] FILE...
import { readFile, stat } from 'node:fs/promises';
import type { Country } from '@mileage/core/country';
import { dayAt } from '@mileage/core/day';
import { guessMapping } from '@mileage/core/import/guess-mapping';
import {
  checkSize,
  type FileProblem,
  MAX_FILE_MEGABYTES,
  MAX_FILE_ROWS,
  UnusableFile,
} from '@mileage/core/import/limits';
import { openSheet } from '@mileage/core/import/open-sheet';
import { type Preview, previewOf } from '@mileage/core/import/preview';
import { countryAndFiles } from './arguments';

const PROBLEMS: Record<FileProblem, string> = {
  'too-large': `The file is larger than ${MAX_FILE_MEGABYTES} MB`,
  'too-many-rows': `The file has more than ${MAX_FILE_ROWS} rows`,
  'not-text': 'The file is not CSV, OFX, QFX or QBO',
  'no-columns': 'The file’s columns neither line up nor have commas between them',
  'no-entries': 'The file holds no transactions or trips',
  damaged: 'The file is cut short',
};

const rowsOf = (preview: Preview) =>
  preview.kind === 'trips'
    ? preview.rows.map((row) => ({
        date: row.date,
        meters: Math.round(row.meters),
        from: row.startLabel,
        to: row.endLabel,
        class: row.class,
        purpose: row.purpose,
      }))
    : preview.rows.map((row) => ({
        date: row.date,
        cents: row.amountCents,
        description: row.description,
        feeCents: row.feeCents || undefined,
      }));

async function read(file: string, country: Country) {
  try {
    checkSize((await stat(file)).size);
    const sheet = await openSheet(await readFile(file));
    const { mapping, questions } = guessMapping(sheet, {
      country,
      today: dayAt(Date.now(), 'UTC'),
    });
    const preview = await previewOf(sheet, mapping, country);
    return { rows: rowsOf(preview), questions, unreadable: preview.unreadable };
  } catch (error) {
    process.exitCode = 1;
    return { error: error instanceof UnusableFile ? PROBLEMS[error.problem] : String(error) };
  }
}

const { country, files } = countryAndFiles('read-file');
for (const file of files) console.log(JSON.stringify({ file, ...(await read(file, country)) }));
