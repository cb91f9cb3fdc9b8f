import { useLingui } from '@lingui/react/macro';
import { upsert } from '@mileage/core/records/changes';
import type { Vehicle } from '@mileage/core/records/vehicle';
import { entryOf, tripEdits } from '@mileage/core/trips/entry';
import { useLocalSearchParams } from 'expo-router';
import { useEdit, useLive } from '../../runtime';
import { Button, RecordScreen, Screen, Text, useLeave } from '../../ui';
import { dismissGap, type Gap } from '../trips/gaps';
import { getOffer } from './queries';
import { HowFarFields, WhereAndWhenFields, WhyFields } from './trip-fields';
import { useTripForm } from './use-trip-form';

function OfferForm({ gap, vehicles }: { gap: Gap; vehicles: Vehicle[] }) {
  const { t } = useLingui();
  const edit = useEdit();
  const { trip } = gap;
  const form = useTripForm(entryOf(trip));
  const leave = useLeave(form.isDirty);

  // The offer is answered even if the owner moves the trip to a time outside the gap.
  const save = () =>
    form.submit(async (entry) => {
      await edit(
        [upsert('trips', { ...trip, ...tripEdits(trip, entry) }), dismissGap(gap)],
        t`Trip added`,
      );
      leave();
    });

  return (
    <Screen title={t`Missing trip`} footer={<Button label={t`Save`} onPress={save} />}>
      <Text tone="muted">{t`One trip ended far from where the next began. The time and distance here are guesses: correct them as you remember.`}</Text>
      <HowFarFields form={form} vehicles={vehicles} wasEstimate />
      <WhereAndWhenFields form={form} />
      <WhyFields form={form} />
    </Screen>
  );
}

export function MissingTripScreen() {
  const { t } = useLingui();
  const { before } = useLocalSearchParams<{ before: string }>();
  return (
    <RecordScreen
      query={useLive(getOffer, before)}
      title={t`Missing trip`}
      missing={t`Nothing is missing here anymore.`}
    >
      {(offer) => <OfferForm {...offer} />}
    </RecordScreen>
  );
}
