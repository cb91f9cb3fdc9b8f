import { useLingui } from '@lingui/react/macro';
import { monthPeriod, type Period, yearOf, yearPeriod } from '@mileage/core/day';
import { isEqual } from 'es-toolkit';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useToday } from '../../runtime';
import { Button, Chip, Column, DateField, Row, Sheet, space, useFormat } from '../../ui';

type Dates = Partial<Period>;

interface PeriodFilterProps {
  dates: Dates;
  onChange: (dates: Dates) => void;
}

function useDatesName({ from, to }: Dates) {
  const { t } = useLingui();
  const format = useFormat();
  if (from && isEqual({ from, to }, yearPeriod(yearOf(from)))) return String(yearOf(from));
  if (from && isEqual({ from, to }, monthPeriod(from))) return format.day(from, 'month');
  const [first, last] = [from, to].map((day) => day && format.day(day));
  if (first && last) return first === last ? first : `${first} – ${last}`;
  return first ? t`From ${first}` : last && t`Until ${last}`;
}

function PeriodSheet({ dates, onChange, onClose }: PeriodFilterProps & { onClose: () => void }) {
  const { t } = useLingui();
  const today = useToday();
  const [{ from, to }, setDates] = useState(dates);
  const isBackwards = from !== undefined && to !== undefined && from > to;
  const presets: [string, Dates][] = [
    [t`All dates`, { from: undefined, to: undefined }],
    [t`This month`, monthPeriod(today)],
    [t`Last month`, monthPeriod(today, -1)],
    [t`This year`, yearPeriod(yearOf(today))],
    [t`Last year`, yearPeriod(yearOf(today) - 1)],
  ];

  function choose(chosen: Dates) {
    onChange(chosen);
    onClose();
  }

  return (
    <Sheet
      title={t`Dates`}
      onClose={onClose}
      footer={
        <Button
          label={t`Show these dates`}
          disabled={isBackwards}
          onPress={() => choose({ from, to })}
        />
      }
    >
      <Column gap="lg">
        <Row wrap style={{ columnGap: space.sm }}>
          {presets.map(([label, preset]) => (
            <Chip
              key={label}
              label={label}
              selected={isEqual(preset, { from, to })}
              onPress={() => choose(preset)}
            />
          ))}
        </Row>
        <DateField
          label={t`First day`}
          value={from}
          onChange={(day) => setDates({ from: day, to })}
        />
        <DateField
          label={t`Last day`}
          error={isBackwards ? t`The last day can’t be before the first.` : undefined}
          value={to}
          onChange={(day) => setDates({ from, to: day })}
        />
      </Column>
    </Sheet>
  );
}

export function PeriodFilter(props: PeriodFilterProps) {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const name = useDatesName(props.dates);
  return (
    <>
      <Chip
        label={name ?? t`Dates`}
        icon={ChevronDown}
        selected={name !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PeriodSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
