import { useLingui } from '@lingui/react/macro';
import { upsert } from '@mileage/core/records/changes';
import { Meters } from '@mileage/core/records/fields';
import { vehicleYearId } from '@mileage/core/records/vehicle';
import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { z } from 'zod';
import { useBusiness, useEdit, useLive, useStore, useToday } from '../../runtime';
import { Button, DistanceField, Sheet, Text, useForm, useFormat } from '../../ui';
import { Nudge } from '../trips/nudge';
import { type DueReading, getDueReading, ODOMETER_SNOOZED_ON } from './odometer-due';

function ReadingSheet({ due, onClose }: { due: DueReading; onClose: () => void }) {
  const { t } = useLingui();
  const edit = useEdit();
  const store = useStore();
  const today = useToday();
  const { year, leastMeters } = due;
  const { id: vehicleId, businessId, name, unit } = due.vehicle;
  const least = useFormat().distance(leastMeters, unit);
  const form = useForm(
    z.object({
      startOdometerMeters: Meters.min(leastMeters, t`A year ago it already read ${least}.`),
    }),
    { startOdometerMeters: null },
  );

  const save = () =>
    form.submit(async (reading) => {
      const id = vehicleYearId(vehicleId, year);
      await edit(
        [upsert('vehicleYears', { ...reading, id, businessId, vehicleId, year })],
        t`Reading saved`,
      );
      onClose();
    });

  const footer = (
    <>
      <Button label={t`Save`} onPress={save} />
      <Button
        variant="secondary"
        label={t`Ask me next week`}
        onPress={() => store.setLocal(ODOMETER_SNOOZED_ON, today).then(onClose)}
      />
    </>
  );
  return (
    <Sheet title={name} onClose={onClose} footer={footer}>
      <Text>{t`Your return asks how far the vehicle went in the whole year. This reading closes last year and opens ${year}.`}</Text>
      <DistanceField
        autoFocus
        large
        label={t`Odometer at the start of ${year}`}
        unit={unit}
        {...form.field('startOdometerMeters')}
      />
    </Sheet>
  );
}

/** In January, asks for each vehicle's odometer in turn. Otherwise it shows nothing. */
export function OdometerPrompt() {
  const { t } = useLingui();
  const due = useLive(getDueReading, useBusiness().id, useToday()).data;
  const [asked, setAsked] = useState<DueReading | null>(null);
  const name = due?.vehicle.name ?? '';
  return (
    <>
      {due && (
        <Nudge icon={Gauge} label={t`Note the odometer: ${name}`} onPress={() => setAsked(due)} />
      )}
      {asked && <ReadingSheet due={asked} onClose={() => setAsked(null)} />}
    </>
  );
}
