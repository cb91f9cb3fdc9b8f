import { useLingui } from '@lingui/react/macro';
import { update } from '@mileage/core/records/changes';
import type { Trip } from '@mileage/core/records/trip';
import { rateOn } from '@mileage/core/tax/rates';
import { tripValue, unitIn } from '@mileage/core/trips/mileage-year';
import { standingOf } from '@mileage/core/trips/standing';
import { router } from 'expo-router';
import { useEdit } from '../../runtime';
import { Amount, Column, Notice, Row, Text, useFormat } from '../../ui';
import { rateWords } from '../mileage-year/rate-words';
import type { TripDetail } from './queries';
import { RouteDrawing } from './route-drawing';

/** The route, the distance and what the trip is worth, as typed so far. */
export function TripOverview({ trip, year }: { trip: Trip; year: TripDetail['year'] }) {
  const { t } = useLingui();
  const format = useFormat();
  const edit = useEdit();
  const originalId = year.duplicates.get(trip.id);
  const standing = standingOf(trip, originalId !== undefined);
  const value = tripValue({ ...trip, standing }, year);
  return (
    <Column gap="md">
      <RouteDrawing trip={trip} />
      <Row gap="sm" justify="space-between" wrap>
        <Text variant="figure" tabular>
          {format.distance(trip.meters, unitIn(year, trip))}
        </Text>
        {standing === 'business' && value !== null && (
          <Column align="flex-end">
            <Amount cents={value} variant="heading" tone="accent" />
            <Text variant="small" tone="muted">
              {year.estimateKind === 'deduction'
                ? rateWords(rateOn(trip.day, year.periods), year.unit, format)
                : t`Reference value`}
            </Text>
          </Column>
        )}
      </Row>
      {originalId && (
        <Notice
          tone="warning"
          title={t`Recorded twice`}
          message={t`Another trip was recorded at the same time, so this one isn’t counted.`}
          actions={[
            { label: t`See the other trip`, onPress: () => router.push(`/trip/${originalId}`) },
            {
              label: t`It’s another drive`,
              onPress: () =>
                edit([update('trips', trip.id, { isDistinct: true })], t`Both trips now count`),
            },
          ]}
        />
      )}
    </Column>
  );
}
