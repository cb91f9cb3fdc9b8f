import type { Cents } from '@mileage/core/money';
import { Amount, Column, Row, Text } from '../../ui';

interface AmountLineProps {
  label: string;
  cents: Cents;
  isTotal?: boolean;
}

/** One line of a bill. */
export function AmountLine({ label, cents, isTotal }: AmountLineProps) {
  const variant = isTotal ? 'heading' : 'body';
  return (
    <Row accessible gap="md">
      <Column grow>
        <Text variant={variant} tone={isTotal ? 'ink' : 'muted'}>
          {label}
        </Text>
      </Column>
      <Amount variant={variant} cents={cents} />
    </Row>
  );
}
