import { isEqual } from 'es-toolkit';
import { counted } from '../analysis/breakdown';
import { type EntryFilter, filterParams } from '../books/filter';
import { formatDay, monthPeriod, type Period, yearOf, yearPeriod } from '../day';
import type { Language } from '../language';
import { type Cents, formatMoney } from '../money';
import type { Link, Part } from '../records/advisor-message';
import { tokenFor } from './citations';
import { strayFigures } from './prose';

export const entriesLink = (filter: EntryFilter): Link => ({
  to: 'entries',
  params: filterParams(counted(filter)),
});

function periodName({ from, to }: Period, language: Language) {
  if (isEqual({ from, to }, yearPeriod(yearOf(from)))) return String(yearOf(from));
  if (isEqual({ from, to }, monthPeriod(from))) return formatDay(from, language, 'month');
  return `${formatDay(from, language)} – ${formatDay(to, language)}`;
}

/** Every figure that code has computed for one question. Each method returns the token that cites it. */
export function createFacts(language: Language) {
  const all: Part[] = [];

  function text(words: string, link: Link) {
    const fact = { text: words, link };
    const known = all.findIndex((other) => isEqual(other, fact));
    return tokenFor(known >= 0 ? known : all.push(fact) - 1, words);
  }

  return {
    all: all as readonly Part[],
    text,
    money: (amount: Cents, link: Link) => text(formatMoney(amount, language), link),
    /** A sum of the confirmed business entries that pass `filter`. */
    total: (amount: Cents, filter: EntryFilter) =>
      text(formatMoney(amount, language), entriesLink(filter)),
    period: (period: Period) => text(periodName(period, language), entriesLink(period)),
    /** Someone else's words. They can't close their token, and are quoted if they could pass for a figure. */
    name(name: string, link: Link) {
      const inert = name.replace(/[{}\s]+/g, ' ');
      return text(strayFigures(inert, language).length > 0 ? `“${inert}”` : inert, link);
    },
  };
}

export type Facts = ReturnType<typeof createFacts>;
