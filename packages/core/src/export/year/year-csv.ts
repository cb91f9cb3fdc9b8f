import { COUNTRIES } from '../../country';
import type { Day } from '../../day';
import type { Match } from '../../matching/match';
import type { Cents } from '../../money';
import { categoryName } from '../../tax/categories';
import type { FormLine } from '../../tax/form';
import type { CellFormats, CsvColumn, CsvTable } from '../csv';
import { vehicleName } from '../mileage/vehicles-section';
import { MILEAGE_WORDS } from '../mileage/words';
import { joined } from '../pdf/document';
import { type Entry, payeeOf, receiptFileName, referenceOf } from './entry';
import { bankRemark, claimRemark, entryRemark, treatmentRemark } from './remarks';
import { shareOf, taxesOf } from './taxes';
import { YEAR_WORDS } from './words';
import { linesOf, type PostedRow, type YearRecords } from './year-records';

/** Each kind of amount has a column of its own, so that any column can be summed as it is. */
interface CsvRow {
  section: string;
  line?: FormLine;
  category: string;
  date: Day;
  payee: string;
  profitCents?: Cents;
  formCents?: Cents;
  outsideCents?: Cents;
  pendingCents?: Cents;
  remark?: string | null;
  entry?: Entry;
  posted?: PostedRow;
}

function* reviewRows(
  { pending, changedByBank, language }: YearRecords,
  duplicates: readonly Match[],
): Generator<CsvRow> {
  const rowOf = (entry: Entry, remark: string | null, pendingCents?: Cents): CsvRow => ({
    section: YEAR_WORDS[language].needsReview,
    category: categoryName(entry.categoryKey, language),
    date: entry.date,
    payee: payeeOf(entry),
    pendingCents,
    remark,
    entry,
  });
  for (const entry of pending) yield rowOf(entry, entryRemark(entry, language), entry.amountCents);
  // These have their amounts in the rows above.
  for (const { entry, change } of changedByBank) yield rowOf(entry, bankRemark(change, language));
  const { likelyDuplicate } = YEAR_WORDS[language];
  for (const [first, second] of duplicates.map((match) => match.entries)) {
    yield rowOf(first, likelyDuplicate(referenceOf(second)));
    yield rowOf(second, likelyDuplicate(referenceOf(first)));
  }
}

function* csvRows(records: YearRecords, duplicates: readonly Match[]): Generator<CsvRow> {
  const { language } = records;
  const words = YEAR_WORDS[language];
  const postedRow = (posted: PostedRow, line?: FormLine): CsvRow => ({
    section: line ? words.parts[line.part] : words.outsideProfit,
    line,
    category: categoryName(posted.categoryKey, language),
    date: posted.entry.date,
    payee: payeeOf(posted.entry),
    profitCents: line && posted.amountCents,
    formCents: line && posted.formCents,
    outsideCents: line ? undefined : posted.amountCents,
    remark: joined(
      treatmentRemark(posted.treatment, language),
      entryRemark(posted.entry, language),
    ),
    entry: posted.entry,
    posted,
  });

  for (const { line, categories, claims } of linesOf(records)) {
    for (const claim of claims) {
      yield {
        section: MILEAGE_WORDS[language].methods.mileage,
        line,
        category: MILEAGE_WORDS[language].businessDistance,
        date: claim.period.to,
        payee: vehicleName(claim.driven, language),
        formCents: claim.period.rate ? claim.formCents : undefined,
        remark: claimRemark(claim, records),
      };
    }
    for (const { rows } of categories) for (const row of rows) yield postedRow(row, line);
  }
  for (const { rows } of records.outsideProfit) for (const row of rows) yield postedRow(row);
  yield* reviewRows(records, duplicates);
}

function csvColumns(
  records: YearRecords,
  { text, label, amount, number }: CellFormats,
): CsvColumn<CsvRow>[] {
  const { language, business, accountNames, receiptFormats } = records;
  const words = YEAR_WORDS[language];
  const { taxForm, currency } = COUNTRIES[business.country];
  const taxColumn = (title: string, tax: keyof ReturnType<typeof taxesOf>): CsvColumn<CsvRow> => [
    title,
    ({ posted }) => amount((posted && taxesOf(posted)[tax]) || null),
  ];
  return [
    [words.section, (row) => label(row.section)],
    [words.formLine(taxForm), ({ line }) => line?.code ?? ''],
    [words.lineName, ({ line }) => label(line?.name[language])],
    [words.category, (row) => label(row.category)],
    [words.date, (row) => row.date],
    [words.payee, (row) => text(row.payee)],
    [words.amount, (row) => amount(row.profitCents)],
    [words.forForm, (row) => amount(row.formCents)],
    [words.outsideProfit, (row) => amount(row.outsideCents)],
    [words.pendingAmount, (row) => amount(row.pendingCents)],
    [words.currency, () => currency],
    [words.entryTotal, ({ posted }) => amount(posted?.entry.amountCents)],
    [words.sharePercent, ({ posted }) => number(posted && shareOf(posted) * 100, 1)],
    ...(business.country === 'CA'
      ? [taxColumn(words.gst, 'gstCents'), taxColumn(words.qst, 'qstCents')]
      : []),
    taxColumn(words.taxIncluded, 'includedCents'),
    [words.note, ({ entry }) => text(entry?.note)],
    [words.remark, (row) => text(row.remark)],
    [words.account, ({ entry }) => label(entry?.accountId && accountNames.get(entry.accountId))],
    [words.receipt, ({ entry }) => text(entry && receiptFileName(entry, receiptFormats))],
    [words.id, ({ entry }) => entry?.id ?? ''],
  ];
}

export const yearCsv = (records: YearRecords, duplicates: readonly Match[]): CsvTable<CsvRow> => ({
  columns: (formats) => csvColumns(records, formats),
  rows: csvRows(records, duplicates),
  rowCount: records.entries.length,
});
