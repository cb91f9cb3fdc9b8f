import { drawReceipt } from '../receipts/draw-receipt';
import type { PrintedReceipt } from '../receipts/samples';

/** A JPEG of the receipt, drawn by the browser. */
export async function receiptPhoto(lines: PrintedReceipt): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(1, 1);
  drawReceipt(canvas, lines, 'monospace');
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new Uint8Array(await jpeg.arrayBuffer());
}
