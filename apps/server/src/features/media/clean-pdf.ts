/** A JPEG's metadata segment: a marker, two bytes of length, then Exif's or XMP's signature. */
const PHOTO_METADATA = /\xff\xe1[^]{2}(?:Exif\0|http:\/\/ns\.adobe\.com\/)/g;
const XMP_LOCATION = /(?<=[<\s]exif:GPS\w{1,30}(?:=["']|>))[^<"']{1,200}/g;

/**
 * Blanks where a PDF and the photos in it say they were made. Nothing moves, so the document's
 * table of offsets stays true and its pages stay as they were issued.
 */
export function cleanPdf(bytes: Uint8Array): Buffer {
  const pdf = Buffer.from(bytes);
  const text = pdf.toString('latin1');
  for (const { index, 0: value } of text.matchAll(XMP_LOCATION)) {
    pdf.fill(' ', index, index + value.length);
  }
  let blankedTo = 0;
  for (const { index } of text.matchAll(PHOTO_METADATA)) {
    if (index < blankedTo) continue;
    blankedTo = Math.min(index + 2 + pdf.readUInt16BE(index + 2), pdf.length);
    pdf.fill(0, index + 4, blankedTo);
  }
  return pdf;
}
