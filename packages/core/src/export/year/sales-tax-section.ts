import { isRegisteredIn, recoversTax } from '../../books/ledger';
import { isWithin, quartersOf } from '../../day';
import { type Cents, formatMoney, ZERO } from '../../money';
import type { TaxAmounts } from '../../tax/canadian-sales-tax';
import { type SalesTaxSummary, salesTaxSummary } from '../../tax/sales-tax-summary';
import { SALES_TAX_WORDS } from '../../tax/sales-tax-words';
import { figureColumn, note, type Section, table } from '../pdf/document';
import { postedRowsOf, type YearRecords } from './year-records';

/** What a Canadian registrant's sales tax returns start from, by quarter and for the year. */
export function salesTaxSections(records: YearRecords): Section[] {
  const { business, year, language } = records;
  if (!isRegisteredIn(business, year)) return [];
  const words = SALES_TAX_WORDS[language];
  const posted = postedRowsOf(records).filter(({ entry }) => recoversTax(business, entry.date));
  const whole = salesTaxSummary(posted);
  const quarters = quartersOf(year).map((quarter) =>
    salesTaxSummary(posted.filter(({ entry }) => isWithin(entry.date, quarter))),
  );

  const rowOf = (name: string, figure: (summary: SalesTaxSummary) => Cents | undefined) => ({
    cells: [name, ...[...quarters, whole].map((it) => formatMoney(figure(it) ?? ZERO, language))],
  });
  const groupOf = (tax: keyof TaxAmounts) => ({
    title: words.taxes[tax],
    rows: whole.lines.map(({ source }) =>
      rowOf(words.sources[source], ({ lines }) => lines.find((it) => it.source === source)?.[tax]),
    ),
  });
  const overall = [
    rowOf(words.income, (it) => it.incomeCents),
    rowOf(words.untaxed, (it) => it.untaxedCents),
    ...(whole.takenOutCents ? [rowOf(words.takenOut, (it) => it.takenOutCents)] : []),
    rowOf(words.remitted, (it) => it.remittedCents),
  ];
  const periods = [...quarters.map((_, index) => words.quarter(index + 1)), String(year)];
  const columns = [{ title: '' }, ...periods.map((it) => ({ ...figureColumn(it), width: 64 }))];
  const groups = [{ rows: overall }, ...whole.taxes.map(groupOf)];
  return [{ title: words.title, blocks: [note(words.limits), table(columns, groups)] }];
}
