import type { Output } from '../output';
import { stage } from '../../progress';
import { type Document, joined, type WritePdf } from './document';
import type { Fonts, LoadFont } from './fonts';
import { drawLine, finishPdf, openPdf, type Pdf } from './open-pdf';
import type { Page } from './pages';
import { setDocument } from './set-document';
import { CONTENT_WIDTH, INKS, PAGE, TYPE } from './style';
import { wrap } from './wrap';

const HEADER_Y = 38;
const FOOTER_Y = 748;
const PAGE_LABEL_WIDTH = 90;

/** The app's mark: a line between two stops. */
function drawMark(pdf: Pdf) {
  const [start, end, y] = [PAGE.margin + 5, PAGE.margin + 53, HEADER_Y + 14];
  pdf.lineWidth(2.5).moveTo(start, y).lineTo(end, y).stroke(INKS.accent);
  pdf.circle(start, y, 4).fillAndStroke('white', INKS.accent);
  pdf.circle(end, y, 4).fillAndStroke(INKS.accent, INKS.accent);
}

/** The running head, the footer and the page number. */
function marginLines(document: Document, fonts: Fonts, number: number, count: number) {
  const firstLine = (text: string, width: number) =>
    wrap(text, TYPE.detail, width, fonts).slice(0, 1);
  const head = number > 1 ? joined(document.title, document.author) : '';
  const x = PAGE.margin;
  return [
    ...firstLine(head, CONTENT_WIDTH).map((line) => ({ x, y: HEADER_Y, line })),
    ...firstLine(document.footer, CONTENT_WIDTH).map((line) => ({ x, y: FOOTER_Y, line })),
    ...firstLine(document.pageLabel(number, count), PAGE_LABEL_WIDTH).map((line) => ({
      x: x + CONTENT_WIDTH - line.width,
      y: FOOTER_Y,
      line,
    })),
  ];
}

function drawPage(pdf: Pdf, page: Page) {
  pdf.addPage();
  for (const title of page.bookmarks) pdf.outline.addItem(title);
  for (const { y, style } of page.rules) {
    pdf.rect(PAGE.margin, y, CONTENT_WIDTH, style.thickness).fill(style.color);
  }
  for (const line of page.lines) drawLine(pdf, line);
}

async function writePdf(document: Document, loadFont: LoadFont, output: Output) {
  const { pdf, fonts } = await openPdf(document, loadFont);
  const pages = await setDocument(document, fonts, stage(output.progress, 0, 0.5));
  const progress = stage(output.progress, 0.5, 1);
  for (const [index, page] of pages.entries()) {
    page.lines.push(...marginLines(document, fonts, index + 1, pages.length));
    drawPage(pdf, page);
    if (index === 0) drawMark(pdf);
    await progress((index + 1) / pages.length);
  }
  await finishPdf(pdf, output.write);
}

/** pdfkit is large, so import this module only when a PDF is wanted. */
export const pdfWriter =
  (loadFont: LoadFont): WritePdf =>
  (document, output) =>
    writePdf(document, loadFont, output);
