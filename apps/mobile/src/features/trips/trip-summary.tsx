import { useLingui } from '@lingui/react/macro';
import { minuteAt } from '@mileage/core/day';
import { tripValue, unitIn, vehicleIn } from '@mileage/core/trips/mileage-year';
import { isTimed } from '@mileage/core/trips/entry';
import { tripUse } from '@mileage/core/trips/standing';
import { Amount, Column, Row, Tag, Text, useFormat } from '../../ui';
import { USE_NAMES } from './names';
import type { ListedTrip } from './queries';
import { TripLine } from './trip-line';

/** When, where, how far and what for. */
export function TripSummary({ listed: { trip, year, places } }: { listed: ListedTrip }) {
  const { t } = useLingui();
  const format = useFormat();
  const use = tripUse(trip);
  const vehicle = vehicleIn(year, trip.vehicleId)?.vehicle;
  const value = use === 'business' || use === 'unclassified' ? tripValue(trip, year) : null;
  const time = (instant: number) => format.minute(minuteAt(instant, trip.timeZone));
  const details = [
    isTimed(trip) && `${time(trip.startAt)} – ${time(trip.endAt)}`,
    year.vehicles.length > 1 && vehicle?.name,
    trip.purpose,
  ];
  return (
    <Column gap="xs">
      <TripLine
        trip={trip}
        places={places}
        tone={use === 'business' ? 'accent' : 'muted'}
        atStart={
          <Text variant="strong" tabular>
            {format.distance(trip.meters, unitIn(year, trip))}
          </Text>
        }
        atEnd={
          value !== null && (
            <Amount cents={value} variant="label" tone={use === 'business' ? 'accent' : 'muted'} />
          )
        }
      />
      <Row gap="sm" wrap>
        {use !== 'unclassified' && (
          <Tag label={t(USE_NAMES[use])} tone={use === 'business' ? 'accent' : undefined} />
        )}
        {trip.standing === 'duplicate' && <Tag tone="warning" label={t`Recorded twice`} />}
        {trip.standing === 'doubtful' && <Tag tone="warning" label={t`Was this a drive?`} />}
        {trip.isEstimate && <Tag tone="warning" label={t`Estimated distance`} />}
        {trip.standing === 'business' && !trip.purpose && (
          <Tag tone="warning" label={t`No purpose`} />
        )}
        <Column grow>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
    </Column>
  );
}
