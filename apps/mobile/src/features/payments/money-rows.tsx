import { useLingui } from '@lingui/react/macro';
import Landmark from 'lucide-react-native/icons/landmark';
import Percent from 'lucide-react-native/icons/percent';
import { useBusiness, useLive } from '../../runtime';
import { Amount, ListRow } from '../../ui';
import { useBriefDay } from '../invoices/use-business-day';
import { entriesHref } from '../transactions/links';
import { entryTotals } from '../transactions/queries';
import { listPayouts } from './queries';

const SALES_TAX = { category: 'sales-tax' } as const;

export function SalesTaxRow() {
  const { t } = useLingui();
  const held = useLive(entryTotals, useBusiness(), SALES_TAX).data?.byCategory.get('sales-tax');
  if (held === undefined) return null;
  return (
    <ListRow
      icon={Percent}
      title={t`Sales tax`}
      detail={t`Collected, less remitted`}
      trailing={<Amount cents={held} />}
      href={entriesHref(SALES_TAX)}
    />
  );
}

export function PayoutsRow() {
  const { t } = useLingui();
  const briefDay = useBriefDay();
  const latest = useLive(listPayouts, useBusiness().id, 1).data?.[0];
  const day = latest ? briefDay(latest.date) : '';
  return (
    <ListRow
      icon={Landmark}
      title={t`Payouts`}
      detail={latest && t`Latest: ${day}`}
      trailing={latest && <Amount cents={latest.amountCents} />}
      href="/payments/payouts"
    />
  );
}
