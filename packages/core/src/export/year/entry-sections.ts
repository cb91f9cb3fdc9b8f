import type { Language } from '../../language';
import { formatMoney, magnitude } from '../../money';
import { categoryName } from '../../tax/categories';
import { vehicleName } from '../mileage/vehicles-section';
import { MILEAGE_WORDS } from '../mileage/words';
import {
  type Cell,
  type Column,
  DATE_WIDTH,
  figureColumn,
  joined,
  type Row,
  type RowGroup,
  rowsOf,
  type Section,
  table,
} from '../pdf/document';
import { type Entry, payeeOf, referenceOf } from './entry';
import { claimRemark, entryRemark, treatmentRemark } from './remarks';
import { sumsCells } from './summary-section';
import { taxesOf } from './taxes';
import { YEAR_WORDS } from './words';
import {
  type LineGroup,
  linesOf,
  type PostedRow,
  type Sums,
  sumsOf,
  type YearRecords,
} from './year-records';

/** The columns that say which entry a row is, then one for each of `figures`. */
export function entryColumns(language: Language, ...figures: string[]): Column[] {
  const words = YEAR_WORDS[language];
  return [
    { title: words.date, width: DATE_WIDTH },
    { title: words.payee },
    { title: words.reference, width: 48 },
    ...figures.map(figureColumn),
  ];
}

export const entryCells = (entry: Entry, about: string, language: Language): Cell[] => [
  entry.date,
  { text: payeeOf(entry), detail: joined(about, entryRemark(entry, language), entry.note) },
  { text: referenceOf(entry), detail: entry.receiptId ? YEAR_WORDS[language].receipt : '' },
];

/** How a row's amount comes from its entry's total. */
function derivation(row: PostedRow, language: Language) {
  const words = YEAR_WORDS[language];
  const { gstCents, qstCents } = taxesOf(row);
  const money = (amount: typeof gstCents) => formatMoney(magnitude(amount), language);
  return joined(
    row.amountCents !== row.entry.amountCents && words.partOf(money(row.entry.amountCents)),
    gstCents !== 0 && `${words.gst} ${money(gstCents)}`,
    qstCents !== 0 && `${words.qst} ${money(qstCents)}`,
  );
}

/** A line's entries, category by category, each with the total that the summary shows. */
function lineGroups(group: LineGroup, records: YearRecords): RowGroup[] {
  const { language } = records;
  const { line, claims, categories } = group;
  const words = YEAR_WORDS[language];
  const lineTitle = joined(`${words.line} ${line.code}`, line.name[language]);
  const figures = (sums: Sums) => sumsCells(sums, line.part, language);
  const groupOf = (name: string, rows: Iterable<Row>, sums: Sums): RowGroup => ({
    title: joined(lineTitle, line.categories.length > 1 && name !== line.name[language] && name),
    rows,
    total: [words.total, '', '', ...figures(sums)],
  });

  const groups = categories.map((category) => {
    const rows = rowsOf(category.rows, (row) => {
      const about = joined(derivation(row, language), treatmentRemark(row.treatment, language));
      return [...entryCells(row.entry, about, language), ...figures(row)];
    });
    return groupOf(categoryName(category.key, language), rows, category);
  });
  if (claims.length > 0) {
    const rows = rowsOf(claims, (claim) => {
      const about = {
        text: vehicleName(claim.driven, language),
        detail: claimRemark(claim, records),
      };
      return [claim.period.to, about, '', ...figures(claim)];
    });
    groups.unshift(groupOf(MILEAGE_WORDS[language].methods.mileage, rows, sumsOf(claims)));
  }
  if (groups.length > 1)
    groups.push({ rows: [], total: [words.total, lineTitle, '', ...figures(group)] });
  return groups;
}

export function detailSections(records: YearRecords): Section[] {
  const words = YEAR_WORDS[records.language];
  const groups = linesOf(records).flatMap((line) => lineGroups(line, records));
  const columns = entryColumns(records.language, words.inBooks, words.forForm);
  return groups.length > 0 ? [{ title: words.detail, blocks: [table(columns, groups)] }] : [];
}

export function outsideSections({ outsideProfit, language }: YearRecords): Section[] {
  const words = YEAR_WORDS[language];
  const groups = outsideProfit.map(({ key, rows, amountCents }) => ({
    title: categoryName(key, language),
    rows: rowsOf(rows, (row) => [
      ...entryCells(row.entry, derivation(row, language), language),
      formatMoney(row.amountCents, language),
    ]),
    total: [words.total, '', '', formatMoney(amountCents, language)],
  }));
  const blocks = [table(entryColumns(language, words.amount), groups)];
  return groups.length > 0 ? [{ title: words.outsideDetail, blocks }] : [];
}

/** Entries as they were entered, whole and signed. */
export const wholeEntryRows = (entries: readonly Entry[], language: Language) =>
  rowsOf(entries, (entry) => [
    ...entryCells(entry, categoryName(entry.categoryKey, language), language),
    formatMoney(entry.amountCents, language),
  ]);
