import { derivedId } from '@mileage/core/id';
import { formatMoney, negate, sumCents, ZERO } from '@mileage/core/money';
import { canCharge } from '@mileage/core/payments/amounts';
import { refundedOf } from '@mileage/core/payments/state';
import { type PaymentProcessor, ProcessorEvent } from '@mileage/server/features/payments/processor';
import { omit } from 'es-toolkit';
import { htmlEscape } from 'escape-goat';
import { verifySignedEvent } from '../signed-event';
import {
  type Account,
  createAccounts,
  type HeldInvoice,
  type HeldPayment,
  newId,
  type ProcessorSurroundings,
  refuseUnless,
  withId,
} from './account';
import { outsideWorld } from './outside-world';
import { pagePath } from './page';

function addPayment(
  account: Account,
  payment: Pick<HeldPayment, 'method' | 'amountCents' | 'description' | 'tap'>,
) {
  refuseUnless(canCharge(payment.amountCents));
  const id = newId('pay');
  const nothingYet = { paidAt: null, feeCents: null, refunds: [], disputes: [] };
  account.payments.push({ id, status: 'awaiting', ...payment, ...nothingYet });
  return id;
}

const idsOf = ({ invoiceId, id }: HeldInvoice) => ({ invoiceId, processorId: id });

export type ProcessorStandIn = ReturnType<typeof createProcessorStandIn>;

/** A payment processor, with the controls that play its customers, their banks and its staff. */
export function createProcessorStandIn(surroundings: ProcessorSurroundings) {
  const { clock, mailer, publicUrl } = surroundings;
  const accounts = createAccounts(surroundings);
  const { read, change, changeOnce } = accounts;
  const invoiceUrl = (account: string, id: string) => publicUrl + pagePath(account, 'invoice', id);
  const mail = (to: string, subject: string, text: string) =>
    mailer.send({ to, subject, text, html: htmlEscape(text) });

  const processor: PaymentProcessor = {
    async createAccount({ key, name }) {
      const id = `acct_${derivedId(key)}`;
      await accounts.open(id, name);
      return id;
    },
    accountStatus: async (account) => (await read(account)).status,
    onboardingLink: (accountId, urls) =>
      change(accountId, (account) => {
        const secret = newId('link');
        account.link = { secret, ...urls };
        return publicUrl + pagePath(accountId, 'onboarding', secret);
      }),

    createLocation: (account, { key }) => changeOnce(account, key, () => newId('location')),
    readerToken: async (account) => `reader_${(await read(account)).id}`,
    createTap: (accountId, { key, description, grossCents: amountCents, ...tap }) =>
      changeOnce(accountId, key, (account) => {
        const id = addPayment(account, { method: 'tap', amountCents, description, tap });
        return { id, clientSecret: `${accountId}/${id}` };
      }),
    cancelPayment: (account, id) =>
      change(account, ({ payments }, announce) => {
        const payment = withId(payments, id);
        if (payment.status !== 'awaiting' && payment.status !== 'declined') return;
        payment.status = 'canceled';
        announce('payment', id);
      }),
    async readPayment(account, id) {
      const { payments, invoices } = await read(account);
      const state = { tap: null, ...omit(withId(payments, id), ['id', 'method', 'description']) };
      const invoice = invoices.find(({ payment }) => payment === id);
      if (!invoice) return { ...state, invoice: null };
      const taxCents = sumCents(invoice.lines.map((line) => line.taxCents));
      return { ...state, invoice: { ...idsOf(invoice), taxCents, totalCents: state.amountCents } };
    },
    async sendReceipt(account, id, email) {
      const { name, payments } = await read(account);
      const { status, amountCents, description = '' } = withId(payments, id);
      refuseUnless(status === 'succeeded');
      const text = `You paid ${formatMoney(amountCents, 'en')}.\n\n${description}`;
      await mail(email, `Your receipt from ${name}`, text);
    },
    refund: (accountId, id, { key, amountCents }) =>
      changeOnce(accountId, key, (account, announce) => {
        const payment = withId(account.payments, id);
        refuseUnless(payment.status === 'succeeded');
        refuseUnless(payment.disputes.every(({ status }) => status === 'won'));
        refuseUnless(refundedOf(payment) + amountCents <= payment.amountCents);
        const moved = { id: newId('move'), at: clock.now(), feeCents: ZERO };
        payment.refunds.push({
          waitingCents: ZERO,
          movements: [{ ...moved, amountCents: negate(amountCents) }],
        });
        account.balanceCents -= amountCents;
        announce('payment', id);
      }),

    latestInvoices: async (account) =>
      (await read(account)).invoices.map((one) => ({ ...idsOf(one), number: one.number })),
    draftInvoice: (accountId, { key, ...invoice }) =>
      changeOnce(accountId, key, (account) => {
        refuseUnless(invoice.dueAt > clock.now());
        const id = newId('invoice');
        const total = sumCents(invoice.lines.flatMap((line) => [line.amountCents, line.taxCents]));
        const payment = addPayment(account, { method: 'card', amountCents: total });
        account.invoices.push({ ...invoice, id, payment, status: 'draft' });
        return id;
      }),
    sendInvoice: (account, id, { key }) =>
      changeOnce(account, `${key}:send`, async ({ name, invoices, payments }, announce) => {
        const invoice = withId(invoices, id);
        refuseUnless(invoice.status === 'draft' || invoice.status === 'sent');
        invoice.status = 'sent';
        invoice.issuedAt ??= clock.now();
        const total = formatMoney(withId(payments, invoice.payment).amountCents, 'en');
        const text = `${total} is due. Pay it online:\n\n${invoiceUrl(account, id)}`;
        await mail(invoice.customer.email, `Invoice ${invoice.number} from ${name}`, text);
        announce('invoice', id);
      }),
    closeInvoice: (account, id, as) =>
      change(account, ({ invoices, payments }, announce) => {
        const invoice = withId(invoices, id);
        if (invoice.status !== 'sent') return;
        const payment = withId(payments, invoice.payment);
        refuseUnless(payment.status !== 'processing');
        invoice.status = as;
        payment.status = 'canceled';
        announce('invoice', id);
      }),
    async readInvoice(account, id) {
      const { invoiceId, status, payment } = withId((await read(account)).invoices, id);
      return status === 'draft'
        ? { invoiceId, status, url: null, payments: [] }
        : { invoiceId, status, url: invoiceUrl(account, id), payments: [payment] };
    },
    async readIssuedInvoice(account, id) {
      const { issuedAt, ...invoice } = withId((await read(account)).invoices, id);
      return issuedAt
        ? { ...omit(invoice, ['id', 'invoiceId', 'payment', 'status']), issuedAt }
        : null;
    },

    readPayout: async (account, id) => (await read(account)).payouts[id] ?? null,
    eventsSince: async (account, since) =>
      (await read(account)).events.filter(({ at }) => at >= since).map(({ event }) => event),
    feesSince: async (account, since) => (await read(account)).fees.filter(({ at }) => at >= since),
    verifyWebhook: verifySignedEvent(ProcessorEvent),
  };

  return { ...processor, ...outsideWorld(accounts, clock), account: read };
}
