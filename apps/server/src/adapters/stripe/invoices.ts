import { formatMoney } from '@mileage/core/money';
import { round } from 'es-toolkit';
import type Stripe from 'stripe';
import type {
  NewInvoice,
  PaymentProcessor,
  ProcessorInvoice,
} from '../../features/payments/processor';
import { readAccount } from './accounts';
import { CURRENCY, idOf, oldestFirst, on, ownInvoiceId, PAGE, toSeconds } from './conventions';

/** One that was written off as uncollectible can still be paid. */
const STATUSES: Partial<Record<string, ProcessorInvoice['status']>> = {
  open: 'sent',
  uncollectible: 'sent',
  paid: 'paid',
  void: 'void',
};

const statusOf = ({ status }: Stripe.Invoice) => STATUSES[status ?? 'draft'] ?? 'draft';

/** Gives amounts and not rates, so that Stripe's rounding can't make a total other than ours. */
const linesOf = ({ lines, taxPercent }: NewInvoice): Stripe.InvoiceAddLinesParams.Line[] => {
  const rate = { display_name: 'Sales tax', inclusive: false, percentage: round(taxPercent, 4) };
  return lines.map(({ description, quantity, unitCents, amountCents, taxCents, isTaxed }) => ({
    description:
      quantity === 1
        ? description
        : `${description} (${quantity} × ${formatMoney(unitCents, 'en')})`,
    amount: amountCents,
    tax_amounts:
      taxPercent > 0 && isTaxed
        ? [{ amount: taxCents, taxable_amount: amountCents, tax_rate_data: rate }]
        : undefined,
  }));
};

export function stripeInvoices(stripe: Stripe) {
  async function customerFor(account: string, wanted: NewInvoice['customer'], key: string) {
    const { data } = await stripe.customers.list({ ...PAGE, email: wanted.email }, on(account));
    const known = data.find(({ name }) => name === wanted.name);
    return (known ?? (await stripe.customers.create(wanted, on(account, `${key}:customer`)))).id;
  }

  const retrieve = (account: string, id: string) => stripe.invoices.retrieve(id, {}, on(account));

  return {
    async latestInvoiceNumbers(account) {
      const { data } = await stripe.invoices.list(PAGE, on(account));
      return data.flatMap(({ number }) => number ?? []);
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
  } satisfies Partial<PaymentProcessor>;
}
