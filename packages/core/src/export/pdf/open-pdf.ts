import PDFDocument from 'pdfkit';
import { LOCALES } from '../../language';
import type { Write } from '../output';
import { type Document, joined } from './document';
import { Fonts, type LoadFont } from './fonts';
import type { Page } from './pages';
import { PAGE } from './style';

export type Pdf = PDFKit.PDFDocument;

export interface OpenPdf {
  pdf: Pdf;
  fonts: Fonts;
}

/** A PDF with the main typeface loaded, and no page yet. */
export async function openPdf(
  document: Pick<Document, 'title' | 'author' | 'language' | 'createdAt'>,
  loadFont: LoadFont,
): Promise<OpenPdf> {
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    autoFirstPage: false,
    // Otherwise it opens Helvetica, which only its Node build has.
    font: '',
    fontLayoutCache: false,
    lang: LOCALES[document.language],
    displayTitle: true,
    info: {
      Title: joined(document.title, document.author),
      Author: document.author,
      CreationDate: new Date(document.createdAt),
    },
  });
  const fonts = new Fonts(pdf, loadFont);
  await Promise.all([fonts.load('regular'), fonts.load('semibold'), fonts.load('extrabold')]);
  return { pdf, fonts };
}

export function drawLine(pdf: Pdf, { x, y, line }: Page['lines'][number]) {
  const { size, lineHeight, color } = line.style;
  const baseline = y + lineHeight / 2 + size * 0.35;
  pdf.fillColor(color);
  let runX = x;
  for (const run of line.runs) {
    pdf.font(run.font, size);
    pdf.text(run.text, runX, baseline, { lineBreak: false, baseline: 'alphabetic' });
    runX += run.width;
  }
}

export async function finishPdf(pdf: Pdf, write: Write) {
  pdf.end();
  for await (const chunk of pdf as AsyncIterable<Uint8Array>) write(chunk);
}
