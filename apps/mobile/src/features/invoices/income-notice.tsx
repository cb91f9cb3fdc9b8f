import { useLingui } from '@lingui/react/macro';
import { incomeEntry, incomeEntryId } from '@mileage/core/invoices/paid-elsewhere';
import type { Cents } from '@mileage/core/money';
import type { Invoice } from '@mileage/core/records/invoice';
import { router } from 'expo-router';
import { useEdit, useLive } from '../../runtime';
import { Notice, useFormat } from '../../ui';
import { entryHref } from '../transactions/links';
import { isIncomeEntered } from './queries';
import { useBusinessDay } from './use-business-day';

/** For money that came outside the processor. Only the owner knows whether the books have it. */
export function IncomeNotice({ invoice, amountCents }: { invoice: Invoice; amountCents: Cents }) {
  const { t } = useLingui();
  const edit = useEdit();
  const today = useBusinessDay();
  const amount = useFormat().money(amountCents);
  const { data: isEntered } = useLive(isIncomeEntered, invoice.id);
  const enter = () => edit([incomeEntry(invoice, amountCents, today)], t`Income entered`);
  const open = () => router.push(entryHref(incomeEntryId(invoice.id)));

  if (isEntered === undefined) return null;
  return isEntered ? (
    <Notice
      message={t`${amount} was paid outside Stripe, and is in your books.`}
      actions={[{ label: t`See the transaction`, onPress: open }]}
    />
  ) : (
    <Notice
      tone="warning"
      message={t`${amount} was paid outside Stripe, so it wasn’t booked for you. Enter it, unless your books already have the deposit.`}
      actions={[{ label: t`Enter the income`, onPress: enter }]}
    />
  );
}
