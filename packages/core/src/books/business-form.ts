import type { z } from 'zod';
import { Address, Business } from '../records/business';
import { Name } from '../records/fields';
import { REGIONS } from '../regions';

const ADDRESS_LINES = Address.keyof().options;

/** The business's settings, with the address as three fields that are filled in or left out together. */
export const BusinessForm = Business.pick({
  name: true,
  country: true,
  region: true,
  timeZone: true,
  isTaxRegistered: true,
})
  .extend({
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
  .transform(({ street, city, postalCode, region, ...business }) => ({
    ...business,
    address: Address.safeParse({ street, city, postalCode }).data ?? null,
    // What was chosen before a change of country means nothing in the new one.
    region: region && region in REGIONS[business.country] ? region : null,
    isTaxRegistered: business.country === 'CA' && business.isTaxRegistered,
    salesTaxPercent: business.salesTaxPercent ?? 0,
  }));

export type BusinessInput = z.input<typeof BusinessForm>;
export type BusinessFields = z.output<typeof BusinessForm>;

export const businessValuesOf = (
  business: Partial<Business> & Pick<Business, 'country' | 'timeZone'>,
) => ({
  name: business.name ?? null,
  country: business.country,
  region: business.region ?? null,
  timeZone: business.timeZone,
  isTaxRegistered: business.isTaxRegistered ?? false,
  salesTaxPercent: business.salesTaxPercent || null,
  ...(business.address ?? { street: null, city: null, postalCode: null }),
});

// Phone keyboards swap one apostrophe for the other, and capitalise on their own.
const asTyped = (name: string) => name.trim().normalize().replaceAll('’', "'").toLowerCase();

export const isNameOf = (business: Pick<Business, 'name'>, typed: string) =>
  asTyped(typed) === asTyped(business.name);
