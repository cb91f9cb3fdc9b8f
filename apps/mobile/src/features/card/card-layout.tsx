import type { ReactNode } from 'react';
import { Column, Row, useIsWide } from '../../ui';

/** A card above its controls, or beside them where there is room. */
export function CardLayout({ card, children }: { card: ReactNode; children: ReactNode }) {
  const isWide = useIsWide();
  return (
    <Row gap="xl" align="stretch" style={!isWide && { flexDirection: 'column' }}>
      <Column grow={isWide}>{card}</Column>
      <Column grow={isWide} gap="xl">
        {children}
      </Column>
    </Row>
  );
}
