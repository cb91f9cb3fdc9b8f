import { use, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { scalable } from '../text-size';
import { FONTS, SchemeContext, size, useColors } from '../theme';
import type { ClockInputProps } from './clock-input';
import { Field, useFieldBox } from './field';

/** The browser's own date or time picker. */
export function ClockInput({ mode, reading, onPick, disabled, ...labels }: ClockInputProps) {
  const input = useRef<HTMLInputElement>(null);
  const [isFocused, setIsFocused] = useState(false);
  const colorScheme = use(SchemeContext);
  const color = useColors().ink;
  const box = useFieldBox(labels, isFocused);

  // A half-typed date is left alone. Leaving the field shows the last whole one again.
  useEffect(() => {
    if (input.current && !isFocused) input.current.valueAsNumber = reading ?? NaN;
  }, [reading, isFocused]);

  return (
    <Field {...labels}>
      <View style={box}>
        <input
          ref={input}
          type={mode}
          aria-label={labels.label}
          disabled={disabled}
          {...(mode === 'date' && { min: '1970-01-01', max: '9998-12-31' })}
          required
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          onChange={({ target }) => target.validity.valid && onPick(target.valueAsNumber)}
          style={{ ...INPUT_STYLE, color, colorScheme }}
        />
      </View>
    </Field>
  );
}

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  height: size.target,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily: FONTS.regular,
  // The browser's picker can't wrap or scroll.
  fontSize: scalable(17, 1.6),
};
