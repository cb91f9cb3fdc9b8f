import { Day, dayAt, MINUTE_MS, minuteAt } from '@mileage/core/day';
import { useFormat } from '../../i18n/format';
import { ClockInput } from './clock-input';
import type { FieldLabels, FieldProps } from './field';

interface DateFieldProps extends FieldLabels {
  value: string | null | undefined;
  onChange: (day: Day) => void;
  disabled?: boolean;
}

export function DateField({ value, onChange, ...field }: DateFieldProps) {
  const format = useFormat();
  const day = Day.safeParse(value).data;
  return (
    <ClockInput
      {...field}
      mode="date"
      reading={day ? Date.parse(day) : null}
      text={day && format.day(day)}
      onPick={(reading) => onChange(dayAt(reading, 'UTC'))}
    />
  );
}

/** Its value is minutes after midnight. */
export function TimeField({ value = null, onChange, ...field }: FieldProps<number>) {
  const format = useFormat();
  return (
    <ClockInput
      {...field}
      mode="time"
      reading={value === null ? null : value * MINUTE_MS}
      text={value === null ? undefined : format.minute(value)}
      onPick={(reading) => onChange(minuteAt(reading, 'UTC'))}
    />
  );
}
