import { useLingui } from '@lingui/react/macro';
import { COUNTRIES } from '@mileage/core/country';
import { DistanceUnit } from '@mileage/core/distance';
import { create, remove, update } from '@mileage/core/records/changes';
import { defaultVehicle, Vehicle } from '@mileage/core/records/vehicle';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { z } from 'zod';
import { useBusiness, useDevice, useEdit, useLive, useStore } from '../../runtime';
import {
  Button,
  IconButton,
  Loaded,
  Screen,
  SegmentedField,
  showToast,
  SwitchField,
  TextField,
  useForm,
  useLeave,
} from '../../ui';
import { isVehicleInUse, listVehicles } from './queries';
import { useUnitNames } from './use-unit-names';

const VehicleFields = Vehicle.pick({ name: true, unit: true }).extend({ isDefault: z.boolean() });

function VehicleForm({ vehicle, wasDefault }: { vehicle?: Vehicle; wasDefault: boolean }) {
  const { t } = useLingui();
  const store = useStore();
  const edit = useEdit();
  const business = useBusiness();
  const { clock } = useDevice();
  const unitNames = useUnitNames();
  const form = useForm(VehicleFields, {
    name: vehicle?.name ?? null,
    unit: vehicle?.unit ?? COUNTRIES[business.country].unit,
    isDefault: wasDefault,
  });
  const leave = useLeave(form.isDirty);

  const save = () =>
    form.submit(async (typed) => {
      const { name, unit } = typed;
      const { isDefault, ...edited } = vehicle ? form.edited(typed) : typed;
      const promotion = isDefault && !wasDefault && { defaultSince: clock.now() };
      const change = vehicle
        ? update('vehicles', vehicle.id, { ...edited, ...promotion })
        : create('vehicles', { name, unit, ...promotion, businessId: business.id });
      await edit([change], t`Vehicle saved`);
      leave();
    });

  async function discard({ id }: Vehicle) {
    if (await isVehicleInUse(store, id)) {
      return showToast({
        isError: true,
        message: t`Trips or costs name this vehicle, so your records need it to stay.`,
      });
    }
    await edit([remove('vehicles', id)], t`Vehicle deleted`);
    leave();
  }

  return (
    <Screen
      title={vehicle ? t`Vehicle` : t`New vehicle`}
      actions={
        vehicle && <IconButton icon={Trash} label={t`Delete`} onPress={() => discard(vehicle)} />
      }
      footer={<Button label={t`Save`} onPress={save} />}
    >
      <TextField
        label={t`Name`}
        hint={t`Its year, make and model make a good name for the log.`}
        autoFocus={!vehicle}
        autoCapitalize="words"
        {...form.field('name')}
      />
      <SegmentedField
        label={t`Odometer shows`}
        options={DistanceUnit.options.map((value) => ({ value, label: unitNames[value] }))}
        {...form.field('unit')}
      />
      <SwitchField
        label={t`Default vehicle`}
        hint={t`Automatic trips go to it.`}
        disabled={wasDefault}
        {...form.field('isDefault')}
      />
    </Screen>
  );
}

/** Edits the vehicle that the route names, or adds one. */
export function VehicleScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLive(listVehicles, useBusiness().id);
  return (
    <Loaded query={query}>
      {(vehicles) => {
        const vehicle = vehicles.find((candidate) => candidate.id === id);
        return <VehicleForm vehicle={vehicle} wasDefault={vehicle === defaultVehicle(vehicles)} />;
      }}
    </Loaded>
  );
}
