import { dayAt } from '@mileage/core/day';
import type { Cents } from '@mileage/core/money';
import type { Invoice } from '@mileage/core/records/invoice';
import { useBusiness, useLive } from '../../runtime';
import { listPossibleDeposits } from './queries';

/** The entries in the books that may be this invoice's check or direct transfer, newest first. */
export function useDeposits({ businessId, sentAt, createdAt }: Invoice, amountCents: Cents) {
  const sentOn = dayAt(sentAt ?? createdAt, useBusiness().timeZone);
  const deposits = useLive(listPossibleDeposits, businessId, amountCents, sentOn).data;
  // One from before the invoice may as well be a regular customer's last payment.
  return { deposits, likely: deposits?.find(({ date }) => date >= sentOn) };
}
