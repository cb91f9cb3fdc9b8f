import { useLingui } from '@lingui/react/macro';
import { LOCALES } from '@mileage/core/language';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useFormat } from '../../i18n/format';
import { Button } from '../button';
import { Sheet } from '../sheet';
import { useColors } from '../theme';
import { type FieldLabels, PickerField } from './field';

export interface ClockInputProps extends FieldLabels {
  mode: 'date' | 'time';
  /** A calendar and clock reading, as milliseconds in UTC, so that no time zone can shift it. */
  reading: number | null;
  text: string | undefined;
  onPick: (reading: number) => void;
  disabled?: boolean;
}

/** The platform's own date or time picker. */
export function ClockInput({ mode, reading, onPick, ...field }: ClockInputProps) {
  const { t } = useLingui();
  const { language } = useFormat();
  const { accent } = useColors();
  const [draft, setDraft] = useState<Date | null>(null);

  function open() {
    const value = new Date(reading ?? Date.now());
    if (Platform.OS !== 'android') return setDraft(value);
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: 'UTC',
      onValueChange: (_, picked) => onPick(picked.getTime()),
    });
  }

  function finish(picked: Date) {
    onPick(picked.getTime());
    setDraft(null);
  }

  return (
    <>
      <PickerField
        {...field}
        placeholder={t`Choose`}
        icon={mode === 'date' ? Calendar : Clock}
        onPress={open}
      />
      {draft && (
        <Sheet
          title={field.label}
          onClose={() => setDraft(null)}
          footer={<Button label={t`Done`} onPress={() => finish(draft)} />}
        >
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={draft}
            timeZoneName="UTC"
            locale={LOCALES[language]}
            accentColor={accent}
            onValueChange={(_, picked) => setDraft(picked)}
          />
        </Sheet>
      )}
    </>
  );
}
