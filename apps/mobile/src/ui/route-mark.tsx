import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from './theme';

/** The app's mark: a line between two stops, bent as on a transit map. */
export function RouteMark({ width = 132, dashed }: { width?: number; dashed?: boolean }) {
  const { accent, ink, paper } = useColors();
  return (
    <Svg aria-hidden width={width} height={width / 2.75} viewBox="0 0 132 48">
      <Path
        d="M11 37h38q5 0 8.5-3.5l19-19Q80 11 85 11h36"
        fill="none"
        stroke={accent}
        strokeWidth={7}
        strokeDasharray={dashed ? '7 5' : undefined}
      />
      <Circle cx={11} cy={37} r={8} fill={paper} stroke={ink} strokeWidth={5} />
      <Circle cx={121} cy={11} r={10.5} fill={ink} />
    </Svg>
  );
}
