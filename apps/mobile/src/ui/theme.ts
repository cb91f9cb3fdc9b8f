import { mapValues } from 'es-toolkit';
import { createContext, use, useState } from 'react';
import { Dimensions, StyleSheet, useWindowDimensions } from 'react-native';
import { scalable } from './text-size';

const light = {
  paper: '#FFFFFF',
  raised: '#FFFFFF',
  wash: '#F2F3F5',
  ink: '#0C0D10',
  muted: '#5A5F6B',
  hairline: '#DCDFE5',
  accent: '#1238E0',
  accentWash: '#EAEEFF',
  income: '#067043',
  incomeWash: '#E4F5EC',
  warning: '#855200',
  warningWash: '#FFF3D6',
  danger: '#BF1D1D',
  dangerWash: '#FDECEA',
  scrim: '#0C0D1099',
};

type Colors = typeof light;

const dark: Colors = {
  paper: '#0C0D10',
  raised: '#1A1C22',
  wash: '#23262E',
  ink: '#F5F6F8',
  muted: '#A3A9B7',
  hairline: '#30343E',
  accent: '#8CA4FF',
  accentWash: '#18214A',
  income: '#55D397',
  incomeWash: '#0F2C20',
  warning: '#F5C04E',
  warningWash: '#30260E',
  danger: '#FF8F87',
  dangerWash: '#3A1715',
  scrim: '#000000B3',
};

const PALETTES = { light, dark };

/** The colours of text and icons. `paper` is for use on a filled shape. */
export type Tone = 'ink' | 'muted' | 'paper' | Signal;
/** The tones that carry a meaning. Each has a wash to stand on. */
export type Signal = 'accent' | 'income' | 'warning' | 'danger';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, margin: 20, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const size = {
  target: 48,
  radius: 4,
  rule: 2,
  page: 760,
  sidebar: 248,
  wide: 900,
  short: 440,
} as const;

export const FONTS = {
  regular: 'Archivo_400Regular',
  semibold: 'Archivo_600SemiBold',
  heavy: 'Archivo_800ExtraBold',
} as const;

interface TypeStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight?: number;
  letterSpacing?: number;
}

// The first two may shrink to fit. With a line height, iOS would shrink them for no reason.
const TYPE_STYLES = {
  figure: { fontFamily: FONTS.heavy, fontSize: 44, letterSpacing: -1.4 },
  title: { fontFamily: FONTS.heavy, fontSize: 32, letterSpacing: -0.9 },
  heading: { fontFamily: FONTS.heavy, fontSize: 22, lineHeight: 27, letterSpacing: -0.4 },
  body: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 23 },
  small: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 17 },
} satisfies Record<string, TypeStyle>;
export type TextVariant = keyof typeof TYPE_STYLES;

/** Display sizes are large already. Doubled, one word would no longer fit across a phone. */
export const MOST_GROWTH: Partial<Record<TextVariant, number>> = {
  figure: 1.3,
  title: 1.25,
  heading: 1.6,
};

export const BAR_GROWTH = 1.15;

export function typeStyle(variant: TextVariant, mostGrowth = MOST_GROWTH[variant]): TypeStyle {
  const { fontSize, lineHeight, ...face }: TypeStyle = TYPE_STYLES[variant];
  return {
    ...face,
    fontSize: scalable(fontSize, mostGrowth),
    lineHeight: lineHeight && scalable(lineHeight, mostGrowth),
  };
}

export const typography = StyleSheet.create(
  mapValues(TYPE_STYLES, (_, variant) => typeStyle(variant)),
);

export const SchemeContext = createContext<keyof typeof PALETTES>('light');

export const useColors = () => PALETTES[use(SchemeContext)];

/** Builds a style sheet for each colour scheme, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const sheets = { light: StyleSheet.create(build(light)), dark: StyleSheet.create(build(dark)) };
  return function useStyles() {
    return sheets[use(SchemeContext)];
  };
}

export const useIsWide = () => useWindowDimensions().width >= size.wide;

export const TextScaleContext = createContext(1);
export const MostGrowthContext = createContext<number | undefined>(undefined);

/** How many times its usual size the owner has set the text to be. */
export const useTextScale = () =>
  Math.min(use(TextScaleContext), use(MostGrowthContext) ?? Infinity);

/** Large text needs the whole line, so what stood beside it moves above or below. */
export const useIsTextLarge = () => useTextScale() >= 1.5;

/**
 * So few lines fit in the window that a fixed footer would leave no room for the rest. Turning the
 * phone doesn't change the answer: a footer that moved would start afresh, and drop its work.
 */
export function useIsShort() {
  const [height] = useState(() => Dimensions.get('window').height);
  return height / useTextScale() < size.short;
}
