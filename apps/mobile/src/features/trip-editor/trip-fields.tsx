import { useLingui } from '@lingui/react/macro';
import { COUNTRIES } from '@mileage/core/country';
import type { Vehicle } from '@mileage/core/records/vehicle';
import { endsNextDay } from '@mileage/core/trips/entry';
import { Children, type ReactNode } from 'react';
import { useBusiness } from '../../runtime';
import {
  Column,
  DateField,
  DistanceField,
  Row,
  Segmented,
  SelectField,
  Text,
  TextField,
  TimeField,
} from '../../ui';
import { USE_NAMES } from '../trips/names';
import { PurposeField } from './purpose-field';
import type { TripForm } from './use-trip-form';

function SideBySide({ children }: { children: ReactNode }) {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (child) => (
        <Column grow>{child}</Column>
      ))}
    </Row>
  );
}

export function WhyFields({ form }: { form: TripForm }) {
  const { t } = useLingui();
  const uses = (['personal', 'commute', 'business'] as const).map((value) => ({
    value,
    label: t(USE_NAMES[value]),
  }));
  return (
    <Column gap="lg">
      <Segmented
        label={t`Kind of trip`}
        options={uses}
        {...form.field('use')}
        value={uses.find(({ value }) => value === form.values.use)?.value}
      />
      {form.values.use === 'commute' && (
        <Text
          variant="small"
          tone="muted"
        >{t`Between home and your regular workplace. It’s reported, but not deductible.`}</Text>
      )}
      <PurposeField {...form.field('purpose')} />
    </Column>
  );
}

export function WhereAndWhenFields({ form }: { form: TripForm }) {
  const { t } = useLingui();
  return (
    <Column gap="lg">
      <TextField label={t({ message: 'From', context: 'place' })} {...form.field('startLabel')} />
      <TextField label={t({ message: 'To', context: 'place' })} {...form.field('endLabel')} />
      <DateField label={t`Date`} {...form.field('day')} />
      <SideBySide>
        <TimeField label={t`Start time`} {...form.field('startMinute')} />
        <TimeField
          label={t`End time`}
          warning={endsNextDay(form.values) ? t`On the next day.` : undefined}
          {...form.field('endMinute')}
        />
      </SideBySide>
    </Column>
  );
}

interface HowFarFieldsProps {
  form: TripForm;
  vehicles: Vehicle[];
  offersOdometer?: boolean;
}

export function HowFarFields({ form, vehicles, offersOdometer }: HowFarFieldsProps) {
  const { t } = useLingui();
  const { country } = useBusiness();
  const { unit } = vehicles.find(({ id }) => id === form.values.vehicleId) ?? COUNTRIES[country];
  const measures = [
    { value: 'distance', label: t`By distance` },
    { value: 'odometer', label: t`By odometer` },
  ] as const;
  return (
    <Column gap="lg">
      {offersOdometer && (
        <Segmented label={t`How to measure it`} options={measures} {...form.field('measure')} />
      )}
      {form.values.measure === 'odometer' ? (
        <SideBySide>
          <DistanceField
            label={t`Odometer at start`}
            unit={unit}
            {...form.field('startOdometerMeters')}
          />
          <DistanceField
            label={t`Odometer at end`}
            unit={unit}
            {...form.field('endOdometerMeters')}
          />
        </SideBySide>
      ) : (
        <DistanceField
          label={t`Distance`}
          unit={unit}
          autoFocus={offersOdometer}
          large={offersOdometer}
          {...form.field('meters')}
        />
      )}
      <SelectField
        label={t`Vehicle`}
        options={vehicles.map(({ id, name }) => ({ value: id, label: name }))}
        {...form.field('vehicleId')}
      />
    </Column>
  );
}
