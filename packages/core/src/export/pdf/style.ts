/** US Letter, in points. */
export const PAGE = { width: 612, height: 792, margin: 48, top: 68, bottom: 730 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

export const INKS = { ink: '#0C0D10', muted: '#5A5F6B', hairline: '#DCDFE5', accent: '#1238E0' };

export type Weight = 'regular' | 'semibold' | 'extrabold';

export interface TextStyle {
  weight: Weight;
  size: number;
  lineHeight: number;
  color: string;
}

export const TYPE = {
  title: { weight: 'extrabold', size: 28, lineHeight: 34, color: INKS.ink },
  figure: { weight: 'extrabold', size: 20, lineHeight: 25, color: INKS.ink },
  author: { weight: 'semibold', size: 14, lineHeight: 20, color: INKS.ink },
  heading: { weight: 'extrabold', size: 13, lineHeight: 17, color: INKS.ink },
  group: { weight: 'extrabold', size: 9, lineHeight: 12, color: INKS.accent },
  body: { weight: 'regular', size: 9, lineHeight: 11.5, color: INKS.ink },
  total: { weight: 'extrabold', size: 9, lineHeight: 11.5, color: INKS.ink },
  note: { weight: 'regular', size: 8.5, lineHeight: 12, color: INKS.muted },
  label: { weight: 'semibold', size: 7.5, lineHeight: 10, color: INKS.muted },
  detail: { weight: 'regular', size: 7.5, lineHeight: 10, color: INKS.muted },
} satisfies Record<string, TextStyle>;

export interface RuleStyle {
  thickness: number;
  color: string;
}

export const RULES = {
  section: { thickness: 2, color: INKS.ink },
  strong: { thickness: 0.6, color: INKS.ink },
  hairline: { thickness: 0.4, color: INKS.hairline },
} satisfies Record<string, RuleStyle>;
