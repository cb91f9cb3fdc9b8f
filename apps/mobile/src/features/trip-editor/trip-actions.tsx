import { useLingui } from '@lingui/react/macro';
import type { Business } from '@mileage/core/records/business';
import type { Change } from '@mileage/core/records/changes';
import type { Trip } from '@mileage/core/records/trip';
import { addReturnTrip, moveTrip, sameVehicleIn } from '@mileage/core/trips/edits';
import { canMerge, mergeTrips } from '@mileage/core/trips/merge';
import { splitTrip } from '@mileage/core/trips/split';
import { endOf, startOf } from '@mileage/core/trips/stops';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Merge from 'lucide-react-native/icons/merge';
import Split from 'lucide-react-native/icons/split';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useBusinesses, useStore } from '../../runtime';
import { ListRow, Section, useFormat } from '../../ui';
import { stopName } from '../trips/names';
import { listCosts } from '../trips/queries';
import { listVehicles } from '../vehicles/queries';
import type { TripDetail } from './queries';
import { SplitSheet } from './split-sheet';

interface TripActionsProps {
  detail: TripDetail;
  /** The trip with what has been typed. */
  trip: Trip;
  /** Saves what has been typed together with `changes`, and leaves. */
  saveWith: (changes: Change[], message: string) => Promise<void>;
}

export function TripActions({
  detail: { business, previous, next, costs, vehicles, year },
  trip,
  saveWith,
}: TripActionsProps) {
  const { t } = useLingui();
  const format = useFormat();
  const store = useStore();
  const others = useBusinesses().filter(({ id }) => id !== business.id);
  const [isSplitting, setIsSplitting] = useState(false);
  const vehicle = vehicles.find(({ id }) => id === trip.vehicleId);
  const { unit } = vehicle ?? year;

  function mergeRow(title: string, first: Trip | null, second: Trip | null) {
    if (!first || !second || !canMerge(first, second)) return null;
    const whole = `${stopName(startOf(first))} → ${stopName(endOf(second))}, ${format.distance(first.meters + second.meters, unit)}`;
    const merge = async () =>
      saveWith(
        mergeTrips(first, second, await listCosts(store, [first.id, second.id])),
        t`Trips merged`,
      );
    return <ListRow icon={Merge} title={title} detail={whole} onPress={merge} />;
  }

  function moveRow({ id: businessId, name, country }: Business) {
    async function move() {
      const vehicleId = sameVehicleIn(await listVehicles(store, businessId), vehicle)?.id ?? null;
      const hasSameCurrency = country === business.country;
      await saveWith(
        moveTrip(trip, { businessId, vehicleId, hasSameCurrency }, costs),
        t`Moved to ${name}`,
      );
    }
    return (
      <ListRow key={businessId} icon={ArrowRightLeft} title={t`Move to ${name}`} onPress={move} />
    );
  }

  return (
    <Section title={t`Correct the log`}>
      <ListRow
        icon={Undo2}
        title={t`Add the return trip`}
        onPress={() => saveWith([addReturnTrip(trip)], t`Return trip added`)}
      />
      {mergeRow(t`Merge with the trip before`, previous, trip)}
      {mergeRow(t`Merge with the trip after`, trip, next)}
      <ListRow icon={Split} title={t`Split in two`} onPress={() => setIsSplitting(true)} />
      {others.map(moveRow)}
      {isSplitting && (
        <SplitSheet
          trip={trip}
          unit={unit}
          onClose={() => setIsSplitting(false)}
          onSplit={(cut) =>
            saveWith(splitTrip(trip, cut), t`Trip split in two`).then(() => setIsSplitting(false))
          }
        />
      )}
    </Section>
  );
}
