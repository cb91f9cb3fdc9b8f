import { useLingui } from '@lingui/react/macro';
import { type Change, remove, update } from '@mileage/core/records/changes';
import { editedFields, entryOf } from '@mileage/core/trips/entry';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useEdit, useLive } from '../../runtime';
import { Button, EmptyState, IconButton, Loaded, Screen, useLeave } from '../../ui';
import { getTripDetail, type TripDetail } from './queries';
import { HowFarFields, WhereAndWhenFields, WhyFields } from './trip-fields';
import { useTripForm } from './use-trip-form';

function TripEditor({ detail: { trip, vehicles } }: { detail: TripDetail }) {
  const { t } = useLingui();
  const edit = useEdit();
  const [opened] = useState(trip);
  const form = useTripForm(entryOf(opened));
  const leave = useLeave(form.isDirty);

  const finish = (changes: Change[], message: string) => edit(changes, message).then(() => leave());
  const save = () =>
    form.submit((entry) =>
      finish([update('trips', trip.id, editedFields(opened, entry))], t`Trip saved`),
    );

  return (
    <Screen
      title={t`Trip`}
      actions={
        <IconButton
          icon={Trash}
          label={t`Delete`}
          onPress={() => finish([remove('trips', trip.id)], t`Trip deleted`)}
        />
      }
      footer={<Button label={t`Save`} onPress={save} />}
    >
      <WhyFields form={form} />
      <WhereAndWhenFields form={form} />
      <HowFarFields form={form} vehicles={vehicles} />
    </Screen>
  );
}

export function TripScreen() {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useLive(getTripDetail, id)}>
      {(detail) =>
        detail ? (
          <TripEditor key={detail.trip.id} detail={detail} />
        ) : (
          <Screen title={t`Trip`}>
            <EmptyState icon={Trash} title={t`This trip is no longer in your log.`} />
          </Screen>
        )
      }
    </Loaded>
  );
}
