import { yearOf } from '@mileage/core/day';
import type { DistanceUnit } from '@mileage/core/distance';
import { useToday } from '../../runtime';
import { Row, size, Text, themedStyles, useFormat } from '../../ui';
import type { DayItem } from './list-items';

export function DayHeading({ item: { day, meters }, unit }: { item: DayItem; unit: DistanceUnit }) {
  const styles = useStyles();
  const format = useFormat();
  const isThisYear = yearOf(day) === yearOf(useToday());
  return (
    <Row gap="sm" wrap style={styles.heading}>
      <Text role="heading" variant="strong">
        {format.day(day, isThisYear ? 'weekday' : 'weekdayAndYear')}
      </Text>
      {meters !== null && (
        <Text variant="small" tone="muted" tabular>
          {format.distance(meters, unit)}
        </Text>
      )}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: {
    minHeight: size.target,
    alignContent: 'center',
    borderTopWidth: size.rule,
    borderColor: colors.ink,
  },
}));
