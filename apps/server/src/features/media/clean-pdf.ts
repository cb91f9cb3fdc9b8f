import { PDF, type PdfStream } from '@libpdf/core';
import { attempt } from 'es-toolkit';
import { blankTags } from './blank-tags';
import { filtersOf, setUnwrapped, streamsOf, unwrap } from './pdf-streams';

// A stream's dictionary is never wrapped or encrypted, so these are found in any file.
const PHOTO = /\/(?:DCT|JPX)Decode/g;
const WRAPPED_PHOTO = /Decode\s*\/(?:DCT|JPX)Decode/g;
const ENCRYPTED = /\/Encrypt\b/;

/** A wrapped JPEG among a page's drawing orders: its entries around its wrappers, then its data. */
const INLINE_PHOTO =
  /(\bBI\b[^]{0,300}?\[)((?:\s*\/\w+)+?)(\s*\/DCT\w*\s*\][^]{0,300}?\bID\s)([^]*?)(?=\sEI(?:\s|$))/g;

const count = (pattern: RegExp, file: Uint8Array) =>
  Buffer.from(file).toString('latin1').match(pattern)?.length ?? 0;

function cleanInlinePhoto(whole: string, start: string, names: string, rest: string, data: string) {
  const wrappers = (names.match(/\w+/g) ?? []).map((name) => ({ name }));
  const photo = unwrap(Buffer.from(data, 'latin1'), wrappers);
  const clean = blankTags(photo);
  return clean.equals(photo) ? whole : `${start}/AHx${rest}${clean.toString('hex')}>`;
}

/** Returns whether it had tags. */
function cleanStream(pdf: PDF, stream: PdfStream): boolean {
  const { wrappers, format } = filtersOf(pdf, stream);
  const isBarePixels = !format && stream.getName('Subtype')?.value === 'Image';
  if (isBarePixels) return false;
  const [error, data] = attempt<Buffer, Error>(() => unwrap(stream.data, wrappers));
  // An empty or broken font or drawing is common, and no reason to turn a receipt away.
  if (error && format) throw error;
  if (error) return false;
  const drawn = data.toString('latin1').replace(INLINE_PHOTO, cleanInlinePhoto);
  const clean = blankTags(Buffer.from(drawn, 'latin1'));
  if (clean.equals(data)) return false;
  setUnwrapped(stream, clean, format);
  return true;
}

async function rewriteIfTagged(file: Uint8Array): Promise<Uint8Array> {
  // Offsets count from the header, which some issuers put after a few stray bytes.
  const document = file.subarray(Buffer.from(file).indexOf('%PDF-'));
  // Read leniently, a damaged file would be written without the parts that weren't found.
  const pdf = await PDF.load(document, { lenient: false });
  // Without the owner's password its photos can't be read, and so neither can their tags.
  if (!pdf.isAuthenticated) return blankTags(file);

  const streams = streamsOf(pdf);
  const photos = streams.filter((stream) =>
    /DCT|JPX/.test(filtersOf(pdf, stream).format?.name ?? ''),
  );
  // A photo that an edit took off the page is still in the file, until that is written anew.
  const hasLeftovers = count(PHOTO, file) > photos.length;
  const tagged = streams.filter((stream) => cleanStream(pdf, stream));
  if (tagged.length === 0 && !hasLeftovers) return blankTags(file);

  // LibPDF hands back a document that it takes for unchanged.
  pdf.getCatalog().dirty = true;
  pdf.removeProtection({ ignorePermissions: true });
  return pdf.save();
}

/**
 * The PDF without where it and its photos say they were made. One that says nothing stays as it was
 * issued. Null if it is too damaged for its photos to be reached.
 */
export async function cleanPdf(file: Uint8Array): Promise<Uint8Array | null> {
  try {
    return await rewriteIfTagged(file);
  } catch {
    const hiddenPhoto = count(ENCRYPTED, file) > 0 ? PHOTO : WRAPPED_PHOTO;
    return count(hiddenPhoto, file) > 0 ? null : blankTags(file);
  }
}
