import { deflateSync, inflateSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { cleanPdf } from './clean-pdf';
import { PDF_FILTERS } from './pdf-filters';

/** What becomes of one stream's dictionary and data. */
async function cleaned(entries, data) {
  const [head, foot] = [`%PDF-1.7\n1 0 obj\n<<${entries}>>\nstream\n`, '\nendstream\nendobj\n'];
  const pdf = Buffer.concat([head, data, foot].map((part) => Buffer.from(part)));
  const clean = await cleanPdf(pdf);
  expect(clean.subarray(head.length + data.length).toString()).toBe(foot);
  return {
    head: clean.subarray(0, head.length).toString(),
    data: clean.subarray(head.length, -foot.length),
  };
}

const XMP = '/Type /Metadata /Subtype /XML';
const xmp = (tags) => `<rdf:RDF><rdf:Description ${tags}/></rdf:RDF>`;

test.each([
  ['a position', XMP, xmp('exif:GPSLatitude="30,15N"')],
  ['a town', XMP, xmp('photoshop:City="Austin"')],
  ['anything, compressed', `${XMP}/Filter[/FlateDecode]`, deflateSync(xmp('exif:GPSLatitude="3"'))],
])('XMP that names %s is blanked', async (_, entries, packet) => {
  const { head, data } = await cleaned(entries, packet);
  expect(data.toString().trim()).toBe('');
  expect(head).not.toMatch(/Filter|Flate/);
});

test('other XMP stays, so that a signed invoice stays valid', async () => {
  const packet = xmp('pdf:Producer="Till"');
  expect((await cleaned(XMP, packet)).data.toString()).toBe(packet);
});

const photo = await sharp({ create: { width: 60, height: 80, channels: 3, background: 'teal' } })
  .withExif({ IFD0: { ImageDescription: 'Austin' }, IFD3: { GPSLatitude: '30/1 15/1 0/1' } })
  .jpeg()
  .toBuffer();
const ascii85 = PDF_FILTERS.get('ASCII85Decode');
const inLines = (text) => text.toString().replace(/.{60}(?!>)/g, '$&\n');

// Python's `base64.a85encode` wrote these.
test.each([
  ['Receipt', ';Is?LBlJ.~>'],
  ['\0\0\0\0Total\0\0\0\0', 'z<,ZkeC]FG8!!~>'],
])('%j is written and read in ASCII85', (bytes, text) => {
  expect(ascii85.encode(Buffer.from(bytes)).toString()).toBe(text);
  expect(ascii85.decode(Buffer.from(text)).toString()).toBe(bytes);
});

test.each([
  ['/FlateDecode', deflateSync, inflateSync],
  ['/ASCII85Decode', (it) => inLines(ascii85.encode(it)), ascii85.decode],
  [
    '/ASCIIHexDecode /FlateDecode',
    (it) => inLines(`${deflateSync(it).toString('hex')}>`),
    (it) => inflateSync(Buffer.from(it.toString(), 'hex')),
  ],
])('a photo behind %s loses its tags and keeps its pixels', async (filters, wrap, unwrap) => {
  const kept = unwrap((await cleaned(`/Filter [ ${filters} /DCTDecode ]`, wrap(photo))).data);

  expect([photo.includes('Austin'), kept.includes('Austin')]).toEqual([true, false]);
  const [before, after] = await Promise.all([photo, kept].map((it) => sharp(it).raw().toBuffer()));
  expect(after.equals(before)).toBe(true);
});

test('a PDF with more such photos than any receipt has is refused', async () => {
  const photo = '1 0 obj<</Filter[/FlateDecode/DCTDecode]>>stream\nx\nendstream\n';
  await expect(cleanPdf(Buffer.from(photo.repeat(501)))).rejects.toThrow('file-too-large');
});
