import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@mileage/core/day';
import { invoiceTotals } from '@mileage/core/invoices/totals';
import { progressOf } from '@mileage/core/payments/state';
import { createStripeProcessor } from '@mileage/server/adapters/stripe/stripe-processor';
import { ForgedWebhook } from '@mileage/server/features/webhooks/delivery';
import { http, HttpResponse } from 'msw';
import { pino } from 'pino';
import { describe, expect, test } from 'vitest';
import { createProcessorStandIn } from '../../dev/server/stand-ins/payments/processor';
import { mockNetwork } from './network';
import { movement, STRIPE, STRIPE_API, stripeApi } from './stripe-api';
import { bareSurroundings } from './surroundings';

const network = mockNetwork();
const { deliveries, ...surroundings } = await bareSurroundings();
const newOwner = () => ({ key: randomUUID(), name: 'Oak & Awl', email: 'owner@example.test' });

async function standIn() {
  const mailedTo = [];
  const mailer = { send: async ({ to }) => void mailedTo.push(to) };
  const port = createProcessorStandIn({ ...surroundings, mailer, publicUrl: 'https://dev.test' });
  const account = await port.createAccount(newOwner());
  await port.holdFeesBack(account, true);
  const world = {
    approve: () => port.finishOnboarding(account, 'active'),
    pay: (id, outcome) => port.pay(account, id, 'tap', outcome),
    settle: (id, outcome) => port.settle(account, id, outcome),
    reportFee: () => port.holdFeesBack(account, false),
    failRefund: (id) => port.failRefund(account, id),
    dispute: (id) => port.openDispute(account, id),
    winDispute: (id) => port.closeDispute(account, id, 'won'),
    billFee: (fee) => port.billFee(account, fee),
    payOut: () => port.payOut(account),
    lastDelivery: () => deliveries.at(-1),
    mailedTo,
  };
  return { port, account, world };
}

async function stripe() {
  const api = stripeApi();
  network.use(...api.handlers);
  const port = createStripeProcessor({ ...STRIPE, log: pino({ level: 'silent' }) });
  return { ...api, port, account: await port.createAccount(newOwner()) };
}

const PARTS = { taxCents: 413, tipCents: 500 };
const TAP = { key: 'tap', description: 'Shelves', grossCents: 5913, ...PARTS };
const INVOICE = {
  key: 'invoice',
  invoiceId: randomUUID(),
  number: 'INV-0001',
  customer: { name: 'Ada', email: 'ada@example.test' },
  lines: invoiceTotals({
    lines: [1, 2, 3].map(() => ({ description: 'Trim', quantity: 2.5, unitCents: 400 })),
    taxPercent: 8.25,
  }).lines,
  taxPercent: 8.25,
  dueAt: Date.now() + DAY_MS,
  message: null,
};

