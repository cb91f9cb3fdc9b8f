import { useLingui } from '@lingui/react/macro';
import type { InvoiceTerms } from '@mileage/core/records/invoice';
import type { z } from 'zod';
import { useBusiness, useLive } from '../../runtime';
import { Column, type Form, TextField } from '../../ui';
import { CUSTOMER_EMAIL_INPUT } from '../payments/receipt-form';
import { recentInvoices } from './queries';
import { RecentChoices } from './recent-choices';

export function CustomerFields({
  form,
}: {
  form: Form<z.input<typeof InvoiceTerms>, InvoiceTerms>;
}) {
  const { t } = useLingui();
  const { data: recent = [] } = useLive(recentInvoices, useBusiness().id);
  const [name, email] = [form.field('customerName'), form.field('customerEmail')];

  return (
    <Column gap="lg">
      <Column>
        <TextField label={t`Customer`} autoCapitalize="words" {...name} />
        <RecentChoices
          choices={email.value ? [] : recent}
          nameOf={({ customerName }) => customerName}
          typed={name.value}
          onChoose={({ customerName, customerEmail }) => {
            name.onChange(customerName);
            email.onChange(customerEmail);
          }}
        />
      </Column>
      <TextField label={t`Customer’s email`} {...CUSTOMER_EMAIL_INPUT} {...email} />
    </Column>
  );
}
