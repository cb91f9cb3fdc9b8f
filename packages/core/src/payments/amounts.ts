import { z } from 'zod';
import { type Cents, cents, percentOf, sumCents, ZERO } from '../money';
import { UnsignedCents } from '../records/fields';
import type { Payment } from '../records/payment';

/** The processor's limits for one charge. */
export const MIN_CHARGE = cents(50);
export const MAX_CHARGE = cents(99_999_999);

export const ChargeableCents = UnsignedCents.check(z.lte(MAX_CHARGE));

export const canCharge = (total: Cents) => total >= MIN_CHARGE && total <= MAX_CHARGE;

export const TIP_PERCENTS = [10, 15, 20];

export const Sale = z.object({
  saleCents: ChargeableCents.check(z.positive()),
  taxPercent: z.number().min(0).max(100),
  tipCents: ChargeableCents,
});
export type Sale = z.infer<typeof Sale>;

/** A tip is not taxed. */
export function saleTotals({ saleCents, taxPercent, tipCents }: Sale) {
  const taxCents = percentOf(saleCents, taxPercent);
  return { taxCents, tipCents, grossCents: sumCents([saleCents, taxCents, tipCents]) };
}

export type Charged = Pick<Payment, 'grossCents' | 'taxCents' | 'tipCents'>;

export const saleWithin = ({ grossCents, taxCents, tipCents }: Charged) =>
  cents(grossCents - taxCents - tipCents);

/** A dispute has taken the money back already, unless it was won. */
export const refundable = ({ status, dispute, grossCents, refundedCents }: Payment) =>
  status === 'succeeded' && (dispute ?? 'won') === 'won' ? cents(grossCents - refundedCents) : ZERO;

/** A till's keypad: digits enter from the right, and one too many is ignored. */
export function afterKey(amount: Cents, key: string): Cents {
  const next = key === 'erase' ? Math.floor(amount / 10) : Number(`${amount}${key}`);
  return next <= MAX_CHARGE ? cents(next) : amount;
}
