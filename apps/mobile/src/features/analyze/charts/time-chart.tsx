import { clamp, dropRightWhile } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Rect } from 'react-native-svg';
import { useToday } from '../../../runtime';
import { Column, Row, size, useColors, useIsWide } from '../../../ui';
import { type Geometry, MoneyAxis, TimeAxis } from './axes';
import { Readout } from './readout';
import { moneyScale } from './scale';
import { openEntries, type Series, type Timeline } from './series';

/** Room for a stop, or half a label, at the top and the bottom. */
const INSET = 10;
const TICK_SPACING = 50;
/** A finger that moves farther than this is sliding, not tapping. */
const SLOP = 8;

type Touch = Record<'x' | 'y', number>;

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
  const today = useToday();
  const [width, setWidth] = useState(0);
  const [chosenIndex, choose] = useState<number>();

  const height = props.height * (useIsWide() ? 1.25 : 1);
  const { position: y, ticks } = moneyScale(
    extent,
    [height - INSET, INSET],
    props.height / TICK_SPACING,
  );
  const columnWidth = width / columns.length;
  const geometry = { width, columnWidth, y, x: (index: number) => (index + 0.5) * columnWidth };
  const begun = columns.filter(({ period }) => period.from <= today);
  // A month that has hardly begun would open the chart on zeros.
  const shown = dropRightWhile(begun, (column) => targets.every(({ valueIn }) => !valueIn(column)));
  const latestIndex = (shown.length || begun.length) - 1;
  const activeIndex = clamp(chosenIndex ?? latestIndex, 0, columns.length - 1);
  const across = (amount: number) => ({ x1: 0, x2: width, y1: y(amount), y2: y(amount) });

  const indexAt = ({ x }: Touch) => Math.floor(x / columnWidth);
  const read = (touch: Touch) => choose(indexAt(touch));
  function open(touch: Touch) {
    const column = columns[indexAt(touch)];
    const [above, below = above] = targets;
    if (column) openEntries({ ...(touch.y < y(0) ? above : below).filter, ...column.period });
  }
  const gestures = Gesture.Simultaneous(
    Gesture.Hover().runOnJS(true).onUpdate(read),
    Gesture.Pan()
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-2 * SLOP, 2 * SLOP])
      .runOnJS(true)
      .onBegin(read)
      .onUpdate(read),
    Gesture.Tap().maxDistance(SLOP).runOnJS(true).onStart(open),
  );

  return (
    <Column gap="md">
      <Readout
        step={step}
        columns={columns}
        series={series}
        activeIndex={activeIndex}
        onChoose={choose}
      />
      <Row align="stretch">
        <Column grow onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <GestureDetector gesture={gestures} touchAction="pan-y">
            <View collapsable={false} style={{ height }}>
              {width > 0 && (
                <Svg aria-hidden width={width} height={height}>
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
            </View>
          </GestureDetector>
          <TimeAxis step={step} columns={columns} geometry={geometry} activeIndex={activeIndex} />
        </Column>
        <MoneyAxis ticks={ticks} y={y} />
      </Row>
    </Column>
  );
}
