import { yearOf } from '@mileage/core/day';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps, useFormat } from '../../../ui';
import { tickLabel } from './scale';
import type { Timeline } from './series';

const MONEY_AXIS_WIDTH = 50;
const LABEL_WIDTH = 48;
const LEAST_LABEL_SPACING = 37;
const LINE_HEIGHT = 17;

/** Where things lie in a plot. */
export interface Geometry {
  width: number;
  columnWidth: number;
  /** The middle of a column. */
  x: (index: number) => number;
  y: (amountCents: number) => number;
}

/** Axis labels barely grow with the system's text size. The table does, and has the same values. */
export const AxisLabel = (props: TextProps) => (
  <Text
    variant="caption"
    tone="muted"
    tabular
    numberOfLines={1}
    maxFontSizeMultiplier={1.1}
    {...props}
  />
);

export function MoneyAxis({ ticks, y }: { ticks: number[]; y: Geometry['y'] }) {
  const { language } = useFormat();
  return (
    <View aria-hidden style={styles.moneyAxis}>
      {ticks.map((tick) => (
        <AxisLabel
          key={tick}
          tone={tick === 0 ? 'ink' : 'muted'}
          style={[styles.money, { top: y(tick) - LINE_HEIGHT / 2 }]}
        >
          {tickLabel(tick, language)}
        </AxisLabel>
      ))}
    </View>
  );
}

interface TimeAxisProps extends Omit<Timeline, 'series'> {
  geometry: Geometry;
  activeIndex: number;
}

/** Names as many columns as fit, counting back from the last, and each year where it begins. */
export function TimeAxis({ step, columns, geometry, activeIndex }: TimeAxisProps) {
  const format = useFormat();
  const every = Math.ceil(LEAST_LABEL_SPACING / geometry.columnWidth);
  const named = columns
    .map(({ period }, index) => ({ day: period.from, year: yearOf(period.from), index }))
    .filter(({ index }) => (columns.length - 1 - index) % every === 0);
  return (
    <View aria-hidden style={styles.timeAxis}>
      {named.map(({ day, year, index }, place) => (
        <View key={day} style={[styles.time, { left: geometry.x(index) - LABEL_WIDTH / 2 }]}>
          {step === 'month' && (
            <AxisLabel tone={index === activeIndex ? 'accent' : 'ink'}>
              {format.day(day, 'shortMonth')}
            </AxisLabel>
          )}
          {year !== named[place - 1]?.year && <AxisLabel>{year}</AxisLabel>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  moneyAxis: { width: MONEY_AXIS_WIDTH },
  money: { position: 'absolute', right: 0 },
  timeAxis: { height: 2 * LINE_HEIGHT + 6 },
  time: { position: 'absolute', top: 2, width: LABEL_WIDTH, alignItems: 'center' },
});
