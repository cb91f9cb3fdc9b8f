import { memoize, sumBy } from 'es-toolkit';
import { create, type GlyphRun } from 'fontkit';

/** pdfkit scales the positions in place, then asks for their width. */
class Layout {
  readonly glyphs: GlyphRun['glyphs'] = [];
  readonly positions: GlyphRun['positions'] = [];

  append(run: GlyphRun) {
    this.glyphs.push(...run.glyphs);
    for (const { xAdvance, yAdvance, xOffset, yOffset } of run.positions) {
      this.positions.push({ xAdvance, yAdvance, xOffset, yOffset });
    }
  }

  get advanceWidth() {
    return sumBy(this.positions, (position) => position.xAdvance);
  }
}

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
    const whole = new Layout();
    for (const piece of /\d/.test(word) ? word : [word]) whole.append(layoutOf(piece));
    return whole;
  }
  return Object.assign(font, { layout });
}
