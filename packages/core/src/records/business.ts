import { z } from 'zod';
import { Country } from '../country';
import { Day } from '../day';
import { Cents } from '../money';
import { isTimeZone } from '../time-zone';
import { Name, optional, recordFields, WebAddress } from './fields';
import { WorkHours } from './work-hours';

export const TimeZone = Name.refine(isTimeZone);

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
  /** The days on which it is registered for GST/HST (and QST in Québec), and so recovers that tax. */
  taxRegistration: optional(
    z.object({ from: Day, to: optional(Day) }).refine(({ from, to }) => from <= (to ?? from)),
  ),
  salesTaxPercent: z.number().min(0).max(100).default(0),
  /** Cash at the end of `day`, as the owner stated it. */
  cashBalance: optional(z.object({ day: Day, amountCents: Cents })),
  workHours: optional(WorkHours),
  reviewUrl: optional(WebAddress),
});
export type Business = z.infer<typeof Business>;
