import { z } from 'zod';
import { defineRoute } from '../api/route';
import { Id } from '../id';
import { CustomerEmail } from '../records/invoice';
import { Payment } from '../records/payment';
import { canCharge, ChargeableCents, Sale, saleTotals } from './amounts';

/** How far a business is with the processor. Only an `active` one can be paid. */
export const AccountStatus = z.enum(['none', 'incomplete', 'in-review', 'active', 'rejected']);
export type AccountStatus = z.infer<typeof AccountStatus>;

const OfBusiness = z.object({ businessId: Id });
const OfPayment = z.object({ paymentId: Id });
const Outcome = Payment.pick({ status: true });

export const getPaymentAccount = defineRoute({
  method: 'GET',
  path: '/v1/payments/account',
  input: OfBusiness,
  output: z.object({ status: AccountStatus }),
});

/** The address works once. */
export const startOnboarding = defineRoute({
  method: 'POST',
  path: '/v1/payments/onboarding',
  input: OfBusiness,
  output: z.object({ url: z.url() }),
});

export const createReaderToken = defineRoute({
  method: 'POST',
  path: '/v1/payments/reader-token',
  input: OfBusiness,
  output: z.object({ token: z.string() }),
});

/** The same `requestId` gives the same payment, which can succeed only once. */
export const startTap = defineRoute({
  method: 'POST',
  path: '/v1/payments/tap',
  input: OfBusiness.extend({
    requestId: Id,
    sale: Sale.refine((sale) => canCharge(saleTotals(sale).grossCents), {
      when: ({ issues }) => issues.length === 0,
    }),
  }),
  output: z.object({ paymentId: Id, clientSecret: z.string(), locationId: z.string() }),
});

/** Asks the processor now, without waiting for its events. */
export const checkPayment = defineRoute({
  method: 'POST',
  path: '/v1/payments/check',
  input: OfPayment,
  output: Outcome,
});

/** A tap that went through meanwhile stays paid, and the answer says so. */
export const cancelTap = defineRoute({
  method: 'POST',
  path: '/v1/payments/cancel',
  input: OfPayment,
  output: Outcome,
});

export const sendReceipt = defineRoute({
  method: 'POST',
  path: '/v1/payments/receipt',
  input: OfPayment.extend({ email: CustomerEmail }),
  output: z.object({}),
});

/** Repeating a request refunds nothing more. */
export const refundPayment = defineRoute({
  method: 'POST',
  path: '/v1/payments/refund',
  input: OfPayment.extend({ requestId: Id, amountCents: ChargeableCents.check(z.positive()) }),
  output: Outcome,
});
