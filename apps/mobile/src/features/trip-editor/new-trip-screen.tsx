import { useLingui } from '@lingui/react/macro';
import { Day } from '@mileage/core/day';
import { create } from '@mileage/core/records/changes';
import { defaultVehicle, type Vehicle } from '@mileage/core/records/vehicle';
import { blankEntry, manualTrip } from '@mileage/core/trips/entry';
import { useLocalSearchParams } from 'expo-router';
import { useBusiness, useDevice, useEdit, useLive, useToday } from '../../runtime';
import { Button, Loaded, Screen, useLeave } from '../../ui';
import { revealTrip } from '../trips/filter';
import { listVehicles } from '../vehicles/queries';
import { HowFarFields, WhereAndWhenFields, WhyFields } from './trip-fields';
import { useTripForm } from './use-trip-form';

function NewTripForm({ vehicles }: { vehicles: Vehicle[] }) {
  const { t } = useLingui();
  const edit = useEdit();
  const business = useBusiness();
  const { clock } = useDevice();
  const day = Day.catch(useToday()).parse(useLocalSearchParams().day);
  const form = useTripForm(blankEntry(day, defaultVehicle(vehicles)?.id ?? null));
  const leave = useLeave(form.isDirty);

  const save = () =>
    form.submit(async (entry) => {
      await edit(
        [create('trips', manualTrip(entry, business.id, clock.timeZone()))],
        t`Trip added`,
      );
      revealTrip(entry.day, entry.use !== 'unclassified');
      leave();
    });

  return (
    <Screen title={t`New trip`} footer={<Button label={t`Save`} onPress={save} />}>
      <HowFarFields form={form} vehicles={vehicles} offersOdometer />
      <WhereAndWhenFields form={form} />
      <WhyFields form={form} />
    </Screen>
  );
}

export function NewTripScreen() {
  const query = useLive(listVehicles, useBusiness().id);
  return <Loaded query={query}>{(vehicles) => <NewTripForm vehicles={vehicles} />}</Loaded>;
}
