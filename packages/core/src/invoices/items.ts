import { z } from 'zod';
import { InvoiceItem, type InvoiceLine } from '../records/invoice';

/** A stored line as the form and the totals take it. */
export const itemOf = (line: InvoiceLine) =>
  'untaxed' in line ? { ...line.untaxed, isTaxed: false } : { ...line, isTaxed: true };

export const BLANK_ITEM = { description: null, quantity: 1, unitCents: null, isTaxed: true };

export const ItemForm = InvoiceItem.extend({ isTaxed: z.boolean() }).transform(
  ({ isTaxed, ...item }): InvoiceLine => (isTaxed ? item : { untaxed: item }),
);
