import { Id } from '@mileage/core/id';
import { formatMoney } from '@mileage/core/money';
import type { Server } from '@mileage/server/create-server';
import { merchantOfBusiness } from '@mileage/server/features/payments/merchant';
import { z } from 'zod';
import { PROCESSOR_CONTROLS, type ProcessorControl } from '../processor-controls';
import { addDemoPayments } from './demo-payments';
import { controlRoutes } from './control-routes';
import type { BankStandIn } from './stand-ins/bank/bank';
import type { Account, HeldPayment } from './stand-ins/payments/account';
import { addHostedPages } from './stand-ins/payments/hosted-pages';
import type { ProcessorStandIn } from './stand-ins/payments/processor';

const Owner = z.object({ userId: z.uuid(), businessId: Id });
const Control = Owner.extend({
  control: z.enum(Object.keys(PROCESSOR_CONTROLS) as ProcessorControl[]),
});
const Tap = z.object({
  clientSecret: z.string(),
  outcome: z.enum(['succeeded', 'declined', 'processing']),
});

interface StandIns {
  payments: ProcessorStandIn;
  bank: BankStandIn;
}

/** Each control answers with what the dev panel should say. */
function controlsFor(account: Account, userId: string, { payments: processor, bank }: StandIns) {
  const done = () => 'Done. The app hears of it at its next sync.';
  const onLatest =
    (fits: (payment: HeldPayment) => boolean, act: (id: string) => Promise<unknown>) =>
    async () => {
      const payment = account.payments.findLast(fits);
      return payment ? act(payment.id).then(done) : 'No payment is in a state for that.';
    };
  const settling = (outcome: 'succeeded' | 'declined') =>
    onLatest(
      ({ status }) => status === 'processing',
      (id) => processor.settle(account.id, id, outcome),
    );
  const judging = (verdict: 'won' | 'lost') =>
    onLatest(
      ({ disputes }) => disputes[0]?.status === 'open',
      (id) => processor.closeDispute(account.id, id, verdict),
    );

  return {
    approve: () => processor.finishOnboarding(account.id, 'active').then(done),
    settle: settling('succeeded'),
    fail: settling('declined'),
    holdFees: () => processor.holdFeesBack(account.id, true).then(done),
    reportFees: () => processor.holdFeesBack(account.id, false).then(done),
    failRefund: onLatest(
      ({ refunds }) => refunds.at(-1)?.movements.length === 1,
      (id) => processor.failRefund(account.id, id),
    ),
    dispute: onLatest(
      ({ status, disputes }) => status === 'succeeded' && disputes.length === 0,
      (id) => processor.openDispute(account.id, id),
    ),
    winDispute: judging('won'),
    loseDispute: judging('lost'),
    async payOut() {
      const amountCents = await processor.payOut(account.id);
      if (amountCents === 0) return 'The balance is empty.';
      await bank.post(userId, { amountCents, descriptor: 'STRIPE TRANSFER ST-K7Q2M9X4' });
      return `${formatMoney(amountCents, 'en')} was paid out. A linked bank shows it.`;
    },
  } satisfies Record<ProcessorControl, () => Promise<string>>;
}

/** How the dev panel and the phone's stand-in card reader reach the stand-in processor. */
export function addPaymentRoutes(server: Server, standIns: StandIns) {
  const { payments: processor } = standIns;
  const post = controlRoutes(server);
  addHostedPages(server, processor);

  post('/dev/payments', Control, async ({ userId, businessId, control }) => {
    const merchant = await merchantOfBusiness(server.services, userId, businessId);
    if (!merchant) return { message: 'Set up payments for this business first.' };
    const account = await processor.account(merchant.account);
    return { message: await controlsFor(account, userId, standIns)[control]() };
  });

  post('/dev/payments/tap', Tap, async ({ clientSecret, outcome }) => {
    const [account = '', id = ''] = clientSecret.split('/');
    return { status: await processor.pay(account, id, 'tap', outcome) };
  });

  post('/dev/payments/demo', Owner, (owner) => addDemoPayments(server.services, owner));
}
