import { dayAt } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { ItemForm } from '@mileage/core/invoices/items';
import { parseInvoiceNumber } from '@mileage/core/invoices/standing';
import { upsert } from '@mileage/core/records/changes';
import { InvoiceTerms } from '@mileage/core/records/invoice';
import type { Services } from '../../services';
import type { BooksReader } from '../sync/books';
import type { Merchant } from './merchant';
import type { InvoiceIds, IssuedInvoice } from './processor';

/** Our record names the processor's before that is made final, so only a restore parts the two. */
async function isLost({ list }: BooksReader, invoiceId: Id) {
  const [held] = await list('invoices', { ids: [invoiceId], withDeleted: true });
  return !held?.processorId;
}

const termsOf = ({ customer, lines, dueAt, ...rest }: IssuedInvoice, timeZone: string) =>
  InvoiceTerms.safeParse({
    ...rest,
    customerName: customer.name,
    customerEmail: customer.email,
    lines: lines.map((line) => ItemForm.safeParse(line).data),
    dueDate: dayAt(dueAt, timeZone),
  }).data;

/**
 * Writes a sent invoice again as its customer holds it, if a restore from a backup has lost it or
 * made it a draft. Nothing is taken from a phone. Returns whether it did.
 */
export async function recoverInvoice(
  { books }: Services,
  { processor, account, userId, business }: Merchant,
  { invoiceId: id, processorId }: InvoiceIds,
) {
  if (!id || !(await isLost(books.read(userId), id))) return false;
  const issued = await processor.readIssuedInvoice(account, processorId);
  if (!issued) return false;
  // A copy made on the processor's site has the original's `invoiceId`, but no number of ours.
  const number = parseInvoiceNumber(issued.number);
  const terms = termsOf(issued, business.timeZone);
  if (!number || !terms) return false;
  // Shown as paid before its payments are booked, it would ask the owner to enter them.
  const standing = { status: 'sent' as const, number, processorId, sentAt: issued.issuedAt };
  await books.edit(userId, async (writer) => {
    if (!(await isLost(writer, id))) return;
    await writer.write([
      upsert('invoices', { id, businessId: business.id, ...terms, ...standing }),
    ]);
  });
  return true;
}
