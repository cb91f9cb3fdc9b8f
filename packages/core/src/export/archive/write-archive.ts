import { strToU8 } from 'fflate';
import type { Id } from '../../id';
import type { Output } from '../output';
import { inBatches, type Progress, stage } from '../../progress';
import { slug } from '../report';
import { APPENDIX_WORDS } from '../year/appendix-words';
import { receiptFilesOf } from '../year/receipt-files';
import type { YearBooks } from '../year/year-records';
import { ArchiveTooLarge, MAX_ZIP_FILES, type ZipWriter, zipWriter } from './zip';

const RECEIPTS_AT_ONCE = 4;
/** How much of the work is fetching receipts, in a year that has any. */
const RECEIPTS_SHARE = 0.7;

export interface ArchiveContents {
  books: YearBooks;
  reports: { name: string; write: (output: Output) => Promise<void> }[];
  /** Null if the phone that took the receipt has yet to upload it. */
  fetchReceipt: (id: Id) => Promise<Uint8Array | null>;
}

async function addReceipts(
  zip: ZipWriter,
  { books, fetchReceipt }: ArchiveContents,
  progress: Progress,
) {
  const words = APPENDIX_WORDS[books.language];
  const files = receiptFilesOf(books);
  if (files.length > MAX_ZIP_FILES) throw new ArchiveTooLarge();

  const missing: string[] = [];
  await inBatches(files, RECEIPTS_AT_ONCE, progress, async (batch) => {
    const fetched = await Promise.all(
      batch.map(async ({ name, receiptId }) => ({ name, bytes: await fetchReceipt(receiptId) })),
    );
    for (const { name, bytes } of fetched) {
      if (bytes) await zip.add(`${slug(words.receipts)}/${name}`, (write) => write(bytes));
      else missing.push(name);
    }
  });
  if (missing.length > 0) {
    const list = [words.missingNote, ...missing].join('\r\n');
    await zip.add(`${slug(words.missingReceipts)}.txt`, (write) => write(strToU8(list)));
  }
  return { receiptCount: files.length, missingCount: missing.length };
}

/** The year's reports and receipts in one ZIP. Receipts go first, as only they can need a connection. */
export async function writeArchive(contents: ArchiveContents, { write, progress }: Output) {
  const zip = zipWriter(write, contents.books.createdAt);
  const { receiptCount, missingCount } = await addReceipts(
    zip,
    contents,
    stage(progress, 0, RECEIPTS_SHARE),
  );

  const rest = stage(progress, receiptCount > 0 ? RECEIPTS_SHARE : 0, 1);
  const step = 1 / contents.reports.length;
  for (const [index, report] of contents.reports.entries()) {
    await zip.add(report.name, (write) =>
      report.write({ write, progress: stage(rest, index * step, (index + 1) * step) }),
    );
  }
  zip.end();
  return { missingCount };
}
