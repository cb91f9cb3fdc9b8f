import { use } from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import { FittedText } from './fitted-text';
import {
  MOST_GROWTH,
  MostGrowthContext,
  TextScaleContext,
  type TextVariant,
  type Tone,
  typeStyle,
  typography,
  useColors,
} from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Gives every digit the same width, so that figures line up in columns. */
  tabular?: boolean;
  /** Keeps to one line, and shrinks until it fits. A leading figure always does. */
  fitted?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  tabular,
  fitted = variant === 'figure',
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const color = useColors()[tone];
  const inBar = use(MostGrowthContext);
  const mostGrowth = maxFontSizeMultiplier ?? inBar;
  const Words = fitted ? FittedText : NativeText;
  const type = mostGrowth ? typeStyle(variant, mostGrowth) : typography[variant];
  const limit = mostGrowth ?? MOST_GROWTH[variant];
  // Android limits the letters but not their line's height, which would go on growing around them.
  const isLineTooTall = Platform.OS === 'android' && use(TextScaleContext) > (limit ?? Infinity);
  return (
    <Words
      {...props}
      maxFontSizeMultiplier={limit}
      style={[type, { color }, tabular && styles.tabular, isLineTooTall && styles.ownHeight, style]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  ownHeight: { lineHeight: undefined },
});
