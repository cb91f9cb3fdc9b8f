import { promisify } from 'node:util';
import { constants, deflate, inflate } from 'node:zlib';
import { Refusal } from '@mileage/core/api/refusal';

const STREAM = /(>>\s{0,8}stream\r?\n)([^]*?)(?=\r?\n?endstream|$)/g;
const XMP_STREAM = /\/Subtype\s*\/XML\b/;
const DEFLATED_PHOTO = /\/FlateDecode\s*\/DCTDecode/;
const FILTER = /\/Filter\s*(?:\/\w+|\[[\s/\w]{0,80}\])/;
const XMP_LOCATION = /:(?:GPS\w|Location|City\b)/;
/** A JPEG's segment of Exif, XMP or IPTC: a marker, two bytes of length, then a signature. */
const PHOTO_METADATA = /\xff[\xe1\xed][^]{2}(?:Exif\0|http:\/\/ns\.adobe\.com\/|Photoshop 3)/g;
/** A JPEG hardly compresses, so a stream that grows more than this holds none. */
const MAX_GROWTH = 10;
const MAX_DEFLATED_PHOTOS = 500;

/** Each stream's dictionary and data, as views of the file. */
function* streamsOf(pdf: Buffer) {
  let end = 0;
  for (const { index, 0: whole, 1: opening = '' } of pdf.toString('latin1').matchAll(STREAM)) {
    const before = pdf.subarray(end, index);
    end = index + whole.length;
    yield {
      dictionary: before.subarray(before.lastIndexOf('obj') + 1),
      data: pdf.subarray(index + opening.length, end),
    };
  }
}

/** Returns whether there was any. */
function blankPhotoMetadata(bytes: Buffer): boolean {
  let blankedTo = 0;
  for (const { index } of bytes.toString('latin1').matchAll(PHOTO_METADATA)) {
    if (index < blankedTo) continue;
    blankedTo = Math.min(index + 2 + bytes.readUInt16BE(index + 2), bytes.length);
    bytes.fill(0, index + 4, blankedTo);
  }
  return blankedTo > 0;
}

async function cleanDeflatedPhoto(data: Buffer) {
  const limit = { maxOutputLength: data.length * MAX_GROWTH };
  const photo = await promisify(inflate)(data, limit).catch(() => null);
  if (!photo || !blankPhotoMetadata(photo)) return;
  const cleaned = await promisify(deflate)(photo, { level: constants.Z_BEST_COMPRESSION });
  if (cleaned.length <= data.length) data.fill(0).set(cleaned);
}

/** XMP stays only if it can be seen to name no place, which compressed or encrypted XMP can't. */
function cleanXmp(dictionary: Buffer, data: Buffer) {
  const filter = FILTER.exec(dictionary.toString('latin1'));
  if (!filter && data.includes('<rdf:RDF') && !XMP_LOCATION.test(data.toString('latin1'))) return;
  if (filter) dictionary.fill(' ', filter.index, filter.index + filter[0].length);
  data.fill(' ');
}

/**
 * Blanks where a PDF and the photos in it say they were made. Nothing moves, so the document's
 * table of offsets stays true and its pages stay as they were issued.
 */
export async function cleanPdf(bytes: Uint8Array): Promise<Buffer> {
  const pdf = Buffer.from(bytes);
  const deflatedPhotos = [];
  for (const { dictionary, data } of streamsOf(pdf)) {
    const entries = dictionary.toString('latin1');
    if (XMP_STREAM.test(entries)) cleanXmp(dictionary, data);
    else if (DEFLATED_PHOTO.test(entries)) deflatedPhotos.push(data);
  }
  if (deflatedPhotos.length > MAX_DEFLATED_PHOTOS) throw new Refusal('file-too-large');
  for (const photo of deflatedPhotos) await cleanDeflatedPhoto(photo);
  blankPhotoMetadata(pdf);
  return pdf;
}
