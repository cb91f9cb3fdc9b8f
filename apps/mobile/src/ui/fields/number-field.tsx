import { DECIMAL_MARKS, parseDecimal } from '@mileage/core/decimal';
import { type DistanceUnit, fromMeters, toMeters } from '@mileage/core/distance';
import type { Language } from '@mileage/core/language';
import { cents, parseCents, plainAmount, ZERO } from '@mileage/core/money';
import { useState } from 'react';
import { useFormat } from '../../i18n/format';
import { Text } from '../text';
import { TextField, type TextFieldProps } from './text-field';

interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null | undefined;
  /** Gives null when the field is empty and NaN when it is no number, which validation refuses. */
  onChange: (value: number | null) => void;
}

interface Notation {
  read: (text: string, language: Language) => number | null;
  write: (value: number, language: Language) => string;
}

function NotatedField({
  value = null,
  onChange,
  notation,
  ...field
}: NumberFieldProps & { notation: Notation }) {
  const { language } = useFormat();
  const [typed, setTyped] = useState('');
  const meaning = (text: string) => (text.trim() ? (notation.read(text, language) ?? NaN) : null);
  const written = value === null || Number.isNaN(value) ? '' : notation.write(value, language);
  return (
    <TextField
      inputMode="decimal"
      {...field}
      // What the owner typed stays as typed, until the value is set from elsewhere.
      value={Object.is(meaning(typed), value) ? typed : written}
      onChange={(text) => {
        setTyped(text);
        onChange(meaning(text));
      }}
    />
  );
}

const DECIMAL: Notation = {
  read: parseDecimal,
  write: (value, language) =>
    String(Number(value.toFixed(4))).replace('.', DECIMAL_MARKS[language]),
};

export function NumberField({ unit, ...field }: NumberFieldProps & { unit?: string }) {
  return <NotatedField trailing={<Text tone="muted">{unit}</Text>} {...field} notation={DECIMAL} />;
}

/** Its value is in metres, typed and shown in `unit`. */
export function DistanceField({ unit, ...field }: NumberFieldProps & { unit: DistanceUnit }) {
  const notation: Notation = {
    read(text, language) {
      const distance = parseDecimal(text, language);
      return distance === null ? null : toMeters(distance, unit);
    },
    write: (meters, language) =>
      DECIMAL.write(Number(fromMeters(meters, unit).toFixed(2)), language),
  };
  return (
    <NotatedField trailing={<Text tone="muted">{unit}</Text>} {...field} notation={notation} />
  );
}

const MONEY: Notation = {
  read: parseCents,
  write: (value, language) => plainAmount(cents(value), DECIMAL_MARKS[language]),
};

/** Its value is in cents, without a sign. */
export function AmountField(field: NumberFieldProps) {
  const { language } = useFormat();
  const symbol = (
    <Text aria-hidden variant={field.large ? 'title' : 'body'} tone="muted">
      $
    </Text>
  );
  const side = language === 'fr' ? { trailing: symbol } : { leading: symbol };
  return (
    <NotatedField placeholder={MONEY.write(ZERO, language)} {...side} {...field} notation={MONEY} />
  );
}
