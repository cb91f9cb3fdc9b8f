import { memoize, sumBy } from 'es-toolkit';
import { create, type GlyphRun } from 'fontkit';

/**
 * Opens a font that sets tabular digits, and remembers its own layouts in place of pdfkit, whose
 * cache would keep every amount and reference: hundreds of megabytes in a long report. Such words
 * need no kerning, so they are put together from their characters.
 */
export function openFont(bytes: Uint8Array) {
  const font = create(bytes);
  if (!('layout' in font)) throw new TypeError('Expected one font, not a collection');
  const layOut = font.layout.bind(font);
  const layoutOf = memoize((piece: string) => layOut(piece, ['tnum']));

  function layout(word: string) {
    const glyphs: GlyphRun['glyphs'] = [];
    const positions: GlyphRun['positions'] = [];
    for (const piece of /\d/.test(word) ? word : [word]) {
      const run = layoutOf(piece);
      glyphs.push(...run.glyphs);
      // pdfkit scales the positions in place, then asks for their width.
      for (const { xAdvance, yAdvance, xOffset, yOffset } of run.positions) {
        positions.push({ xAdvance, yAdvance, xOffset, yOffset });
      }
    }
    return {
      glyphs,
      positions,
      get advanceWidth() {
        return sumBy(positions, (position) => position.xAdvance);
      },
    };
  }
  return Object.assign(font, { layout });
}
