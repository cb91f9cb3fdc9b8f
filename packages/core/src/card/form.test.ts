import { expect, test } from 'vitest';
import { cardContent } from './content';
import { CardForm, cardValuesOf, draftDesign, firstDesign } from './form';
import { formatPhone, normalizePhone } from './phone-number';
import { formatWebAddress, normalizeWebAddress } from './web-address';

const BUSINESS = { name: 'Érable & Fils' };
const FIRST = firstDesign(BUSINESS);

test.each([
  ['512.555.0142', '+15125550142', '(512) 555-0142'],
  [' 1 (514) 555‑0187 ', '+15145550187', '(514) 555-0187'],
  ['5125550142 x12', '+15125550142;ext=12', '(512) 555-0142 ext. 12'],
  ['514 555-0187, poste 3', '+15145550187;ext=3', '(514) 555-0187 ext. 3'],
  ['011 52 55 5555 0142', '+525555550142', '+52 55 5555 0142'],
])('reads the phone number %s', (typed, kept, shown) => {
  expect(normalizePhone(typed)).toBe(kept);
  expect(formatPhone(kept)).toBe(shown);
});

test.each(['', '555-0142', '310-0142', '512 555 01422', 'call me'])(
  '"%s" is no phone number',
  (typed) => {
    expect(normalizePhone(typed)).toBeNull();
  },
);

test.each([
  [' WWW.Example.com ', 'https://www.example.com/', 'example.com'],
  ['Http://example.com/Shop/', 'http://example.com/Shop/', 'example.com/Shop'],
  ['example.com:8443/r?a=1&b=2#c', 'https://example.com:8443/r?a=1&b=2#c', 'example.com:8443/r'],
  ['example.com/à propos', 'https://example.com/%C3%A0%20propos', 'example.com'],
  ['Érable.example', 'https://xn--rable-9ra.example/', 'érable.example'],
])('reads the web address %s', (typed, kept, shown) => {
  expect(normalizeWebAddress(typed)).toBe(kept);
  expect(formatWebAddress(kept)).toBe(shown);
});

test.each([
  '',
  'my shop',
  'shop',
  'name@example.com',
  'javascript:alert(1)',
  'javascript://example.com/%0Aalert(1)',
  'data:text/html,hello',
  'ftp://example.com',
  'https://bank.example@example.com',
])('"%s" is no website', (typed) => {
  expect(normalizeWebAddress(typed)).toBeNull();
});

test.each(['https://example.com/', 'http://example.com/', 'https://example.com/a/?b=/'])(
  'opening a card and saving it changes nothing (%s)',
  (website) => {
    const card = { ...FIRST, website, phone: '+15125550142;ext=12', email: 'a@example.com' };
    expect(CardForm.parse(cardValuesOf(card))).toEqual(card);
  },
);

test('the preview leaves out what is half typed, and keeps the saved colour', () => {
  const values = { ...FIRST, name: null, phone: '512', website: 'exa', color: '#12' };
  expect(draftDesign(values, FIRST)).toEqual(FIRST);
});

test('a business’s own card doesn’t say its name twice', () => {
  expect(cardContent(FIRST, BUSINESS)).toMatchObject({ company: null, initials: 'ÉF' });
  expect(cardContent({ ...FIRST, name: 'Service desk' }, BUSINESS).company).toBe(BUSINESS.name);
});
