import { useLingui } from '@lingui/react/macro';
import { yearOf } from '@mileage/core/day';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ruler from 'lucide-react-native/icons/ruler';
import { StyleSheet } from 'react-native';
import { useToday } from '../../runtime';
import { Column, Icon, Row, Segmented, size, space, Text, useFormat } from '../../ui';
import { OdometerPrompt } from '../mileage-year/odometer-prompt';
import { YearEstimate } from '../mileage-year/year-estimate';
import { RunningShift, StartShift } from '../tracking/shift-control';
import { TrackingHealth } from '../tracking/tracking-health';
import { setTripsFilter } from './filter';
import { Nudge } from './nudge';
import type { TripsPage } from './queries';

function QueueSwitch({ page: { waitingCount, isQueue, summary } }: { page: TripsPage }) {
  const { t } = useLingui();
  const count = useFormat().decimal(waitingCount);
  const { year } = summary;
  if (waitingCount === 0) {
    return (
      <Row gap="sm" style={styles.finished}>
        <Icon icon={CircleCheck} tone="income" />
        <Text variant="label">{t`Every trip is classified.`}</Text>
      </Row>
    );
  }
  const options = [
    { value: false, label: t`To classify (${count})` },
    { value: true, label: t`All of ${year}` },
  ];
  return (
    <Segmented
      label={t`Trips to show`}
      options={options}
      value={!isQueue}
      onChange={(wantsAll) => setTripsFilter({ wantsAll })}
    />
  );
}

export function TripsHeader({ page }: { page: TripsPage }) {
  const { t } = useLingui();
  const { estimatedId } = page;
  const isThisYear = page.summary.year === yearOf(useToday());
  return (
    <Column gap="md" style={styles.header}>
      <TrackingHealth />
      <RunningShift />
      <YearEstimate
        summary={page.summary}
        onYearChange={(year) => setTripsFilter({ year })}
        action={{ label: t`By vehicle`, onPress: () => router.navigate('/mileage-year') }}
      />
      <OdometerPrompt />
      {estimatedId && (
        <Nudge
          icon={Ruler}
          label={t`Confirm an estimated distance`}
          onPress={() => router.navigate(`/trip/${estimatedId}`)}
        />
      )}
      {page.waitingCount + page.trips.length > 0 && <QueueSwitch page={page} />}
      {isThisYear && !page.isQueue && <StartShift />}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.lg },
  finished: { minHeight: size.target },
});
