import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import { http, HttpResponse } from 'msw';
import Stripe from 'stripe';

export const STRIPE = { secretKey: 'sk_test_contract', webhookSecret: 'whsec_contract' };
export const STRIPE_API = 'https://api.stripe.com';

/** The fields of a reply that the adapter reads, by the SDK's own names and types. */
type Some<Reply> = { [Field in keyof Reply]?: Some<Reply[Field]> };

const newId = (prefix: string) => `${prefix}_${randomUUID()}`;
const now = () => Math.floor(Date.now() / 1000);
const listOf = (oldestFirst: unknown[]) => ({
  object: 'list',
  has_more: false,
  data: oldestFirst.toReversed(),
});

export const movement = (
  amount: number,
  fee = 0,
  type = 'adjustment',
): Some<Stripe.BalanceTransaction> => ({
  id: newId('txn'),
  created: now(),
  currency: 'usd',
  type,
  amount,
  fee,
  net: amount - fee,
});

function refuse(code: string): never {
  throw HttpResponse.json({ error: { type: 'invalid_request_error', code } }, { status: 400 });
}

async function paramsOf(request: Request) {
  const [url, body] = [new URL(request.url), await request.text()];
  if (url.pathname.startsWith('/v2/') && body) return JSON.parse(body);
  const params = {};
  for (const [path, value] of new URLSearchParams(body || url.search)) set(params, path, value);
  return params;
}

