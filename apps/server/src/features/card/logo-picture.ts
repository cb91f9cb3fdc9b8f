import { NEUTRALS, type Palette } from '@mileage/core/card/palette';
import { clamp } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';
import { cleanPicture } from '../media/clean-picture';
import { GLYPHS } from './glyphs';

const WORKING_SIDE = 1024;
const LOGO_HEIGHT = 320;
const WIDEST_ASPECT = 3;
const MARGIN = 36;
const ICON_SIDE = 512;
const OPAQUE = 255;
/** Of 255. A logo with nothing darker than this was drawn for a dark ground. */
const PALE = 200;

const workingCopy = (picture: Sharp) =>
  picture.resize(WORKING_SIDE, WORKING_SIDE, { fit: 'inside' }).png({ compressionLevel: 0 });

/**
 * An upload as an opaque tile, from square to three times as wide, that stands on any theme.
 * A logo on a transparent ground is trimmed, and given an even margin and a ground that shows it.
 */
export async function cleanLogo(bytes: Uint8Array): Promise<Buffer> {
  const picture = await cleanPicture(bytes, workingCopy);
  const alpha = await sharp(picture).ensureAlpha().extractChannel('alpha').raw().toBuffer();
  const isOpaque = alpha.every((value) => value === OPAQUE);
  return isOpaque ? tileOf(picture, 0, await cornerColorOf(picture)) : groundedTileOf(picture);
}

async function cornerColorOf(picture: Buffer) {
  const corner = sharp(picture).extract({ left: 0, top: 0, width: 1, height: 1 });
  const [r, g, b] = await corner.toColourspace('srgb').raw().toBuffer();
  return `rgb(${r},${g},${b})`;
}

async function groundedTileOf(picture: Buffer) {
  const trimmed = await cleanPicture(picture, (whole) => workingCopy(whole.trim()));
  const onWhite = await sharp(trimmed).flatten({ background: NEUTRALS.white }).raw().toBuffer();
  const isPale = onWhite.every((value) => value > PALE);
  return tileOf(trimmed, MARGIN, isPale ? NEUTRALS.ink : NEUTRALS.white);
}

export async function aspectOf(picture: Buffer) {
  const { width, height } = await sharp(picture).metadata();
  return width / height;
}

async function tileOf(picture: Buffer, margin: number, background: string) {
  const height = LOGO_HEIGHT - 2 * margin;
  const width = Math.round(height * clamp(await aspectOf(picture), 1, WIDEST_ASPECT));
  return sharp(picture)
    .flatten({ background })
    .resize(width, height, { fit: 'contain', background })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background })
    .png({ palette: true, effort: 1 })
    .toBuffer();
}

const emblemOf = ({ fill, onFill }: Palette) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="${ICON_SIDE}" height="${ICON_SIDE}" viewBox="-8 -8 40 40">
    <path d="M-8-8h40v40H-8z" fill="${fill}"/>
    <path d="${GLYPHS.contact}" fill="none" stroke="${onFill}" stroke-width="1.5" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;

/** A square PNG for link previews, contacts and passes: the logo, or an emblem in the card's colour. */
export async function iconOf(logo: Buffer | null, palette: Palette): Promise<Buffer> {
  if (!logo)
    return sharp(Buffer.from(emblemOf(palette)))
      .png({ colors: 16, effort: 1 })
      .toBuffer();
  const background = await cornerColorOf(logo);
  return sharp(logo).resize(ICON_SIDE, ICON_SIDE, { fit: 'contain', background }).png().toBuffer();
}
