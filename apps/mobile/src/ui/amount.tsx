import type { Cents } from '@mileage/core/money';
import { useFormat } from '../i18n/format';
import { Text, type TextProps } from './text';

interface AmountProps extends TextProps {
  cents: Cents;
  /** For lists that mix directions: money in is green and carries a plus. */
  signed?: boolean;
}

export function Amount({ cents, signed, variant = 'strong', tone, ...props }: AmountProps) {
  const format = useFormat();
  const isMoneyIn = signed && cents > 0;
  return (
    <Text tabular variant={variant} tone={tone ?? (isMoneyIn ? 'income' : 'ink')} {...props}>
      {(isMoneyIn ? '+' : '') + format.money(cents)}
    </Text>
  );
}
