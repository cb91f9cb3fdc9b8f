import { z } from 'zod';
import { monthsEnding } from '../../analysis/periods';
import { BURN_MONTHS, outlookOf } from '../../analysis/runway';
import { postingsOf } from '../../books/ledger';
import type { Link } from '../../records/advisor-message';
import type { Transaction } from '../../records/transaction';
import { type AdvisorBooks, citeCount, defineTool, totalsIn } from './tool';

const LINK: Link = { to: 'runway' };

/** The burn only asks whether the books are young, so recent entries usually settle it. */
async function earlyBookedDay({ business, today, entries }: AdvisorBooks) {
  const earliest = (some: Transaction[]) =>
    some
      .filter((entry) => postingsOf(entry, business).length > 0)
      .reduce((day, { date }) => (date < day ? date : day), today);
  const recent = earliest(await entries(monthsEnding(today, BURN_MONTHS)));
  return recent < monthsEnding(today, BURN_MONTHS - 1).from ? recent : earliest(await entries());
}

export const runway = defineTool(
  'Burn rate, cash on hand and runway.',
  z.object({}),
  async (_, desk) => {
    const { books, cite, say } = desk;
    const { burn, cash } = await outlookOf({
      today: books.today,
      firstDay: await earlyBookedDay(books),
      balance: books.business.cashBalance,
      totalsIn: (period) => totalsIn(period, books),
    });
    const burning = say.burn(cite.period(burn.period), cite.money(burn.monthlyCents, LINK));
    if (!cash) return { findings: [burning, say.noBalance(cite.text(say.balance, LINK))] };

    const onHand = cite.money(cash.onHandCents, LINK);
    const lasting = Number.isFinite(cash.runwayMonths)
      ? say.runway(onHand, citeCount(cash.runwayMonths, 'months', LINK, desk))
      : say.noBurn(onHand);
    return { findings: [burning, lasting] };
  },
);
