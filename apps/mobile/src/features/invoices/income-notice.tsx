import { useLingui } from '@lingui/react/macro';
import { incomeEntryId } from '@mileage/core/invoices/paid-elsewhere';
import type { Cents } from '@mileage/core/money';
import type { Invoice } from '@mileage/core/records/invoice';
import { router } from 'expo-router';
import { useLive } from '../../runtime';
import { Notice, useFormat } from '../../ui';
import { findMatchOf } from '../review/match-queries';
import { ProposedMatch } from '../review/proposed-match';
import { entryHref } from '../transactions/links';
import { useDeposits } from './use-deposits';

interface IncomeNoticeProps {
  invoice: Invoice;
  amountCents: Cents;
  onEnter: () => void;
}

/** For money that came outside the processor. */
export function IncomeNotice({ invoice, amountCents, onEnter }: IncomeNoticeProps) {
  const { t } = useLingui();
  const amount = useFormat().money(amountCents);
  const entryId = incomeEntryId(invoice.id);
  const { data: income } = useLive(findMatchOf, entryId);
  const open = () => router.push(entryHref(entryId));

  if (!income) return null;
  // Its sheet offered any deposit of the same amount. One of several checks shows only now.
  if (income.match?.kind === 'deposit') return <ProposedMatch match={income.match} />;
  return income.entry ? (
    <Notice
      message={t`${amount} was paid outside Stripe, and is in your books.`}
      actions={[{ label: t`See the transaction`, onPress: open }]}
    />
  ) : (
    <Notice
      tone="warning"
      message={t`${amount} was paid outside Stripe, and has yet to be recorded.`}
      actions={[{ label: t`Enter the income`, onPress: onEnter }]}
    />
  );
}

/** Spares the owner from reminding a customer who has paid. */
export function DepositNotice({ invoice, amountCents }: Omit<IncomeNoticeProps, 'onEnter'>) {
  const { t } = useLingui();
  const format = useFormat();
  const deposit = useDeposits(invoice, amountCents).likely;
  if (!deposit) return null;
  const day = format.day(deposit.date, 'short');
  return (
    <Notice
      message={t`This amount came into your books on ${day}. If it was for this invoice, mark it as paid.`}
    />
  );
}
