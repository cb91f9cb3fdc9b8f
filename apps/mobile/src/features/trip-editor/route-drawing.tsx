import { useLingui } from '@lingui/react/macro';
import type { Point } from '@mileage/core/geo';
import type { Trip } from '@mileage/core/records/trip';
import { pathOf, projectionFor } from '@mileage/core/trips/route';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { size, space, useColors } from '../../ui';

const HEIGHT = 176;

/** The route from its own points, north up, with no map. An unrecorded one is a dashed line. */
export function RouteDrawing({ trip, marked }: { trip: Trip; marked?: Point }) {
  const { t } = useLingui();
  const { accent, ink, paper, wash } = useColors();
  const [width, setWidth] = useState(0);
  const path = useMemo(() => pathOf(trip), [trip]);
  const [start, end] = [path[0], path.at(-1)];
  if (!start || !end) return null;

  const project = projectionFor(path, { width, height: HEIGHT, margin: space.xl });
  const stop = (point: Point, fill: string, stroke: string) => (
    <Circle
      cx={project(point).x}
      cy={project(point).y}
      r={7}
      fill={fill}
      stroke={stroke}
      strokeWidth={4}
    />
  );
  return (
    <View
      accessible
      role="img"
      aria-label={
        trip.route ? t`The route that was driven` : t`A straight line between the two places`
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: HEIGHT, borderRadius: size.radius, backgroundColor: wash }}
    >
      <Svg width={width} height={HEIGHT}>
        <Polyline
          points={path
            .map(project)
            .map(({ x, y }) => `${x},${y}`)
            .join(' ')}
          fill="none"
          stroke={accent}
          strokeWidth={5}
          strokeLinejoin="round"
          strokeDasharray={trip.route ? undefined : '7 6'}
        />
        {stop(end, ink, ink)}
        {stop(start, paper, ink)}
        {marked && stop(marked, paper, accent)}
      </Svg>
    </View>
  );
}
