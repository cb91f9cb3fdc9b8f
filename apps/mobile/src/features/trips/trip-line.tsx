import type { Place } from '@mileage/core/records/place';
import { endOf, type Ends, placeAt, startOf } from '@mileage/core/trips/stops';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Beside,
  Column,
  Row,
  Text,
  themedStyles,
  type Tone,
  useColors,
  useIsTextLarge,
} from '../../ui';
import { stopName } from './names';

interface TripLineProps {
  trip: Ends;
  places: readonly Place[];
  /** The colour of the line. A trip that nobody recorded has none. */
  tone?: Tone;
  atStart?: ReactNode;
  atEnd?: ReactNode;
}

/** A trip as a timetable prints it: two stops and the line that joins them. */
export function TripLine({ trip, places, tone, atStart, atEnd }: TripLineProps) {
  const styles = useStyles();
  const colors = useColors();
  const lines = useIsTextLarge() ? 2 : 1;
  const drawn = tone && { backgroundColor: colors[tone] };
  return (
    <Column>
      {[startOf(trip), endOf(trip)].map((stop, index) => {
        const isEnd = index === 1;
        return (
          <Row key={index} gap="md" style={styles.row}>
            <Column align="center" style={styles.track}>
              <View style={[styles.line, isEnd && drawn]} />
              <View style={[styles.stop, isEnd && styles.last]} />
              <View style={[styles.line, !isEnd && drawn]} />
            </Column>
            <Beside grow end={isEnd ? atEnd : atStart}>
              <Text variant={isEnd ? 'strong' : 'body'} numberOfLines={lines}>
                {stopName(stop, placeAt(stop, places))}
              </Text>
            </Beside>
          </Row>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: 27 },
  track: { alignSelf: 'stretch' },
  line: { flex: 1, width: 4, marginVertical: -0.5 },
  stop: { width: 13, height: 13, borderRadius: 7, borderWidth: 3, borderColor: colors.ink },
  last: { backgroundColor: colors.ink },
}));
