import type { Cents } from '@mileage/core/money';
import { Amount, Beside, Text } from '../../ui';

interface AmountLineProps {
  label: string;
  cents: Cents;
  isTotal?: boolean;
}

/** One line of a bill. */
export function AmountLine({ label, cents, isTotal }: AmountLineProps) {
  const variant = isTotal ? 'heading' : 'body';
  return (
    <Beside accessible end={<Amount variant={variant} cents={cents} />}>
      <Text variant={variant} tone={isTotal ? 'ink' : 'muted'}>
        {label}
      </Text>
    </Beside>
  );
}
