import type { Id } from '@mileage/core/id';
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
