import { SALE_KEYS } from '@mileage/core/books/category-role';
import { RECEIPT_THRESHOLD } from '@mileage/core/readiness/receipts';

/** Money in, or a refund of it, with a sales tax noted in its amount. */
export const NOTES_TAX_ON_SALE = `otherTaxCents > 0
  and (amountCents > 0 or categoryKey in ('${SALE_KEYS.join("', '")}'))`;

/**
 * Every index on the phone: its name, and what follows `on` in `create index`. When the store
 * opens, it builds, rebuilds and drops indexes to match. Each one slows imports a little.
 */
export const INDEXES: Record<string, string> = {
  trips_by_day: 'trips (businessId, deletedAt, day, startAt)',
  trips_estimated: 'trips (businessId, deletedAt, day, startAt) where isEstimate',
  trips_by_class: 'trips (businessId, deletedAt, class, day, startAt)',
  trips_by_start: 'trips (startAt, endAt, source, isDistinct, deletedAt)',
  transactions_by_date: 'transactions (businessId, deletedAt, date, createdAt)',
  transactions_pending: `transactions (businessId, date, createdAt)
    where deletedAt is null and status = 'pending'`,
  // In order of date, as entries arrive, which keeps it cheap to fill.
  transactions_confirmed: `transactions (businessId, deletedAt, status, date, categoryKey)
    where status = 'confirmed'`,
  transactions_split: `transactions (businessId, date)
    where deletedAt is null and splits is not null`,
  transactions_by_trip: 'transactions (tripId) where tripId is not null',
  advisor_messages_by_time: 'advisorMessages (businessId, deletedAt, createdAt)',
  // The tax-time list reads only what it will show.
  trips_without_purpose: `trips (businessId, day)
    where deletedAt is null and class = 'business' and isCommute = 0 and purpose is null`,
  transactions_without_receipt: `transactions (businessId, date)
    where deletedAt is null and status = 'confirmed'
      and receiptId is null and amountCents <= -${RECEIPT_THRESHOLD}`,
  transactions_taxed: `transactions (businessId, merchant collate nocase, date)
    where gstCents + qstCents > 0`,
  transactions_with_tax_in_income: `transactions (businessId, date) where ${NOTES_TAX_ON_SALE}`,
  transactions_by_payment: 'transactions (paymentId) where paymentId is not null',
  payments_by_time: 'payments (businessId, deletedAt, ifnull(paidAt, createdAt))',
  payments_by_invoice: 'payments (invoiceId)',
  payouts_by_date: 'payouts (businessId, deletedAt, date)',
  invoices_by_status: 'invoices (businessId, deletedAt, status, createdAt)',
};
