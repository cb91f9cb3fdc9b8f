import { clamp } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Rect } from 'react-native-svg';
import { useToday } from '../../../runtime';
import { Column, Row, size, useColors, useFormat, useIsWide } from '../../../ui';
import { type Geometry, MoneyAxis, TimeAxis } from './axes';
import { Readout } from './readout';
import { moneyScale } from './scale';
import { openEntries, type Series, type Timeline, useColumnName } from './series';

/** Room for a stop, or half a label, at the top and the bottom. */
const INSET = 10;
const TICK_SPACING = 50;

interface TimeChartProps extends Timeline {
  height: number;
  /** The amounts that the axis must reach. */
  extent: number[];
  /** What a tap opens above the zero line and, if there is a second, below it. */
  targets: [Series] | [Series, Series];
  /** Drawn under the zero line. */
  fills: (geometry: Geometry) => ReactNode;
  /** Drawn over it. */
  lines: (geometry: Geometry, activeIndex: number) => ReactNode;
}

/** Axes, legend and touch for a chart through time. Sliding or holding reads; a tap opens entries. */
export function TimeChart({
  step,
  columns,
  series,
  extent,
  targets,
  fills,
  lines,
  ...props
}: TimeChartProps) {
  const colors = useColors();
  const format = useFormat();
  const nameOf = useColumnName(step);
  const today = useToday();
  const [width, setWidth] = useState(0);
  const [touchedIndex, touch] = useState<number>();
  // A browser ends a slide with a click on the bar where it began.
  const [hasSlid, setHasSlid] = useState(false);

  const height = props.height * (useIsWide() ? 1.25 : 1);
  const { position: y, ticks } = moneyScale(
    extent,
    [height - INSET, INSET],
    props.height / TICK_SPACING,
  );
  const columnWidth = width / columns.length;
  const geometry = { width, columnWidth, y, x: (index: number) => (index + 0.5) * columnWidth };
  const latestIndex = columns.filter(({ period }) => period.from <= today).length - 1;
  const activeIndex = clamp(touchedIndex ?? latestIndex, 0, columns.length - 1);
  const active = columns[activeIndex];
  const across = (amount: number) => ({ x1: 0, x2: width, y1: y(amount), y2: y(amount) });

  const slide = Gesture.Pan()
    .activeOffsetX([-8, 8])
    .failOffsetY([-16, 16])
    .runOnJS(true)
    .onUpdate(({ x }) => {
      setHasSlid(true);
      touch(Math.floor(x / columnWidth));
    });

  return (
    <Column gap="md">
      {active && <Readout name={nameOf(active.period)} column={active} series={series} />}
      <Row align="stretch">
        <Column grow onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <GestureDetector gesture={slide} touchAction="pan-y">
            <View collapsable={false} style={[styles.plot, { height }]}>
              {width > 0 && (
                <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
                  <Rect
                    x={activeIndex * columnWidth}
                    width={columnWidth}
                    height={height}
                    fill={colors.wash}
                  />
                  {ticks.map((tick) => (
                    <Line key={tick} {...across(tick)} stroke={colors.hairline} />
                  ))}
                  {fills(geometry)}
                  <Line {...across(0)} stroke={colors.ink} strokeWidth={size.rule} />
                  {lines(geometry, activeIndex)}
                </Svg>
              )}
              {columns.map((column, index) => (
                <Column grow key={column.period.from}>
                  {targets.map(({ label, valueIn, filter }, place) => (
                    <Pressable
                      key={label}
                      role="button"
                      aria-label={`${label}, ${nameOf(column.period)}: ${format.money(valueIn(column))}`}
                      onHoverIn={() => touch(index)}
                      onFocus={() => touch(index)}
                      onPressIn={() => {
                        setHasSlid(false);
                        touch(index);
                      }}
                      onLongPress={() => touch(index)}
                      onPress={() => hasSlid || openEntries({ ...filter, ...column.period })}
                      style={place < targets.length - 1 ? { height: y(0) } : styles.rest}
                    />
                  ))}
                </Column>
              ))}
            </View>
          </GestureDetector>
          <TimeAxis step={step} columns={columns} geometry={geometry} activeIndex={activeIndex} />
        </Column>
        <MoneyAxis ticks={ticks} y={y} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ plot: { flexDirection: 'row' }, rest: { flex: 1 } });
