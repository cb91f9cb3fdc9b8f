import { Refusal } from '@mileage/core/api/refusal';
import Stripe from 'stripe';
import type { PaymentProcessor } from '../../features/payments/processor';
import { CURRENCY, idOf, on } from './conventions';
import { readPayment } from './read-payment';

const isPastCanceling = (error: unknown) =>
  error instanceof Stripe.errors.StripeError && error.code === 'payment_intent_unexpected_state';

export const stripePayments = (stripe: Stripe) =>
  ({
    async createLocation(account, { key, name, street, city, region, postalCode }) {
      const address = {
        line1: street,
        city,
        state: region,
        postal_code: postalCode,
        country: 'US',
      };
      const location = { display_name: name, address };
      return (await stripe.terminal.locations.create(location, on(account, key))).id;
    },

    readerToken: async (account) =>
      (await stripe.terminal.connectionTokens.create({}, on(account))).secret,

    async createTap(account, { key, description, grossCents, taxCents, tipCents }) {
      const { id, client_secret: clientSecret } = await stripe.paymentIntents.create(
        {
          amount: grossCents,
          currency: CURRENCY,
          allowed_payment_method_types: ['card_present'],
          description,
          metadata: { taxCents, tipCents },
        },
        on(account, key),
      );
      if (!clientSecret) throw new Error('Stripe gave no client secret');
      return { id, clientSecret };
    },

    async cancelPayment(account, id) {
      try {
        await stripe.paymentIntents.cancel(id, { cancellation_reason: 'abandoned' }, on(account));
      } catch (error) {
        if (!isPastCanceling(error)) throw error;
      }
    },

    readPayment: (account, id) => readPayment(stripe, account, id),

    async sendReceipt(account, id, email) {
      const intent = await stripe.paymentIntents.retrieve(id, {}, on(account));
      if (intent.status !== 'succeeded' || !intent.latest_charge) {
        throw new Refusal('payment-refused');
      }
      await stripe.charges.update(
        idOf(intent.latest_charge),
        { receipt_email: email },
        on(account),
      );
    },

    async refund(account, id, { key, amountCents }) {
      await stripe.refunds.create({ payment_intent: id, amount: amountCents }, on(account, key));
    },
  }) satisfies Partial<PaymentProcessor>;
