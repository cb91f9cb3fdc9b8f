import { sumBy } from 'es-toolkit';
import { LineBreaker } from 'linebreak';
import type { Fonts, Run } from './fonts';
import type { TextStyle } from './style';

export interface Line {
  runs: Run[];
  width: number;
  style: TextStyle;
}

/** Accents joined to their letters, one kind of space and line break, and nothing invisible. */
export const tidy = (text: string) =>
  /^[ -~]*$/.test(text)
    ? text
    : text
        .normalize('NFC')
        .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
        .replace(/\u202f/g, '\u00a0')
        .replace(/[^\S\n\u00a0]/g, ' ');

/** Breaks text into lines no wider than `maxWidth`. Nothing is ever cut off. */
export function wrap(text: string, style: TextStyle, maxWidth: number, fonts: Fonts): Line[] {
  const lineOf = (words: string): Line => {
    const runs = fonts.runs(words.trim(), style);
    return { runs, style, width: sumBy(runs, (run) => run.width) };
  };
  const fits = (words: string) => lineOf(words).width <= maxWidth;

  function wrapParagraph(paragraph: string): Line[] {
    const whole = lineOf(paragraph);
    if (whole.width <= maxWidth) return whole.width > 0 ? [whole] : [];

    const pieces = [...new LineBreaker(paragraph)].flatMap(({ substring }) =>
      fits(substring) ? [substring] : [...substring],
    );
    const lines: string[] = [];
    let current = '';
    for (const piece of pieces) {
      if (current && !fits(current + piece)) {
        lines.push(current);
        current = '';
      }
      current += piece;
    }
    return [...lines, current].map(lineOf);
  }

  return text ? tidy(text).split('\n').flatMap(wrapParagraph) : [];
}
