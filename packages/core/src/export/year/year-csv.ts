import { COUNTRIES } from '../../country';
import type { Day } from '../../day';
import type { Id } from '../../id';
import type { Match } from '../../matching/match';
import type { Cents } from '../../money';
import { categoryName } from '../../tax/categories';
import type { FormLine } from '../../tax/form';
import { asAmount, asIs, asNumber, asText, batchesOf, type CsvColumn, type CsvTable } from '../csv';
import { vehicleName } from '../mileage/vehicles-section';
import { MILEAGE_WORDS } from '../mileage/words';
import { joined } from '../pdf/document';
import { type Entry, payeeOf, receiptFileName, referenceOf } from './entry';
import { bankRemark, claimRemark, entryRemark, treatmentRemark } from './remarks';
import { shareOf, taxesOf } from './taxes';
import type { MileageClaim } from './treatments';
import { YEAR_WORDS } from './words';
import { linesOf, type PostedRow, type YearRecords } from './year-records';

type Sum = 'profit' | 'form' | 'outside' | 'pending' | 'total' | 'gst' | 'qst' | 'includedTax';

/** Each kind of amount has a column of its own, so that any column can be summed as it is. */
interface CsvRow extends Partial<Record<`${Sum}Cents`, Cents | null>> {
  section: string;
  lineCode?: string;
  lineName?: string;
  category: string;
  date: Day;
  payee: string;
  currency: string;
  sharePercent?: number;
  note?: string | null;
  remark: string | null;
  account?: string | null;
  receipt?: string | null;
  id?: Id;
}

/** What every row is written with. */
const settingOf = ({ language, business, accountNames, receiptFormats }: YearRecords) => ({
  language,
  words: YEAR_WORDS[language],
  currency: COUNTRIES[business.country].currency,
  accountNames,
  receiptFormats,
});
type Setting = ReturnType<typeof settingOf>;

const accountOf = ({ accountId }: Entry, { accountNames }: Setting) =>
  accountId && accountNames.get(accountId);

/** Without a `line`, it lies outside profit. */
function postedRow(posted: PostedRow, setting: Setting, line?: FormLine): CsvRow {
  const { entry } = posted;
  const { language, words } = setting;
  const taxes = taxesOf(posted);
  return {
    section: line ? words.parts[line.part] : words.outsideProfit,
    lineCode: line?.code,
    lineName: line?.name[language],
    category: categoryName(posted.categoryKey, language),
    date: entry.date,
    payee: payeeOf(entry),
    profitCents: line && posted.amountCents,
    formCents: line && posted.formCents,
    outsideCents: line ? null : posted.amountCents,
    pendingCents: null,
    currency: setting.currency,
    totalCents: entry.amountCents,
    sharePercent: shareOf(posted) * 100,
    gstCents: taxes.gstCents || null,
    qstCents: taxes.qstCents || null,
    includedTaxCents: taxes.includedCents || null,
    note: entry.note,
    remark: joined(treatmentRemark(posted.treatment, language), entryRemark(entry, language)),
    account: accountOf(entry, setting),
    receipt: receiptFileName(entry, setting.receiptFormats),
    id: entry.id,
  };
}

const claimRow = (claim: MileageClaim, line: FormLine, records: YearRecords): CsvRow => ({
  section: MILEAGE_WORDS[records.language].methods.mileage,
  lineCode: line.code,
  lineName: line.name[records.language],
  category: MILEAGE_WORDS[records.language].businessDistance,
  date: claim.period.to,
  payee: vehicleName(claim.driven, records.language),
  formCents: claim.period.rate ? claim.formCents : null,
  currency: COUNTRIES[records.business.country].currency,
  remark: claimRemark(claim, records),
});

type Doubt = [entry: Entry, remark: string | null, pendingCents?: Cents];

const reviewRow = ([entry, remark, pendingCents]: Doubt, setting: Setting): CsvRow => ({
  section: setting.words.needsReview,
  category: categoryName(entry.categoryKey, setting.language),
  date: entry.date,
  payee: payeeOf(entry),
  pendingCents,
  currency: setting.currency,
  note: entry.note,
  remark,
  account: accountOf(entry, setting),
  receipt: receiptFileName(entry, setting.receiptFormats),
  id: entry.id,
});

function* doubtsOf(
  { pending, changedByBank, language }: YearRecords,
  duplicates: readonly Match[],
): Generator<Doubt> {
  for (const entry of pending) yield [entry, entryRemark(entry, language), entry.amountCents];
  // These have their amounts in the rows above.
  for (const { entry, change } of changedByBank) yield [entry, bankRemark(change, language)];
  const { likelyDuplicate } = YEAR_WORDS[language];
  for (const [first, ...others] of duplicates.map((match) => match.entries)) {
    yield [first, likelyDuplicate(others.map(referenceOf).join(', '))];
    for (const other of others) yield [other, likelyDuplicate(referenceOf(first))];
  }
}

function* csvBatches(records: YearRecords, duplicates: readonly Match[]) {
  const setting = settingOf(records);
  for (const { line, categories, claims } of linesOf(records)) {
    yield* batchesOf(claims, (claim) => claimRow(claim, line, records));
    for (const { rows } of categories)
      yield* batchesOf(rows, (row) => postedRow(row, setting, line));
  }
  for (const { rows } of records.outsideProfit)
    yield* batchesOf(rows, (row) => postedRow(row, setting));
  yield* batchesOf([...doubtsOf(records, duplicates)], (doubt) => reviewRow(doubt, setting));
}

function csvColumns({ language, business: { country } }: YearRecords): CsvColumn<CsvRow>[] {
  const words = YEAR_WORDS[language];
  const recoveredTaxes: CsvColumn<CsvRow>[] = [
    [words.gst, 'gstCents', asAmount],
    [words.qst, 'qstCents', asAmount],
  ];
  return [
    [words.section, 'section', asText],
    [words.formLine(COUNTRIES[country].taxForm), 'lineCode', asIs],
    [words.lineName, 'lineName', asText],
    [words.category, 'category', asText],
    [words.date, 'date', asIs],
    [words.payee, 'payee', asText],
    [words.amount, 'profitCents', asAmount],
    [words.forForm, 'formCents', asAmount],
    [words.outsideProfit, 'outsideCents', asAmount],
    [words.pendingAmount, 'pendingCents', asAmount],
    [words.currency, 'currency', asIs],
    [words.entryTotal, 'totalCents', asAmount],
    [words.sharePercent, 'sharePercent', asNumber(1)],
    ...(country === 'CA' ? recoveredTaxes : []),
    [words.taxIncluded, 'includedTaxCents', asAmount],
    [words.note, 'note', asText],
    [words.remark, 'remark', asText],
    [words.account, 'account', asText],
    [words.receipt, 'receipt', asText],
    [words.id, 'id', asIs],
  ];
}

export const yearCsv = (records: YearRecords, duplicates: readonly Match[]): CsvTable<CsvRow> => ({
  columns: csvColumns(records),
  batches: csvBatches(records, duplicates),
  rowCount: records.entries.length,
});
