import Papa from 'papaparse';
import { extractText } from 'unpdf';

/** A CSV's rows by column title, read by another library than the one that wrote it. */
export function csvRows(bytes: Uint8Array, delimiter = ',') {
  const text = new TextDecoder().decode(bytes);
  const options = { delimiter, newline: '\r\n' as const, header: true, skipEmptyLines: true };
  const { data, errors } = Papa.parse<Record<string, string>>(text, options);
  if (errors[0]) throw new Error(errors[0].message);
  return data;
}

/** The text of each page of a PDF, with every run of white space as one space. */
export async function pdfPages(bytes: Uint8Array) {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, ' '));
}
