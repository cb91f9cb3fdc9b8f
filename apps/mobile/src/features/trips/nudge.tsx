import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type Glyph, Icon, space, Text, themedStyles, Touchable } from '../../ui';

interface NudgeProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
}

/** Something that waits for the owner, in one line, so that the trips below it stay in view. */
export function Nudge({ icon, label, onPress }: NudgeProps) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.nudge}>
      <Icon icon={icon} tone="warning" size={20} />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Icon icon={ChevronRight} tone="warning" size={20} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  nudge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.warningWash,
  },
  label: { flex: 1 },
}));
