import { z } from 'zod';
import {
  chargesOf,
  recurringCharges,
  unusualCategories,
  unusualCharges,
} from '../../analysis/patterns';
import { monthsEnding } from '../../analysis/periods';
import { monthPeriod, monthsOf } from '../../day';
import { categoryName } from '../../tax/categories';
import { entriesLink } from '../facts';
import { periodFrom, PeriodInput } from './period-input';
import { entryLine } from './records';
import { defineTool, headed, totalsIn } from './tool';

const RECURRING_MONTHS = 4;
const USUAL_MONTHS = 3;
const LISTED_RECURRING = 12;
const LISTED_UNUSUAL = 4;

export const recurring = defineTool(
  'Subscriptions and other charges that come back every week or month.',
  z.object({}),
  async (_, { books, cite, say }) => {
    const period = monthsEnding(books.today, RECURRING_MONTHS);
    const charges = chargesOf(await books.entries(period), books.business);
    const lines = recurringCharges(charges, books.today)
      .slice(0, LISTED_RECURRING)
      .map(({ entry, spentCents, cadence }) => {
        const merchant = entry.merchant ?? say.unnamed;
        const amount = cite.money(spentCents, { to: 'entry', id: entry.id });
        return say.item(
          cite.name(merchant, entriesLink({ ...period, merchant })),
          `${amount} ${say[cadence]}`,
        );
      });
    return { findings: lines.length > 0 ? headed(say.recurring, lines) : [say.noRecurring] };
  },
);

export const unusualSpending = defineTool(
  'Categories and single charges in a month that are far above those of the months before.',
  z.object({ month: PeriodInput }),
  async (input, desk) => {
    const { books, cite, say, language } = desk;
    const { to } = periodFrom(input.month, books.today);
    const month = monthPeriod(to < books.today ? to : books.today);
    const earlier = {
      from: monthPeriod(month.from, -USUAL_MONTHS).from,
      to: monthPeriod(month.from, -1).to,
    };

    const categories = unusualCategories(
      await totalsIn(month, books),
      await Promise.all(monthsOf(earlier).map((each) => totalsIn(each, books))),
    );
    const charges = unusualCharges(
      chargesOf(await books.entries(month), books.business),
      chargesOf(await books.entries(earlier), books.business),
    );
    const lines = [
      ...categories
        .slice(0, LISTED_UNUSUAL)
        .map(({ key: category, amountCents, usualCents }) =>
          say.item(
            categoryName(category, language),
            say.aboveUsual(
              cite.total(amountCents, { ...month, category }),
              cite.total(usualCents, { ...earlier, category }),
            ),
          ),
        ),
      ...charges.slice(0, LISTED_UNUSUAL).map(({ entry }) => entryLine(entry, desk)),
    ];
    const name = cite.period(month);
    return {
      findings: lines.length > 0 ? headed(say.unusual(name), lines) : [say.noUnusual(name)],
    };
  },
);
