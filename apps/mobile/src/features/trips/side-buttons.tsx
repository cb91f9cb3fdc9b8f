import { useLingui } from '@lingui/react/macro';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { Icon, Row, size, Text, themedStyles, Touchable } from '../../ui';
import { USE_NAMES } from './names';
import type { Direction } from './swipe';

/** The two swipes as buttons. Each points the way that its swipe goes. */
export function SideButtons({ onPress }: { onPress: (direction: Direction) => void }) {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <Row gap="sm" wrap>
      <Touchable onPress={() => onPress(-1)} style={styles.target}>
        <Row gap="sm" justify="center" style={styles.face}>
          <Icon icon={ArrowLeft} size={18} />
          <Text variant="label">{t(USE_NAMES.personal)}</Text>
        </Row>
      </Touchable>
      <Touchable onPress={() => onPress(1)} style={styles.target}>
        <Row gap="sm" justify="center" style={[styles.face, styles.business]}>
          <Text variant="label" tone="accent">
            {t(USE_NAMES.business)}
          </Text>
          <Icon icon={ArrowRight} tone="accent" size={18} />
        </Row>
      </Touchable>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { flexGrow: 1, backgroundColor: 'transparent' },
  face: { minHeight: 40, borderRadius: size.radius, backgroundColor: colors.wash },
  business: { backgroundColor: colors.accentWash },
}));
