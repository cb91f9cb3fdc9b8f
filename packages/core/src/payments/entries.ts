import { OWN_PROCESSOR } from '../categorize/own-payouts';
import { dayAt } from '../day';
import { derivedId } from '../id';
import type { Language, Translated } from '../language';
import { negate } from '../money';
import type { Business } from '../records/business';
import { type Change, create } from '../records/changes';
import type { Payment } from '../records/payment';
import type { CategoryKey } from '../tax/categories';
import { type Booking, bookingsOf } from './bookings';
import type { Movement, PaymentState } from './state';

const TAP_TO_PAY: Translated = {
  en: 'Tap to Pay',
  fr: 'Paiement sans contact',
  es: 'Pago sin contacto',
};

const PART_NAMES: Record<Booking['part'], Translated> = {
  sale: { en: 'Sale', fr: 'Vente', es: 'Venta' },
  tip: { en: 'Tip', fr: 'Pourboire', es: 'Propina' },
  tax: { en: 'Sales tax', fr: 'Taxe de vente', es: 'Impuesto sobre las ventas' },
  fee: { en: 'Fee', fr: 'Frais', es: 'Comisión' },
};

const CAUSE_NAMES: Record<Exclude<Booking['cause'], 'payment'>, Translated> = {
  refund: { en: 'Refund', fr: 'Remboursement', es: 'Reembolso' },
  dispute: { en: 'Dispute', fr: 'Litige', es: 'Disputa' },
};

/** Whose books the entries go in. */
interface Bookkeeper {
  business: Pick<Business, 'id' | 'timeZone'>;
  language: Language;
}

/** The note goes on each entry, such as an invoice's number for the accountant. */
type NotedPayment = Payment & { note: string | null };

export const payerOf = ({ customerName, kind }: Payment, language: Language) =>
  customerName ?? (kind === 'tap' ? TAP_TO_PAY[language] : OWN_PROCESSOR);

function categoryOf({ part, cause }: Booking): CategoryKey {
  if (part === 'fee') return 'processing-fees';
  if (part === 'tax') return 'sales-tax';
  // Tax forms want gross receipts, with what was returned on a line of its own.
  if (cause !== 'payment') return 'customer-refunds';
  return part === 'tip' ? 'tips' : 'sales';
}

function entryOf(
  booking: Booking,
  payment: NotedPayment | null,
  { business, language }: Bookkeeper,
) {
  const { movementId, cause, part, at, amountCents } = booking;
  const name = PART_NAMES[part][language];
  return create('transactions', {
    id: derivedId('transactions', payment?.id ?? business.id, movementId, part),
    businessId: business.id,
    paymentId: payment?.id ?? null,
    date: dayAt(at, business.timeZone),
    amountCents,
    categoryKey: categoryOf(booking),
    status: 'confirmed',
    source: 'payment',
    merchant: payment && part !== 'fee' ? payerOf(payment, language) : OWN_PROCESSOR,
    note: payment?.note,
    descriptor: cause === 'payment' ? name : `${CAUSE_NAMES[cause][language]} · ${name}`,
  });
}

/** Ids are derived, so these can be written any number of times and each entry exists once. */
export const paymentEntries = (payment: NotedPayment, state: PaymentState, keeper: Bookkeeper) =>
  bookingsOf(payment, state).map((booking) => entryOf(booking, payment, keeper));

/** A fee that the processor bills to the account, and not to one payment. */
export type AccountFee = Omit<Movement, 'amountCents'>;

export function accountFeeEntry({ id, at, feeCents }: AccountFee, keeper: Bookkeeper): Change {
  const amountCents = negate(feeCents);
  return entryOf({ movementId: id, cause: 'payment', part: 'fee', at, amountCents }, null, keeper);
}
