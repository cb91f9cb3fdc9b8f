import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { type TextVariant, type Tone, typography, useColors } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** Gives every digit the same width, so that figures line up in columns. */
  tabular?: boolean;
}

export function Text({ variant = 'body', tone = 'ink', tabular, style, ...props }: TextProps) {
  const color = useColors()[tone];
  return (
    <NativeText
      // Display sizes are large already. Doubled, a figure would no longer fit across a phone.
      maxFontSizeMultiplier={variant === 'figure' || variant === 'title' ? 1.3 : undefined}
      {...props}
      style={[typography[variant], { color }, tabular && styles.tabular, style]}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
