import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';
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

/** A control's icon, if it has one, which gives way to a spinner while the control is at work. */
export function ActionIcon({
  icon,
  tone = 'ink',
  isBusy,
}: Partial<IconProps> & { isBusy: boolean }) {
  const color = useColors()[tone];
  if (isBusy) return <ActivityIndicator aria-hidden color={color} />;
  return icon && <Icon icon={icon} tone={tone} />;
}
