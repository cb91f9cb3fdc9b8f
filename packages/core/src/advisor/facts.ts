import { isEqual } from 'es-toolkit';
import { counted } from '../analysis/breakdown';
import { type EntryFilter, filterParams } from '../books/filter';
import { formatDay, monthPeriod, type Period, yearOf, yearPeriod } from '../day';
import type { Language } from '../language';
import { type Cents, formatMoney } from '../money';
import type { Link, Part } from '../records/advisor-message';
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

/** Every figure that code has computed for one question. A sentence holds each as a placeholder. */
export function createFacts(language: Language) {
  const facts: Part[] = [];
  const text = (words: string, link: Link) => `{${facts.push({ text: words, link }) - 1}}`;

  return {
    /** A sentence, with a citation for each of its placeholders. */
    partsOf: (sentence: string) =>
      sentence
        .split(/\{(\d+)\}/)
        .flatMap((piece, index): Part | [] =>
          index % 2 === 0 ? { text: piece, link: null } : (facts[Number(piece)] ?? []),
        )
        .filter((part) => part.text),
    text,
    money: (amount: Cents, link: Link) => text(formatMoney(amount, language), link),
    /** A sum of the confirmed business entries that pass `filter`. */
    total: (amount: Cents, filter: EntryFilter) =>
      text(formatMoney(amount, language), entriesLink(filter)),
    period: (period: Period) => text(periodName(period, language), entriesLink(period)),
    /** Someone else's words. They can't end their statement, and are quoted if they could pass for a figure. */
    name(name: string, link: Link) {
      const inert = name.replace(/[{}\s]+/g, ' ');
      return text(strayFigures(inert, language).length > 0 ? `“${inert}”` : inert, link);
    },
  };
}

export type Facts = ReturnType<typeof createFacts>;
