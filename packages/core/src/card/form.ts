import { z } from 'zod';
import type { Business } from '../records/business';
import { Card } from '../records/card';
import type { CardDesign } from './content';
import { normalizeColor, SWATCHES } from './palette';
import { formatPhone, normalizePhone } from './phone-number';
import { asTyped, normalizeWebAddress } from './web-address';

/** A longer address makes a code too fine for a phone's camera. */
const MAX_REVIEW_URL_LENGTH = 800;

const typed = (normalize: (text: string) => string | null) =>
  z.string().transform((input, context) => {
    const value = normalize(input);
    if (value === null) context.issues.push({ code: 'custom', input });
    return value ?? z.NEVER;
  });

export const CardForm = Card.pick({ name: true, title: true, theme: true, logoId: true }).extend({
  phone: typed(normalizePhone).nullable(),
  email: z.string().trim().pipe(Card.shape.email.unwrap().unwrap()).nullable(),
  website: typed(normalizeWebAddress).nullable(),
  color: typed(normalizeColor),
});
export type CardInput = z.input<typeof CardForm>;

export const ReviewForm = z.object({
  reviewUrl: typed(normalizeWebAddress).pipe(z.string().max(MAX_REVIEW_URL_LENGTH)),
});

/** What a business's card is before the owner has touched it. */
export const firstDesign = ({ name }: Pick<Business, 'name'>): CardDesign => ({
  name,
  title: null,
  phone: null,
  email: null,
  website: null,
  theme: 'bold',
  color: SWATCHES.cobalt,
  logoId: null,
});

export const cardValuesOf = (card: CardDesign): CardDesign => ({
  ...card,
  phone: card.phone && formatPhone(card.phone),
  website: card.website && asTyped(card.website),
});

/** The card that a half-filled form stands for. What can't be read yet is left off it. */
export function draftDesign(
  values: { [Name in keyof CardInput]: CardInput[Name] | null },
  saved: CardDesign,
): CardDesign {
  return {
    name: values.name ?? saved.name,
    title: values.title ?? null,
    phone: normalizePhone(values.phone ?? ''),
    email: values.email,
    website: normalizeWebAddress(values.website ?? ''),
    theme: values.theme ?? saved.theme,
    color: normalizeColor(values.color ?? '') ?? saved.color,
    logoId: values.logoId ?? null,
  };
}
