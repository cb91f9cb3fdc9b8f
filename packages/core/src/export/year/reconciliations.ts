import { difference, groupBy, orderBy, partition, sortBy, uniqBy } from 'es-toolkit';
import type { Language } from '../../language';
import { allocate, type Cents, formatMoney, negate, sumAmounts, sumCents } from '../../money';
import { type CategoryKey, categoryKind, categoryName } from '../../tax/categories';
import { type Cell, figureColumn, note, rowsOf, type Section, table } from '../pdf/document';
import { APPENDIX_WORDS } from './appendix-words';
import { payeeOf } from './entry';
import { salesTaxSections } from './sales-tax-section';
import { type PostedRow, postedRowsOf, type YearRecords } from './year-records';

const figures = (language: Language, name: string, ...amounts: Cents[]): Cell[] => [
  name,
  ...amounts.map((amount) => formatMoney(amount, language)),
];

function outsideProfit({ outsideProfit: categories, language }: YearRecords): Section[] {
  if (categories.length === 0) return [];
  const words = APPENDIX_WORDS[language];
  const columns = [
    { title: words.category },
    ...[words.moneyIn, words.moneyOut, words.total].map(figureColumn),
  ];
  const rows = rowsOf(categories, (category) => {
    const directions = partition(category.rows, (row) => row.amountCents > 0).map(sumAmounts);
    return figures(
      language,
      categoryName(category.key, language),
      ...directions,
      category.amountCents,
    );
  });
  return [
    { title: words.outsideProfit, blocks: [note(words.outsideNote), table(columns, [{ rows }])] },
  ];
}

const CHARGED: CategoryKey[] = ['sales', 'tips', 'sales-tax'];

/** A 1099-K holds tips and sales tax, and neither fees nor refunds reduce it. */
function cardPayments(posted: PostedRow[], language: Language): Section[] {
  const booked = posted.filter((row) => row.entry.paymentId && row.categoryKey !== 'transfer');
  if (booked.length === 0) return [];
  const words = APPENDIX_WORDS[language];
  const cellsOf = (name: string, rows: PostedRow[]) => figures(language, name, sumAmounts(rows));
  const received = booked.filter((row) => row.amountCents > 0 && CHARGED.includes(row.categoryKey));
  // Tax that comes back after a failed refund or a won dispute was not charged a second time.
  const charges = uniqBy(
    orderBy(received, ['amountCents'], ['desc']),
    (row) => `${row.entry.paymentId} ${row.categoryKey}`,
  );
  const [fees, refunds] = partition(
    difference(booked, charges),
    (row) => categoryKind(row.categoryKey) === 'expense',
  );
  const groups = [
    {
      rows: rowsOf(CHARGED, (key) =>
        cellsOf(
          categoryName(key, language),
          charges.filter((row) => row.categoryKey === key),
        ),
      ),
      total: cellsOf(words.gross, charges),
    },
    {
      rows: [
        { cells: cellsOf(words.refunded, refunds) },
        { cells: cellsOf(categoryName('processing-fees', language), fees) },
      ],
      total: cellsOf(words.paidOut, booked),
    },
  ];
  const columns = [{ title: words.category }, figureColumn(words.amount)];
  return [{ title: words.cardPayments, blocks: [table(columns, groups)] }];
}

/** A row for each payee, the largest first. */
function payeeRows(paid: PostedRow[], language: Language, sums: (own: PostedRow[]) => Cents[]) {
  const byName = Object.values(groupBy(paid, (row) => payeeOf(row.entry).toLowerCase()));
  return rowsOf(sortBy(byName, [sumAmounts]), (own) => {
    const name = (own[0] && payeeOf(own[0].entry)) || APPENDIX_WORDS[language].unnamed;
    return figures(language, name, ...sums(own).map(negate));
  });
}

/** For the slips that a payer files: 1099-NEC, T4A or T5018. */
function contractors(posted: PostedRow[], language: Language): Section[] {
  const paid = posted.filter((row) => row.categoryKey === 'contract-labor');
  if (paid.length === 0) return [];
  const words = APPENDIX_WORDS[language];
  const rows = payeeRows(paid, language, (own) => [sumAmounts(own)]);
  const columns = [{ title: words.payee }, figureColumn(words.amount)];
  return [{ title: words.contractors, blocks: [table(columns, [{ rows }])] }];
}

/** The entry's parts in this row's category, the personal ones too. */
function wholeCostOf({ entry: { amountCents, splits }, categoryKey }: PostedRow) {
  if (!splits) return amountCents;
  const own = allocate(amountCents, splits).filter((part) => part.categoryKey === categoryKey);
  return sumCents(own.map(({ share }) => share));
}

/** Form 8829 and the T2125 both start from what the whole home cost. */
function homeCosts(posted: PostedRow[], language: Language): Section[] {
  const paid = posted.filter((row) => row.categoryKey === 'home-office');
  if (paid.length === 0) return [];
  const words = APPENDIX_WORDS[language];
  const rows = payeeRows(paid, language, (own) => [
    sumCents(uniqBy(own, (row) => row.entry).map(wholeCostOf)),
    sumAmounts(own),
  ]);
  const columns = [{ title: words.payee }, ...[words.wholeCost, words.inBooks].map(figureColumn)];
  return [{ title: words.parts.home, blocks: [table(columns, [{ rows }])] }];
}

/** The totals that an accountant checks against other forms. Each appears only if it has any. */
export function reconciliationSections(records: YearRecords): Section[] {
  const posted = postedRowsOf(records);
  return [
    ...outsideProfit(records),
    ...salesTaxSections(records),
    ...[cardPayments, contractors, homeCosts].flatMap((section) =>
      section(posted, records.language),
    ),
  ];
}
