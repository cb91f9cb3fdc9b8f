import { useLingui } from '@lingui/react/macro';
import type { InvoiceTerms } from '@mileage/core/records/invoice';
import { fold } from '@mileage/core/words';
import type { z } from 'zod';
import { useBusiness, useLive } from '../../runtime';
import { Chip, Column, type Form, Row, space, TextField } from '../../ui';
import { CUSTOMER_EMAIL_INPUT } from '../payments/receipt-form';
import { recentCustomers } from './queries';

const SUGGESTIONS = 3;

export function CustomerFields({
  form,
}: {
  form: Form<z.input<typeof InvoiceTerms>, InvoiceTerms>;
}) {
  const { t } = useLingui();
  const { data: customers = [] } = useLive(recentCustomers, useBusiness().id);
  const [name, email] = [form.field('customerName'), form.field('customerEmail')];
  const typed = fold(name.value ?? '');
  const suggested = email.value
    ? []
    : customers.filter(({ customerName }) => fold(customerName).includes(typed));

  return (
    <Column gap="lg">
      <Column>
        <TextField label={t`Customer`} autoCapitalize="words" {...name} />
        <Row wrap style={{ columnGap: space.sm }}>
          {suggested.slice(0, SUGGESTIONS).map(({ customerName, customerEmail }) => (
            <Chip
              key={customerName}
              label={customerName}
              onPress={() => {
                name.onChange(customerName);
                email.onChange(customerEmail);
              }}
            />
          ))}
        </Row>
      </Column>
      <TextField label={t`Customer’s email`} {...CUSTOMER_EMAIL_INPUT} {...email} />
    </Column>
  );
}
