import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../ui';

/** A receipt within a viewfinder's corners. */
export function ReceiptMark() {
  const { ink, accent, hairline } = useColors();
  return (
    <Svg aria-hidden width={132} height={156} viewBox="0 0 132 156" fill="none">
      <Path
        d="M2 26V2h24M106 2h24v24M130 130v24h-24M26 154H2v-24"
        stroke={accent}
        strokeWidth={4}
      />
      <Path d="M30 20h72v116l-9-7-9 7-9-7-9 7-9-7-9 7-9-7-9 7z" stroke={ink} strokeWidth={3} />
      <Path
        d="M42 60h26M80 60h10M42 73h20M80 73h10M42 86h30M80 86h10"
        stroke={hairline}
        strokeWidth={4}
      />
      <Path d="M50 40h32M42 108h16M72 108h18" stroke={ink} strokeWidth={6} />
    </Svg>
  );
}
