import { useLingui } from '@lingui/react/macro';
import { monthPeriod } from '@mileage/core/day';
import { useBusiness, useLive } from '../../runtime';
import { Amount, Figure, Text, useFormat } from '../../ui';
import { useBusinessDay } from '../invoices/use-business-day';
import { getTakings } from './queries';

export function Takings() {
  const { t } = useLingui();
  const format = useFormat();
  const period = monthPeriod(useBusinessDay());
  const { data: takings } = useLive(getTakings, useBusiness(), period);
  if (!takings) return null;
  const { collectedCents, netCents } = takings;
  const [month, net] = [format.day(period.from, 'month'), format.money(netCents)];
  return (
    <Figure label={t`Collected in ${month}`}>
      <Amount variant="figure" cents={collectedCents} />
      {netCents !== collectedCents && <Text tone="muted">{t`${net} after Stripe’s fees`}</Text>}
    </Figure>
  );
}
