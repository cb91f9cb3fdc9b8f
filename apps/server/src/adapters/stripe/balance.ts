import { dayAt } from '@mileage/core/day';
import { cents } from '@mileage/core/money';
import type { AccountFee } from '@mileage/core/payments/entries';
import type Stripe from 'stripe';
import type { PaymentProcessor } from '../../features/payments/processor';
import {
  CURRENCY,
  expanded,
  fromSeconds,
  idOf,
  oldestFirst,
  on,
  PAGE,
  toSeconds,
} from './conventions';

/** Billed apart from any charge, as the surcharges for invoices and Tap to Pay can be. */
const FEE_TYPES: Stripe.BalanceTransaction.Type[] = ['stripe_fee', 'stripe_fx_fee', 'tax_fee'];

/** These only move the owner's money, but an instant payout has a fee, which returns if it fails. */
const PAYOUT_TYPES: Stripe.BalanceTransaction.Type[] = [
  'payout',
  'payout_cancel',
  'payout_failure',
  'advance',
  'advance_funding',
];

export function stripeBalance(stripe: Stripe) {
  /** The fee that Stripe took when the bank transfer began. No payment has booked it. */
  async function feeBeforeFailure(account: string, failure: Stripe.BalanceTransaction) {
    const source = expanded(failure.source);
    const failed = source?.object === 'refund' ? source.charge : source;
    if (!failed) return 0;
    const expand = ['balance_transaction'];
    const charge = await stripe.charges.retrieve(idOf(failed), { expand }, on(account));
    return expanded(charge.balance_transaction)?.fee ?? 0;
  }

  /** Leaves out the fees of charges, refunds and disputes, which `readPayment` reports. */
  async function accountFeeIn(account: string, moved: Stripe.BalanceTransaction) {
    if (FEE_TYPES.includes(moved.type)) return -moved.net;
    if (PAYOUT_TYPES.includes(moved.type)) return moved.fee;
    if (moved.type !== 'payment_failure_refund') return 0;
    return moved.fee + (await feeBeforeFailure(account, moved));
  }

  return {
    async readPayout(account, id) {
      const payout = await stripe.payouts.retrieve(id, {}, on(account));
      if (payout.currency !== CURRENCY || ['failed', 'canceled'].includes(payout.status))
        return null;
      // Stripe gives the day as its midnight in UTC.
      const date = dayAt(fromSeconds(payout.arrival_date), 'UTC');
      return { date, amountCents: cents(payout.amount) };
    },

    async feesSince(account, since) {
      const created = { gte: toSeconds(since) };
      const wanted = { ...PAGE, currency: CURRENCY, created, expand: ['data.source'] };
      const fees: AccountFee[] = [];
      for (const moved of await oldestFirst(stripe.balanceTransactions.list(wanted, on(account)))) {
        const fee = await accountFeeIn(account, moved);
        if (fee) fees.push({ id: moved.id, at: fromSeconds(moved.created), feeCents: cents(fee) });
      }
      return fees;
    },
  } satisfies Partial<PaymentProcessor>;
}
