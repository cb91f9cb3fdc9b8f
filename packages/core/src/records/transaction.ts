import { z } from 'zod';
import { Day } from '../day';
import { Id } from '../id';
import { Cents, ZERO } from '../money';
import { CategoryKey } from '../tax/categories';
import {
  businessRecordFields,
  importedFields,
  Name,
  Note,
  optional,
  UnsignedCents,
} from './fields';

export const MAX_SPLIT_PARTS = 50;

/**
 * A part holds a weight (its cents or its percentage when the split was made), not an amount.
 * Whichever way sync merges the parts with the transaction's amount, the shares still sum to it.
 */
export const SplitPart = z.object({
  weight: z.int().positive(),
  categoryKey: optional(CategoryKey),
  isBusiness: z.boolean(),
});
export type SplitPart = z.infer<typeof SplitPart>;

/** Its type (income, expense, fee, tip, sales tax) is not stored: the category gives it. */
export const Transaction = z.object({
  ...businessRecordFields,
  date: Day,
  /** Taxes included. A refund keeps its category and has the opposite sign. */
  amountCents: Cents,
  categoryKey: optional(CategoryKey),
  isBusiness: z.boolean().default(true),
  /** When present, the parts' categories and business marks replace the two fields above. */
  splits: optional(z.array(SplitPart).min(2).max(MAX_SPLIT_PARTS)),
  status: z.enum(['pending', 'confirmed']),
  source: z.enum(['manual', 'receipt', 'import', 'bank', 'payment']),
  merchant: optional(Name),
  /** The bank's own wording of the line. */
  descriptor: optional(Note),
  /**
   * The day that a synced line was posted, which is how many statement files date it. On the
   * owner's own entry, the date of the line that it was joined to.
   */
  postedOn: optional(Day),
  note: optional(Note),
  /** GST or HST within the amount. */
  gstCents: UnsignedCents.default(ZERO),
  qstCents: UnsignedCents.default(ZERO),
  /** Tax within the amount that is never recovered: PST, or US sales tax. */
  otherTaxCents: UnsignedCents.default(ZERO),
  /** What a foreign receipt says. The books hold what the bank charged. */
  original: optional(
    z.object({ amountCents: UnsignedCents, currency: z.string().regex(/^[A-Z]{3}$/) }),
  ),
  accountId: optional(Id),
  vehicleId: optional(Id),
  tripId: optional(Id),
  receiptId: optional(Id),
  ...importedFields,
  paymentId: optional(Id),
  bankTxnId: optional(Name),
});
export type Transaction = z.infer<typeof Transaction>;
