import { useLingui } from '@lingui/react/macro';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import { StyleSheet } from 'react-native';
import { Column, Icon, space, Text, useColors } from '../../ui';
import { USE_NAMES } from './names';
import type { Pull } from './swipe';

/** What a swipe would do. It fills with colour once letting go would do it. */
export function SwipeOutcome({ direction, isArmed, gain }: Pull & { gain: string | null }) {
  const { t } = useLingui();
  const colors = useColors();
  const isBusiness = direction > 0;
  const [strong, wash] = isBusiness
    ? (['accent', 'accentWash'] as const)
    : (['ink', 'wash'] as const);
  const tone = isArmed ? 'paper' : strong;
  return (
    <Column
      grow
      justify="center"
      align={isBusiness ? 'flex-start' : 'flex-end'}
      style={[styles.panel, { backgroundColor: colors[isArmed ? strong : wash] }]}
    >
      <Icon icon={isBusiness ? Briefcase : House} tone={tone} />
      <Text variant="label" tone={tone}>
        {t(USE_NAMES[isBusiness ? 'business' : 'personal'])}
      </Text>
      {isBusiness && gain !== null && (
        <Text variant="heading" tone={tone} tabular>{`+${gain}`}</Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ panel: { paddingHorizontal: space.margin } });
