import { deflateSync } from 'node:zlib';
import { decodePDFRawStream, PDFContext } from '@cantoo/pdf-lib';
import { PDF, PdfArray, PdfDict, PdfName, type PdfObject, PdfStream } from '@libpdf/core';
import { takeWhile } from 'es-toolkit';

/** Far more than a receipt's photo, font or page takes. */
const MAX_UNWRAPPED_BYTES = 64 * 1024 * 1024;
const STEP_BYTES = 64 * 1024;

/** The filters that can wrap any bytes, by the short names that a page's own pictures use. */
const WRAPPERS: Partial<Record<string, string>> = {
  AHx: 'ASCIIHexDecode',
  A85: 'ASCII85Decode',
  LZW: 'LZWDecode',
  Fl: 'FlateDecode',
  RL: 'RunLengthDecode',
};

interface Filter {
  name: string;
  params?: PdfDict;
}

export function loadPdf(file: Uint8Array) {
  const text = Buffer.from(file).toString('latin1');
  // Offsets count from the header, which some issuers put after a few stray bytes.
  const document = text.slice(text.indexOf('%PDF-'));
  // For an object that is listed with no offset, LibPDF would read the file's first.
  return PDF.load(Buffer.from(document.replace(/^(0{10} 0{5}) n/gm, '$1 f'), 'latin1'));
}

const resolved = (pdf: PDF, value?: PdfObject) =>
  value?.type === 'ref' ? pdf.getObject(value) : value;

/** Everything that the document still uses, decrypted. Null stands for what wasn't found. */
function objectsOf(pdf: PDF) {
  const reached = new Set<PdfObject | null | undefined>([pdf.getCatalog()]);
  for (const object of reached) {
    if (object instanceof PdfDict)
      for (const [, value] of object) reached.add(resolved(pdf, value));
    if (object instanceof PdfArray) for (const value of object) reached.add(resolved(pdf, value));
  }
  return [...reached];
}

export const streamsOf = (pdf: PDF) =>
  objectsOf(pdf).filter((object) => object instanceof PdfStream);

export const isWhole = (pdf: PDF) => !objectsOf(pdf).includes(null);

/** A stream's filters: those that only wrap it, and the picture's format, if any, under them. */
export function filtersOf(pdf: PDF, stream: PdfStream) {
  function listAt(key: string) {
    const value = resolved(pdf, stream.get(key));
    return value instanceof PdfArray ? [...value].map((item) => resolved(pdf, item)) : [value];
  }
  const params = listAt('DecodeParms').map((item) => (item instanceof PdfDict ? item : undefined));
  const filters = listAt('Filter').flatMap((item, index): Filter[] =>
    item instanceof PdfName && item.value !== 'Crypt'
      ? [{ name: WRAPPERS[item.value] ?? item.value, params: params[index] }]
      : [],
  );
  const wrappers = takeWhile(filters, ({ name }) => Object.values(WRAPPERS).includes(name));
  return { wrappers, format: filters[wrappers.length] };
}

/** pdf-lib decodes, because LibPDF misreads LZW and can't stop a stream that grows without end. */
function undo(data: Uint8Array, { name, params }: Filter): Uint8Array {
  const decoder = decodePDFRawStream(
    PDFContext.create().stream(data, {
      Filter: WRAPPERS[name] ?? name,
      DecodeParms: { EarlyChange: params?.getNumber('EarlyChange')?.value },
    }),
  );
  const parts = [];
  while (decoder.peekByte() !== -1) {
    if (parts.length * STEP_BYTES > MAX_UNWRAPPED_BYTES) throw new Error('A stream is too large');
    parts.push(Buffer.from(decoder.getBytes(STEP_BYTES)));
  }
  const decoded = Buffer.concat(parts);
  if (!params?.has('Predictor')) return decoded;
  // Only LibPDF undoes a predictor, and only as part of a filter.
  const predicted = { Filter: PdfName.of('FlateDecode'), DecodeParms: params };
  return PdfStream.fromDict(predicted, deflateSync(decoded, { level: 0 })).getDecodedData();
}

export const unwrap = (data: Uint8Array, wrappers: Filter[]) =>
  Buffer.from(wrappers.reduce(undo, data));

export function setUnwrapped(stream: PdfStream, data: Uint8Array, format?: Filter) {
  stream.setData(data);
  if (format) stream.set('Filter', PdfName.of(format.name));
  if (format?.params) stream.set('DecodeParms', format.params);
}
