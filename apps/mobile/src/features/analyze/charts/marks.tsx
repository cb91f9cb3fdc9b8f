import { line } from 'd3-shape';
import { clamp } from 'es-toolkit';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { type Tone, useColors } from '../../../ui';

export type Point = [x: number, y: number];

export const DASHES = '5 4';

const pathThrough = (points: Point[]) => line()(points) ?? '';

interface RouteLineProps {
  points: Point[];
  tone: Tone;
  /** This stop is drawn larger, as an interchange is. */
  activeIndex?: number;
  /** In narrow columns the line is drawn finer, so that it hides no bar. */
  columnWidth: number;
}

/** A line with a stop at each value, edged in paper as on a transit map so that it can cross bars. */
export function RouteLine({ points, tone, activeIndex, columnWidth }: RouteLineProps) {
  const { paper, [tone]: color } = useColors();
  const path = pathThrough(points);
  const weight = clamp(columnWidth / 8, 2, 4);
  const radiusAt = (index: number) => (index === activeIndex ? 1.5 : 1) * weight;
  return (
    <G strokeLinejoin="round">
      {points.map(([x, y], index) => (
        <Circle key={x} cx={x} cy={y} r={radiusAt(index) + 0.75 * weight} fill={paper} />
      ))}
      <Path d={path} fill="none" stroke={paper} strokeWidth={1.8 * weight} />
      <Path d={path} fill="none" stroke={color} strokeWidth={weight} />
      {points.map(([x, y], index) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={radiusAt(index)}
          fill={paper}
          stroke={color}
          strokeWidth={0.75 * weight}
        />
      ))}
    </G>
  );
}

export interface SwatchProps {
  mark: 'bar' | 'route' | 'dashes';
  tone: Tone;
}

/** A legend's sample of a mark. */
export function Swatch({ mark, tone }: SwatchProps) {
  const { paper, [tone]: color } = useColors();
  const across = { x1: 0, x2: 22, y1: 6, y2: 6, stroke: color };
  return (
    <Svg aria-hidden width={mark === 'bar' ? 12 : 22} height={12}>
      {mark === 'bar' && <Rect width={12} height={12} fill={color} />}
      {mark === 'dashes' && <Line {...across} strokeWidth={2} strokeDasharray={DASHES} />}
      {mark === 'route' && (
        <G>
          <Line {...across} strokeWidth={4} />
          <Circle cx={11} cy={6} r={4} fill={paper} stroke={color} strokeWidth={3} />
        </G>
      )}
    </Svg>
  );
}

const SPARK = { width: 56, height: 26, inset: 3 };

/** The shape of a trend, small enough for a row. The row's chart has the values. */
export function Sparkline({ values, tone }: { values: readonly number[]; tone: Tone }) {
  const { hairline, [tone]: color } = useColors();
  const { width, height, inset } = SPARK;
  const [least, most] = [Math.min(0, ...values), Math.max(1, ...values)];
  const points = values.map((value, index): Point => [
    inset + ((width - 2 * inset) * index) / Math.max(1, values.length - 1),
    inset + ((height - 2 * inset) * (most - value)) / (most - least),
  ]);
  return (
    <Svg aria-hidden width={width} height={height}>
      <Line x2={width} y1={height - inset} y2={height - inset} stroke={hairline} />
      <Path
        d={pathThrough(points)}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
