import type { Id } from '../../id';
import type { Output } from '../output';
import { stage } from '../../progress';
import { slug } from '../report';
import { APPENDIX_WORDS } from '../year/appendix-words';
import { receiptFilesOf } from '../year/receipt-files';
import type { YearBooks } from '../year/year-records';
import { addRemoteFiles } from './remote-files';
import { zipWriter } from './zip';

/** How much of the work is fetching receipts, in a year that has any. */
const RECEIPTS_SHARE = 0.7;

interface ArchiveContents {
  books: YearBooks;
  reports: { name: string; write: (output: Output) => Promise<void> }[];
  /** Null if the phone that took the receipt has yet to upload it. */
  fetchReceipt: (id: Id) => Promise<Uint8Array | null>;
}

/** The year's reports and receipts in one ZIP. Receipts go first, as only they can need a connection. */
export async function writeArchive(contents: ArchiveContents, { write, progress }: Output) {
  const zip = zipWriter(write, contents.books.createdAt);
  const words = APPENDIX_WORDS[contents.books.language];
  const receipts = receiptFilesOf(contents.books).map(({ name, receiptId }) => ({
    folder: slug(words.receipts),
    name,
    fetch: () => contents.fetchReceipt(receiptId),
  }));
  const missingCount = await addRemoteFiles(
    zip,
    receipts,
    words,
    stage(progress, 0, RECEIPTS_SHARE),
  );

  const rest = stage(progress, receipts.length > 0 ? RECEIPTS_SHARE : 0, 1);
  const step = 1 / contents.reports.length;
  for (const [index, report] of contents.reports.entries()) {
    await zip.add(report.name, (write) =>
      report.write({ write, progress: stage(rest, index * step, (index + 1) * step) }),
    );
  }
  zip.end();
  return { missingCount };
}
