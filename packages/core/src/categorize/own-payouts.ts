import { groupBy } from 'es-toolkit';
import { daysBetween } from '../day';
import type { Payout } from '../records/payout';
import { fold } from '../words';
import type { Describable } from './suggestion';

/** The processor behind the payments that the app takes and books itself. */
export const OWN_PROCESSOR = 'Stripe';

/** Some banks credit a deposit early, and a long weekend makes it late. */
const ARRIVAL_DAYS = 4;

/** Its name, or the reference that it gives every payout. */
const PROCESSORS_MARK = /\bSTRIPE\b|\bST (?:[A-Z]\d){4}/;

/** A customer may well pay the same round sum in the same week, but hardly the same cents. */
const isTelling = ({ amountCents, descriptor, merchant }: Describable) =>
  amountCents % 100 !== 0 || PROCESSORS_MARK.test(fold(descriptor ?? merchant ?? ''));

/** Knows a payout by its amount and day, since banks word it in many ways and owners can rename it. */
export function payoutRecognizer(payouts: readonly Pick<Payout, 'date' | 'amountCents'>[]) {
  const byAmount = groupBy(payouts, ({ amountCents }) => amountCents);
  return (line: Describable) =>
    (byAmount[line.amountCents] ?? []).some(
      ({ date }) => line.date && Math.abs(daysBetween(date, line.date)) <= ARRIVAL_DAYS,
    ) && isTelling(line);
}
