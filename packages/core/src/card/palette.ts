import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

/** WCAG's least contrast for text. */
const READABLE = 4.5;
const STEP = 0.01;
const ORNAMENT_SHIFT = 0.06;

export const NEUTRALS = {
  white: '#FFFFFF',
  ivory: '#FBF8F1',
  ink: '#101216',
  muted: '#565B66',
  silver: '#C3C8D2',
};

export const SWATCHES = {
  cobalt: '#1238E0',
  navy: '#16305B',
  teal: '#0B6E75',
  forest: '#1F5C3D',
  gold: '#F2B92F',
  orange: '#C2490F',
  crimson: '#A81834',
  plum: '#5F2A7A',
  rose: '#F2B8C0',
  charcoal: '#2A2E36',
};

/** A typed colour code as a card keeps it, or null. */
export function normalizeColor(typed: string): string | null {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/i.exec(typed.trim())?.[1];
  return digits ? colord(`#${digits}`).toHex().toUpperCase() : null;
}

/** `color` made lighter or darker, whichever takes it further from `other`. */
const shifted = (color: string, other: string, amount: number) =>
  colord(color)
    .lighten(colord(other).isDark() ? amount : -amount)
    .toHex();

const contrast = (one: string, other: string) => colord(one).contrast(other);

/** The nearest shade of `color` that is readable against `other`, which is near white or black. */
function readableAgainst(color: string, other: string) {
  let amount = 0;
  while (contrast(shifted(color, other, amount), other) < READABLE) amount += STEP;
  return shifted(color, other, amount);
}

/** The shades that a card uses, so that its text is readable whatever colour the owner picks. */
export function paletteOf(color: string) {
  const { white, ivory, ink } = NEUTRALS;
  const onFill = contrast(color, white) >= contrast(color, ink) ? white : ink;
  const fill = readableAgainst(color, onFill);
  const nearer = shifted(fill, onFill, -ORNAMENT_SHIFT);
  const { h, s } = colord(color).toHsl();
  return {
    fill,
    onFill,
    /** For shapes on `fill`, which text may cross. */
    ornament: contrast(nearer, onFill) >= READABLE ? nearer : shifted(fill, onFill, ORNAMENT_SHIFT),
    /** The colour as text on white or ivory. */
    onLight: readableAgainst(color, ivory),
    /** The colour as text on ink. */
    onDark: readableAgainst(color, ink),
    /** What the card lies on. */
    backdrop: colord({ h, s: Math.min(s, 30), l: 94 }).toHex(),
  };
}
export type Palette = ReturnType<typeof paletteOf>;

export const asRgb = (color: string) => colord(color).toRgbString();
