import { deflateSync } from 'node:zlib';
import { PDF } from '@libpdf/core';
import { chunk } from 'es-toolkit';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { protectedPdf } from '../../../../../test/support/receipts';
import { cleanPdf } from './clean-pdf';
import { drawPage, withPdf } from './pdf-pages';
import { filtersOf, streamsOf, unwrap } from './pdf-streams';

const PLACE = 'Austin';
const noise = { type: 'gaussian', mean: 128, sigma: 60 };
const picture = sharp({ create: { width: 60, height: 80, channels: 3, noise } }).jpeg();
const logo = await picture.withExif({ IFD0: { Software: 'Paint' } }).toBuffer();
const photo = await picture
  .withExif({ IFD0: { ImageDescription: PLACE }, IFD3: { GPSLatitude: '30/1 15/1 0/1' } })
  .toBuffer();

const hex = (data) => Buffer.from(`${data.toString('hex')}>`);
const runLength = (data) =>
  Buffer.from([...chunk([...data], 5).flatMap((run) => [run.length - 1, ...run]), 128]);
const predicted = (data) => Buffer.from([1, ...data.map((byte, at) => byte - (data[at - 1] ?? 0))]);

function ascii85(data) {
  const digits = chunk([...data], 4).flatMap((bytes) => {
    const word = Buffer.from([...bytes, 0, 0, 0]).readUInt32BE();
    const places = [4, 3, 2, 1, 0].slice(0, bytes.length + 1);
    return places.map((place) => 33 + (Math.floor(word / 85 ** place) % 85));
  });
  return Buffer.from([...digits, ...Buffer.from('~>')]);
}

/** A code for each byte. The codes still widen as the reader's table grows. */
function lzw(data, earlyChange = 1) {
  const runs = chunk([...data], 2000);
  const bits = runs.flatMap((run, index) =>
    [...run, index < runs.length - 1 ? 256 : 257].map((code, at) =>
      code.toString(2).padStart((257 + earlyChange + at).toString(2).length, '0'),
    ),
  );
  const bytes = `100000000${bits.join('')}0000000`.match(/.{8}/g);
  return Buffer.from(bytes.map((byte) => parseInt(byte, 2)));
}

const stream = (entries, data) =>
  `<<${entries}/Length ${data.length}>>\nstream\n${data.toString('latin1')}\nendstream`;
const image = (filters, data) =>
  stream(
    `/Subtype/Image/Width 60/Height 80/BitsPerComponent 8/ColorSpace/DeviceRGB${filters}`,
    data,
  );

