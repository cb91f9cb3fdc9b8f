import { z } from 'zod';
import { categoryTotal, rankCategories, rankMerchants, sideTotal } from '../../analysis/breakdown';
import type { EntryFilter } from '../../books/filter';
import { type Totals, totalsOf } from '../../books/ledger';
import { isWithin, type Period } from '../../day';
import { formatPercent } from '../../decimal';
import { type Cents, cents, formatMoney } from '../../money';
import { CategoryKey, categoryName } from '../../tax/categories';
import { fold } from '../../words';
import { entriesLink } from '../facts';
import { periodFrom, PeriodInput } from './period-input';
import { defineTool, type Desk, headed, totalsIn } from './tool';

const LISTED = 6;

/** A text, and not an enum, so that the long list of keys is in the prompt only once. */
export const CategoryInput = z.string().pipe(CategoryKey).nullish();

export const isNamed = (merchant: string | null, name?: string | null) =>
  !name || fold(merchant ?? '').includes(fold(name));

interface Measure {
  name: string;
  filter: EntryFilter;
  of: (totals: Totals) => Cents;
}

const measuresFor = (
  category: CategoryKey | null | undefined,
  { say, language }: Desk,
): Measure[] =>
  category
    ? [
        {
          name: categoryName(category, language),
          filter: { category },
          of: (sums) => categoryTotal(sums, category),
        },
      ]
    : [
        { name: say.income, filter: { kind: 'income' }, of: (sums) => sums.incomeCents },
        { name: say.expense, filter: { kind: 'expense' }, of: (sums) => sums.expenseCents },
        { name: say.profit, filter: {}, of: (sums) => sums.profitCents },
      ];

export const profitFinding = (period: Period, sums: Totals, { cite, say }: Desk) =>
  say.totals(
    cite.period(period),
    cite.total(sums.incomeCents, { ...period, kind: 'income' }),
    cite.total(sums.expenseCents, { ...period, kind: 'expense' }),
    cite.total(sums.profitCents, period),
  );

export const totals = defineTool(
  'Income, expenses, profit and the largest expenses of a period, or the total of one category.',
  z.object({ period: PeriodInput, category: CategoryInput }),
  async (input, desk) => {
    const { books, cite, say, language } = desk;
    const period = periodFrom(input.period, books.today);
    const sums = await totalsIn(period, books);
    const amountOf = (category: CategoryKey) =>
      cite.total(categoryTotal(sums, category), { ...period, category });
    if (input.category) {
      const name = categoryName(input.category, language);
      return { findings: [say.total(name, cite.period(period), amountOf(input.category))] };
    }
    const profit = profitFinding(period, sums, desk);
    const largest = rankCategories(sums, 'expense')
      .slice(0, LISTED)
      .map(({ key }) => say.item(categoryName(key, language), amountOf(key)));
    return { findings: [profit, ...headed(say.largestExpenses(cite.period(period)), largest)] };
  },
);

function citeChange(now: Cents, then: Cents, filter: EntryFilter, { cite, language }: Desk) {
  const link = entriesLink(filter);
  const size = cents(Math.abs(now - then));
  const sign = size === 0 ? '' : now > then ? '+' : '−';
  const amount = cite.text(sign + formatMoney(size, language), link);
  return then > 0
    ? `${amount} (${cite.text(sign + formatPercent(size / then, language), link)})`
    : amount;
}

export const comparePeriods = defineTool(
  'How income, expenses and profit, or one category, changed between periods, in money and percent.',
  z.object({ period: PeriodInput, earlier_period: PeriodInput, category: CategoryInput }),
  async (input, desk) => {
    const { books, cite, say } = desk;
    const [a, b] = [
      periodFrom(input.period, books.today),
      periodFrom(input.earlier_period, books.today),
    ];
    const [earlier, later] = a.from < b.from ? [a, b] : [b, a];
    const [then, now] = [await totalsIn(earlier, books), await totalsIn(later, books)];
    const both = { from: earlier.from, to: later.to > earlier.to ? later.to : earlier.to };
    const heading = say.comparing(cite.period(later), cite.period(earlier));
    const lines = measuresFor(input.category, desk).map(({ name, filter, of }) =>
      say.item(
        name,
        say.compared(
          cite.total(of(now), { ...later, ...filter }),
          cite.total(of(then), { ...earlier, ...filter }),
          citeChange(of(now), of(then), { ...both, ...filter }, desk),
        ),
      ),
    );
    const caveats = isWithin(books.today, later) ? [say.unfinished(cite.period(later))] : [];
    return { findings: [...headed(heading, lines), ...caveats] };
  },
);

export const merchants = defineTool(
  'Who was paid the most (expense) or who paid the most (income) in a period. Give a name to see only that merchant.',
  z.object({
    period: PeriodInput,
    side: z.enum(['income', 'expense']),
    name: z.string().nullish(),
  }),
  async ({ side, ...input }, { books, cite, say }) => {
    const period = periodFrom(input.period, books.today);
    const entries = await books.entries(period);
    const filter = { ...period, kind: side };
    const lines = rankMerchants(entries, books.business, side)
      .flatMap(({ merchant, amountCents }) =>
        merchant && isNamed(merchant, input.name) ? { merchant, amountCents } : [],
      )
      .slice(0, LISTED)
      .map(({ merchant, amountCents }) => {
        const link = entriesLink({ ...filter, merchant });
        return say.item(cite.name(merchant, link), cite.money(amountCents, link));
      });
    if (lines.length === 0) return { findings: [say.nothing(cite.period(period))] };
    const whole = cite.total(sideTotal(totalsOf(entries, books.business), side), filter);
    return { findings: headed(say.including(say[side], cite.period(period), whole), lines) };
  },
);
