import { groupBy } from 'es-toolkit';
import { daysBetween } from '../day';
import type { Payout } from '../records/payout';
import { fold } from '../words';
import type { Describable } from './suggestion';

/** The processor behind the payments that the app takes and books itself. */
export const OWN_PROCESSOR = 'Stripe';

/** Some banks credit a deposit early, and a long weekend makes it late. */
const ARRIVAL_DAYS = 4;
/** With the processor's mark as well as the amount, even one that the bank held back is plain. */
const MARKED_ARRIVAL_DAYS = 14;

/** Its name, or the reference that it gives every payout. */
const PROCESSORS_MARK = /\bSTRIPE\b|\bST (?:[A-Z]\d){4}/;

function isArrivalOf({ date: due }: Pick<Payout, 'date'>, line: Describable) {
  const { date, amountCents, descriptor, merchant } = line;
  const daysOff = date ? Math.abs(daysBetween(due, date)) : Infinity;
  if (PROCESSORS_MARK.test(fold(descriptor ?? merchant ?? '')))
    return daysOff <= MARKED_ARRIVAL_DAYS;
  // A customer may well pay the same round sum in the same week, but hardly the same cents.
  return amountCents % 100 !== 0 && daysOff <= ARRIVAL_DAYS;
}

/**
 * Knows a payout by its amount and day. Its wording can't tell: banks word it in many ways, and a
 * deposit from the owner's other account at the processor reads the same.
 */
export function payoutRecognizer(payouts: readonly Pick<Payout, 'date' | 'amountCents'>[]) {
  const byAmount = groupBy(payouts, ({ amountCents }) => amountCents);
  return (line: Describable) =>
    (byAmount[line.amountCents] ?? []).some((payout) => isArrivalOf(payout, line));
}
