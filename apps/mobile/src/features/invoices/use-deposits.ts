import { likelyDeposit } from '@mileage/core/invoices/paid-elsewhere';
import { issuedOn } from '@mileage/core/invoices/standing';
import type { Cents } from '@mileage/core/money';
import type { Invoice } from '@mileage/core/records/invoice';
import { useBusiness, useLive } from '../../runtime';
import { listPossibleDeposits } from './queries';

/** The entries in the books that may be this invoice's check or direct transfer, newest first. */
export function useDeposits(invoice: Invoice, amountCents: Cents) {
  const sentOn = issuedOn(invoice, useBusiness().timeZone);
  const deposits = useLive(listPossibleDeposits, invoice.businessId, amountCents, sentOn).data;
  return { deposits, likely: deposits && likelyDeposit(invoice, sentOn, deposits) };
}
