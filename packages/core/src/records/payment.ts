import { z } from 'zod';
import { businessRecordFields, Name, optional, UnsignedCents } from './fields';

export const Payment = z.object({
  ...businessRecordFields,
  kind: z.enum(['tap', 'invoice']),
  processorId: Name,
  grossCents: UnsignedCents,
  tipCents: UnsignedCents,
  taxCents: UnsignedCents,
  /** The processor reports its fee some time after the payment succeeds. */
  feeCents: optional(UnsignedCents),
  status: z.enum(['pending', 'succeeded', 'failed', 'refunded']),
  receiptEmail: optional(z.email()),
});
export type Payment = z.infer<typeof Payment>;
