import { cents, sumCents, ZERO } from '@mileage/core/money';
import type { Movement, PaymentState } from '@mileage/core/payments/state';
import { UnsignedCents } from '@mileage/core/records/fields';
import type { DisputeStatus } from '@mileage/core/records/payment';
import { sortBy } from 'es-toolkit';
import type Stripe from 'stripe';
import { z } from 'zod';
import type { ProcessorPayment } from '../../features/payments/processor';
import {
  CURRENCY,
  expanded,
  fromSeconds,
  oldestFirst,
  on,
  ownInvoiceId,
  PAGE,
} from './conventions';

const CentsAsText = z.string().transform(Number).pipe(UnsignedCents);
const TapMetadata = z.object({ taxCents: CentsAsText, tipCents: CentsAsText });

const movementOf = ({ id, created, amount, fee }: Stripe.BalanceTransaction): Movement => ({
  id,
  at: fromSeconds(created),
  amountCents: cents(amount),
  feeCents: cents(fee),
});

const isWaiting = ({ status, balance_transaction: moved }: Stripe.Refund) =>
  !moved && status !== 'failed' && status !== 'canceled';

const refundOf = (refund: Stripe.Refund) => ({
  waitingCents: isWaiting(refund) && refund.currency === CURRENCY ? cents(refund.amount) : ZERO,
  movements: [refund.balance_transaction, refund.failure_balance_transaction]
    .flatMap((transaction) => expanded(transaction) ?? [])
    .map(movementOf),
});

function disputeStatus({ status, balance_transactions: moved }: Stripe.Dispute): DisputeStatus {
  if (status === 'won' || status === 'warning_closed') return 'won';
  // A dispute is prevented either by blocking it or by paying the customer back.
  if (status === 'prevented') return moved.some(({ amount }) => amount < 0) ? 'lost' : 'won';
  return status === 'lost' ? 'lost' : 'open';
}

const disputeOf = (dispute: Stripe.Dispute) => ({
  status: disputeStatus(dispute),
  movements: sortBy(dispute.balance_transactions, ['created', 'amount']).map(movementOf),
});

function unpaidStatus(intent: Stripe.PaymentIntent): PaymentState['status'] {
  if (intent.status === 'canceled') return 'canceled';
  if (intent.status === 'processing' || intent.status === 'succeeded') return 'processing';
  return intent.last_payment_error ? 'declined' : 'awaiting';
}

function invoiceOf(link: Stripe.InvoicePayment | undefined): ProcessorPayment['invoice'] {
  const invoice = expanded(link?.invoice);
  if (!invoice || invoice.deleted) return null;
  return {
    invoiceId: ownInvoiceId(invoice),
    processorId: invoice.id,
    totalCents: cents(invoice.total),
    taxCents: sumCents(invoice.total_taxes?.map(({ amount }) => cents(amount)) ?? []),
  };
}

async function readReversals(stripe: Stripe, account: string, id: string) {
  const ofIntent = { ...PAGE, payment_intent: id };
  const expand = ['data.balance_transaction', 'data.failure_balance_transaction'];
  const [refunds, disputes] = await Promise.all([
    oldestFirst(stripe.refunds.list({ ...ofIntent, expand }, on(account))),
    oldestFirst(stripe.disputes.list(ofIntent, on(account))),
  ]);
  return { refunds: refunds.map(refundOf), disputes: disputes.map(disputeOf) };
}

export async function readPayment(
  stripe: Stripe,
  account: string,
  id: string,
): Promise<ProcessorPayment | null> {
  const [intent, links] = await Promise.all([
    stripe.paymentIntents.retrieve(
      id,
      { expand: ['latest_charge.balance_transaction'] },
      on(account),
    ),
    stripe.invoicePayments.list(
      { payment: { type: 'payment_intent', payment_intent: id }, expand: ['data.invoice'] },
      on(account),
    ),
  ]);
  const [link] = links.data;
  const invoice = invoiceOf(link);
  const tap = TapMetadata.safeParse(intent.metadata).data ?? null;
  const charge = expanded(intent.latest_charge);
  const settlement = expanded(charge?.balance_transaction);
  // A payment in another currency is worth the dollars that it settles as.
  const converted = intent.currency === CURRENCY ? null : settlement;
  if ((converted ?? intent).currency !== CURRENCY) return null;
  // A bank transfer's charge is dated days before its money comes. Its invoice has the true time,
  // unless it was closed meanwhile.
  const paidSeconds =
    link && link.status !== 'canceled' ? link.status_transitions.paid_at : charge?.created;

  if (intent.status !== 'succeeded' || !paidSeconds) {
    const nothingYet = { paidAt: null, feeCents: null, refunds: [], disputes: [] };
    return {
      status: unpaidStatus(intent),
      amountCents: cents(intent.amount),
      invoice,
      tap,
      ...nothingYet,
    };
  }
  return {
    status: 'succeeded',
    amountCents: cents(converted?.amount ?? intent.amount_received),
    invoice,
    tap,
    paidAt: fromSeconds(paidSeconds),
    feeCents: settlement && cents(settlement.fee),
    ...(await readReversals(stripe, account, id)),
  };
}
