import { useLingui } from '@lingui/react/macro';
import { COUNTRIES } from '@mileage/core/country';
import type { Vehicle } from '@mileage/core/records/vehicle';
import { endsNextDay } from '@mileage/core/trips/entry';
import type { ReactNode } from 'react';
import { useBusiness } from '../../runtime';
import {
  Column,
  DateField,
  DistanceField,
  Segmented,
  SideBySide,
  SwitchField,
  TextField,
  TimeField,
} from '../../ui';
import { KindField, VehicleField } from './choice-fields';
import { PurposeField } from './purpose-field';
import type { TripForm } from './use-trip-form';

export function WhyFields({ form }: { form: TripForm }) {
  return (
    <Column gap="lg">
      <KindField {...form.field('use')} />
      <PurposeField {...form.field('purpose')} />
    </Column>
  );
}

interface WhereAndWhenFieldsProps {
  form: TripForm;
  atStart?: ReactNode;
  atEnd?: ReactNode;
  underEnds?: ReactNode;
}

export function WhereAndWhenFields({ form, atStart, atEnd, underEnds }: WhereAndWhenFieldsProps) {
  const { t } = useLingui();
  return (
    <Column gap="lg">
      <TextField
        label={t({ message: 'From', context: 'place' })}
        trailing={atStart}
        {...form.field('startLabel')}
      />
      <TextField
        label={t({ message: 'To', context: 'place' })}
        trailing={atEnd}
        {...form.field('endLabel')}
      />
      {underEnds}
      <DateField label={t`Date`} {...form.field('day')} />
      <SideBySide>
        <TimeField
          label={t`Start time`}
          hint={form.values.startMinute === null ? t`Times are optional.` : undefined}
          {...form.field('startMinute')}
        />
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
  wasEstimate?: boolean;
}

export function HowFarFields({ form, vehicles, offersOdometer, wasEstimate }: HowFarFieldsProps) {
  const { t } = useLingui();
  const { country } = useBusiness();
  const { unit } = vehicles.find(({ id }) => id === form.values.vehicleId) ?? COUNTRIES[country];
  const estimate = form.field('isEstimate');
  const distance = form.field('meters');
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
          warning={
            estimate.value
              ? t`An estimate, from the straight line between the two places.`
              : undefined
          }
          {...distance}
          onChange={(meters) => {
            distance.onChange(meters);
            estimate.onChange(false);
          }}
        />
      )}
      {wasEstimate && (
        <SwitchField
          label={t`I’ve checked this distance`}
          hint={t`The trip counts once you have.`}
          value={!estimate.value}
          onChange={(isChecked) => estimate.onChange(!isChecked)}
        />
      )}
      {vehicles.some(({ id }) => id !== form.values.vehicleId) && (
        <VehicleField vehicles={vehicles} {...form.field('vehicleId')} />
      )}
    </Column>
  );
}
