import { useLingui } from '@lingui/react/macro';
import { tripUse } from '@mileage/core/trips/standing';
import { fold } from '@mileage/core/words';
import { useBusiness, useLive } from '../../runtime';
import { Chip, Column, Text } from '../../ui';
import { Offers } from './offers';
import { listUsualTrips, type UsualTrip } from './queries';
import type { TripForm } from './use-trip-form';

const MOST_OFFERED = 8;
const ENDS = ['startLabel', 'endLabel'] as const;

const withoutTown = (address: string) => address.replace(/,.*/, '');

/** Fills the form from a route that was driven before. Typing its ends narrows the offers. */
export function UsualTrips({ form }: { form: TripForm }) {
  const { t } = useLingui();
  const usual = useLive(listUsualTrips, useBusiness().id).data ?? [];
  const isChosen = (trip: UsualTrip) => ENDS.every((end) => trip[end] === form.values[end]);
  const fitsTyped = (trip: UsualTrip) =>
    ENDS.every((end) => fold(trip[end]).includes(fold(form.values[end] ?? '')));
  const offered = usual.filter(fitsTyped).slice(0, MOST_OFFERED);
  if (offered.length === 0) return null;

  function repeat(trip: UsualTrip) {
    for (const end of ENDS) form.field(end).onChange(trip[end]);
    form.prefill({ meters: trip.meters, purpose: trip.purpose, use: tripUse(trip) });
  }

  function clear() {
    for (const end of ENDS) form.field(end).onChange(null);
    form.prefill({ meters: null, purpose: null, use: 'business' });
  }

  return (
    <Column>
      <Text variant="small" tone="muted">{t`Driven before`}</Text>
      <Offers>
        {offered.map((trip) => (
          <Chip
            key={trip.id}
            label={`${withoutTown(trip.startLabel)} → ${withoutTown(trip.endLabel)}`}
            selected={isChosen(trip)}
            onPress={() => (isChosen(trip) ? clear() : repeat(trip))}
          />
        ))}
      </Offers>
    </Column>
  );
}