describe.each([
  ['the stand-in', standIn],
  ['Stripe', stripe],
])('%s', (_name, start) => {
  test('an account is incomplete until it is approved, and then serves a reader', async () => {
    const { port, account, world } = await start();
    const urls = { returnUrl: 'https://app.test/back', refreshUrl: 'https://app.test/again' };
    expect(await port.onboardingLink(account, urls)).not.toBe(
      await port.onboardingLink(account, urls),
    );
    expect(await port.accountStatus(account)).toBe('incomplete');
    await world.approve();
    expect(await port.accountStatus(account)).toBe('active');

    const place = {
      key: 'place',
      name: 'Shop',
      street: '1 Main St',
      city: 'Austin',
      region: 'TX',
      postalCode: '78701',
    };
    expect(await port.createLocation(account, place)).toBe(
      await port.createLocation(account, place),
    );
    expect(await port.readerToken(account)).toMatch(/\w+/);
  });

  test('a tap is made once, outlives a decline, and gets its fee later', async () => {
    const { port, account, world } = await start();
    const tap = await port.createTap(account, TAP);
    const read = () => port.readPayment(account, tap.id);
    expect(await port.createTap(account, TAP)).toEqual(tap);
    expect(await read()).toMatchObject({
      status: 'awaiting',
      amountCents: 5913,
      invoice: null,
      tap: PARTS,
    });
    await world.pay(tap.id, 'declined');
    expect(await read()).toMatchObject({ status: 'declined', paidAt: null });
    await expect(port.sendReceipt(account, tap.id, 'a@example.test')).rejects.toThrow(
      'payment-refused',
    );

    await world.pay(tap.id, 'succeeded');
    await port.cancelPayment(account, tap.id);
    expect(await read()).toMatchObject({ status: 'succeeded', feeCents: null });
    expect(Math.abs((await read()).paidAt - Date.now())).toBeLessThan(DAY_MS);
    await world.reportFee();
    expect(await read()).toMatchObject({ feeCents: 175 });
    await port.sendReceipt(account, tap.id, 'b@example.test');
    expect(world.mailedTo).toEqual(['b@example.test']);
  });

  test('an unpaid tap can be canceled, also twice', async () => {
    const { port, account } = await start();
    const { id } = await port.createTap(account, TAP);
    await port.cancelPayment(account, id);
    await port.cancelPayment(account, id);
    expect(await port.readPayment(account, id)).toMatchObject({ status: 'canceled' });
  });

  test('refunds and disputes are movements of the balance, oldest first', async () => {
    const { port, account, world } = await start();
    const { id } = await port.createTap(account, TAP);
    const refund = (key, amountCents) => port.refund(account, id, { key, amountCents });
    await world.pay(id, 'succeeded');
    await world.dispute(id);
    expect((await port.readPayment(account, id)).disputes).toMatchObject([{ status: 'open' }]);
    await world.winDispute(id);
    await refund('first', 1000);
    await refund('first', 1000);
    await expect(refund('too much', 5000)).rejects.toThrow('payment-refused');
    await refund('second', 200);
    await world.failRefund(id);

    const moved = (...amounts) => amounts.map((amountCents) => ({ amountCents }));
    expect(await port.readPayment(account, id)).toMatchObject({
      refunds: [{ movements: moved(-1000) }, { movements: moved(-200, 200) }],
      disputes: [
        { status: 'won', movements: [{ amountCents: -5913, feeCents: 1500 }, ...moved(5913)] },
      ],
    });
  });

  test('an invoice keeps our total, is mailed once for each key, and is paid by transfer', async () => {
    const { port, account, world } = await start();
    const id = await port.draftInvoice(account, INVOICE);
    expect(await port.draftInvoice(account, INVOICE)).toBe(id);
    expect(await port.latestInvoices(account)).toEqual([
      { invoiceId: INVOICE.invoiceId, processorId: id, number: 'INV-0001' },
    ]);
    expect(await port.readInvoice(account, id)).toMatchObject({ status: 'draft', url: null });
    for (const key of ['invoice', 'invoice', 'reminder'])
      await port.sendInvoice(account, id, { key });
    expect(world.mailedTo).toEqual(['ada@example.test', 'ada@example.test']);

    const { payments, ...sent } = await port.readInvoice(account, id);
    expect(sent).toEqual({
      invoiceId: INVOICE.invoiceId,
      status: 'sent',
      url: expect.stringMatching(/^https:/),
    });
    await world.pay(payments[0], 'processing');
    expect(await port.readPayment(account, payments[0])).toMatchObject({
      status: 'processing',
      amountCents: 3248,
      tap: null,
      invoice: { invoiceId: INVOICE.invoiceId, processorId: id, totalCents: 3248, taxCents: 248 },
    });
    await world.settle(payments[0], 'succeeded');
    await port.closeInvoice(account, id, 'void');
    expect(await port.readInvoice(account, id)).toMatchObject({ status: 'paid' });
    expect(await port.readPayment(account, payments[0])).toMatchObject({ status: 'succeeded' });
  });

  const TRIM = { description: 'Trim (3 × $2.00)', quantity: 1, unitCents: 500 };
  const LABOR = { description: 'Labor', quantity: 2.25, unitCents: 123_401 };
  test.each([
    { taxPercent: 8.875, lines: [{ untaxed: LABOR }, TRIM, { ...TRIM, quantity: 2 }] },
    { taxPercent: 0, lines: [LABOR] },
  ])('a sent invoice is announced, and reads back whole at $taxPercent%', async (terms) => {
    const { port, account } = await start();
    const { key, invoiceId, ...written } = {
      ...INVOICE,
      ...terms,
      lines: invoiceTotals(terms).lines,
      dueAt: Date.UTC(2099, 0),
      message: 'Thank you',
    };
    const id = await port.draftInvoice(account, { key, invoiceId, ...written });
    expect(await port.readIssuedInvoice(account, id)).toBeNull();
    await port.sendInvoice(account, id, { key });
    expect(await port.eventsSince(account, 0)).toEqual([{ account, about: 'invoice', id }]);
    expect(await port.readIssuedInvoice(account, id)).toEqual({
      ...written,
      issuedAt: expect.any(Number),
    });
  });

  test.each(['void', 'paid'])('an unpaid invoice can be closed as %s', async (status) => {
    const { port, account } = await start();
    const id = await port.draftInvoice(account, INVOICE);
    await port.sendInvoice(account, id, { key: 'mail' });
    await port.closeInvoice(account, id, status);
    expect(await port.readInvoice(account, id)).toMatchObject({ status });
  });

  test('a payout is announced, and gives its amount and its day at the bank', async () => {
    const { port, account, world } = await start();
    await world.pay((await port.createTap(account, TAP)).id, 'succeeded');
    await world.payOut();
    const { about, id } = (await port.eventsSince(account, 0)).at(-1);
    expect(about).toBe('payout');
    expect(await port.readPayout(account, id)).toEqual({
      amountCents: 5913,
      date: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
    });
  });

  test('an event names its payment, by webhook or by sweep, and an altered one is refused', async () => {
    const { port, account, world } = await start();
    const { id } = await port.createTap(account, TAP);
    await world.pay(id, 'succeeded');
    await world.billFee(40);
    const delivery = world.lastDelivery();
    const event = { account, about: 'payment', id };
    expect(await port.verifyWebhook(delivery)).toEqual({ id: expect.any(String), event });
    const altered = { ...delivery, body: Buffer.from(`${delivery.body} `) };
    await expect(port.verifyWebhook(altered)).rejects.toThrow(ForgedWebhook);
    await expect(port.verifyWebhook({ ...delivery, headers: {} })).rejects.toThrow(ForgedWebhook);

    expect(await port.eventsSince(account, 0)).toContainEqual(event);
    expect(await port.feesSince(account, 0)).toMatchObject([{ feeCents: 40 }]);
  });
});

