import type { Period } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { takingsOf } from '@mileage/core/payments/takings';
import type { Business } from '@mileage/core/records/business';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../../db/store';

export const findPayment = (reader: Reader, id: Id) => reader.find('payments', id);

export const listPayments = (reader: Reader, businessId: Id, limit: number) =>
  reader.listWithDeleted(
    'payments',
    Q.unsafeSqlQuery(
      `select * from payments where businessId = ? and deletedAt is null
       order by ifnull(paidAt, createdAt) desc limit ?`,
      [businessId, limit],
    ),
  );

/** In the order they were booked, and the largest first among those booked together. */
export const listPaymentEntries = (reader: Reader, paymentId: Id) =>
  reader.listWithDeleted(
    'transactions',
    Q.unsafeSqlQuery(
      'select * from transactions where paymentId = ? order by date, createdAt, amountCents < 0, abs(amountCents) desc',
      [paymentId],
    ),
  );

export const getTakings = async (reader: Reader, business: Business, { from, to }: Period) =>
  takingsOf(
    await reader.list(
      'transactions',
      Q.where('businessId', business.id),
      Q.where('date', Q.gte(from)),
      Q.where('date', Q.lte(to)),
      Q.where('source', 'payment'),
    ),
    business,
  );

export const listOpenDisputes = (reader: Reader, businessId: Id) =>
  reader.list('payments', Q.where('businessId', businessId), Q.where('dispute', 'open'));

export const listPayouts = (reader: Reader, businessId: Id, limit: number) =>
  reader.list(
    'payouts',
    Q.where('businessId', businessId),
    Q.sortBy('date', Q.desc),
    Q.take(limit),
  );

/** Whether the business has ever taken a payment or written an invoice. */
export async function isSelling(reader: Reader, businessId: Id) {
  const any = (table: 'payments' | 'invoices') =>
    reader.list(table, Q.where('businessId', businessId), Q.take(1));
  return (await any('payments')).length + (await any('invoices')).length > 0;
}
