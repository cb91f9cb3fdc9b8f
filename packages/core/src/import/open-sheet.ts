import { isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';
import { csvRows } from './csv';
import { withImpliedColumns } from './implied-columns';
import { checkRowCount, checkSize, UnusableFile } from './limits';
import { isOfx, isWholeOfx, ofxSheet } from './ofx';
import { profileOf } from './profile';
import { type Progress, noProgress } from '../progress';
import { type Sheet, sheetOf } from './sheet';
import { stacked } from './side-by-side';

const SAMPLE_BYTES = 2000;

/** A PDF, or a run of control characters, as in a workbook or a picture. */
const BINARY = /^%PDF|[^\P{Cc}\s]{2}/u;

/** An amount, with its decimals or padded with zeros. */
const FIGURE = /\d[.,]\d\d\b|000\d{3}/;

/** Without a byte-order mark, North American files are UTF-8 or Windows-1252. */
function textOf(bytes: Uint8Array) {
  // Detection is slow, and only the bytes from the first accent on tell anything.
  const firstAccent = Math.max(isomorphicDecode(bytes).search(/[\x80-\xff]/), 0);
  const guesses = analyse(bytes.subarray(firstAccent, firstAccent + SAMPLE_BYTES));
  return legacyHookDecode(
    bytes,
    guesses.find(({ name }) => name === 'UTF-8')?.name ?? 'windows-1252',
  );
}

async function tableSheet(text: string, progress: Progress) {
  const written = sheetOf(await csvRows(text, progress));
  const columns = profileOf(written);
  const sheet = stacked(written, columns);
  return withImpliedColumns(sheet, sheet === written ? columns : profileOf(sheet));
}

/** Reads a CSV, text, OFX, QFX or QBO file, whatever its name. Throws `UnusableFile`. */
export async function openSheet(
  bytes: Uint8Array,
  progress: Progress = noProgress,
): Promise<Sheet> {
  checkSize(bytes.length);
  // Fixed-width exports pad their text with NUL.
  const text = textOf(bytes).replaceAll('\0', '');
  if (BINARY.test(text.slice(0, SAMPLE_BYTES))) throw new UnusableFile('not-text');
  if (isOfx(text) && !isWholeOfx(text)) throw new UnusableFile('damaged');

  const sheet = await (isOfx(text) ? ofxSheet : tableSheet)(text, progress);
  checkRowCount(sheet.rows.length);
  if (sheet.rows.length > 0 && sheet.headers.length > 1) return sheet;
  const hasFigures = sheet.rows.some(({ cells }) => FIGURE.test(cells.join()));
  throw new UnusableFile(hasFigures ? 'no-columns' : 'no-entries');
}
