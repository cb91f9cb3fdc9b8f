import type { PDF, PdfStream } from '@libpdf/core';
import { attempt } from 'es-toolkit';
import { blankTags } from './blank-tags';
import { looksTheSame, needsPassword } from './pdf-pages';
import { filtersOf, isWhole, loadPdf, setUnwrapped, streamsOf, unwrap } from './pdf-streams';

// A stream's dictionary is never wrapped or encrypted, so these are found in any file.
const PHOTO = /\/(?:DCT|JPX)Decode/g;
const WRAPPED_PHOTO = /Decode\s*\/(?:DCT|JPX)Decode/g;
const ENCRYPTED = /\/Encrypt\b/;

/** A wrapped JPEG among a page's drawing orders: its entries around its wrappers, then its data. */
const INLINE_PHOTO =
  /(\bBI\b[^]{0,300}?\[)((?:\s*\/\w+)+?)(\s*\/DCT\w*\s*\][^]{0,300}?\bID\s)([^]*?)(?=\sEI(?:\s|$))/g;

const count = (pattern: RegExp, file: Uint8Array) =>
  Buffer.from(file).toString('latin1').match(pattern)?.length ?? 0;

const countHiddenPhotos = (file: Uint8Array) =>
  count(count(ENCRYPTED, file) > 0 ? PHOTO : WRAPPED_PHOTO, file);

const isPhoto = (pdf: PDF, stream: PdfStream) =>
  /DCT|JPX/.test(filtersOf(pdf, stream).format?.name ?? '');

const isHidden = (pdf: PDF, stream: PdfStream) =>
  pdf.isEncrypted || filtersOf(pdf, stream).wrappers.length > 0;

function cleanInlinePhoto(whole: string, start: string, names: string, rest: string, data: string) {
  const wrappers = (names.match(/\w+/g) ?? []).map((name) => ({ name }));
  const photo = unwrap(Buffer.from(data, 'latin1'), wrappers);
  const clean = blankTags(photo);
  return clean.equals(photo) ? whole : `${start}/AHx${rest}${clean.toString('hex')}>`;
}

/** Returns whether it named a place where the file's own bytes don't show it. */
function cleanStream(pdf: PDF, stream: PdfStream): boolean {
  const { wrappers, format } = filtersOf(pdf, stream);
  const isBarePixels = !format && stream.getName('Subtype')?.value === 'Image';
  if (isBarePixels) return false;
  const [error, data] = attempt<Buffer, Error>(() => unwrap(stream.data, wrappers));
  // An empty or broken font or drawing is common, and no reason to turn a receipt away.
  if (error && format) throw error;
  if (error) return false;
  const text = data.toString('latin1');
  const redrawn = text.replace(INLINE_PHOTO, cleanInlinePhoto);
  const clean = blankTags(Buffer.from(redrawn, 'latin1'));
  if (clean.equals(data)) return false;
  const wasHidden = isHidden(pdf, stream) || redrawn !== text;
  setUnwrapped(stream, clean, format);
  return wasHidden;
}

/** The copy will be the only one, so a second reader must find nothing lost from it. */
async function writeAnew(pdf: PDF, file: Uint8Array) {
  if (!isWhole(pdf)) return null;
  // LibPDF hands back a document that it takes for unchanged.
  pdf.getCatalog().dirty = true;
  pdf.removeProtection({ ignorePermissions: true });
  const copy = await pdf.save();
  return (await looksTheSame(file, copy).catch(() => false)) ? copy : null;
}

async function openAndClean(file: Uint8Array) {
  const pdf = await loadPdf(file);
  if (!pdf.isAuthenticated) return blankTags(file);

  const streams = streamsOf(pdf);
  const hiddenPhotos = streams.filter((stream) => isPhoto(pdf, stream) && isHidden(pdf, stream));
  // A photo that an edit took off the page is still in the file, until that is written anew.
  const hasLeftovers = countHiddenPhotos(file) > hiddenPhotos.length;
  const hidingPlaces = streams.filter((stream) => cleanStream(pdf, stream));
  return hidingPlaces.length > 0 || hasLeftovers ? writeAnew(pdf, file) : blankTags(file);
}

/**
 * The PDF without where it and its photos say they were made, changed as little as that allows.
 * What only a password opens stays. Null if it is too damaged to be cleaned without loss.
 */
export async function cleanPdf(file: Uint8Array): Promise<Uint8Array | null> {
  try {
    return await openAndClean(file);
  } catch {
    return countHiddenPhotos(file) === 0 || (await needsPassword(file)) ? blankTags(file) : null;
  }
}
