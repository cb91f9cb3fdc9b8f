import { asRgb } from '@mileage/core/card/palette';
import { PKPass } from 'passkit-generator';
import sharp from 'sharp';
import { iconOf } from '../../features/card/logo-picture';
import type { AppleWallet, PassCard } from '../../features/card/pass-issuer';
import { WORDING } from '../../features/card/wording';

const SCALES = { '': 1, '@2x': 2, '@3x': 3 };
const ICON_POINTS = 38;
const THUMBNAIL_POINTS = 90;

interface AppleKeys {
  passTypeIdentifier: string;
  teamIdentifier: string;
  /** As PEM. */
  certificates: Record<'wwdr' | 'signerCert' | 'signerKey', string | Buffer>;
}

async function picturesOf({ logo, content }: PassCard) {
  const square = await iconOf(logo, content.palette);
  const sized = (pixels: number) => sharp(square).resize(pixels).png().toBuffer();
  const files: Record<string, Buffer> = {};
  for (const [suffix, scale] of Object.entries(SCALES)) {
    files[`icon${suffix}.png`] = await sized(ICON_POINTS * scale);
    if (logo) files[`thumbnail${suffix}.png`] = await sized(THUMBNAIL_POINTS * scale);
  }
  return files;
}

export const createAppleWallet = ({ certificates, ...ids }: AppleKeys): AppleWallet => ({
  async buildPass(card) {
    const { name, title, company, contacts, palette } = card.content;
    const words = WORDING[card.language];
    const pass = new PKPass(await picturesOf(card), certificates, {
      ...ids,
      formatVersion: 1,
      serialNumber: card.serial,
      organizationName: company ?? name,
      description: `${words.businessCard} · ${name}`,
      logoText: company ?? words.businessCard,
      backgroundColor: asRgb(palette.fill),
      foregroundColor: asRgb(palette.onFill),
      labelColor: asRgb(palette.onFill),
    });
    pass.type = 'generic';

    // Wallet reads markup only in `attributedValue`, so the owner's text goes in `value`.
    pass.primaryFields.push({ key: 'name', value: name, ...(title && { label: title }) });
    for (const { kind, text, value } of contacts) {
      const label = words.labels[kind];
      const row = kind === 'email' ? pass.auxiliaryFields : pass.secondaryFields;
      row.push({ key: kind, label, value: text });
      // Only the back can be tapped, and there a website needs its whole address.
      pass.backFields.push({
        key: `back-${kind}`,
        label,
        value: kind === 'website' ? value : text,
      });
    }
    pass.backFields.push({ key: 'page', label: words.businessCard, value: card.url });
    pass.setBarcodes({
      format: 'PKBarcodeFormatQR',
      message: card.url,
      messageEncoding: 'iso-8859-1',
    });
    return pass.getAsBuffer();
  },
});
