import { type ReactNode, use, useEffect, useEffectEvent, useRef } from 'react';
import type { View } from 'react-native';
import { type Glyph, Icon } from '../icon';
import { Column } from '../layout';
import { RevealContext } from '../scroller';
import { Text } from '../text';
import { size, space, themedStyles } from '../theme';
import { Touchable } from '../touchable';
import { useAttempts } from './attempts';

export interface FieldLabels {
  label: string;
  hint?: string;
  /** Marks a value that the owner should check. It doesn't stop a save. */
  warning?: string;
  error?: string;
}

export interface FieldProps<Value> extends FieldLabels {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** Gives the ref of a field, which scrolls into view when its error stops a save. */
function useRevealedError(label: string, error: string | undefined) {
  const field = useRef<View>(null);
  const reveal = use(RevealContext);
  const { count } = useAttempts();
  const onAttempt = useEffectEvent(() => {
    if (error && field.current) reveal(field.current, `${label}: ${error}`);
  });
  useEffect(() => onAttempt(), [count]);
  return field;
}

/** A control between its label and its hint, warning or error. */
export function Field({
  label,
  hint,
  warning,
  error,
  children,
}: FieldLabels & { children: ReactNode }) {
  const ref = useRevealedError(label, error);
  const note = error ?? warning ?? hint;
  return (
    <Column ref={ref} gap="xs">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      {children}
      {note !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          variant="small"
          tone={error ? 'danger' : warning ? 'warning' : 'muted'}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}

export function useFieldBox({ error, warning }: Partial<FieldLabels>, isActive = false) {
  const styles = useStyles();
  return [
    styles.box,
    warning !== undefined && styles.doubtful,
    isActive && styles.active,
    error !== undefined && styles.invalid,
  ];
}

interface PickerFieldProps extends FieldLabels {
  text: string | undefined;
  placeholder: string;
  icon: Glyph;
  onPress: () => void;
  disabled?: boolean;
}

/** A field that shows its value and opens a picker. */
export function PickerField({
  text,
  placeholder,
  icon,
  onPress,
  disabled,
  ...labels
}: PickerFieldProps) {
  const styles = useStyles();
  const box = useFieldBox(labels);
  return (
    <Field {...labels}>
      <Touchable
        aria-label={`${labels.label}: ${text ?? placeholder}`}
        disabled={disabled}
        onPress={onPress}
        style={box}
      >
        <Text tone={text === undefined ? 'muted' : 'ink'} style={styles.value}>
          {text ?? placeholder}
        </Text>
        <Icon icon={icon} tone="muted" size={20} />
      </Touchable>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.md,
    borderRadius: size.radius,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    borderBottomWidth: size.rule,
    borderColor: colors.muted,
    backgroundColor: colors.wash,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  doubtful: { borderColor: colors.warning, backgroundColor: colors.warningWash },
  invalid: { borderColor: colors.danger },
  value: { flex: 1, paddingVertical: space.xs },
}));
