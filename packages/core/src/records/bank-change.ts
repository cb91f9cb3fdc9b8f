import { z } from 'zod';
import { Day } from '../day';
import { Id } from '../id';
import { Cents } from '../money';
import { businessRecordFields } from './fields';

/** What a bank now says about an entry that the owner has worked on. It waits for their answer. */
export const BankChange = z.object({
  ...businessRecordFields,
  transactionId: Id,
  /** The bank no longer lists the line. */
  isRemoval: z.boolean(),
  date: Day,
  amountCents: Cents,
});
export type BankChange = z.infer<typeof BankChange>;
