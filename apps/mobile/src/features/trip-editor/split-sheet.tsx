import { useLingui } from '@lingui/react/macro';
import type { DistanceUnit } from '@mileage/core/distance';
import type { Trip } from '@mileage/core/records/trip';
import { cutPath, pathOf } from '@mileage/core/trips/route';
import { type Cut, cutSchema } from '@mileage/core/trips/split';
import { clamp } from 'es-toolkit';
import { Button, DistanceField, Sheet, TextField, useForm, useFormat } from '../../ui';
import { RouteDrawing } from './route-drawing';

interface SplitSheetProps {
  trip: Trip;
  unit: DistanceUnit;
  onSplit: (cut: Cut) => unknown;
  onClose: () => void;
}

export function SplitSheet({ trip, unit, onSplit, onClose }: SplitSheetProps) {
  const { t } = useLingui();
  const form = useForm(cutSchema(trip), { meters: trip.meters / 2, label: null });
  const firstMeters = clamp(form.values.meters || 0, 0, trip.meters);
  const rest = useFormat().distance(trip.meters - firstMeters, unit);
  const [, [stop]] = cutPath(pathOf(trip), firstMeters / trip.meters);
  return (
    <Sheet
      title={t`Split in two`}
      onClose={onClose}
      footer={
        <Button
          label={t({ message: 'Split', context: 'a trip' })}
          onPress={() => form.submit(onSplit)}
        />
      }
    >
      <RouteDrawing trip={trip} marked={stop} />
      <DistanceField
        label={t`Distance to the stop`}
        hint={t`The second trip gets the other ${rest}.`}
        unit={unit}
        {...form.field('meters')}
      />
      <TextField label={t`Where you stopped`} {...form.field('label')} />
    </Sheet>
  );
}
