import { dayAt } from '@mileage/core/day';
import { likelyDeposit } from '@mileage/core/invoices/paid-elsewhere';
import type { Cents } from '@mileage/core/money';
import type { Invoice } from '@mileage/core/records/invoice';
import { useBusiness, useLive } from '../../runtime';
import { listPossibleDeposits } from './queries';

/** The entries in the books that may be this invoice's check or direct transfer, newest first. */
export function useDeposits(invoice: Invoice, amountCents: Cents) {
  const { businessId, sentAt, createdAt } = invoice;
  const sentOn = dayAt(sentAt ?? createdAt, useBusiness().timeZone);
  const deposits = useLive(listPossibleDeposits, businessId, amountCents, sentOn).data;
  return { deposits, likely: deposits && likelyDeposit(invoice, sentOn, deposits) };
}
