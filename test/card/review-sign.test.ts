import { paletteOf } from '@mileage/core/card/palette';
import { qrPicture } from '@mileage/core/card/qr-picture';
import { writeReviewSign } from '@mileage/core/card/review-sign';
import sharp from 'sharp';
import { definePDFJSModule, renderPageAsImage } from 'unpdf';
import { expect, test } from 'vitest';
import { decodeQr } from '../support/card';
import { pdfPages } from '../support/export-files';
import { loadFont } from '../support/exports';

// The build that unpdf comes with can't draw text on Node 20.
await definePDFJSModule(() => import('pdfjs-dist/legacy/build/pdf.mjs'));

const url = 'https://reviews.example/local/writereview?placeid=ChIJN1t_tDeuEmsRUsoyG83frY4&hl=fr';
const businessName = 'Coopérative d’entretien paysager et de déneigement Ωμέγα des Laurentides';

test.each(['counter', 'van'])('the %s sign is one page whose code scans', async (format) => {
  const chunks = [];
  const sign = {
    url,
    businessName,
    format,
    language: 'fr',
    palette: paletteOf('#FFFFFF'),
    createdAt: 0,
  };
  await writeReviewSign(sign, loadFont, (chunk) => chunks.push(chunk));
  const pdf = Buffer.concat(chunks);

  const [page, ...others] = await pdfPages(pdf);
  expect(others).toEqual([]);
  expect(page).toContain(businessName);
  expect(page).toContain('Balayez pour laisser un avis');
  const options = { scale: 1.5, canvasImport: () => import('@napi-rs/canvas') };
  const picture = sharp(await renderPageAsImage(new Uint8Array(pdf), 1, options));
  // A customer sees one side of the folded sign.
  if (format === 'counter') picture.extract({ left: 0, top: 594, width: 918, height: 594 });
  expect(await decodeQr(await picture.toBuffer())).toBe(url);
});

test('a code’s picture scans, even for the longest address', async () => {
  const longest = url.padEnd(800, 'x');
  expect(await decodeQr(qrPicture(longest))).toBe(longest);
});
