import { formatDecimal } from '../../decimal';
import type { Match } from '../../matching/match';
import { formatMoney } from '../../money';
import { countTripsToReview } from '../mileage/mileage-log';
import { type Block, note, rowsOf, type Section, table } from '../pdf/document';
import { APPENDIX_WORDS } from './appendix-words';
import { entryCells, entryColumns, wholeEntryRows } from './entry-sections';
import { bankRemark } from './remarks';
import type { YearRecords } from './year-records';

export function reviewSection(
  { pending, changedByBank, mileage, language }: YearRecords,
  duplicates: readonly Match[],
): Section {
  const words = APPENDIX_WORDS[language];
  const blocks: Block[] = [];

  if (pending.length > 0) {
    const group = { rows: wholeEntryRows(pending, language) };
    blocks.push(
      note(words.pendingNote),
      table(entryColumns(language, words.pendingAmount), [group]),
    );
  }

  if (changedByBank.length > 0) {
    const rows = rowsOf(changedByBank, ({ entry, change }) => [
      ...entryCells(entry, bankRemark(change, language), language),
      formatMoney(entry.amountCents, language),
    ]);
    blocks.push(
      table(entryColumns(language, words.amount), [{ title: words.changedByBank, rows }]),
    );
  }

  if (duplicates.length > 0) {
    const pairs = duplicates.flatMap((match) => match.entries);
    const group = { title: words.duplicates, rows: wholeEntryRows(pairs, language) };
    blocks.push(table(entryColumns(language, words.amount), [group]), note(words.duplicatesNote));
  }

  const tripCount = countTripsToReview(mileage);
  if (tripCount > 0) blocks.push(note(words.tripsToReview(formatDecimal(tripCount, language))));

  return {
    title: words.needsReview,
    blocks: blocks.length > 0 ? blocks : [note(words.nothingToReview)],
  };
}
