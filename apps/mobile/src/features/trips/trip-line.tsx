import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row, Text, themedStyles, type Tone, useColors } from '../../ui';

interface StopLine {
  name: string;
  trailing?: ReactNode;
}

interface TripLineProps {
  start: StopLine;
  end: StopLine;
  /** The colour of the line between the stops. */
  tone: Tone | 'hairline';
}

/** A trip as a timetable prints it: two stops and the line that joins them. */
export function TripLine({ start, end, tone }: TripLineProps) {
  const styles = useStyles();
  const drawn = { backgroundColor: useColors()[tone] };
  return [start, end].map((stop) => (
    <Row key={stop === start ? 'start' : 'end'} gap="md" style={styles.row}>
      <Column align="center" style={styles.track}>
        <View style={[styles.line, stop === end && drawn]} />
        <View style={[styles.stop, stop === end && styles.last]} />
        <View style={[styles.line, stop === start && drawn]} />
      </Column>
      <Text variant={stop === end ? 'strong' : 'body'} numberOfLines={1} style={styles.name}>
        {stop.name}
      </Text>
      {stop.trailing}
    </Row>
  ));
}

const useStyles = themedStyles((colors) => ({
  row: { minHeight: 27 },
  track: { alignSelf: 'stretch' },
  line: { flex: 1, width: 4, marginVertical: -0.5 },
  stop: { width: 13, height: 13, borderRadius: 7, borderWidth: 3, borderColor: colors.ink },
  last: { backgroundColor: colors.ink },
  name: { flex: 1 },
}));
