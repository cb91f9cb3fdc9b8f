import type { Id } from '@mileage/core/id';
import { type Cents, cents, plainAmount } from '@mileage/core/money';
import type { Transaction } from '@mileage/core/records/transaction';
import { listEntries } from '@mileage/mobile/src/features/transactions/queries';
import type { Books } from '@mileage/mobile/src/runtime/books';
import type { PrintedReceipt } from '../receipts/samples';
import { receiptPhoto } from './receipt-photo';

function receiptFor({
  merchant,
  date,
  amountCents,
  gstCents,
  qstCents,
}: Transaction): PrintedReceipt {
  const line = (label: string, amount: Cents) =>
    amount ? [`${label} | ${plainAmount(amount)}`] : [];
  return [
    merchant?.toUpperCase() ?? '',
    '1200 Main Street',
    `${date} | 12:24`,
    ...line('Subtotal', cents(-amountCents - gstCents - qstCents)),
    ...line('TPS', gstCents),
    ...line('TVQ', qstCents),
    ...line('TOTAL', cents(-amountCents)),
    ...line('DEBIT', cents(-amountCents)),
    'Thank you!',
  ];
}

/** Draws a receipt for the business's latest meal. It is uploaded and read like any other. */
export async function attachDemoReceipt({ store, uploader }: Books, businessId: Id) {
  const [entry] = await listEntries(
    store,
    businessId,
    { category: 'meals', status: 'confirmed' },
    1,
  );
  if (entry)
    await uploader.add(await receiptPhoto(receiptFor(entry)), { businessId, entryId: entry.id });
}
