import { useLingui } from '@lingui/react/macro';
import { remove, update } from '@mileage/core/records/changes';
import { unitIn } from '@mileage/core/trips/mileage-year';
import { router } from 'expo-router';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useEdit } from '../../runtime';
import { Column, Icon, Row, Tag, Text, useFormat } from '../../ui';
import { dismissGap, type Gap } from './gaps';
import type { ListedTrip, TripsPage } from './queries';
import { RowFrame } from './row-frame';
import { SuggestionLine } from './suggestion-line';
import { TripLine } from './trip-line';
import { TripSummary } from './trip-summary';
import type { Selection } from './use-selection';

export function SelectableRow({ listed, selection }: { listed: ListedTrip; selection: Selection }) {
  const { trip, suggestion, year } = listed;
  const isTicked = selection.has(trip.id);
  const face = (
    <Row gap="md">
      <Icon icon={isTicked ? SquareCheck : Square} tone={isTicked ? 'accent' : 'muted'} />
      <Column grow gap="xs">
        <TripSummary listed={listed} />
        {suggestion && <SuggestionLine suggestion={suggestion} year={year} />}
      </Column>
    </Row>
  );
  return (
    <RowFrame
      role="checkbox"
      aria-checked={isTicked}
      face={face}
      onPress={() => selection.toggle([trip.id])}
    />
  );
}

/** It can't be swiped: marked personal to be rid of it, it could displace the business original. */
export function DuplicateRow({ listed }: { listed: ListedTrip }) {
  const { t } = useLingui();
  const edit = useEdit();
  const { id } = listed.trip;
  return (
    <RowFrame
      face={<TripSummary listed={listed} />}
      onPress={() => router.navigate(`/trip/${id}`)}
      answers={[
        { label: t`Delete this copy`, onPress: () => edit([remove('trips', id)], t`Copy deleted`) },
        {
          label: t`It’s another drive`,
          onPress: () => edit([update('trips', id, { isDistinct: true })], t`Both trips now count`),
        },
      ]}
    >
      <Text variant="small">{t`Another trip was recorded at the same time, so this one isn’t counted.`}</Text>
    </RowFrame>
  );
}

export function DoubtfulRow({ listed }: { listed: ListedTrip }) {
  const { t } = useLingui();
  const edit = useEdit();
  const { id } = listed.trip;
  return (
    <RowFrame
      face={<TripSummary listed={listed} />}
      onPress={() => router.navigate(`/trip/${id}`)}
      answers={[
        {
          label: t`Log it`,
          onPress: () => edit([update('trips', id, { isDoubtful: false })], t`Trip added`),
        },
        {
          label: t`Not a drive`,
          onPress: () => edit([remove('trips', id)], t`Left out of your log`),
        },
      ]}
    >
      <Text variant="small">{t`It never went faster than a bicycle, so it isn’t counted yet.`}</Text>
    </RowFrame>
  );
}

export function GapRow({ gap, page }: { gap: Gap; page: TripsPage }) {
  const { trip, nextId } = gap;
  const { t } = useLingui();
  const edit = useEdit();
  const distance = useFormat().distance(trip.meters, unitIn(page.summary, trip));
  const open = () => router.navigate({ pathname: '/trip/missing', params: { before: nextId } });
  const face = (
    <Column gap="xs">
      <Row>
        <Tag tone="warning" label={t`Missing trip?`} />
      </Row>
      <TripLine
        trip={trip}
        places={page.places}
        atStart={<Text tone="muted" tabular>{t`about ${distance}`}</Text>}
      />
    </Column>
  );
  return (
    <RowFrame
      face={face}
      onPress={open}
      answers={[
        { label: t`Add this trip`, onPress: open },
        { label: t`I didn’t drive`, onPress: () => edit([dismissGap(gap)], t`Offer dismissed`) },
      ]}
    />
  );
}
