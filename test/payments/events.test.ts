import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { checkPayment } from '@mileage/core/payments/api';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { createProcessorStandIn } from '../../dev/server/stand-ins/payments/processor';
import { testSeller } from '../support/payments';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const { readPayment } = server.payments;
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

/** The server's own processor, but its events wait here for the test to deliver them. */
const outbox = [];
const processor = createProcessorStandIn({
  ...server.services,
  db: () => server.db,
  deliverWebhook: async (_source, delivery) => void outbox.push(delivery),
});

const STEPS = {
  reportFee: (account) => processor.holdFeesBack(account, false),
  refund: (account, id) => processor.refund(account, id, { key: randomUUID(), amountCents: 333 }),
  failRefund: processor.failRefund,
  dispute: processor.openDispute,
  winDispute: (account, id) => processor.closeDispute(account, id, 'won'),
};

async function deliver(delivery) {
  await server.app.inject({ method: 'POST', url: '/webhooks/payments', ...delivery });
  await server.runJobs();
}

/** Plays a payment's life, and calls `between` after each step. */
async function play(seller, { sale, steps }, between) {
  const { account } = seller;
  const { id, processorId } = await seller.openTap(sale);
  await processor.holdFeesBack(account, true);
  const tries = ['declined', 'succeeded'].map(
    (outcome) => () => processor.pay(account, processorId, 'tap', outcome),
  );
  for (const step of [...tries, ...steps.map((name) => STEPS[name])]) {
    await step(account, processorId).catch((error) => expect(error.code).toBe('payment-refused'));
    await between();
  }
  return id;
}

async function booksOf(seller, paymentId) {
  const { status, feeCents, refundedCents, dispute } = await seller.find('payments', paymentId);
  const entries = await seller.list('transactions', { paymentId });
  const lines = entries.map((one) => `${one.descriptor} ${one.categoryKey} ${one.amountCents}`);
  return { status, feeCents, refundedCents, dispute, lines: lines.sort() };
}

const stories = fc.record({
  sale: fc.record({
    saleCents: fc.integer({ min: 700, max: 90_000 }),
    taxPercent: fc.constantFrom(0, 8.25),
    tipCents: fc.nat(3000),
  }),
  steps: fc.shuffledSubarray([...Object.keys(STEPS), 'refund'], { minLength: 3 }),
});

test('duplicated, shuffled and concurrent events give the same books, equal to the balance', async () => {
  const seller = await testSeller(server);
  await fc.assert(
    fc.asyncProperty(stories, fc.infiniteStream(fc.nat(60)), async (story, delays) => {
      const pause = () => setTimeout(delays.next().value);
      const reading = vi.spyOn(server.payments, 'readPayment').mockImplementation(readPayment);
      const orderly = await play(seller, story, async () => {
        for (const delivery of outbox.splice(0)) await deliver(delivery);
      });

      // An answer from the processor can be overtaken on its way, too.
      reading.mockImplementation((...args) => readPayment(...args).finally(pause));
      const inFlight = [];
      const chaotic = await play(seller, story, () => {
        const twice = outbox.splice(0).flatMap((delivery) => [delivery, delivery]);
        inFlight.push(...twice.map((delivery) => pause().then(() => deliver(delivery))));
      });
      await Promise.all(inFlight);

      expect(await booksOf(seller, chaotic)).toEqual(await booksOf(seller, orderly));
      const entries = await seller.list('transactions');
      expect(sumBy(entries, ({ amountCents }) => amountCents)).toBe(await seller.balance());
    }),
    { numRuns: 10 },
  );
}, 120_000);

test('an answer that was slow to come does not undo a newer one', async () => {
  const seller = await testSeller(server);
  const { id, processorId } = await seller.openTap();
  vi.spyOn(server.payments, 'readPayment').mockImplementationOnce(async (...args) => {
    const stale = await readPayment(...args);
    await processor.pay(seller.account, processorId, 'tap');
    await seller.call(checkPayment, { paymentId: id });
    return stale;
  });
  expect(await seller.call(checkPayment, { paymentId: id })).toEqual({ status: 'succeeded' });
});
