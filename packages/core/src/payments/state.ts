import type { Instant } from '../day';
import { type Cents, negate, sumCents } from '../money';
import type { DisputeStatus, Payment } from '../records/payment';

/** One change to the processor's balance after the sale. Once reported, it never changes. */
export interface Movement {
  id: string;
  at: Instant;
  /** Negative when money goes back to the customer. */
  amountCents: Cents;
  /** Negative when a fee is returned. */
  feeCents: Cents;
}

interface Refund {
  /** Its amount while the balance is too low for it. It is promised, though nothing has moved. */
  waitingCents: Cents;
  /** One that fails has a second movement, which brings its money back. */
  movements: Movement[];
}

/** What the processor says of a payment now. Its lists are oldest first, and only ever grow. */
export interface PaymentState {
  /** After `declined` the customer may try again. */
  status: 'awaiting' | 'processing' | 'declined' | 'canceled' | 'succeeded';
  amountCents: Cents;
  /** Set exactly when it has succeeded. */
  paidAt: Instant | null;
  feeCents: Cents | null;
  refunds: Refund[];
  disputes: { status: DisputeStatus; movements: Movement[] }[];
}

const STATUSES = {
  awaiting: 'pending',
  processing: 'pending',
  declined: 'failed',
  canceled: 'failed',
  succeeded: 'succeeded',
} as const;

export const refundedOf = ({ refunds }: Pick<PaymentState, 'refunds'>) =>
  sumCents(
    refunds.flatMap(({ waitingCents, movements }) => [
      waitingCents,
      ...movements.map(({ amountCents }) => negate(amountCents)),
    ]),
  );

/** The fields of a payment's record that follow the processor. */
export function progressOf(state: PaymentState) {
  const refundedCents = refundedOf(state);
  return {
    status: refundedCents >= state.amountCents ? 'refunded' : STATUSES[state.status],
    paidAt: state.paidAt,
    feeCents: state.feeCents,
    refundedCents,
    hasFailedRefund: state.refunds.at(-1)?.movements.some((one) => one.amountCents > 0) ?? false,
    dispute: state.disputes.at(-1)?.status ?? null,
  } satisfies Partial<Payment>;
}
