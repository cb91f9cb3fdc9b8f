import { z } from 'zod';
import { Day } from '../day';
import { Address, Business } from '../records/business';
import { Name } from '../records/fields';
import { REGIONS } from '../regions';

const ADDRESS_LINES = Address.keyof().options;

const Registration = z.object({
  registration: z.enum(['none', 'current', 'ended']),
  registeredFrom: Day.nullable(),
  registeredTo: Day.nullable(),
});
type Registration = z.infer<typeof Registration>;

function faultyDateOf({ registration, registeredFrom, registeredTo }: Registration) {
  if (registration === 'none') return null;
  if (!registeredFrom) return 'registeredFrom';
  return registration === 'ended' && (registeredTo ?? '') < registeredFrom ? 'registeredTo' : null;
}

/** The business's settings, with the address as three fields that are filled in or left out together. */
export const BusinessForm = Business.pick({
  name: true,
  country: true,
  region: true,
  timeZone: true,
})
  .extend({
    ...Registration.shape,
    street: Name.nullable(),
    city: Name.nullable(),
    postalCode: Name.nullable(),
    salesTaxPercent: Business.shape.salesTaxPercent.nullable(),
  })
  .superRefine((values, context) => {
    const missing = ADDRESS_LINES.filter((line) => values[line] === null);
    if (missing.length === ADDRESS_LINES.length) return;
    for (const line of missing) context.issues.push({ code: 'custom', path: [line], input: null });
  })
  .superRefine((values, context) => {
    const field = values.country === 'CA' && faultyDateOf(values);
    if (field) context.issues.push({ code: 'custom', path: [field], input: values[field] });
  })
  .superRefine(({ country, registration, region }, context) => {
    const lacksProvince =
      country === 'CA' && registration !== 'none' && !(region && region in REGIONS.CA);
    if (lacksProvince) context.issues.push({ code: 'custom', path: ['region'], input: null });
  })
  .transform(({ registration, registeredFrom: from, registeredTo: to, ...values }) => {
    const isRegistered = values.country === 'CA' && registration !== 'none';
    const period = from && { from, to: registration === 'ended' ? to : null };
    return { ...values, taxRegistration: isRegistered ? period : null };
  })
  .transform(({ street, city, postalCode, region, ...business }) => ({
    ...business,
    address: Address.safeParse({ street, city, postalCode }).data ?? null,
    // What was chosen before a change of country means nothing in the new one.
    region: region && region in REGIONS[business.country] ? region : null,
    salesTaxPercent: business.salesTaxPercent ?? 0,
  }));

export type BusinessInput = z.input<typeof BusinessForm>;
export type BusinessFields = z.output<typeof BusinessForm>;

const registrationOf = ({ taxRegistration: period }: Partial<Business>): Registration => ({
  registration: period ? (period.to ? 'ended' : 'current') : 'none',
  registeredFrom: period?.from ?? null,
  registeredTo: period?.to ?? null,
});

export const businessValuesOf = (
  business: Partial<Business> & Pick<Business, 'country' | 'timeZone'>,
) => ({
  name: business.name ?? null,
  country: business.country,
  region: business.region ?? null,
  timeZone: business.timeZone,
  ...registrationOf(business),
  salesTaxPercent: business.salesTaxPercent || null,
  ...(business.address ?? { street: null, city: null, postalCode: null }),
});

// Phone keyboards swap one apostrophe for the other, and capitalise on their own.
const asTyped = (name: string) => name.trim().normalize().replaceAll('’', "'").toLowerCase();

export const isNameOf = (business: Pick<Business, 'name'>, typed: string) =>
  asTyped(typed) === asTyped(business.name);
