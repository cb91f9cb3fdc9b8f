import { encode } from 'uqr';

/** The clear margin that the standard asks for, in modules. */
const QUIET_ZONE = 4;

/** Rows of modules, true where dark, with the clear margin. Always draw them black on white. */
export const qrModules = (address: string) =>
  encode(address, { ecc: 'M', boostEcc: true, border: QUIET_ZONE }).data;

/** The dark modules as one SVG path, in a square that is `size` units wide. */
export function qrDrawing(address: string) {
  const rows = qrModules(address);
  const bars = rows.flatMap((row, y) =>
    [...row.map(Number).join('').matchAll(/1+/g)].map(
      ({ 0: { length }, index: x }) => `M${x} ${y}h${length}v1h-${length}z`,
    ),
  );
  return { size: rows.length, path: bars.join('') };
}
