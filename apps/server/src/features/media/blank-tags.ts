/** A JPEG's segment of Exif, XMP or IPTC: a marker, two bytes of length, then a signature. */
const JPEG_TAGS = /\xff[\xe1\xed][^]{2}(?:Exif\0|http:\/\/ns\.adobe\.com\/|Photoshop 3)/g;
/** JPEG 2000's box of Exif: four bytes of length, then a signature. */
const JPEG_2000_TAGS = /\0[^]{3}uuidJpgTiffExif->JP2/g;
const XMP = /<rdf:RDF(?:(?!endstream|<rdf:RDF)[^])*?<\/rdf:RDF>/g;

const XMP_PLACE = /:(?:GPS\w|Location|City\b)/;
/** Exif's pointer to its GPS tags, in either byte order, then IPTC's city and sublocation. */
const PLACE_CODES = ['88250004', '25880400', '1c025a00', '1c025c00'];

const namesPlace = (tags: Buffer) =>
  PLACE_CODES.some((code) => tags.includes(code, 0, 'hex')) ||
  XMP_PLACE.test(tags.toString('latin1'));

/**
 * Blanks the tags in `bytes` that name a place, without moving a byte. Others stay, so that a signed
 * invoice stays valid.
 */
export function blankTags(bytes: Uint8Array): Buffer {
  const clean = Buffer.from(bytes);
  const text = clean.toString('latin1');
  const found = (pattern: RegExp) => [...text.matchAll(pattern)];
  const part = (from: number, length: number) => clean.subarray(from, from + length);

  const photoTags = [
    ...found(JPEG_TAGS).map(({ index }) => part(index + 4, clean.readUInt16BE(index + 2) - 2)),
    ...found(JPEG_2000_TAGS).map(({ index }) => part(index + 8, clean.readUInt32BE(index) - 8)),
  ];
  const packets = found(XMP).map(({ index, 0: packet }) => part(index, packet.length));
  for (const tags of [...photoTags, ...packets].filter(namesPlace)) tags.fill(' ');
  return clean;
}
