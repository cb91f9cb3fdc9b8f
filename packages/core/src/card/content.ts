import { compact } from 'es-toolkit';
import type { Business } from '../records/business';
import type { Card, CardTheme } from '../records/card';
import { type Palette, paletteOf } from './palette';
import { formatPhone } from './phone-number';
import { formatWebAddress } from './web-address';

/** What the owner edits. */
export type CardDesign = Pick<
  Card,
  'name' | 'title' | 'phone' | 'email' | 'website' | 'theme' | 'color' | 'logoId'
>;

export interface Contact {
  kind: 'phone' | 'email' | 'website';
  value: string;
  /** As people read it. */
  text: string;
  href: string;
}

/** What a card says, wherever it is shown: the preview, the page, the vCard and the passes. */
export interface CardContent {
  name: string;
  title: string | null;
  /** Null when the card is the business's own, so that its name isn't said twice. */
  company: string | null;
  initials: string;
  contacts: Contact[];
  theme: CardTheme;
  palette: Palette;
}

const oneLine = (text: string) =>
  text
    .normalize()
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

const initialsOf = (name: string) =>
  name
    .split(' ')
    .flatMap((word) => /[\p{L}\p{N}]/u.exec(word) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();

function contactsOf({ phone, email, website }: CardDesign) {
  const site = website && new URL(website).href;
  return compact<Contact | '' | null>([
    phone && { kind: 'phone', value: phone, text: formatPhone(phone), href: `tel:${phone}` },
    email && { kind: 'email', value: email, text: email, href: `mailto:${email}` },
    site && { kind: 'website', value: site, text: formatWebAddress(site), href: site },
  ]);
}

export function cardContent(card: CardDesign, business: Pick<Business, 'name'>): CardContent {
  const [name, company] = [oneLine(card.name), oneLine(business.name)];
  return {
    name,
    title: card.title && oneLine(card.title),
    company: company.toLowerCase() === name.toLowerCase() ? null : company,
    initials: initialsOf(company),
    contacts: contactsOf(card),
    theme: card.theme,
    palette: paletteOf(card.color),
  };
}
