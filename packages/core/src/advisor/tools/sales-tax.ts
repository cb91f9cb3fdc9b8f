import { z } from 'zod';
import { postingsOf, registeredPeriod } from '../../books/ledger';
import type { Period } from '../../day';
import { type Cents, magnitude, sumCents } from '../../money';
import type { Transaction } from '../../records/transaction';
import { categoryName } from '../../tax/categories';
import { salesTaxSummary, taxedPostings } from '../../tax/sales-tax-summary';
import { SALES_TAX_WORDS } from '../../tax/sales-tax-words';
import { periodFrom, PeriodInput } from './period-input';
import { defineTool, type Desk, headed } from './tool';

function registrantFindings(entries: Transaction[], period: Period, desk: Desk) {
  const { books, cite, say, language } = desk;
  const words = SALES_TAX_WORDS[language];
  const { taxes, lines, takenOutCents, remittedCents } = salesTaxSummary(
    taxedPostings(entries, books.business),
  );
  const byTax = taxes.flatMap((tax) =>
    headed(
      say.heading(words.taxes[tax], cite.period(period)),
      lines.map((line) => {
        const kind = line.source === 'sales' ? 'income' : undefined;
        return say.item(words.sources[line.source], cite.total(line[tax], { ...period, kind }));
      }),
    ),
  );
  const total = (name: string, amount: Cents) =>
    say.total(name, cite.period(period), cite.total(amount, { ...period, category: 'sales-tax' }));
  const takenOut = takenOutCents ? [total(words.takenOut, takenOutCents)] : [];
  return [...byTax, ...takenOut, total(words.remitted, remittedCents)];
}

/** Anyone else's sales tax is in entries of its own. */
function categoryFindings(entries: Transaction[], period: Period, desk: Desk) {
  const { books, cite, say, language } = desk;
  const amounts = entries
    .flatMap((entry) => postingsOf(entry, books.business))
    .flatMap(({ categoryKey, amountCents }) => (categoryKey === 'sales-tax' ? amountCents : []));
  const total = (sign: number) =>
    cite.total(magnitude(sumCents(amounts.filter((amount) => Math.sign(amount) === sign))), {
      ...period,
      category: 'sales-tax',
    });
  return headed(say.heading(categoryName('sales-tax', language), cite.period(period)), [
    say.item(SALES_TAX_WORDS[language].sources.sales, total(1)),
    say.item(say.taxPaidOut, total(-1)),
  ]);
}

export const salesTax = defineTool(
  'The sales tax, GST, HST or QST that the books show as collected, paid and remitted in a period.',
  z.object({ period: PeriodInput }),
  async (input, desk) => {
    const { books } = desk;
    const period = periodFrom(input.period, books.today);
    const findingsOf = registeredPeriod(books.business) ? registrantFindings : categoryFindings;
    return { findings: findingsOf(await books.entries(period), period, desk) };
  },
);
