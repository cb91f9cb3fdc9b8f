import { useLingui } from '@lingui/react/macro';
import { Day } from '@mileage/core/day';
import { create } from '@mileage/core/records/changes';
import { defaultVehicle, type Vehicle } from '@mileage/core/records/vehicle';
import { addReturnTrip } from '@mileage/core/trips/edits';
import { blankEntry, manualTrip } from '@mileage/core/trips/entry';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useBusiness, useDevice, useEdit, useLive, useToday } from '../../runtime';
import { Button, Loaded, Screen, SwitchField, useLeave } from '../../ui';
import { revealTrip } from '../trips/filter';
import { listVehicles } from '../vehicles/queries';
import { HowFarFields, WhereAndWhenFields, WhyFields } from './trip-fields';
import { useTripForm } from './use-trip-form';
import { UsualTrips } from './usual-trips';

function NewTripForm({ vehicles }: { vehicles: Vehicle[] }) {
  const { t } = useLingui();
  const edit = useEdit();
  const business = useBusiness();
  const { clock } = useDevice();
  const day = Day.catch(useToday()).parse(useLocalSearchParams().day);
  const form = useTripForm(blankEntry(day, defaultVehicle(vehicles)?.id ?? null));
  const leave = useLeave(form.isDirty);
  const [wantsReturn, setWantsReturn] = useState(false);
  // Two odometer readings hold the way back already.
  const canReturn = form.values.measure === 'distance';

  const save = () =>
    form.submit(async (entry) => {
      const trip = manualTrip(entry, business.id, clock.timeZone());
      await (canReturn && wantsReturn
        ? edit([create('trips', trip), addReturnTrip(trip)], t`Trip and return trip added`)
        : edit([create('trips', trip)], t`Trip added`));
      revealTrip(entry.day, entry.use !== 'unclassified');
      leave();
    });

  return (
    <Screen title={t`New trip`} footer={<Button label={t`Save`} onPress={save} />}>
      <HowFarFields form={form} vehicles={vehicles} offersOdometer />
      {canReturn && (
        <SwitchField
          label={t`Add the same distance back`}
          value={wantsReturn}
          onChange={(isOn) => setWantsReturn(!!isOn)}
        />
      )}
      <WhereAndWhenFields form={form} underEnds={<UsualTrips form={form} />} />
      <WhyFields form={form} />
    </Screen>
  );
}

export function NewTripScreen() {
  const query = useLive(listVehicles, useBusiness().id);
  return <Loaded query={query}>{(vehicles) => <NewTripForm vehicles={vehicles} />}</Loaded>;
}
