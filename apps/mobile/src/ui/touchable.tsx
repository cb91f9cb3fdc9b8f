import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { size, themedStyles } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: thumb-sized, and visibly pressed. */
export function Touchable({ role = 'button', style, disabled, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({ pressed, hovered }) => [
        styles.base,
        (pressed || hovered) && styles.washed,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  base: {
    minHeight: size.target,
    minWidth: size.target,
    justifyContent: 'center',
    borderRadius: size.radius,
  },
  washed: { backgroundColor: colors.wash },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
}));
