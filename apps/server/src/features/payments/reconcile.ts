import { derivedId, type Id } from '@mileage/core/id';
import { invoiceNumber } from '@mileage/core/invoices/standing';
import { cents, ZERO } from '@mileage/core/money';
import { paymentEntries } from '@mileage/core/payments/entries';
import { progressOf } from '@mileage/core/payments/state';
import { remove, update, upsert } from '@mileage/core/records/changes';
import type { Invoice } from '@mileage/core/records/invoice';
import { Payment, paymentIdOf } from '@mileage/core/records/payment';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Services } from '../../services';
import type { BooksReader, BooksWriter } from '../sync/books';
import type { Merchant } from './merchant';
import type { ProcessorEvent, ProcessorPayment } from './processor';
import { recoverInvoice } from './recover-invoice';
import { processorReadings as readings } from './tables';

/**
 * Call it just before asking the processor. It gives the function that saves the answer, which
 * does nothing if a reading that began later has been saved meanwhile.
 */
async function beginReading({ db, books }: Services, merchant: Merchant, processorId: string) {
  const { account, userId } = merchant;
  const [{ turn } = { turn: 0 }] = await db
    .insert(readings)
    .values({ account, processorId })
    .onConflictDoUpdate({
      target: [readings.account, readings.processorId],
      set: { begun: sql`${readings.begun} + 1` },
    })
    .returning({ turn: readings.begun });
  const isNewest = and(
    eq(readings.account, account),
    eq(readings.processorId, processorId),
    lt(readings.saved, turn),
  );
  return (save: (writer: BooksWriter) => Promise<void>) =>
    books.edit(userId, async (writer) => {
      const { rowCount } = await writer.tx.update(readings).set({ saved: turn }).where(isNewest);
      if (rowCount) await save(writer);
    });
}

async function ownInvoice({ find }: BooksReader, { businessId }: Merchant, id?: Id | null) {
  const invoice = id ? await find('invoices', id) : null;
  return invoice?.businessId === businessId ? invoice : null;
}

/** What the processor knows of how a payment began. */
function originOf(
  { amountCents, invoice: billed, tap }: ProcessorPayment,
  invoice: Invoice | null,
) {
  if (tap) return { kind: 'tap', grossCents: amountCents, ...tap };
  // An invoice can be paid in parts, each with its share of the tax.
  const taxShare = billed?.totalCents ? billed.taxCents / billed.totalCents : 0;
  return {
    kind: invoice ? 'invoice' : 'other',
    invoiceId: invoice?.id,
    customerName: invoice?.customerName,
    grossCents: amountCents,
    taxCents: cents(Math.round(amountCents * taxShare)),
    tipCents: ZERO,
  };
}

/** The processor opens a payment for every invoice. It is listed once someone tries to pay. */
const isWorthListing = ({ status }: ProcessorPayment, invoice: Invoice | null) =>
  status === 'succeeded' || (invoice !== null && ['processing', 'declined'].includes(status));

/** Brings a payment's record and its entries up to what the processor says now. */
export async function reconcilePayment(
  services: Services,
  merchant: Merchant,
  processorId: string,
) {
  const save = await beginReading(services, merchant, processorId);
  const state = await merchant.processor.readPayment(merchant.account, processorId);
  if (!state) return;
  if (state.invoice && (await recoverInvoice(services, merchant, state.invoice)))
    await reconcileInvoice(services, merchant, state.invoice.processorId);
  await save(async (books) => {
    const id = paymentIdOf(processorId);
    const known = await books.find('payments', id);
    const invoice = await ownInvoice(books, merchant, state.invoice?.invoiceId);
    if (!known && !isWorthListing(state, invoice)) return;
    // A booked payment reads as unpaid for a moment while it is being attached to an invoice.
    if (known?.paidAt && state.paidAt === null) return;
    const identity = { id, processorId, businessId: merchant.businessId };
    // Until it is paid, what an invoice asks for can change: by a credit note, or a part payment.
    const isFixed = known && (known.kind === 'tap' || known.paidAt !== null);
    const payment = Payment.parse({
      ...(known ?? { ...identity, createdAt: services.clock.now() }),
      ...(!isFixed && originOf(state, invoice)),
      ...progressOf(state),
    });
    const note = invoice?.number ? invoiceNumber(invoice.number) : null;
    const isBeingPaid = state.status === 'processing';
    await books.write([
      upsert('payments', payment),
      ...paymentEntries({ ...payment, note }, state, merchant),
      ...(invoice ? [update('invoices', invoice.id, { isBeingPaid })] : []),
    ]);
  });
}

/** Only payments are booked: an invoice can be marked as paid with no money passing through. */
export async function reconcileInvoice(
  services: Services,
  merchant: Merchant,
  processorId: string,
) {
  const save = await beginReading(services, merchant, processorId);
  const state = await merchant.processor.readInvoice(merchant.account, processorId);
  await recoverInvoice(services, merchant, { ...state, processorId });
  for (const id of state.payments) await reconcilePayment(services, merchant, id);
  await save(async (books) => {
    const invoice = await ownInvoice(books, merchant, state.invoiceId);
    // A copy made on the processor's site carries the original's `invoiceId`.
    if (invoice?.processorId !== processorId || state.status === 'draft') return;
    await books.write([update('invoices', invoice.id, { status: state.status })]);
  });
  return state;
}

async function reconcilePayout(services: Services, merchant: Merchant, processorId: string) {
  const { processor, account, businessId } = merchant;
  const save = await beginReading(services, merchant, processorId);
  const payout = await processor.readPayout(account, processorId);
  const id = derivedId('payouts', processorId);
  await save(({ write }) =>
    write([payout ? upsert('payouts', { id, businessId, ...payout }) : remove('payouts', id)]),
  );
}

const RECONCILERS = {
  payment: reconcilePayment,
  invoice: reconcileInvoice,
  payout: reconcilePayout,
};

export const reconcile = (services: Services, merchant: Merchant, { about, id }: ProcessorEvent) =>
  RECONCILERS[about](services, merchant, id);
