import { Children, type ReactNode } from 'react';
import { Column, Row } from '../../ui';

/** Two fields that share a line equally. */
export function SideBySide({ children }: { children: ReactNode }) {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (child) => (
        <Column grow>{child}</Column>
      ))}
    </Row>
  );
}
