import sharp from 'sharp';
import { VCard } from 'vcard-creator';
import { iconOf } from './logo-picture';
import type { PassCard } from './pass-issuer';

const PHOTO_SIDE = 400;

function addNames(vCard: VCard, { name, company }: PassCard['content']) {
  vCard.addFullName(name).addCompany({ name: company ?? name });
  if (company) {
    const [givenName, ...others] = name.split(' ');
    vCard.addName({ givenName, familyName: others.join(' ') });
  } else {
    vCard.addName().addCustomProperty({ name: 'X-ABShowAs', value: 'COMPANY' });
  }
}

/** Version 3.0, which both iOS and Android import. */
export async function vCardOf({ content, logo }: PassCard): Promise<string> {
  const vCard = new VCard();
  addNames(vCard, content);
  if (content.title) vCard.addJobtitle(content.title);
  for (const { kind, value } of content.contacts) {
    // A dialler takes the comma as a pause before the extension.
    if (kind === 'phone')
      vCard.addPhoneNumber({ number: value.replace(';ext=', ','), type: ['work'] });
    if (kind === 'email') vCard.addEmail({ address: value, type: ['work'] });
    if (kind === 'website') vCard.addUrl({ url: value, type: ['work'] });
  }
  if (logo) {
    // Phones show PHOTO, and ignore LOGO.
    const photo = sharp(await iconOf(logo, content.palette))
      .resize(PHOTO_SIDE)
      .jpeg();
    vCard.addPhoto({ image: (await photo.toBuffer()).toString('base64'), mime: 'jpeg' });
  }
  return vCard.toString();
}
