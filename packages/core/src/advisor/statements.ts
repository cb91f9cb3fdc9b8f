import { compact, escapeRegExp, isString, sortBy, uniq } from 'es-toolkit';
import type { Language } from '../language';
import { type Part, plainText } from '../records/advisor-message';
import { strayFigures } from './prose';

const TOKEN = /\{s(\d+)\}/;
const TOKEN_AS_WRITTEN = /\{+ ?s(\d+) ?(?::[^{}]*)?\}+|\[s(\d+)\]/gi;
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

/** Models use a token as a figure, as in "You spent {s1} on meals." Only the token is kept of that. */
const withoutHalfSentences = (text: string) =>
  text
    .replace(/(?<=^|[.!?:\n}])[^.!?:\n{}]+(?=\{)/g, '')
    .replace(/(?<=\})[ ,;*)]*\p{Ll}[^.!?:\n{]*[.!?:]?/gu, '');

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
      written.replace(TOKEN_AS_WRITTEN, '{s$1$2}'),
    );

  /** Prose and statements in turn. A false token stays as prose, where its digits give it away. */
  function piecesOf(text: string) {
    const statements = [...known.values()];
    return text
      .split(TOKEN)
      .map((piece, index) =>
        index % 2 === 0 ? tidied(piece) : (statements[Number(piece) - 1]?.parts ?? `{s${piece}}`),
      );
  }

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
      const text = withTokens(written);
      const strays = piecesOf(text)
        .filter(isString)
        .flatMap((prose) => strayFigures(prose, language));
      const parts = uniq(compact(piecesOf(withoutHalfSentences(text)))).flatMap((piece) => [
        PARAGRAPH_BREAK,
        ...(isString(piece) ? [{ text: piece, link: null }] : piece),
      ]);
      return { parts: parts.slice(1), strays };
    },
  };
}
