import { deflateSync, inflateSync } from 'node:zlib';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { cleanPdf } from './clean-pdf';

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

test('a photo that was compressed again loses its tags and keeps its pixels', async () => {
  const photo = await sharp({ create: { width: 60, height: 80, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { ImageDescription: 'Austin' } })
    .jpeg()
    .toBuffer();
  const { data } = await cleaned('/Filter [/FlateDecode /DCTDecode]', deflateSync(photo));
  const kept = inflateSync(data);

  expect([photo.includes('Austin'), kept.includes('Austin')]).toEqual([true, false]);
  const [before, after] = await Promise.all([photo, kept].map((it) => sharp(it).raw().toBuffer()));
  expect(after.equals(before)).toBe(true);
});

test('a PDF with more such photos than any receipt has is refused', async () => {
  const photo = '1 0 obj<</Filter[/FlateDecode/DCTDecode]>>stream\nx\nendstream\n';
  await expect(cleanPdf(Buffer.from(photo.repeat(501)))).rejects.toThrow('file-too-large');
});
