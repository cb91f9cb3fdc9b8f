import { Refusal } from '@mileage/core/api/refusal';
import { type Filter, PDF_FILTERS } from './pdf-filters';

const STREAM = /(>>\s{0,8}stream\r?\n)([^]*?)(?=\r?\n?endstream|$)/g;
const XMP_STREAM = /\/Subtype\s*\/XML\b/;
const WRAPPED_PHOTO = /\[\s*(?:\/(ASCII\w{2,3}Decode)\s*)?(?:\/(FlateDecode)\s*)?\/DCTDecode/;
const FILTER = /\/Filter\s*(?:\/\w+|\[[\s/\w]{0,80}\])/;
const XMP_LOCATION = /:(?:GPS\w|Location|City\b)/;
/** A JPEG's segment of Exif, XMP or IPTC: a marker, two bytes of length, then a signature. */
const PHOTO_METADATA = /\xff[\xe1\xed][^]{2}(?:Exif\0|http:\/\/ns\.adobe\.com\/|Photoshop 3)/g;
/** Exif's pointer to its GPS tags, in either byte order. */
const EXIF_POSITION = ['88250004', '25880400'];
/** A JPEG hardly compresses, so a stream that grows more than this holds none. */
const MAX_GROWTH = 10;
const MAX_WRAPPED_PHOTOS = 500;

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

const namesPlace = (photo: Buffer) =>
  EXIF_POSITION.some((tag) => photo.includes(tag, 0, 'hex')) ||
  XMP_LOCATION.test(photo.toString('latin1'));

async function cleanWrappedPhoto(data: Buffer, filters: Filter[]) {
  let photo = data;
  for (const { decode } of filters) photo = await decode(photo, data.length * MAX_GROWTH);
  const wasLocated = namesPlace(photo);
  if (!blankPhotoMetadata(photo)) return;
  for (const { encode } of filters.toReversed()) photo = await encode(photo);
  if (photo.length <= data.length) data.fill(' ').set(photo);
  else if (wasLocated) throw new Refusal('unsupported-file');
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
  const wrappedPhotos = [];
  for (const { dictionary, data } of streamsOf(pdf)) {
    const entries = dictionary.toString('latin1');
    const filters = (WRAPPED_PHOTO.exec(entries) ?? []).flatMap(
      (name) => PDF_FILTERS.get(name) ?? [],
    );
    if (XMP_STREAM.test(entries)) cleanXmp(dictionary, data);
    else if (filters.length > 0) wrappedPhotos.push({ data, filters });
  }
  if (wrappedPhotos.length > MAX_WRAPPED_PHOTOS) throw new Refusal('file-too-large');
  for (const { data, filters } of wrappedPhotos) await cleanWrappedPhoto(data, filters);
  blankPhotoMetadata(pdf);
  return pdf;
}
