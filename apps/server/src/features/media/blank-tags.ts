/** A JPEG's segment of Exif, XMP or IPTC: a marker, two bytes of length, then a signature. */
const JPEG_TAGS = /\xff[\xe1\xed][^]{2}(?:Exif\0|http:\/\/ns\.adobe\.com\/|Photoshop 3)/g;
/** JPEG 2000's box of Exif: four bytes of length, then a signature. */
const JPEG_2000_TAGS = /\0[^]{3}uuidJpgTiffExif->JP2/g;
const XMP = /<rdf:RDF(?:(?!endstream|<rdf:RDF)[^])*?<\/rdf:RDF>/g;
const XMP_PLACE = /:(?:GPS\w|Location|City\b)/;

/**
 * Blanks the tags of each photo in `bytes`, and any XMP that names a place, without moving a byte.
 * Other XMP stays, so that a signed invoice stays valid.
 */
export function blankTags(bytes: Uint8Array): Buffer {
  const clean = Buffer.from(bytes);
  const text = clean.toString('latin1');
  const blank = (from: number, length: number) => clean.subarray(from, from + length).fill(0);

  for (const { index } of text.matchAll(JPEG_TAGS)) {
    blank(index + 4, clean.readUInt16BE(index + 2) - 2);
  }
  for (const { index } of text.matchAll(JPEG_2000_TAGS)) {
    blank(index + 8, clean.readUInt32BE(index) - 8);
  }
  for (const { index, 0: packet } of text.matchAll(XMP)) {
    if (XMP_PLACE.test(packet)) clean.fill(' ', index, index + packet.length);
  }
  return clean;
}
