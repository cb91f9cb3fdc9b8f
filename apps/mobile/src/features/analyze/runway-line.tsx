import { useLingui } from '@lingui/react/macro';
import type { Cash } from '@mileage/core/analysis/runway';
import { range } from 'es-toolkit';
import { useState } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import { Column, Row, Text, useColors, useFormat } from '../../ui';

const SHORT_RUNWAY_MONTHS = 3;
const MOST_MONTH_MARKS = 24;
const HEIGHT = 24;
const MIDDLE = HEIGHT / 2;
const OPEN_END = 64;

/** The runway as a line from today to its last stop, with a mark for each month on the way. */
export function RunwayLine({ runwayMonths, runsOutOn }: Cash) {
  const { t } = useLingui();
  const format = useFormat();
  const { accent, danger, ink, paper } = useColors();
  const [width, setWidth] = useState(0);
  const end = width - (runsOutOn ? MIDDLE : OPEN_END);
  const stroke = runwayMonths < SHORT_RUNWAY_MONTHS ? danger : accent;
  const track = { y1: MIDDLE, y2: MIDDLE, stroke, strokeWidth: 7 };
  const marks = range(1, runwayMonths <= MOST_MONTH_MARKS ? Math.ceil(runwayMonths) : 1).map(
    (month) => MIDDLE + ((end - MIDDLE) * month) / runwayMonths,
  );
  const month = runsOutOn && format.day(runsOutOn, 'month');
  return (
    <Column gap="xs" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Svg aria-hidden width={width} height={HEIGHT}>
        <Line {...track} x1={MIDDLE} x2={end} />
        {marks.map((x) => (
          <Line key={x} x1={x} x2={x} y1={2} y2={MIDDLE} stroke={stroke} strokeWidth={4} />
        ))}
        {runsOutOn ? (
          <Circle cx={end} cy={MIDDLE} r={10.5} fill={ink} />
        ) : (
          <Line {...track} x1={end} x2={width} strokeDasharray="7 5" />
        )}
        <Circle cx={MIDDLE} cy={MIDDLE} r={8} fill={paper} stroke={ink} strokeWidth={5} />
      </Svg>
      <Row wrap justify="space-between">
        <Text variant="caption">{t`Today`}</Text>
        <Text variant="caption">{month ? t`Runs out in ${month}` : t`No end in sight`}</Text>
      </Row>
    </Column>
  );
}
