import { postingsOf } from '../../books/ledger';
import type { Id } from '../../id';
import { type Entry, receiptFileName } from './entry';
import type { YearBooks } from './year-records';

interface ReceiptFile {
  entry: Entry;
  receiptId: Id;
  name: string;
}

/** The receipt of every entry that the reports list. A personal entry's stays private. */
export const receiptFilesOf = ({ entries, business, receiptFormats }: YearBooks) =>
  entries.flatMap((entry): ReceiptFile[] => {
    const name = receiptFileName(entry, receiptFormats);
    if (!name || !entry.receiptId) return [];
    const isListed = entry.status === 'pending' || postingsOf(entry, business).length > 0;
    return isListed ? [{ entry, receiptId: entry.receiptId, name }] : [];
  });
