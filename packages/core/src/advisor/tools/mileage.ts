import { z } from 'zod';
import { perDistance } from '../../analysis/breakdown';
import { yearOf, yearPeriod } from '../../day';
import { formatDistance } from '../../distance';
import { formatMoney } from '../../money';
import type { Link } from '../../records/advisor-message';
import { entriesLink } from '../facts';
import { periodFrom, PeriodInput } from './period-input';
import { citeCount, defineTool, totalsIn } from './tool';

export const mileage = defineTool(
  'Business distance, its estimated value and the profit for each mile or kilometre, for a whole year.',
  z.object({ year: PeriodInput }),
  async (input, desk) => {
    const { books, cite, say, language } = desk;
    const year = yearOf(periodFrom(input.year, books.today).to);
    const period = yearPeriod(year);
    const link: Link = { to: 'mileage', year };
    const { businessMeters, unit, tripCounts, estimateKind, estimateCents } =
      await books.mileage(year);
    const findings = [
      say.driven(
        cite.text(String(year), link),
        cite.text(formatDistance(businessMeters, unit, language), link),
        citeCount(tripCounts.business, 'trips', link, desk),
      ),
      estimateCents === null ? say.noRate : say[estimateKind](cite.money(estimateCents, link)),
    ];
    const profit = perDistance((await totalsIn(period, books)).profitCents, businessMeters, unit);
    if (profit !== null) {
      findings.push(
        say.perDistance(cite.text(`${formatMoney(profit, language)}/${unit}`, entriesLink(period))),
      );
    }
    return { findings: [findings.join(' ')] };
  },
);
