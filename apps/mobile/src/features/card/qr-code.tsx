import { useLingui } from '@lingui/react/macro';
import { qrDrawing } from '@mileage/core/card/qr';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** As wide as its parent. It stays black on white in the dark, because scanners need that. */
export function QrCode({ url }: { url: string }) {
  const { t } = useLingui();
  const { size, path } = useMemo(() => qrDrawing(url), [url]);
  return (
    <View accessible role="img" aria-label={t`QR code`} style={styles.square}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: '100%', aspectRatio: 1, borderRadius: 8, backgroundColor: 'white' },
});