describe('Stripe alone', () => {
  test('charges are direct, with no fee of ours', async () => {
    const { port, account, world, state } = await stripe();
    world.approve();
    await port.createTap(account, TAP);
    await port.draftInvoice(account, INVOICE);
    const sent = (path) => state.requests.find((request) => request.path === path).params;

    expect(sent('/v2/core/accounts')).toMatchObject({
      dashboard: 'full',
      defaults: { responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' } },
    });
    expect(sent('/v1/payment_intents')).toEqual({
      amount: '5913',
      currency: 'usd',
      allowed_payment_method_types: ['card_present'],
      description: 'Shelves',
      metadata: { taxCents: '413', tipCents: '500' },
    });
    expect(sent('/v1/invoices').payment_settings.payment_method_types).toEqual([
      'card',
      'us_bank_account',
    ]);
    expect(JSON.stringify(state.requests)).not.toContain('application_fee');
    const onPlatform = state.requests.filter((request) => request.account !== account);
    expect(onPlatform.every(({ path }) => path.startsWith('/v2/core/'))).toBe(true);
  });

  test('an untaxed line is not reported as taxable', async () => {
    const { port, account, state } = await stripe();
    const lines = [{ ...INVOICE.lines[0], isTaxed: false, taxCents: 0 }];
    await port.draftInvoice(account, { ...INVOICE, lines });
    expect(state.requests.at(-1).params.lines).toEqual([
      { description: 'Trim (2.5 × $4.00)', amount: '1000' },
    ]);
  });

  test('other events and modes are passed over', async () => {
    const { port, account, state, announce } = await stripe();
    await port.createTap(account, TAP);
    expect(
      await port.verifyWebhook(announce('customer.created', { object: 'customer' })),
    ).toBeNull();
    expect(
      await port.verifyWebhook(announce('payment_intent.succeeded', state.intent, true)),
    ).toBeNull();
  });

  test('a payment in another currency counts for the dollars that it settles as', async () => {
    const { port, account, state, world } = await stripe();
    const { id } = await port.createTap(account, TAP);
    state.intent.currency = 'eur';
    world.pay(id, 'succeeded');
    expect(await port.readPayment(account, id)).toBeNull();
    state.charge.balance_transaction = movement(6400, 310);
    expect(await port.readPayment(account, id)).toMatchObject({ amountCents: 6400, feeCents: 310 });
  });

  test('a transfer that arrives after its invoice was closed still counts', async () => {
    const { port, account, state, world } = await stripe();
    await port.sendInvoice(account, await port.draftInvoice(account, INVOICE), { key: 'mail' });
    world.pay(state.intent.id, 'succeeded');
    state.invoice.status = 'void';
    expect(await port.readPayment(account, state.intent.id)).toMatchObject({
      status: 'succeeded',
      invoice: { taxCents: 248 },
    });
  });

  test('a refund that waits for funds shows as refunded, and moves nothing', async () => {
    const { port, account, state, world } = await stripe();
    const { id } = await port.createTap(account, TAP);
    world.pay(id, 'succeeded');
    const unfunded = { currency: 'usd', balance_transaction: null };
    state.refunds.push(
      { ...unfunded, amount: 2000, status: 'pending' },
      { ...unfunded, amount: 700, status: 'canceled' },
    );
    const payment = await port.readPayment(account, id);
    expect(progressOf(payment).refundedCents).toBe(2000);
    expect(payment.refunds.flatMap(({ movements }) => movements)).toEqual([]);
  });

  test('a payout that fails after it was paid is no payout', async () => {
    const { port, account, state, world } = await stripe();
    world.payOut();
    state.payout.status = 'failed';
    expect(await port.readPayout(account, state.payout.id)).toBeNull();
  });

  test('the fees of an instant payout and a failed transfer are found, and no payment’s own', async () => {
    const { port, account, state } = await stripe();
    const begun = movement(20_000, 160, 'payment');
    state.charge = { id: 'py_1', object: 'charge', balance_transaction: begun };
    state.movements.push(
      movement(5913, 175, 'charge'),
      movement(-5913, 1500, 'adjustment'),
      movement(-4000, 60, 'payout'),
      begun,
      { ...movement(-20_000, 400 - 160, 'payment_failure_refund'), source: state.charge },
    );
    expect(await port.feesSince(account, 0)).toMatchObject([{ feeCents: 60 }, { feeCents: 400 }]);
  });

  test.each([401, 429, 500])('an answer of %i is worth another try', async (status) => {
    const { port, account } = await stripe();
    const init = { status, headers: { 'stripe-should-retry': 'false' } };
    network.use(
      http.all(`${STRIPE_API}/*`, () => HttpResponse.json({ error: { type: 'api_error' } }, init)),
    );
    await expect(port.createTap(account, TAP)).rejects.toThrow('vendor-down');
  });
});
