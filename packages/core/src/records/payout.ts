import { z } from 'zod';
import { Day } from '../day';
import { Cents } from '../money';
import { businessRecordFields } from './fields';

/** Money that the processor sends to the bank. It makes no entry, but tells which bank line it is. */
export const Payout = z.object({
  ...businessRecordFields,
  /** The day that it is due at the bank. */
  date: Day,
  /** Negative when the processor draws from the bank. */
  amountCents: Cents,
});
export type Payout = z.infer<typeof Payout>;
