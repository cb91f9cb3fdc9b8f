import { sumBy } from 'es-toolkit';
import type { Fonts } from './fonts';
import { CONTENT_WIDTH, PAGE, type RuleStyle, type TextStyle } from './style';
import { type Line, wrap } from './wrap';

export interface Page {
  lines: { x: number; y: number; line: Line }[];
  /** Each runs from margin to margin. */
  rules: { y: number; style: RuleStyle }[];
  bookmarks: string[];
}

/** Lines stacked between two edges. */
export interface Box {
  x: number;
  width: number;
  align?: 'right';
  lines: Line[];
}

const LINES_KEPT_TOGETHER = 3;

const emptyPage = (): Page => ({ lines: [], rules: [], bookmarks: [] });

export const heightOf = (boxes: readonly Box[]) =>
  Math.max(0, ...boxes.map((box) => sumBy(box.lines, (line) => line.style.lineHeight)));

/**
 * Pages being filled from top to bottom. Everything is placed before anything is drawn, because
 * the first page has to say how many there are.
 */
export class Pages {
  current = emptyPage();
  readonly all = [this.current];
  y = PAGE.top;

  constructor(readonly fonts: Fonts) {}

  get room() {
    return PAGE.bottom - this.y;
  }

  turn() {
    this.current = emptyPage();
    this.all.push(this.current);
    this.y = PAGE.top;
  }

  makeRoom(height: number) {
    if (height > this.room) this.turn();
  }

  skip(height: number) {
    this.y += height;
  }

  rule(style: RuleStyle) {
    this.current.rules.push({ y: this.y, style });
  }

  /** Sets boxes side by side, as far as the page goes, and returns what is left of them. */
  place(boxes: readonly Box[]): Box[] {
    const top = this.y;
    return boxes.flatMap((box) => {
      let y = top;
      for (const [index, line] of box.lines.entries()) {
        if (y + line.style.lineHeight > PAGE.bottom)
          return { ...box, lines: box.lines.slice(index) };
        const x = box.align === 'right' ? box.x + box.width - line.width : box.x;
        this.current.lines.push({ x, y, line });
        y += line.style.lineHeight;
        this.y = Math.max(this.y, y);
      }
      return [];
    });
  }

  paragraph(text: string, style: TextStyle) {
    const lines = wrap(text, style, CONTENT_WIDTH, this.fonts);
    this.makeRoom(Math.min(lines.length, LINES_KEPT_TOGETHER) * style.lineHeight);
    for (const line of lines) {
      this.makeRoom(style.lineHeight);
      this.place([{ x: PAGE.margin, width: CONTENT_WIDTH, lines: [line] }]);
    }
  }
}
