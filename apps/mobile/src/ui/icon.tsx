import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type Tone, useColors, useTextScale } from './theme';

export type Glyph = LucideIcon;

/** An icon grows with the text, as far as a button's square allows. */
const MOST_GROWTH = 1.3;

interface IconProps {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

/** Icons decorate. The control around one carries the words for screen readers. */
export function Icon({ icon: Shape, tone = 'ink', size = 22 }: IconProps) {
  const growth = Math.min(useTextScale(), MOST_GROWTH);
  return (
    <View aria-hidden>
      <Shape color={useColors()[tone]} size={size * growth} />
    </View>
  );
}
