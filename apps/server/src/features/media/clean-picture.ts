import { Refusal } from '@mileage/core/api/refusal';
import { checkPictureSize, isPicture, keptWidth } from '@mileage/core/receipts/api';
import sharp, { type Sharp } from 'sharp';

/** The picture upright, and no larger than it is kept. Its size is checked before it is decoded. */
export async function openPicture(bytes: Uint8Array): Promise<Sharp> {
  if (!isPicture(bytes)) throw new Refusal('unsupported-file');
  const picture = sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: 'truncated' });
  const { autoOrient: size } = await picture.metadata();
  checkPictureSize(size);
  return picture.resize({ width: keptWidth(size) });
}

export const asJpeg = (picture: Sharp) =>
  picture.flatten({ background: 'white' }).jpeg({ quality: 88 });

/** Encodes an upload anew, which leaves its location and all other metadata behind. */
export async function cleanPicture(bytes: Uint8Array, encode = asJpeg): Promise<Buffer> {
  try {
    return await encode(await openPicture(bytes)).toBuffer();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('unsupported-file');
  }
}
