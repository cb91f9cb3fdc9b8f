import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type Tone, useColors } from './theme';

export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

/** Icons decorate. The control around one carries the words for screen readers. */
export function Icon({ icon: Shape, tone = 'ink', size = 22 }: IconProps) {
  return (
    <View aria-hidden>
      <Shape color={useColors()[tone]} size={size} />
    </View>
  );
}
