import type { Id } from '@mileage/core/id';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../../db/store';

/** What a business holds. Once it holds anything, its country and currency are fixed. */
export async function recordCounts(reader: Reader, businessId: Id) {
  const ofBusiness = Q.where('businessId', businessId);
  const [transactions, trips, payments, invoices] = await Promise.all([
    reader.count('transactions', ofBusiness),
    reader.count('trips', ofBusiness),
    reader.count('payments', ofBusiness),
    reader.count('invoices', ofBusiness),
  ]);
  const usesProcessor = payments + invoices > 0;
  return {
    transactions,
    trips,
    usesProcessor,
    isEmpty: transactions + trips === 0 && !usesProcessor,
  };
}
