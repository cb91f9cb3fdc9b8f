import { fileURLToPath } from 'node:url';
import { MAX_PICTURE_PIXELS, scaleToFit } from '@mileage/core/receipts/api';
import { isEqual, range } from 'es-toolkit';
import sharp from 'sharp';
import { definePDFJSModule, extractText, getDocumentProxy, renderPageAsImage } from 'unpdf';

const COMPARED_PIXELS = 500_000;
const THUMBNAIL_SIDE = 100;
/** Of 255 shades. A writer that rounds its numbers moves a letter's edge by a little. */
const SHADE_TOLERANCE = 16;

export type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;

/** Opens the file as a viewer would, for as long as `work` takes. */
export async function withPdf<Result>(file: Uint8Array, work: (pdf: Pdf) => Result) {
  // unpdf's own copy of pdf.js can't draw text on Node 20, and has no fonts for a bare server.
  await definePDFJSModule(() => import('pdfjs-dist/legacy/build/pdf.mjs'));
  const folder = (name: string) =>
    fileURLToPath(new URL(name, import.meta.resolve('pdfjs-dist/package.json')));
  const pdf = await getDocumentProxy(new Uint8Array(file), {
    standardFontDataUrl: folder('standard_fonts/'),
    cMapUrl: folder('cmaps/'),
    wasmUrl: folder('wasm/'),
    useSystemFonts: false,
    maxImageSize: MAX_PICTURE_PIXELS,
    verbosity: 0,
  });
  try {
    return await work(pdf);
  } finally {
    await pdf.loadingTask.destroy();
  }
}

export async function drawPage(pdf: Pdf, number: number, pixels: number) {
  const size = (await pdf.getPage(number)).getViewport({ scale: 1 });
  const picture = await renderPageAsImage(pdf, number, {
    canvasImport: () => import('@napi-rs/canvas'),
    scale: scaleToFit(pixels, size),
  });
  return Buffer.from(picture);
}

export const needsPassword = (file: Uint8Array) =>
  withPdf(file, () => false).catch(({ name }: Error) => name === 'PasswordException');

async function lookOf(pdf: Pdf) {
  const thumbnails = [];
  for (const number of range(1, pdf.numPages + 1)) {
    const page = sharp(await drawPage(pdf, number, COMPARED_PIXELS));
    const small = page.resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'fill' });
    thumbnails.push(await small.raw().toBuffer());
  }
  return { words: await extractText(pdf), shades: Buffer.concat(thumbnails) };
}

/** Whether every page has the same words and picture in both. */
export async function looksTheSame(file: Uint8Array, copy: Uint8Array) {
  const [before, after] = [await withPdf(file, lookOf), await withPdf(copy, lookOf)];
  const isKept = (shade: number, at: number) =>
    Math.abs(shade - after.shades.readUInt8(at)) <= SHADE_TOLERANCE;
  return isEqual(before.words, after.words) && before.shades.every(isKept);
}
