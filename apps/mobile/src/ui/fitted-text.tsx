import { Text, type TextProps } from 'react-native';

/** One line, which shrinks until it fits. */
export function FittedText(props: TextProps) {
  return <Text {...props} numberOfLines={1} adjustsFontSizeToFit />;
}
