import { mapValues, sortBy, sumBy } from 'es-toolkit';
import type { Instant } from '../day';
import { allocate, type Cents, cents } from '../money';
import { type Charged, saleWithin } from './amounts';
import type { Movement, PaymentState } from './state';

const SHARES = ['sale', 'tip', 'tax'] as const;
type Shares = Record<(typeof SHARES)[number], number>;
const NOTHING: Shares = { sale: 0, tip: 0, tax: 0 };

/** One line of the books. `movementId` and `part` name it among its payment's lines. */
export interface Booking {
  movementId: string;
  cause: 'payment' | 'refund' | 'dispute';
  part: keyof Shares | 'fee';
  at: Instant;
  amountCents: Cents;
}

const minus = (from: Shares, taken: Shares) => mapValues(from, (held, key) => held - taken[key]);

/** Divides an amount as `pool` is divided. Whatever exceeds the pool counts as sale. */
function sharesOf(amount: number, pool: Shares): Shares {
  const weights = SHARES.map((key) => ({ key, weight: pool[key] })).filter((one) => one.weight > 0);
  const pooled = sumBy(weights, ({ weight }) => weight);
  const covered = Math.min(amount, pooled);
  const shares = { ...NOTHING, sale: amount - covered };
  for (const { key, share } of allocate(cents(covered), weights)) shares[key] += share;
  return shares;
}

function linesOf(cause: Booking['cause'], movement: Omit<Movement, 'amountCents'>, shares: Shares) {
  const amounts = { ...shares, fee: -movement.feeCents };
  return [...SHARES, 'fee' as const]
    .filter((part) => amounts[part] !== 0)
    .map((part): Booking => {
      const amountCents = cents(amounts[part]);
      return { movementId: movement.id, cause, part, at: movement.at, amountCents };
    });
}

/**
 * Money going back is divided as what remains of the payment is, so that partial refunds add up to
 * exactly the sale, tip and tax. Money that returns undoes what its own refund or dispute took.
 */
function reversals(charged: Shares, { refunds, disputes }: PaymentState) {
  const steps = [
    ...refunds.map(({ movements }) => ({ cause: 'refund' as const, movements, taken: NOTHING })),
    ...disputes.map(({ movements }) => ({ cause: 'dispute' as const, movements, taken: NOTHING })),
  ].flatMap((reversal) => reversal.movements.map((movement) => ({ ...movement, reversal })));

  let remaining = charged;
  return sortBy(steps, ['at']).flatMap(({ reversal, amountCents, ...movement }) => {
    const moved =
      amountCents < 0
        ? minus(NOTHING, sharesOf(0 - amountCents, remaining))
        : sharesOf(amountCents, reversal.taken);
    reversal.taken = minus(reversal.taken, moved);
    remaining = mapValues(remaining, (held, key) => held + moved[key]);
    return linesOf(reversal.cause, movement, moved);
  });
}

/**
 * Everything that a payment in this state puts in the books. A later state gives the same lines
 * and perhaps more, and they always sum to what the payment has added to the processor's balance.
 */
export function bookingsOf(payment: Charged, state: PaymentState): Booking[] {
  if (state.paidAt === null) return [];
  const charged = { sale: saleWithin(payment), tip: payment.tipCents, tax: payment.taxCents };
  // The fee belongs to the day of the sale, however late it is reported.
  const charge = { id: 'charge', at: state.paidAt, feeCents: cents(state.feeCents ?? 0) };
  return [...linesOf('payment', charge, charged), ...reversals(charged, state)];
}
