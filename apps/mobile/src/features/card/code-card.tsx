import { FACE } from '@mileage/core/card/face';
import type { Palette } from '@mileage/core/card/palette';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, space, Text } from '../../ui';
import { QrCode } from './qr-code';

/** So that the whole code is in view on a phone held sideways. */
const SHARE_OF_HEIGHT = 0.6;

interface CodeCardProps {
  url: string;
  palette: Palette;
  emblem?: ReactNode;
  title: string;
  subtitle: string | null;
  request: string;
}

/** A code to hold out to a customer, in the card's colour. */
export function CodeCard({ url, palette, emblem, title, subtitle, request }: CodeCardProps) {
  const maxWidth = useWindowDimensions().height * SHARE_OF_HEIGHT;
  const ink = [styles.centred, { color: palette.onFill }];
  return (
    <Column gap="lg" align="center" style={[styles.card, { backgroundColor: palette.fill }]}>
      {emblem}
      <Column gap="xs" style={styles.across}>
        <Text role="heading" variant="heading" style={ink}>
          {title}
        </Text>
        {subtitle !== null && (
          <Text variant="label" style={ink}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Column style={[styles.across, { maxWidth }]}>
        <QrCode url={url} />
      </Column>
      <Text variant="strong" style={ink}>
        {request}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingVertical: space.xl, borderRadius: FACE.radius },
  across: { width: '100%' },
  centred: { textAlign: 'center' },
});
