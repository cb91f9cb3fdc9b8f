import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '../icon';
import { ListRow } from '../list-row';
import { size, themedStyles } from '../theme';
import type { FieldProps } from './field';

/** The whole row is the switch, so that it is easy to hit and spoken once. */
export function SwitchField({
  label,
  hint,
  value,
  onChange,
  disabled,
}: Omit<FieldProps<boolean>, 'onChange'> & {
  onChange: (value: boolean) => unknown;
  disabled?: boolean;
}) {
  const styles = useStyles();
  const isOn = value === true;
  const track = (
    <View style={[styles.track, isOn && styles.on]}>
      <View style={styles.thumb}>{isOn && <Icon icon={Check} tone="accent" size={16} />}</View>
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={label}
      detail={hint}
      trailing={track}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: size.radius, backgroundColor: colors.muted },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: 2,
    backgroundColor: colors.paper,
  },
}));
