import Stripe from 'stripe';
import type { PaymentProcessor, ProcessorEvent } from '../../features/payments/processor';
import { ForgedWebhook } from '../../features/webhooks/delivery';
import { idOf, oldestFirst, on, PAGE, toSeconds } from './conventions';

/** What the sweep asks for, and docs/settings.md subscribes to. Stripe lists 20 at most. */
const EVENT_TYPES = [
  'payment_intent.processing',
  'payment_intent.payment_failed',
  'payment_intent.canceled',
  'payment_intent.succeeded',
  'charge.updated',
  'refund.created',
  'refund.updated',
  'refund.failed',
  'charge.dispute.created',
  'charge.dispute.closed',
  'charge.dispute.funds_withdrawn',
  'charge.dispute.funds_reinstated',
  'invoice_payment.paid',
  'invoice.sent',
  'invoice.paid',
  'invoice.voided',
  'payout.created',
  'payout.paid',
  'payout.failed',
  'payout.canceled',
] satisfies Stripe.Event['type'][];

type WatchedEvent = Extract<Stripe.Event, { type: (typeof EVENT_TYPES)[number] }>;

const isWatched = (event: Stripe.Event): event is WatchedEvent =>
  EVENT_TYPES.some((type) => type === event.type);

function eventOf(event: Stripe.Event, account: string | undefined): ProcessorEvent | null {
  if (!account || !isWatched(event)) return null;
  const { object } = event.data;
  if (object.object === 'invoice' || object.object === 'payout') {
    return { account, about: object.object, id: object.id };
  }
  if (object.object === 'payment_intent') return { account, about: 'payment', id: object.id };
  const intent = (object.object === 'invoice_payment' ? object.payment : object).payment_intent;
  return intent ? { account, about: 'payment', id: idOf(intent) } : null;
}

export const stripeEvents = (stripe: Stripe, webhookSecret: string, isLive: boolean) =>
  ({
    async verifyWebhook({ body, headers }) {
      const sent = await stripe.webhooks
        .constructEventAsync(body, String(headers['stripe-signature']), webhookSecret)
        .catch((error: unknown) => {
          const isForged = error instanceof Stripe.errors.StripeSignatureVerificationError;
          throw isForged ? new ForgedWebhook() : error;
        });
      // A live endpoint also hears of what owners try out in test mode.
      const event = sent.livemode === isLive ? eventOf(sent, sent.account) : null;
      return event && { id: sent.id, event };
    },

    async eventsSince(account, since) {
      const wanted = { ...PAGE, types: EVENT_TYPES, created: { gte: toSeconds(since) } };
      const events = await oldestFirst(stripe.events.list(wanted, on(account)));
      return events.flatMap((event) => eventOf(event, account) ?? []);
    },
  }) satisfies Partial<PaymentProcessor>;
