import { escapeRegExp, sortBy, uniq } from 'es-toolkit';
import type { Language } from '../language';
import { type Part, plainText } from '../records/advisor-message';
import { strayFigures } from './prose';

const TOKEN = /\{s(\d+)(?::[^{}]*)?\}/;
const PARAGRAPH_BREAK: Part = { text: '\n\n', link: null };

/** Models retype spaces, quotes and minus signs in their own way. */
const loosePattern = (text: string) =>
  escapeRegExp(text).replace(/\s/g, '\\s').replace(/[“”]/g, '[“”"]?').replace(/−/g, '[−-]');

/** Without Markdown, or the punctuation that a model puts around a token. */
const tidied = (prose: string) =>
  prose
    .replace(/^ *(?:[-*]|\d\.) +/gm, '• ')
    .replace(/[*#`_]/g, '')
    .replace(/^[\s.,;:)]+|[\s•(]+$/g, '');

/**
 * The sentences in which code states figures. A model can show one only whole and in a paragraph
 * of its own, so a figure never appears under any label but the one that code gave it.
 */
export function createStatements(language: Language) {
  const known = new Map<string, { number: number; parts: Part[] }>();

  /** A statement that was copied out in full counts as its token. */
  const withTokens = (written: string) =>
    sortBy([...known], [([text]) => -text.length]).reduce(
      (rest, [text, { number }]) =>
        rest.replace(new RegExp(loosePattern(text), 'g'), `{s${number}}`),
      written.replace(new RegExp(TOKEN, 'g'), '{s$1}'),
    );

  return {
    /** Returns the statement as the model sees it. */
    add(parts: Part[]) {
      const text = plainText(parts);
      const number = known.get(text)?.number ?? known.size + 1;
      known.set(text, { number, parts });
      return `{s${number}: ${text}}`;
    },

    /** If there are any `strays`, the model wrote a figure of its own, and nothing may be shown. */
    read(written: string) {
      const statements = [...known.values()];
      const strays: string[] = [];
      const paragraphs = withTokens(written)
        .split(TOKEN)
        .flatMap((piece, index) => {
          const isToken = index % 2 === 1;
          const statement = isToken && statements[Number(piece) - 1];
          if (statement) return [statement.parts];
          const text = isToken ? `{s${piece}}` : tidied(piece);
          strays.push(...strayFigures(text, language));
          return text ? [[{ text, link: null }]] : [];
        });
      const parts = uniq(paragraphs).flatMap((paragraph) => [PARAGRAPH_BREAK, ...paragraph]);
      return { parts: parts.slice(1), strays };
    },
  };
}
