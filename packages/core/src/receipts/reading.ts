import { z } from 'zod';
import { Day } from '../day';
import { Name, UnsignedCents } from '../records/fields';
import { CategoryKey } from '../tax/categories';

export const ReadField = z.enum(['merchant', 'amount', 'date', 'category', 'taxes']);
export type ReadField = z.infer<typeof ReadField>;

/**
 * What was read from a receipt; null where it doesn't say. The merchant is its only text, so a
 * card number has nowhere to stay.
 */
export const Reading = z.object({
  merchant: Name.nullable(),
  /** What was finally paid, tip included. */
  totalCents: UnsignedCents.nullable(),
  isRefund: z.boolean(),
  currency: z.enum(['USD', 'CAD', 'EUR', 'GBP']),
  date: Day.nullable(),
  category: CategoryKey.nullable(),
  gstCents: UnsignedCents,
  qstCents: UnsignedCents,
  otherTaxCents: UnsignedCents,
  /** Fields that the owner should check against the picture. */
  doubtful: z.array(ReadField),
});
export type Reading = z.infer<typeof Reading>;

/** A field's value, and whether the rest of the receipt bears it out. */
export interface Found<Value> {
  value: Value;
  isSure: boolean;
}
