import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { drawReceipt } from '../receipts/draw-receipt';
import type { PrintedReceipt } from '../receipts/samples';

// With a typeface from npm, the picture is the same on every machine.
const TYPEFACE = 'Till';
GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve('dejavu-fonts-ttf/ttf/DejaVuSansMono.ttf'),
  TYPEFACE,
);

/** A JPEG of the receipt. */
export function receiptPhoto(lines: PrintedReceipt): Buffer {
  const canvas = createCanvas(1, 1);
  drawReceipt(canvas, lines, TYPEFACE);
  return canvas.toBuffer('image/jpeg');
}
