import { encode } from 'fast-png';
import { qrModules } from './qr';

const LEAST_WIDTH = 1000;
const [BLACK, WHITE] = [0, 255];

/** The code as a PNG. Every module is a whole number of pixels, so its edges are sharp. */
export function qrPicture(address: string): Uint8Array {
  const rows = qrModules(address);
  const scale = Math.ceil(LEAST_WIDTH / rows.length);
  const width = rows.length * scale;
  const data = new Uint8Array(width * width);
  rows.forEach((row, y) => {
    const line = row.flatMap((isDark) => Array<number>(scale).fill(isDark ? BLACK : WHITE));
    for (let copy = 0; copy < scale; copy++) data.set(line, (y * scale + copy) * width);
  });
  return encode({ width, height: width, channels: 1, data });
}
