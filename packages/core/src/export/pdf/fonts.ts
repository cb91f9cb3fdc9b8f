import type { Font } from 'fontkit';
import { openFont } from './open-font';
import type { TextStyle, Weight } from './style';

/** Beside the weights of the main typeface: one for Greek, Cyrillic and symbols, one for Chinese. */
export type FontName = Weight | 'extended' | 'chinese';
export type LoadFont = (name: FontName) => Promise<Uint8Array>;

/** A stretch of text that one font prints. */
export interface Run {
  font: FontName;
  text: string;
  width: number;
}

const UNPRINTABLE = '\ufffd';
// What every weight of the main typeface has, so that most text needs no look-up.
const COMMON = /^[ -~\u00a0-\u00ff–’−]*$/;
const CHINESE = /[\u2e80-\u9fff\uf900-\ufaff\ufe30-\ufe4f\uff00-\uffef\u{20000}-\u{3ffff}]/u;
// Lines are set from left to right, which would scramble Hebrew and Arabic.
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Finds a font for every character of a PDF, loading the large fonts only for text that needs them. */
export class Fonts {
  private readonly loaded = new Map<FontName, Font>();

  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly loadFont: LoadFont,
  ) {}

  async load(name: FontName) {
    if (this.loaded.has(name)) return;
    const font = openFont(await this.loadFont(name));
    this.loaded.set(name, font);
    // pdfkit takes an opened font, which its published types don't know yet.
    this.pdf.registerFont(name, font as unknown as PDFKit.Mixins.PDFFontSource);
  }

  /** Loads what `text` needs. It must have finished before `runs` is given that text. */
  async cover(text: string) {
    if (COMMON.test(text)) return;
    for (const character of new Set(text)) {
      if (character === '\n' || this.fontFor(character, 'regular')) continue;
      await this.load('extended');
      if (CHINESE.test(character)) await this.load('chinese');
    }
  }

  runs(text: string, { weight, size }: TextStyle): Run[] {
    const runs = COMMON.test(text) ? [{ font: weight, text }] : this.splitByFont(text, weight);
    return runs.map(({ font, text }) => ({
      font,
      text,
      width: this.pdf.font(font, size).widthOfString(text),
    }));
  }

  private splitByFont(text: string, weight: Weight) {
    const runs: Omit<Run, 'width'>[] = [];
    for (const character of text) {
      const font = this.fontFor(character, weight);
      const next = { font: font ?? 'extended', text: font ? character : UNPRINTABLE };
      const last = runs.at(-1);
      if (last?.font === next.font) last.text += next.text;
      else runs.push(next);
    }
    return runs;
  }

  private fontFor(character: string, weight: Weight) {
    if (RIGHT_TO_LEFT.test(character)) return undefined;
    const codePoint = character.codePointAt(0) ?? 0;
    return ([weight, 'extended', 'chinese'] as const).find((name) =>
      this.loaded.get(name)?.hasGlyphForCodePoint(codePoint),
    );
  }
}
