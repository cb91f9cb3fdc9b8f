import { z } from 'zod';
import { Instant } from '../day';
import { derivedId, Id } from '../id';
import { ZERO } from '../money';
import { businessRecordFields, Name, optional, UnsignedCents } from './fields';

export const DisputeStatus = z.enum(['open', 'won', 'lost']);
export type DisputeStatus = z.infer<typeof DisputeStatus>;

export const Payment = z.object({
  ...businessRecordFields,
  /** `other` was taken on the processor's own site. It is paid out with the rest, so it is booked. */
  kind: z.enum(['tap', 'invoice', 'other']),
  processorId: Name,
  invoiceId: optional(Id),
  customerName: optional(Name),
  /** All that the customer was charged: sale, tax and tip. */
  grossCents: UnsignedCents,
  tipCents: UnsignedCents,
  taxCents: UnsignedCents,
  /** The processor reports its fee some time after the payment succeeds. */
  feeCents: optional(UnsignedCents),
  /** A failed payment may yet succeed on another try. `refunded` means in full. */
  status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
  paidAt: optional(Instant),
  refundedCents: UnsignedCents.default(ZERO),
  /** The latest refund didn't reach the customer, and its money came back. */
  hasFailedRefund: z.boolean().default(false),
  dispute: optional(DisputeStatus),
  receiptEmail: optional(z.email()),
});
export type Payment = z.infer<typeof Payment>;

export const paymentIdOf = (processorId: string) => derivedId('payments', processorId);
