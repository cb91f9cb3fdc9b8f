import { tzOffset } from '@date-fns/tz';
import { z } from 'zod';
import { Country } from '../country';
import { Day } from '../day';
import { Cents } from '../money';
import { Name, optional, recordFields } from './fields';

export const TimeZone = Name.refine((zone) => !Number.isNaN(tzOffset(zone, new Date(0))));

export const Address = z.object({ street: Name, city: Name, postalCode: Name });

/** The currency is not stored: it follows the country. */
export const Business = z.object({
  ...recordFields,
  name: Name,
  country: Country,
  timeZone: TimeZone,
  /** Postal abbreviation of the state, province or territory. */
  region: optional(z.string().regex(/^[A-Z]{2}$/)),
  address: optional(Address),
  /** Registered for GST/HST (and QST in Québec), so the tax it pays is recovered. */
  isTaxRegistered: z.boolean().default(false),
  salesTaxPercent: z.number().min(0).max(100).default(0),
  /** Cash at the end of `day`, as the owner stated it. */
  cashBalance: optional(z.object({ day: Day, amountCents: Cents })),
  reviewUrl: optional(z.httpUrl().max(2000)),
});
export type Business = z.infer<typeof Business>;
