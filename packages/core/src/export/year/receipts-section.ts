import { formatMoney } from '../../money';
import { lacksReceipt, RECEIPT_THRESHOLD } from '../../readiness/receipts';
import { type Block, rowsOf, type Section, table } from '../pdf/document';
import { APPENDIX_WORDS } from './appendix-words';
import { referenceOf } from './entry';
import { entryColumns, wholeEntryRows } from './entry-sections';
import { receiptFilesOf } from './receipt-files';
import type { YearRecords } from './year-records';

/** The receipts that exist, by the reference printed beside each entry, and those that should. */
export function receiptSections(records: YearRecords): Section[] {
  const { language, entries, business } = records;
  const words = APPENDIX_WORDS[language];
  const blocks: Block[] = [];

  const files = receiptFilesOf(records);
  if (files.length > 0) {
    const rows = rowsOf(files, ({ entry, name }) => [referenceOf(entry), name]);
    blocks.push(
      table([{ title: words.reference, width: 54 }, { title: words.archiveName }], [{ rows }]),
    );
  }

  const lacking = entries.filter((entry) => lacksReceipt(entry, business));
  if (lacking.length > 0) {
    const title = words.noReceipt(formatMoney(RECEIPT_THRESHOLD, language));
    blocks.push(
      table(entryColumns(language, words.amount), [
        { title, rows: wholeEntryRows(lacking, language) },
      ]),
    );
  }
  return blocks.length > 0 ? [{ title: words.receipts, blocks }] : [];
}
