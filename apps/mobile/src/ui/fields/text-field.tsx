import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { IconButton } from '../button';
import { Icon } from '../icon';
import { MOST_GROWTH, space, themedStyles, typography, useColors } from '../theme';
import { Field, type FieldProps, useFieldBox } from './field';
import { TypingContext } from './typing';

export interface TextFieldProps
  extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange' | 'style'> {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Sets the value as the screen's leading figure. */
  large?: boolean;
}

/** A field without its visible label, for where the place says what it is for. */
export function TextBox({
  label,
  value,
  onChange,
  error,
  warning,
  leading,
  trailing,
  large,
  onFocus,
  onBlur,
  ...input
}: Omit<TextFieldProps, 'hint'>) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={useFieldBox({ error, warning }, isFocused)}>
      {leading}
      <TextInput
        {...input}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        maxFontSizeMultiplier={large ? MOST_GROWTH.figure : undefined}
        placeholderTextColor={useColors().muted}
        style={[
          large ? typography.figure : typography.body,
          styles.input,
          input.multiline && styles.multiline,
        ]}
      />
      {trailing}
    </View>
  );
}

export function TextField({ hint, onChange, ...box }: TextFieldProps) {
  const noteTyping = use(TypingContext);
  return (
    <Field label={box.label} hint={hint} warning={box.warning} error={box.error}>
      <TextBox
        {...box}
        onChange={(text) => {
          noteTyping();
          onChange(text);
        }}
      />
    </Field>
  );
}

export function SearchField({ label, value, onChange }: FieldProps<string>) {
  const { t } = useLingui();
  return (
    <TextBox
      role="searchbox"
      label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon icon={Search} tone="muted" size={20} />}
      trailing={
        value ? <IconButton icon={X} label={t`Clear search`} onPress={() => onChange('')} /> : null
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  // The box shows the focus, so the browser's own outline is turned off.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
}));