/** As much of Stripe as the adapter uses, for one connected account. */
export function stripeApi() {
  const account = newId('acct');
  const state = {
    isOnboarded: false,
    intent: {} as Some<Stripe.PaymentIntent>,
    charge: {} as Some<Stripe.Charge>,
    invoice: null as Some<Stripe.Invoice> | null,
    payout: {} as Some<Stripe.Payout>,
    refunds: [] as Some<Stripe.Refund>[],
    disputes: [] as Some<Stripe.Dispute>[],
    movements: [movement(-100, 0, 'payout')],
    events: [] as Some<Stripe.EventBase>[],
    mailedTo: [] as string[],
    requests: [] as { path: string; params: object; account: string | null }[],
  };
  const answers = new Map<string, object>();
  let customer: Some<Stripe.Customer> = {};
  let taxRate: Some<Stripe.TaxRate> = {};

  const route = (method: 'get' | 'post', path: string, answer: (params) => object) =>
    http[method](STRIPE_API + path, async ({ request }) => {
      const params = await paramsOf(request);
      state.requests.push({ path, params, account: request.headers.get('stripe-account') });
      const key = request.headers.get('idempotency-key') ?? randomUUID();
      if (!answers.has(key)) answers.set(key, structuredClone(answer(params)));
      return HttpResponse.json(answers.get(key));
    });

  function openIntent(amount: number, metadata = {}) {
    const id = newId('pi');
    const status = 'requires_payment_method';
    state.intent = {
      id,
      object: 'payment_intent',
      client_secret: `${id}_secret`,
      currency: 'usd',
      amount,
      status,
      metadata,
    };
    return state.intent;
  }

  const connectedAccount = (): Some<Stripe.V2.Core.Account> => {
    const capability = { status: state.isOnboarded ? 'active' : 'restricted' } as const;
    const due = { awaiting_action_from: 'user', minimum_deadline: { status: 'past_due' } } as const;
    return {
      id: account,
      configuration: {
        merchant: { capabilities: { card_payments: capability, ach_debit_payments: capability } },
      },
      requirements: { entries: state.isOnboarded ? [] : [due] },
    };
  };

  const invoicePayment = (): Some<Stripe.InvoicePayment> => ({
    invoice: state.invoice,
    status: state.invoice.status === 'void' ? 'canceled' : state.invoice.status,
    payment: { type: 'payment_intent', payment_intent: state.intent.id },
    status_transitions: { paid_at: state.invoice.status === 'paid' ? now() : null },
  });

  const changeInvoice = (fields: Some<Stripe.Invoice>) =>
    (state.invoice = { ...state.invoice, ...fields });
  const changeIntent = (fields: Some<Stripe.PaymentIntent>) => Object.assign(state.intent, fields);

  const handlers = [
    route('post', '/v2/core/accounts', connectedAccount),
    route('get', `/v2/core/accounts/${account}`, connectedAccount),
    route('post', '/v2/core/account_links', (): Some<Stripe.V2.Core.AccountLink> => ({
      url: `https://connect.stripe.test/${newId('link')}`,
    })),
    route('post', '/v1/terminal/locations', (): Some<Stripe.Terminal.Location> => ({
      id: newId('tml'),
    })),
    route('post', '/v1/terminal/connection_tokens', (): Some<Stripe.Terminal.ConnectionToken> => ({
      secret: newId('pst'),
    })),
    route('post', '/v1/payment_intents', ({ amount, metadata }) =>
      openIntent(Number(amount), metadata),
    ),
    route('get', '/v1/payment_intents/:id', () => state.intent),
    route('post', '/v1/payment_intents/:id/cancel', () =>
      state.intent.status === 'requires_payment_method'
        ? changeIntent({ status: 'canceled' })
        : refuse('payment_intent_unexpected_state'),
    ),
    route('get', '/v1/charges/:id', () => state.charge),
    route('post', '/v1/charges/:id', (params) => {
      state.mailedTo.push(params.receipt_email);
      return state.charge;
    }),
    route('post', '/v1/refunds', (params) => {
      const amount = Number(params.amount);
      if (amount + sumBy(state.refunds, (one) => one.amount) > state.intent.amount)
        refuse('amount_too_large');
      state.refunds.push({ id: newId('re'), amount, balance_transaction: movement(-amount) });
      return state.refunds.at(-1);
    }),
    route('get', '/v1/refunds', () => listOf(state.refunds)),
    route('get', '/v1/disputes', () => listOf(state.disputes)),
    route('get', '/v1/customers', () => listOf([])),
    route(
      'post',
      '/v1/customers',
      ({ name, email }) => (customer = { id: newId('cus'), name, email }),
    ),
    route('get', '/v1/invoices', () => listOf(state.invoice ? [state.invoice] : [])),
    route('post', '/v1/invoices', ({ metadata, number, due_date: due, description = null }) =>
      changeInvoice({
        id: newId('in'),
        object: 'invoice',
        status: 'draft',
        status_transitions: { finalized_at: null },
        customer_name: customer.name,
        customer_email: customer.email,
        due_date: Number(due),
        description,
        metadata,
        number,
      }),
    ),
    route('post', '/v1/invoices/:id/add_lines', ({ lines }) => {
      const data = lines.map(({ description, amount, tax_amounts: taxes = [] }) => ({
        description,
        amount: Number(amount),
        taxes: taxes.map((tax) => {
          taxRate = { id: 'txr_1', percentage: Number(tax.tax_rate_data.percentage) };
          return { amount: Number(tax.amount), tax_rate_details: { tax_rate: taxRate.id } };
        }),
      }));
      const taxes = data.flatMap((line) => line.taxes);
      const total = sumBy([...data, ...taxes], ({ amount }) => amount);
      return changeInvoice({ lines: { data }, total, total_taxes: taxes });
    }),
    route('get', '/v1/invoices/:id', () => state.invoice),
    route('get', '/v1/invoices/:id/lines', () => state.invoice.lines),
    route('get', '/v1/tax_rates/txr_1', () => taxRate),
    route('post', '/v1/invoices/:id/finalize', () => {
      openIntent(state.invoice.total);
      return changeInvoice({
        status: 'open',
        status_transitions: { finalized_at: now() },
        hosted_invoice_url: 'https://invoice.stripe.test/i',
      });
    }),
    route('post', '/v1/invoices/:id/send', () => {
      state.mailedTo.push(customer.email);
      announce('invoice.sent', state.invoice);
      return state.invoice;
    }),
    route('post', '/v1/invoices/:id/void', () => changeInvoice({ status: 'void' })),
    route('post', '/v1/invoices/:id/pay', (params) =>
      params.paid_out_of_band === 'true' ? changeInvoice({ status: 'paid' }) : refuse('missing'),
    ),
    route('get', '/v1/invoice_payments', () =>
      listOf(state.invoice?.hosted_invoice_url ? [invoicePayment()] : []),
    ),
    route('get', '/v1/payouts/:id', () => state.payout),
    route('get', '/v1/events', () => listOf(state.events)),
    route('get', '/v1/balance_transactions', () => listOf(state.movements)),
  ];

  function announce(type: Stripe.Event['type'], object: object, livemode = false) {
    state.events.push({
      id: newId('evt'),
      object: 'event',
      account,
      livemode,
      type,
      data: { object },
    });
    const payload = JSON.stringify(state.events.at(-1));
    const signature = Stripe.webhooks.generateTestHeaderString({
      payload,
      secret: STRIPE.webhookSecret,
    });
    return { body: Buffer.from(payload), headers: { 'stripe-signature': signature } };
  }

  function pay(outcome: string) {
    if (outcome === 'processing') return changeIntent({ status: 'processing' });
    if (outcome === 'declined') {
      return changeIntent({
        status: 'requires_payment_method',
        last_payment_error: { type: 'card_error' },
      });
    }
    const { id, amount } = state.intent;
    state.charge = {
      id: newId('ch'),
      object: 'charge',
      created: now(),
      payment_intent: id,
      balance_transaction: null,
    };
    if (state.invoice) changeInvoice({ status: 'paid' });
    changeIntent({
      status: 'succeeded',
      amount_received: amount,
      latest_charge: state.charge,
      last_payment_error: null,
    });
  }

  const world = {
    approve: () => (state.isOnboarded = true),
    pay: (_id: string, outcome: string) => pay(outcome),
    settle: (_id: string, outcome: string) => pay(outcome),
    reportFee: () => (state.charge.balance_transaction = movement(state.intent.amount, 175)),
    failRefund() {
      const refund = state.refunds.at(-1);
      refund.failure_balance_transaction = movement(refund.amount);
    },
    dispute: () =>
      state.disputes.push({
        status: 'needs_response',
        balance_transactions: [movement(-state.intent.amount, 1500)],
      }),
    winDispute() {
      state.disputes[0].status = 'won';
      state.disputes[0].balance_transactions.push(movement(state.intent.amount));
    },
    billFee: (fee: number) => state.movements.push(movement(-fee, 0, 'stripe_fee')),
    payOut() {
      state.payout = {
        id: newId('po'),
        object: 'payout',
        amount: state.intent.amount,
        currency: 'usd',
        arrival_date: now(),
        status: 'paid',
      };
      announce('payout.paid', state.payout);
    },
    lastDelivery: () => announce('charge.updated', state.charge),
    mailedTo: state.mailedTo,
  };

  return { handlers, world, state, announce };
}
