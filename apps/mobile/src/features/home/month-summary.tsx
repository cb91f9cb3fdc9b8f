import { useLingui } from '@lingui/react/macro';
import { monthPeriod } from '@mileage/core/day';
import { useBusiness, useLive, useToday } from '../../runtime';
import { Loaded, useFormat } from '../../ui';
import { ProfitSummary } from '../analyze/profit-summary';
import { entryTotals } from '../transactions/queries';

export function MonthSummary() {
  const { t } = useLingui();
  const period = monthPeriod(useToday());
  const month = useFormat().day(period.from, 'month');
  return (
    <Loaded query={useLive(entryTotals, useBusiness(), period)}>
      {(totals) => <ProfitSummary label={t`Profit in ${month}`} period={period} totals={totals} />}
    </Loaded>
  );
}
