import type { TextBox } from '@mileage/core/receipts/text-box';
import { clamp } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';

/** A picture with one byte for each pixel, row after row. */
export interface Gray {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** A rectangle, turned about its centre. */
export interface Frame extends Omit<TextBox, 'text' | 'confidence'> {
  /** Where the paper curls: how far the line sags in each equal stretch of its length. */
  sags: number[];
}

export const edit = ({ pixels, width, height }: Gray) =>
  sharp(pixels, { raw: { width, height, channels: 1 } });

export async function toGray(picture: Sharp): Promise<Gray> {
  const { data, info } = await picture.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function sagAt(sags: number[], share: number): number {
  const place = clamp(share * sags.length - 0.5, 0, sags.length - 1);
  const [before = 0, after = before] = sags.slice(Math.floor(place));
  return before + (after - before) * (place % 1);
}

/** Cuts a frame out and straightens it. Done here, as a call to sharp for each line costs more. */
export function cutOut(source: Gray, frame: Frame, width: number, height: number): Gray {
  const pixels = new Uint8Array(width * height);
  const [cos, sin] = [Math.cos(frame.angle), Math.sin(frame.angle)];
  const at = (index: number) => source.pixels[index] ?? 0;
  for (let column = 0; column < width; column++) {
    const along = ((column + 0.5) / width - 0.5) * frame.width;
    const sag = sagAt(frame.sags, (column + 0.5) / width);
    for (let row = 0; row < height; row++) {
      const down = ((row + 0.5) / height - 0.5) * frame.height + sag;
      const x = Math.min(Math.max(frame.x + along * cos - down * sin - 0.5, 0), source.width - 1);
      const y = Math.min(Math.max(frame.y + along * sin + down * cos - 0.5, 0), source.height - 1);
      const [left, top] = [Math.floor(x), Math.floor(y)];
      const above = top * source.width + left;
      const below = above + source.width;
      const upper = at(above) + (at(above + 1) - at(above)) * (x - left);
      const lower = at(below) + (at(below + 1) - at(below)) * (x - left);
      pixels[row * width + column] = upper + (lower - upper) * (y - top);
    }
  }
  return { pixels, width, height };
}

/** Makes the darkest pixel black and the lightest white, for faded paper and shadows. */
export function stretchContrast(picture: Gray): Gray {
  let [darkest, lightest] = [255, 0];
  for (const pixel of picture.pixels) {
    if (pixel < darkest) darkest = pixel;
    if (pixel > lightest) lightest = pixel;
  }
  const gain = 255 / Math.max(lightest - darkest, 1);
  return { ...picture, pixels: picture.pixels.map((pixel) => (pixel - darkest) * gain) };
}
