import { useLingui } from '@lingui/react/macro';
import { type Change, remove } from '@mileage/core/records/changes';
import { changeTrip } from '@mileage/core/trips/edits';
import { entryOf, tripEdits } from '@mileage/core/trips/entry';
import { endOf, startOf } from '@mileage/core/trips/stops';
import { useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useBusiness, useEdit, useLive } from '../../runtime';
import { Button, IconButton, Notice, RecordScreen, Screen, Section, useLeave } from '../../ui';
import { PlaceButton } from '../places/place-button';
import { CostsSection } from './costs-section';
import { getTripDetail, type TripDetail } from './queries';
import { TripActions } from './trip-actions';
import { HowFarFields, WhereAndWhenFields, WhyFields } from './trip-fields';
import { TripOverview } from './trip-overview';
import { useTripForm } from './use-trip-form';

function TripEditor({ detail }: { detail: TripDetail }) {
  const { t } = useLingui();
  const edit = useEdit();
  const { trip, vehicles, places, costs, business } = detail;
  const { name } = business;
  // New places and transactions go to the books that are open, which a duplicate's may not be.
  const isInOpenBooks = useBusiness().id === business.id;
  const [opened] = useState(trip);
  const form = useTripForm(entryOf(opened));
  const leave = useLeave(form.isDirty);
  const typed = form.entry ? tripEdits(opened, form.entry) : {};
  const edited = { ...trip, ...typed };

  const finish = (changes: Change[], message: string) => edit(changes, message).then(() => leave());
  const saveWith = (changes: Change[], message: string) =>
    form.submit(() => finish([...changeTrip(trip, typed, costs), ...changes], message));

  const howFar = <HowFarFields form={form} vehicles={vehicles} wasEstimate={opened.isEstimate} />;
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
      footer={<Button label={t`Save`} onPress={() => saveWith([], t`Trip saved`)} />}
    >
      {!isInOpenBooks && <Notice message={t`This trip is in the log of ${name}.`} />}
      <TripOverview trip={edited} year={detail.year} />
      {opened.isEstimate && howFar}
      <WhyFields form={form} />
      <Section title={t`Details`} gap="lg">
        <WhereAndWhenFields
          form={form}
          atStart={isInOpenBooks && <PlaceButton stop={startOf(trip)} places={places} />}
          atEnd={isInOpenBooks && <PlaceButton stop={endOf(trip)} places={places} />}
        />
        {!opened.isEstimate && howFar}
      </Section>
      {isInOpenBooks && <CostsSection detail={detail} />}
      <TripActions detail={detail} trip={edited} saveWith={saveWith} />
    </Screen>
  );
}

export function TripScreen() {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RecordScreen
      query={useLive(getTripDetail, id)}
      title={t`Trip`}
      missing={t`This trip is no longer in your log.`}
    >
      {(detail) => <TripEditor key={detail.trip.id} detail={detail} />}
    </RecordScreen>
  );
}
