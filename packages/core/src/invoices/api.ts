import { z } from 'zod';
import { defineRoute } from '../api/route';
import { derivedId, Id } from '../id';
import { InvoiceTerms } from '../records/invoice';

const OfInvoice = z.object({ invoiceId: Id });

export const termsFingerprint = (terms: InvoiceTerms) =>
  derivedId(JSON.stringify(InvoiceTerms.parse(terms)));

/**
 * Numbers a synced draft and mails it. The fingerprint makes sure that what goes out is what the
 * owner saw, and not another phone's edit. Asking again sends nothing more.
 */
export const sendInvoice = defineRoute({
  method: 'POST',
  path: '/v1/invoices/send',
  input: OfInvoice.extend({ fingerprint: Id }),
  output: z.object({}),
});

/** At most one reminder goes out in a day. */
export const remindInvoice = defineRoute({
  method: 'POST',
  path: '/v1/invoices/remind',
  input: OfInvoice,
  output: z.object({}),
});

/** `paid` means by cash, check or any other way that the processor has no part in. */
export const Closing = z.enum(['void', 'paid']);
export type Closing = z.infer<typeof Closing>;

/** Either way, the customer's page takes no payment afterwards. */
export const closeInvoice = defineRoute({
  method: 'POST',
  path: '/v1/invoices/close',
  input: OfInvoice.extend({ as: Closing }),
  output: z.object({}),
});

/** The page where the customer pays. Its address expires, so it is asked for each time. */
export const getInvoiceLink = defineRoute({
  method: 'GET',
  path: '/v1/invoices/link',
  input: OfInvoice,
  output: z.object({ url: z.url() }),
});
