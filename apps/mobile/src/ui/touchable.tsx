import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size, themedStyles } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

// In a browser, Space presses only buttons. It should press switches, options and tabs too.
const SPACE_PRESSES = Platform.select({
  web: {
    onKeyDown(event: KeyboardEvent<HTMLElement>) {
      if (event.key !== ' ' || event.target !== event.currentTarget) return;
      event.preventDefault();
      if (!event.repeat) event.currentTarget.click();
    },
  },
});

/** The base of everything that can be tapped: thumb-sized, and visibly pressed. */
export function Touchable({ role = 'button', style, disabled, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      {...(role !== 'button' && SPACE_PRESSES)}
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
    // Sets the keyboard's focus ring off from a filled control.
    outlineOffset: 2,
  },
  washed: { backgroundColor: colors.wash },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
}));
