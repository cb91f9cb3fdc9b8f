import { ActionIcon, type Glyph } from './icon';
import { Text } from './text';
import { size, space, themedStyles, type Tone, useIsTextLarge } from './theme';
import { Touchable } from './touchable';
import { useAction } from './use-action';

const TONES = {
  primary: 'paper',
  secondary: 'ink',
  tinted: 'accent',
  quiet: 'accent',
  plain: 'ink',
  danger: 'danger',
} satisfies Record<string, Tone>;

export interface ButtonProps {
  label: string;
  /** May return a promise: the button then shows that it is busy, and reports a failure. */
  onPress: () => unknown;
  variant?: keyof typeof TONES;
  icon?: Glyph;
  disabled?: boolean;
  /** For work that was started elsewhere, such as from the keyboard. */
  busy?: boolean;
  /** For screen readers, when the label alone doesn't say what the button acts on. */
  spokenLabel?: string;
  /** Shares a row's width with its siblings. */
  grow?: boolean;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy = false,
  grow,
}: ButtonProps) {
  const styles = useStyles();
  const { run, ...action } = useAction(onPress);
  const isBusy = busy || action.isBusy;
  const isInline = variant === 'quiet' || variant === 'plain';
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={run}
      style={[
        styles.button,
        isInline ? styles.inline : styles.block,
        styles[variant],
        isTextLarge && styles.snug,
        grow && styles.grow,
      ]}
    >
      <ActionIcon icon={icon} tone={TONES[variant]} isBusy={isBusy} />
      <Text
        variant={isInline ? 'label' : 'strong'}
        tone={TONES[variant]}
        style={[styles.label, !isInline && styles.centered]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A square button whose label is only spoken. */
export function IconButton({
  label,
  onPress,
  variant = 'plain',
  icon,
  disabled,
}: ButtonProps & { icon: Glyph }) {
  const styles = useStyles();
  const { run, isBusy } = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={run}
      style={[styles.button, styles[variant]]}
    >
      <ActionIcon icon={icon} tone={TONES[variant]} isBusy={isBusy} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  inline: { flexShrink: 1 },
  block: {
    maxWidth: '100%',
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  snug: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0, paddingHorizontal: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: size.rule, borderColor: colors.ink },
  tinted: { backgroundColor: colors.accentWash },
  danger: { borderWidth: size.rule, borderColor: colors.danger },
  // Pulled out by its padding, so that its words align with the page's edge.
  quiet: { marginHorizontal: -space.sm },
  plain: {},
}));
