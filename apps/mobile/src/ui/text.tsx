import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { type TextVariant, type Tone, typography, useColors } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Gives every digit the same width, so that figures line up in columns. */
  tabular?: boolean;
}

/** Display sizes are large already. Doubled, one word would no longer fit across a phone. */
export const MOST_GROWTH: Partial<Record<TextVariant, number>> = {
  figure: 1.3,
  title: 1.3,
  heading: 1.6,
};

export function Text({ variant = 'body', tone = 'ink', tabular, style, ...props }: TextProps) {
  const color = useColors()[tone];
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...props}
      style={[typography[variant], { color }, tabular && styles.tabular, style]}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
