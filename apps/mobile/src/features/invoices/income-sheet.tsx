import { useLingui } from '@lingui/react/macro';
import { closeInvoice } from '@mileage/core/invoices/api';
import {
  incomeEntry,
  incomeFromDeposit,
  paidElsewhere,
} from '@mileage/core/invoices/paid-elsewhere';
import type { Cents } from '@mileage/core/money';
import type { Invoice } from '@mileage/core/records/invoice';
import { useState } from 'react';
import { useBooks, useEdit } from '../../runtime';
import {
  Button,
  Column,
  DateField,
  SelectField,
  Sheet,
  showToast,
  Text,
  useFormat,
} from '../../ui';
import { useSyncedCall } from '../payments/use-synced-call';
import { syncOrThrow } from '../sync/sync-or-throw';
import { listInvoicePayments } from './queries';
import { useBusinessDay } from './use-business-day';
import { useDeposits } from './use-deposits';

interface IncomeSheetProps {
  invoice: Invoice;
  amountCents: Cents;
  onClose: () => void;
}

/** Closes the invoice if it is open, and gives what is then left for the owner to book. */
function useClosing(invoice: Invoice) {
  const call = useSyncedCall();
  const { store, sync } = useBooks();
  return async () => {
    if (invoice.status !== 'paid') {
      await call(closeInvoice, { invoiceId: invoice.id, as: 'paid' });
      await syncOrThrow(sync);
    }
    return paidElsewhere(invoice, await listInvoicePayments(store, invoice.id));
  };
}

/** Books money that came outside the processor, once, and on the day that it came. */
export function IncomeSheet({ invoice, amountCents, onClose }: IncomeSheetProps) {
  const { t } = useLingui();
  const format = useFormat();
  const edit = useEdit();
  const close = useClosing(invoice);
  const { deposits, likely } = useDeposits(invoice, amountCents);
  const [date, setDate] = useState(useBusinessDay());
  const [chosen, setChosen] = useState<string>();
  if (!deposits) return null;
  const choice = deposits.length === 0 ? 'new' : (chosen ?? likely?.id);
  const deposit = deposits.find(({ id }) => id === choice);
  const amount = format.money(amountCents);

  async function save() {
    if ((await close()) !== amountCents) {
      showToast({ message: t`The customer has just paid online, so nothing was entered.` });
    } else {
      const changes = deposit
        ? incomeFromDeposit(invoice, deposit)
        : [incomeEntry(invoice, amountCents, date)];
      await edit(changes, t`Income entered`);
    }
    onClose();
  }

  const options = [
    ...deposits.map(({ id, date: day, merchant }) => ({
      value: id,
      label: `${merchant ?? amount} · ${format.day(day, 'short')}`,
    })),
    { value: 'new', label: t`It isn’t in my books yet` },
  ];
  return (
    <Sheet
      title={t`Paid another way`}
      onClose={onClose}
      footer={<Button label={t`Record ${amount}`} disabled={!choice} onPress={save} />}
    >
      <Column gap="lg">
        {invoice.status !== 'paid' && (
          <Text>{t`Choose this after cash, a check or a direct transfer. The customer will no longer be able to pay online, and this can’t be undone.`}</Text>
        )}
        {deposits.length > 0 && (
          <SelectField
            label={t`Its deposit`}
            hint={t`Your books have this amount already. If it is this payment, choose it so that it counts once.`}
            options={options}
            value={choice}
            onChange={setChosen}
          />
        )}
        {choice === 'new' && <DateField label={t`Received on`} value={date} onChange={setDate} />}
      </Column>
    </Sheet>
  );
}
