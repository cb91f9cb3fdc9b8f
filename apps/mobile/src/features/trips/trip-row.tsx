import { useLingui } from '@lingui/react/macro';
import type { Patch } from '@mileage/core/records/changes';
import { tripValue, unitIn } from '@mileage/core/trips/mileage-year';
import { USES } from '@mileage/core/trips/standing';
import { fieldsToSet } from '@mileage/core/trips/entry';
import { router } from 'expo-router';
import { useFormat } from '../../ui';
import type { ListedTrip } from './queries';
import { RowFrame } from './row-frame';
import { SideButtons } from './side-buttons';
import { SuggestionLine } from './suggestion-line';
import { Swipe } from './swipe';
import { SwipeOutcome } from './swipe-outcome';
import { TripSummary } from './trip-summary';
import { useChangeTrips } from './use-change-trips';

interface TripRowProps {
  listed: ListedTrip;
  /** The list holds only trips to classify, so a swiped one leaves it. */
  isQueue: boolean;
  onSelect: () => void;
}

export function TripRow({ listed, isQueue, onSelect }: TripRowProps) {
  const { t } = useLingui();
  const format = useFormat();
  const changeTrips = useChangeTrips();
  const { trip, year, suggestion } = listed;
  const value = tripValue(trip, year);
  // Without a rate, what a swipe adds is distance. An unconfirmed estimate adds nothing yet.
  const worth =
    value === null ? format.distance(trip.meters, unitIn(year, trip)) : format.money(value);
  const amount = trip.standing === 'business' || trip.isEstimate ? null : worth;

  function outcomeOf(fields: Patch<'trips'>) {
    if (fields.class !== 'business')
      return fields.isCommute ? t`Marked as a commute` : t`Marked as personal`;
    return amount ? t`Marked as business: +${amount}` : t`Marked as business`;
  }

  const classify = (fields: Patch<'trips'>) =>
    changeTrips([listed], () => fields, outcomeOf(fields));

  return (
    <Swipe
      // A row that flew out starts afresh if the list turns to all trips and so keeps it.
      key={String(isQueue)}
      leaves={isQueue}
      onSwipe={(direction) => classify(direction > 0 ? USES.business : USES.personal)}
      renderBehind={(pull) => <SwipeOutcome {...pull} gain={amount} />}
    >
      {(swipe) => (
        <RowFrame
          face={<TripSummary listed={listed} />}
          onPress={() => swipe && router.navigate(`/trip/${trip.id}`)}
          onLongPress={() => swipe && onSelect()}
        >
          {suggestion && (
            <SuggestionLine
              suggestion={suggestion}
              year={year}
              onAccept={() => swipe && classify(fieldsToSet(suggestion))}
            />
          )}
          {trip.class === 'unclassified' && (
            <SideButtons onPress={(direction) => swipe?.(direction)} />
          )}
        </RowFrame>
      )}
    </Swipe>
  );
}
