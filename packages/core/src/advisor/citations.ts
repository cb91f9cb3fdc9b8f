import { escapeRegExp, sortBy } from 'es-toolkit';
import type { Language } from '../language';
import type { Part } from '../records/advisor-message';
import { SLOT, strayFigures } from './prose';

/** How a fact is shown to the model, which cites it by copying this, with or without the text. */
export const tokenFor = (index: number, text: string) => `{f${index + 1}: ${text}}`;

const TOKEN = String.raw`\{f(\d+)(?::([^{}]*))?\}`;

/** Models retype spaces, quotes and minus signs in their own way. */
const loosely = (text: string) => text.replace(/[\s“”"]/g, '').replace('−', '-');
const loosePattern = (text: string) =>
  escapeRegExp(text).replace(/\s/g, '\\s').replace(/[“”]/g, '[“”"]?').replace('−', '[−-]');

/** Finds a token, or a fact's whole text copied without one. */
function citationPattern(facts: readonly Part[], language: Language) {
  const figures = facts.filter(({ text }) => strayFigures(text, language).length > 0);
  const copies = sortBy(figures, [({ text }) => -text.length]).map(({ text }) =>
    loosePattern(text),
  );
  const copy = String.raw`(?<![\p{L}\p{N}−-])(?:${copies.join('|')})(?![\p{L}\p{N}])`;
  return new RegExp(copies.length > 0 ? `${TOKEN}|${copy}` : TOKEN, 'gu');
}

function factFor([found, number, text]: RegExpMatchArray, facts: readonly Part[]) {
  // Of equal figures, the latest is the likeliest to be meant.
  if (!number) return facts.filter((fact) => loosely(fact.text) === loosely(found)).at(-1);
  const fact = facts[Number(number) - 1];
  return fact && loosely(text ?? fact.text) === loosely(fact.text) ? fact : undefined;
}

const prose = (text: string): Part => ({ text: text.replace(/[*#`_\uFFFC]/g, ''), link: null });

/**
 * Cuts what a model wrote into prose and citations. A citation's text is always the fact's own. If
 * there are any `strays`, the prose holds a figure of the model's making and must not be shown.
 */
export function citationReader(facts: readonly Part[], language: Language) {
  const pattern = citationPattern(facts, language);
  return (written: string) => {
    const text = written.trim().replace(/^ *(?:[-*]|\d\.) +/gm, '• ');
    const parts: Part[] = [];
    let end = 0;
    for (const match of text.matchAll(pattern)) {
      // A false token stays in the prose, where its braces and digits give it away.
      const fact = factFor(match, facts);
      if (!fact) continue;
      parts.push(prose(text.slice(end, match.index)), fact);
      end = match.index + match[0].length;
    }
    parts.push(prose(text.slice(end)));
    const slotted = parts.map((part) => (part.link ? SLOT : part.text)).join('');
    return { parts: parts.filter((part) => part.text), strays: strayFigures(slotted, language) };
  };
}
