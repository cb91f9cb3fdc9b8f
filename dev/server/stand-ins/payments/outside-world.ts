import { dayAt } from '@mileage/core/day';
import { type Cents, cents, negate, percentOf, ZERO } from '@mileage/core/money';
import { type Movement, refundedOf } from '@mileage/core/payments/state';
import type { Clock } from '@mileage/server/clock';
import {
  type Account,
  type Accounts,
  type Announce,
  type HeldPayment,
  type Method,
  newId,
  refuseUnless,
  withId,
} from './account';

const FEES: Record<Method, (amount: Cents) => number> = {
  tap: (amount) => percentOf(amount, 2.7) + 15,
  card: (amount) => percentOf(amount, 2.9) + 30,
  transfer: (amount) => Math.min(percentOf(amount, 0.8), 500),
};
const DISPUTE_FEE = cents(1500);

interface Scene {
  account: Account;
  payment: HeldPayment;
  announce: Announce;
}

/** What happens at the processor without our server asking. */
export function outsideWorld({ change }: Accounts, clock: Clock) {
  const onPayment = (accountId: string, id: string, act: (scene: Scene) => void) =>
    change(accountId, (account, announce) => {
      const payment = withId(account.payments, id);
      act({ account, payment, announce });
      announce('payment', id);
      return payment.status;
    });

  function move(account: Account, amountCents: Cents, feeCents = ZERO): Movement {
    account.balanceCents += amountCents - feeCents;
    return { id: newId('move'), at: clock.now(), amountCents, feeCents };
  }

  function moveBack(account: Account, movements: Movement[] = []) {
    const [taken, returned] = movements;
    refuseUnless(taken && !returned);
    movements.push(move(account, negate(taken.amountCents)));
  }

  function chargeFee({ account, payment, announce }: Scene) {
    if (payment.status !== 'succeeded' || payment.feeCents !== null || account.holdsFeesBack)
      return;
    payment.feeCents = cents(FEES[payment.method](payment.amountCents));
    move(account, ZERO, payment.feeCents);
    announce('payment', payment.id);
  }

  function conclude(scene: Scene, status: HeldPayment['status']) {
    const { account, payment, announce } = scene;
    payment.status = status;
    if (status !== 'succeeded') return;
    payment.paidAt = move(account, payment.amountCents).at;
    chargeFee(scene);
    for (const invoice of account.invoices.filter((one) => one.payment === payment.id)) {
      invoice.status = 'paid';
      announce('invoice', invoice.id);
    }
  }

  return {
    finishOnboarding: (accountId: string, status: Account['status']) =>
      change(accountId, (account) => {
        account.status = status;
        if (account.link) account.link.secret = null;
      }),

    /** The customer tries to pay. A payment that is under way or over takes no second try. */
    pay: (
      account: string,
      id: string,
      method: Method,
      outcome: HeldPayment['status'] = 'succeeded',
    ) =>
      onPayment(account, id, (scene) => {
        if (scene.payment.status !== 'awaiting' && scene.payment.status !== 'declined') return;
        scene.payment.method = method;
        conclude(scene, outcome);
      }),

    /** Ends a payment that was left `processing`. */
    settle: (account: string, id: string, outcome: 'succeeded' | 'declined') =>
      onPayment(account, id, (scene) => {
        if (scene.payment.status === 'processing') conclude(scene, outcome);
      }),

    failRefund: (accountId: string, id: string) =>
      onPayment(accountId, id, ({ account, payment }) =>
        moveBack(account, payment.refunds.at(-1)?.movements),
      ),

    openDispute: (accountId: string, id: string) =>
      onPayment(accountId, id, ({ account, payment }) => {
        refuseUnless(payment.status === 'succeeded' && payment.disputes.length === 0);
        const taken = move(account, cents(refundedOf(payment) - payment.amountCents), DISPUTE_FEE);
        payment.disputes.push({ status: 'open', movements: [taken] });
      }),

    closeDispute: (accountId: string, id: string, status: 'won' | 'lost') =>
      onPayment(accountId, id, ({ account, payment: { disputes } }) => {
        const [dispute] = disputes;
        refuseUnless(dispute?.status === 'open');
        dispute.status = status;
        if (status === 'won') moveBack(account, dispute.movements);
      }),

    /** Turning it off reports the fees that were held back. */
    holdFeesBack: (accountId: string, isHolding: boolean) =>
      change(accountId, (account, announce) => {
        account.holdsFeesBack = isHolding;
        for (const payment of account.payments) chargeFee({ account, payment, announce });
      }),

    billFee: (accountId: string, feeCents: Cents) =>
      change(accountId, (account) => {
        const { id, at } = move(account, ZERO, feeCents);
        account.fees.push({ id, at, feeCents });
      }),

    /** Empties the balance, and gives what goes to the owner's bank. It can be negative. */
    payOut: (accountId: string) =>
      change(accountId, (account, announce) => {
        const { id, at, amountCents: moved } = move(account, cents(-account.balanceCents));
        account.payouts[id] = { date: dayAt(at, 'UTC'), amountCents: negate(moved) };
        if (moved !== 0) announce('payout', id);
        return negate(moved);
      }),
  };
}
