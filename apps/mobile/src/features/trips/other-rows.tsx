import { useLingui } from '@lingui/react/macro';
import { type Change, remove, update } from '@mileage/core/records/changes';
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

/**
 * A duplicate or a slow journey. It can't be swiped: marked personal to be rid of it, it would
 * count as driven, and a duplicate could displace the business original.
 */
export function QuestionRow({ listed }: { listed: ListedTrip }) {
  const { t } = useLingui();
  const edit = useEdit();
  const { id, standing } = listed.trip;
  const answer = (label: string, change: Change, outcome: string) => ({
    label,
    onPress: () => edit([change], outcome),
  });
  const duplicate = {
    reason: t`Another trip was recorded at the same time, so this one isn’t counted.`,
    answers: [
      answer(t`Delete this copy`, remove('trips', id), t`Copy deleted`),
      answer(
        t`It’s another drive`,
        update('trips', id, { isDistinct: true }),
        t`Both trips now count`,
      ),
    ],
  };
  const doubtful = {
    reason: t`It never went faster than a bicycle, so it isn’t counted yet.`,
    answers: [
      answer(t`Log it`, update('trips', id, { isDoubtful: false }), t`Trip added`),
      answer(t`Not a drive`, remove('trips', id), t`Left out of your log`),
    ],
  };
  const { reason, answers } = standing === 'duplicate' ? duplicate : doubtful;
  return (
    <RowFrame
      face={<TripSummary listed={listed} />}
      onPress={() => router.navigate(`/trip/${id}`)}
      answers={answers}
    >
      <Text variant="small">{reason}</Text>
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
