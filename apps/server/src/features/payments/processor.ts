import type { Instant } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import type { Closing } from '@mileage/core/invoices/api';
import type { InvoiceTotals } from '@mileage/core/invoices/totals';
import type { Cents } from '@mileage/core/money';
import type { Charged } from '@mileage/core/payments/amounts';
import type { AccountStatus } from '@mileage/core/payments/api';
import type { AccountFee } from '@mileage/core/payments/entries';
import type { PaymentState } from '@mileage/core/payments/state';
import type { Payout } from '@mileage/core/records/payout';
import { z } from 'zod';
import type { VerifyWebhook } from '../webhooks/delivery';

/** Says only what to read again, so the order and number of events don't matter. */
export const ProcessorEvent = z.object({
  account: z.string(),
  about: z.enum(['payment', 'invoice', 'payout']),
  id: z.string(),
});
export type ProcessorEvent = z.infer<typeof ProcessorEvent>;

export interface InvoiceIds {
  /** Null for an invoice that was written on the processor's own site. */
  invoiceId: Id | null;
  processorId: string;
}

export interface ProcessorPayment extends PaymentState {
  invoice: (InvoiceIds & { totalCents: Cents; taxCents: Cents }) | null;
  /** What `createTap` was told, which outlasts a loss of our own record. */
  tap: Omit<Charged, 'grossCents'> | null;
}

export interface ProcessorInvoice {
  invoiceId: Id | null;
  status: 'draft' | 'sent' | 'paid' | 'void';
  url: string | null;
  payments: string[];
}

export type ProcessorPayout = Pick<Payout, 'date' | 'amountCents'>;

export interface NewInvoice {
  invoiceId: Id;
  number: string;
  customer: { name: string; email: string };
  lines: InvoiceTotals['lines'];
  taxPercent: number;
  dueAt: Instant;
  message: string | null;
}

export type IssuedInvoice = Omit<NewInvoice, 'invoiceId'> & { issuedAt: Instant };

export interface Place {
  name: string;
  street: string;
  city: string;
  region: string;
  postalCode: string;
}

/** A call that repeats an earlier one's key does nothing more, and gives the same answer. */
type Once<Request = unknown> = Request & { key: string };

/**
 * Each business has its own `account`, which is charged the processor's fees and none of ours.
 * A call throws the refusal `payment-refused` when the processor says no, and `vendor-down` when
 * it may be worth trying again.
 */
export interface PaymentProcessor {
  createAccount(owner: Once<{ name: string; email: string }>): Promise<string>;
  accountStatus(account: string): Promise<Exclude<AccountStatus, 'none'>>;
  /** Works once. A used or expired link leads to `refreshUrl`. */
  onboardingLink(account: string, urls: { returnUrl: string; refreshUrl: string }): Promise<string>;

  createLocation(account: string, place: Once<Place>): Promise<string>;
  readerToken(account: string): Promise<string>;
  /** The description is printed on the customer's receipt. */
  createTap(
    account: string,
    tap: Once<Charged & { description: string }>,
  ): Promise<{ id: string; clientSecret: string }>;
  /** Does nothing to a payment that is past canceling. */
  cancelPayment(account: string, id: string): Promise<void>;
  /** Null for one in another currency, until it has settled in US dollars. */
  readPayment(account: string, id: string): Promise<ProcessorPayment | null>;
  sendReceipt(account: string, id: string, email: string): Promise<void>;
  refund(account: string, id: string, refund: Once<{ amountCents: Cents }>): Promise<void>;

  /** The account's newest invoices, whoever wrote them, in the order that they were made. */
  latestInvoices(account: string): Promise<(InvoiceIds & { number: string | null })[]>;
  draftInvoice(account: string, invoice: Once<NewInvoice>): Promise<string>;
  /** Mails it, after making it final if it is a draft. */
  sendInvoice(account: string, id: string, mail: Once): Promise<void>;
  /** Does nothing unless it is waiting to be paid. */
  closeInvoice(account: string, id: string, as: Closing): Promise<void>;
  readInvoice(account: string, id: string): Promise<ProcessorInvoice>;
  /** What `draftInvoice` was told, which outlasts a loss of our own record. Null for a draft. */
  readIssuedInvoice(account: string, id: string): Promise<IssuedInvoice | null>;

  /** Null for one that has failed, or isn't in US dollars. */
  readPayout(account: string, id: string): Promise<ProcessorPayout | null>;
  eventsSince(account: string, since: Instant): Promise<ProcessorEvent[]>;
  feesSince(account: string, since: Instant): Promise<AccountFee[]>;
  verifyWebhook: VerifyWebhook<ProcessorEvent>;
}