/** One page, which shows object 5. Further objects count on from 6. */
function pdfOf({ shown = image('/Filter/DCTDecode', logo), draw = '/P Do', root = '', more = [] }) {
  const objects = [
    `<</Type/Catalog/Pages 2 0 R${root}>>`,
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    '<</Type/Page/Parent 2 0 R/MediaBox[0 0 60 80]/Contents 4 0 R/Resources<</XObject<</P 5 0 R>>>>>>',
    stream('/Filter/FlateDecode', deflateSync(Buffer.from(`60 0 0 80 0 0 cm ${draw}`, 'latin1'))),
    shown,
    ...more,
  ];
  let [body, table] = ['%PDF-1.7\n', `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`];
  for (const [index, object] of objects.entries()) {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<</Root 1 0 R/Size ${objects.length + 1}>>\nstartxref\n${body.length}\n%%EOF`;
  return Buffer.from(body + table + trailer, 'latin1');
}

const behind = (filters, data, params = '') =>
  pdfOf({ shown: image(`/Filter[${filters}/DCTDecode]/DecodeParms[${params}]`, data) });
const inline = (filters, data) =>
  pdfOf({
    draw: `BI /W 60 /H 80 /BPC 8 /CS /RGB /F [${filters} /DCT] ID ${data.toString('latin1')}\nEI`,
  });
const withXmp = (tags, filter = '', wrap = (packet) => packet) =>
  pdfOf({
    root: '/Metadata 6 0 R',
    more: [stream(`/Type/Metadata/Subtype/XML${filter}`, wrap(`<rdf:RDF><a ${tags}/></rdf:RDF>`))],
  });
const damaged = (file) => file.subarray(0, file.lastIndexOf('startxref'));
const edited = (file, ...change) =>
  Buffer.from(file.toString('latin1').replace(...change), 'latin1');

/** Whether the place is anywhere in the file, however it is wrapped. */
async function namesPlace(file) {
  const pdf = await PDF.load(file);
  const streams = streamsOf(pdf).map((each) => unwrap(each.data, filtersOf(pdf, each).wrappers));
  const all = Buffer.concat([file, ...streams]);
  return [PLACE, hex(photo), ascii85(photo)].some((trace) => all.includes(trace));
}

const pageOf = (file) => withPdf(file, (pdf) => drawPage(pdf, 1, 20_000));

test.each([
  ['in plain sight', () => behind('', photo)],
  ['deflated', () => behind('/FlateDecode', deflateSync(photo))],
  ['in LZW', () => behind('/LZWDecode', lzw(photo))],
  ['in run-length', () => behind('/RunLengthDecode', runLength(photo))],
  [
    'behind every filter at once, with their parameters',
    () =>
      behind(
        '/ASCIIHexDecode/ASCII85Decode/RunLengthDecode/FlateDecode/LZWDecode',
        hex(ascii85(runLength(deflateSync(lzw(predicted(photo), 0))))),
        `null null null null <</EarlyChange 0/Predictor 11/Columns ${photo.length}>> null`,
      ),
  ],
  ['among the page’s own orders', () => inline('/A85', ascii85(photo))],
  [
    'attached',
    () =>
      pdfOf({ root: '/AF[<</EF<</F 6 0 R>>>>]', more: [stream('/Filter/LZWDecode', lzw(photo))] }),
  ],
  [
    'no longer shown',
    () => pdfOf({ more: [image('/Filter[/ASCIIHexDecode/DCTDecode]', hex(photo))] }),
  ],
  ['encrypted with RC4', () => protectedPdf(photo, { pdfVersion: '1.4' })],
  ['encrypted with AES-128', () => protectedPdf(photo)],
  ['encrypted with AES-256', () => protectedPdf(photo, { pdfVersion: '1.7ext3' })],
  [
    'described in XMP',
    () => withXmp(`photoshop:City="${PLACE}"`, '/Filter/FlateDecode', deflateSync),
  ],
])('a photo that is %s loses its place, and the page looks the same', async (_, make) => {
  const file = await make();
  const clean = await cleanPdf(file);
  expect([await namesPlace(file), await namesPlace(clean)]).toEqual([true, false]);
  expect((await pageOf(clean)).equals(await pageOf(file))).toBe(true);
});

test.each([
  ['names no place, so that a signature on it holds', () => withXmp('pdf:Producer="Till"')],
  ['is encrypted and names no place', () => protectedPdf(logo)],
  [
    'holds a logo that it no longer shows',
    () => pdfOf({ more: [image('/Filter/DCTDecode', logo)] }),
  ],
  ['is damaged and names no place', () => damaged(behind('/ASCII85Decode', ascii85(logo)))],
  ['opens only with a password', () => protectedPdf(photo, { userPassword: 'secret' })],
  [
    'hides even its catalog behind a password',
    async () =>
      edited(await protectedPdf(photo, { userPassword: 'secret' }), /\/Root \d/, '/Root 99'),
  ],
])('a PDF stays as issued if it %s', async (_, make) => {
  const file = await make();
  expect(file.equals(await cleanPdf(file))).toBe(true);
});

test.each([
  ['whole', (file) => file],
  ['damaged', damaged],
])('a %s PDF with its photo in plain sight changes only in the tags', async (_, harm) => {
  const file = harm(behind('', photo));
  const start = file.indexOf('Exif');
  const blanked = Buffer.from(file).fill(' ', start, start + file.readUInt16BE(start - 2) - 2);
  expect(blanked.equals(await cleanPdf(file))).toBe(true);
});

test('a PDF is given up if writing it anew would lose or change anything', async () => {
  const shown = image('/Filter[/LZWDecode/DCTDecode]', lzw(photo));
  const withNote = pdfOf({ shown, root: '/AF[6 0 R]', more: ['(Paid)'] });
  expect(await cleanPdf(withNote)).not.toBeNull();
  const unlisted = edited(withNote, /\d{10}(?= 00000 n \ntrailer)/, '0000000000');
  expect(await cleanPdf(unlisted)).toBeNull();

  // LibPDF writes five decimals.
  const tiny = '/Subtype/Form/BBox[0 0 1000000 1000000]/Matrix[.000001 0 0 .000001 0 0]';
  const form = stream(
    `${tiny}/Resources<</XObject<</P 6 0 R>>>>`,
    '1000000 0 0 1000000 0 0 cm /P Do',
  );
  expect(await cleanPdf(pdfOf({ shown: form, more: [shown] }))).toBeNull();

  expect(await cleanPdf(damaged(await protectedPdf(photo)))).toBeNull();
});

test('a photo that grows without end is given up', async () => {
  const runs = deflateSync(Buffer.alloc(20_000_000, 129));
  expect(await cleanPdf(behind('/FlateDecode/RunLengthDecode', runs))).toBeNull();
});
