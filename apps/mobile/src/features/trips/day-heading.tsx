import { useLingui } from '@lingui/react/macro';
import { yearOf } from '@mileage/core/day';
import type { DistanceUnit } from '@mileage/core/distance';
import { sumBy } from 'es-toolkit';
import { useToday } from '../../runtime';
import { Button, Row, size, space, Text, themedStyles, useFormat } from '../../ui';
import type { DayItem } from './list-items';
import type { Selection } from './use-selection';

interface DayHeadingProps {
  item: DayItem;
  unit: DistanceUnit;
  selection: Selection;
}

export function DayHeading({ item: { day, trips }, unit, selection }: DayHeadingProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const format = useFormat();
  const date = format.day(day, yearOf(day) === yearOf(useToday()) ? 'weekday' : 'weekdayAndYear');
  const ids = trips.map((trip) => trip.id);
  const label = t`Whole day`;
  return (
    <Row wrap justify="space-between" style={styles.heading}>
      <Row wrap align="baseline" style={styles.words}>
        <Text role="heading" variant="strong">
          {date}
        </Text>
        {trips.length > 1 && (
          <Text variant="small" tone="muted" tabular>
            {format.distance(
              sumBy(trips, (trip) => trip.meters),
              unit,
            )}
          </Text>
        )}
      </Row>
      {trips.length > 0 && (
        <Button
          variant="quiet"
          label={label}
          spokenLabel={`${label}: ${date}`}
          onPress={() => selection.toggle(ids)}
        />
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: {
    alignContent: 'center',
    columnGap: space.md,
    minHeight: size.target,
    borderTopWidth: size.rule,
    borderColor: colors.ink,
  },
  words: { flexShrink: 1, columnGap: space.sm },
}));
