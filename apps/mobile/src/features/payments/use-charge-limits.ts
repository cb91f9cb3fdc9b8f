import { useLingui } from '@lingui/react/macro';
import { MAX_CHARGE, MIN_CHARGE } from '@mileage/core/payments/amounts';
import { useFormat } from '../../ui';

/** What to say about a total that the processor won't charge. */
export function useChargeLimits() {
  const { t } = useLingui();
  const format = useFormat();
  const [least, most] = [format.money(MIN_CHARGE), format.money(MAX_CHARGE)];
  return t`The total must be from ${least} to ${most}.`;
}
