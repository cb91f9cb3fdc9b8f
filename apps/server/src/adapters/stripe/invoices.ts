import { MAX_INVOICE_LINES } from '@mileage/core/records/invoice';
import type Stripe from 'stripe';
import type {
  NewInvoice,
  PaymentProcessor,
  ProcessorInvoice,
} from '../../features/payments/processor';
import { readAccount } from './accounts';
import {
  CURRENCY,
  fromSeconds,
  idOf,
  oldestFirst,
  on,
  ownInvoiceId,
  PAGE,
  toSeconds,
} from './conventions';
import { billedItem, linesOf } from './invoice-lines';

/** One that was written off as uncollectible can still be paid. */
const STATUSES: Partial<Record<string, ProcessorInvoice['status']>> = {
  open: 'sent',
  uncollectible: 'sent',
  paid: 'paid',
  void: 'void',
};

const statusOf = ({ status }: Stripe.Invoice) => STATUSES[status ?? 'draft'] ?? 'draft';

export function stripeInvoices(stripe: Stripe) {
  async function customerFor(account: string, wanted: NewInvoice['customer'], key: string) {
    const { data } = await stripe.customers.list({ ...PAGE, email: wanted.email }, on(account));
    const known = data.find(({ name }) => name === wanted.name);
    return (known ?? (await stripe.customers.create(wanted, on(account, `${key}:customer`)))).id;
  }

  const retrieve = (account: string, id: string) => stripe.invoices.retrieve(id, {}, on(account));

  async function taxPercentOf(account: string, { total_taxes: taxes }: Stripe.Invoice) {
    const rate = taxes?.[0]?.tax_rate_details?.tax_rate;
    return rate ? (await stripe.taxRates.retrieve(rate, {}, on(account))).percentage : 0;
  }

  return {
    async latestInvoices(account) {
      const { data } = await stripe.invoices.list(PAGE, on(account));
      return data
        .reverse()
        .map((one) => ({ invoiceId: ownInvoiceId(one), processorId: one.id, number: one.number }));
    },

    async draftInvoice(account, { key, ...invoice }) {
      const { takesTransfers } = await readAccount(stripe, account);
      const { id } = await stripe.invoices.create(
        {
          customer: await customerFor(account, invoice.customer, key),
          number: invoice.number,
          currency: CURRENCY,
          collection_method: 'send_invoice',
          auto_advance: false,
          due_date: toSeconds(invoice.dueAt),
          description: invoice.message ?? undefined,
          // Left out, this would be whatever discount the customer has on Stripe.
          discounts: '',
          payment_settings: {
            payment_method_types: takesTransfers ? ['card', 'us_bank_account'] : ['card'],
          },
          metadata: { invoiceId: invoice.invoiceId },
        },
        on(account, `${key}:create`),
      );
      await stripe.invoices.addLines(id, { lines: linesOf(invoice) }, on(account, `${key}:lines`));
      return id;
    },

    async sendInvoice(account, id, { key }) {
      if ((await retrieve(account, id)).status === 'draft') {
        await stripe.invoices.finalizeInvoice(id, {}, on(account, `${key}:finalize`));
      }
      await stripe.invoices.sendInvoice(id, {}, on(account, `${key}:send`));
    },

    async closeInvoice(account, id, as) {
      if (statusOf(await retrieve(account, id)) !== 'sent') return;
      if (as === 'void') await stripe.invoices.voidInvoice(id, {}, on(account));
      else await stripe.invoices.pay(id, { paid_out_of_band: true }, on(account));
    },

    async readInvoice(account, id) {
      const invoice = await retrieve(account, id);
      const links = await oldestFirst(
        stripe.invoicePayments.list({ ...PAGE, invoice: id }, on(account)),
      );
      return {
        invoiceId: ownInvoiceId(invoice),
        status: statusOf(invoice),
        url: invoice.hosted_invoice_url ?? null,
        payments: links.flatMap(({ payment }) => payment.payment_intent ?? []).map(idOf),
      };
    },

    async readIssuedInvoice(account, id) {
      const invoice = await retrieve(account, id);
      const { number, due_date: due, customer_name: name, customer_email: email } = invoice;
      const issued = invoice.status_transitions.finalized_at;
      if (!issued || !number || !due || !name || !email) return null;
      const taxPercent = await taxPercentOf(account, invoice);
      const lines = await stripe.invoices.listLineItems(
        id,
        { limit: MAX_INVOICE_LINES },
        on(account),
      );
      return {
        number,
        customer: { name, email },
        lines: lines.data.map((line) => billedItem(line, taxPercent)),
        taxPercent,
        dueAt: fromSeconds(due),
        message: invoice.description,
        issuedAt: fromSeconds(issued),
      };
    },
  } satisfies Partial<PaymentProcessor>;
}
