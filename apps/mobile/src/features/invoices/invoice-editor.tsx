import { useLingui } from '@lingui/react/macro';
import { addDays } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { sendInvoice, termsFingerprint } from '@mileage/core/invoices/api';
import { DEFAULT_DAYS_TO_PAY, unsendableFields } from '@mileage/core/invoices/standing';
import { invoiceTotals } from '@mileage/core/invoices/totals';
import { remove, upsert } from '@mileage/core/records/changes';
import { type Invoice, InvoiceTerms } from '@mileage/core/records/invoice';
import Trash from 'lucide-react-native/icons/trash';
import { useApi, useBusiness, useEdit, useStore } from '../../runtime';
import {
  Button,
  confirm,
  IconButton,
  NumberField,
  Row,
  Screen,
  Section,
  showToast,
  TextField,
  useForm,
  useFormat,
  useLeave,
} from '../../ui';
import { UnverifiedNotice } from '../accounts/account-section';
import { useChargeLimits } from '../payments/use-charge-limits';
import { useSyncedCall } from '../payments/use-synced-call';
import { checkEntitlement } from '../premium/entitlement';
import { openPaywall } from '../premium/premium-gate';
import { CustomerFields } from './customer-fields';
import { DueDateField } from './due-date-field';
import { LinesField } from './lines-field';
import { useBusinessDay } from './use-business-day';

function useInvoiceForm(id: Id, draft: Invoice | null) {
  const { t } = useLingui();
  const format = useFormat();
  const business = useBusiness();
  const today = useBusinessDay();
  const store = useStore();
  const edit = useEdit();
  const call = useSyncedCall();
  const api = useApi();
  const limits = useChargeLimits();
  const form = useForm(
    InvoiceTerms,
    draft ?? {
      customerName: null,
      customerEmail: null,
      lines: [],
      taxPercent: business.salesTaxPercent,
      dueDate: addDays(today, DEFAULT_DAYS_TO_PAY),
      message: null,
    },
  );
  const { data: typed } = InvoiceTerms.safeParse(form.values);
  const isSaved = draft && typed && termsFingerprint(typed) === termsFingerprint(draft);
  const leave = useLeave(form.isDirty && !isSaved);
  const businessId = draft?.businessId ?? business.id;
  const saving = (terms: InvoiceTerms) => [upsert('invoices', { id, businessId, ...terms })];
  const pointAtErrors = () =>
    showToast({ isError: true, message: t`Check the fields marked in red.` });

  async function save(terms: InvoiceTerms) {
    await edit(saving(terms), t`Draft saved`);
    leave();
  }

  async function send(terms: InvoiceTerms) {
    const problems = {
      customerEmail: t`Enter the address to send it to.`,
      lines: terms.lines.length > 0 ? limits : t`Add at least one item.`,
      dueDate: t`Choose today or a later day.`,
    };
    const wanting = unsendableFields(terms, today);
    for (const field of wanting) form.setError(field, problems[field]);
    if (wanting.length > 0) return pointAtErrors();

    // Saved first, so that it stays a draft if sending fails.
    await store.write(saving(terms));
    if (!(await checkEntitlement(api, store)).isPremium) {
      showToast({ message: t`Draft saved. Sending it takes Premium.` });
      return openPaywall();
    }

    const [total, email] = [format.money(invoiceTotals(terms).totalCents), terms.customerEmail];
    const isSure = await confirm({
      title: t`Send an invoice for ${total}?`,
      message: t`It goes to ${email}. After that it can be voided, but not changed.`,
      confirmLabel: t`Send the invoice`,
      variant: 'primary',
    });
    if (!isSure) return;
    await call(sendInvoice, { invoiceId: id, fingerprint: termsFingerprint(terms) });
  }

  return {
    form,
    save: () => form.submit(save, pointAtErrors),
    send: () => form.submit(send, pointAtErrors),
    discard: async () => {
      await edit([remove('invoices', id)], t`Draft deleted`);
      leave();
    },
  };
}

/** Drafts are ordinary records, so they can be written offline and without Premium. */
export function InvoiceEditor({ id, draft }: { id: Id; draft: Invoice | null }) {
  const { t } = useLingui();
  const { form, save, send, discard } = useInvoiceForm(id, draft);
  const footer = (
    <Row gap="sm" wrap>
      <Button grow variant="secondary" label={t`Save draft`} onPress={save} />
      <Button grow label={t`Send`} onPress={send} />
    </Row>
  );
  return (
    <Screen
      title={draft ? t`Draft invoice` : t`New invoice`}
      actions={draft && <IconButton icon={Trash} label={t`Delete`} onPress={discard} />}
      footer={footer}
    >
      <UnverifiedNotice />
      <CustomerFields form={form} />
      <LinesField values={form.values} {...form.field('lines')} />
      <Section title={t({ message: 'Terms', context: 'invoice' })} gap="lg">
        <NumberField label={t`Sales tax rate`} unit="%" {...form.field('taxPercent')} />
        <DueDateField {...form.field('dueDate')} />
        <TextField label={t`Message to the customer`} multiline {...form.field('message')} />
      </Section>
    </Screen>
  );
}
