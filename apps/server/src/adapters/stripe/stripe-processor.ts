import { Refusal } from '@mileage/core/api/refusal';
import { mapValues } from 'es-toolkit';
import Stripe from 'stripe';
import type { PaymentProcessor } from '../../features/payments/processor';
import type { Log } from '../../log';
import { VENDOR_TIMEOUT_MS } from '../../vendor';
import { stripeAccounts } from './accounts';
import { stripeBalance } from './balance';
import { stripeEvents } from './events';
import { stripeInvoices } from './invoices';
import { stripePayments } from './payments';

/** A wrong key is the operator's to mend, and the other two pass. */
const NOT_ABOUT_THE_REQUEST = [401, 409, 429];

interface StripeSettings {
  secretKey: string;
  webhookSecret: string;
  log: Log;
}

export function createStripeProcessor({ secretKey, webhookSecret, log }: StripeSettings) {
  const stripe = new Stripe(secretKey, {
    httpClient: Stripe.createFetchHttpClient(),
    timeout: VENDOR_TIMEOUT_MS,
    telemetry: false,
  });

  /** Stripe's own message can quote a customer's details, so only its codes are logged. */
  function refuse(error: unknown): never {
    if (!(error instanceof Stripe.errors.StripeError)) throw error;
    const { statusCode: status = 503, code, param, requestId } = error;
    log.warn({ status, code, param, requestId }, 'Stripe refused a call');
    const isFinal = status < 500 && !NOT_ABOUT_THE_REQUEST.includes(status);
    throw new Refusal(isFinal ? 'payment-refused' : 'vendor-down');
  }

  const processor: PaymentProcessor = {
    ...stripeAccounts(stripe),
    ...stripePayments(stripe),
    ...stripeInvoices(stripe),
    ...stripeBalance(stripe),
    ...stripeEvents(stripe, webhookSecret, secretKey.includes('_live_')),
  };
  const refusing =
    (call: (...args: never[]) => Promise<unknown>) =>
    (...args: never[]) =>
      call(...args).catch(refuse);
  return mapValues(processor, refusing) as PaymentProcessor;
}
