import { z } from 'zod';
import { Day, Instant } from '../day';
import { ChargeableCents } from '../payments/amounts';
import { businessRecordFields, Name, optional } from './fields';

export const MAX_INVOICE_LINES = 100;

export const CustomerEmail = z.string().trim().check(z.email(), z.maxLength(254));

export const InvoiceItem = z.object({
  description: Name,
  quantity: z.number().positive().max(100_000).multipleOf(0.01),
  unitCents: ChargeableCents,
});

/** Version 1.0.0 would drop a flag and tax the item. An invoice that it can't read, it skips. */
export const InvoiceLine = z.union([InvoiceItem, z.object({ untaxed: InvoiceItem })]);
export type InvoiceLine = z.infer<typeof InvoiceLine>;

/** What the owner writes. It can't change once the invoice has left `draft`. */
export const InvoiceTerms = z.object({
  customerName: Name,
  customerEmail: optional(CustomerEmail),
  lines: z.array(InvoiceLine).max(MAX_INVOICE_LINES),
  taxPercent: z.number().min(0).max(100),
  dueDate: Day,
  message: optional(z.string().max(500)),
});
export type InvoiceTerms = z.infer<typeof InvoiceTerms>;

/** Its total is not stored: `invoiceTotals` gives it. */
export const Invoice = z.object({
  ...businessRecordFields,
  ...InvoiceTerms.shape,
  /** `unsent` has its number, but the processor wouldn't take it. */
  status: z.enum(['draft', 'sending', 'unsent', 'sent', 'paid', 'void']).default('draft'),
  /** Given when it is sent, so drafts leave no gaps. */
  number: optional(z.int().positive()),
  processorId: optional(Name),
  sentAt: optional(Instant),
  remindedOn: optional(Day),
  /** The customer's bank transfer is on its way. */
  isBeingPaid: z.boolean().default(false),
});
export type Invoice = z.infer<typeof Invoice>;
