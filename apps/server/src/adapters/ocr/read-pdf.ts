import type { TextBox } from '@mileage/core/receipts/text-box';
import sharp from 'sharp';
import { asJpeg } from '../../features/media/clean-picture';
import { drawPage, type Pdf, withPdf } from '../../features/media/pdf-pages';

const MAX_TEXT_PAGES = 10;
const MAX_PICTURED_PAGES = 3;
const PAGE_PIXELS = 2_000_000;
const MAX_BOXES = 3000;
/** With less text than this, the pages are scans, perhaps with a scanner's stamp. */
const MIN_TEXT_LENGTH = 50;
/** Each page is laid this far below the last: the largest height that a PDF allows. */
const PAGE_PITCH = 14_400;

const firstPages = (pdf: Pdf, most: number) =>
  Array.from({ length: Math.min(pdf.numPages, most) }, (_, index) => index + 1);

/** A PDF may set a word in several pieces. Those that touch become one run again. */
function toRuns(pieces: TextBox[]): TextBox[] {
  const runs: TextBox[] = [];
  for (const piece of pieces) {
    const run = runs.at(-1);
    const gap = run ? piece.x - run.x - (piece.width + run.width) / 2 : Infinity;
    if (run && Math.abs(piece.y - run.y) < piece.height / 4 && Math.abs(gap) < piece.height * 0.7) {
      run.text += (gap > piece.height / 8 ? ' ' : '') + piece.text;
      run.x += (gap + piece.width) / 2;
      run.width += gap + piece.width;
    } else {
      runs.push(piece);
    }
  }
  return runs;
}

async function textOf(pdf: Pdf, number: number): Promise<TextBox[]> {
  const page = await pdf.getPage(number);
  const view = page.getViewport({ scale: 1 });
  const pieces = (await page.getTextContent()).items.flatMap((item) => {
    if (!('str' in item) || !item.str.trim()) return [];
    const [, , , , startX = 0, startY = 0] = item.transform as number[];
    const [left = 0, baseline = 0] = view.convertToViewportPoint(startX, startY) as number[];
    const { str: text, width, height } = item;
    const centre = { x: left + width / 2, y: baseline - height / 3 };
    return [{ text, ...centre, width, height: height * 1.2, angle: 0, confidence: 1 }];
  });
  return toRuns(pieces);
}

async function picturesOf(pdf: Pdf): Promise<Buffer[]> {
  const pictures = [];
  for (const number of firstPages(pdf, MAX_PICTURED_PAGES)) {
    pictures.push(await drawPage(pdf, number, PAGE_PIXELS));
  }
  return pictures;
}

/** A PDF's own text, or else what `readPicture` finds on its pages, and a picture of them. */
export const readPdf = (
  file: Uint8Array,
  readPicture: (picture: Uint8Array) => Promise<TextBox[]>,
) =>
  withPdf(file, async (pdf) => {
    const pictures = await picturesOf(pdf);
    let pages = await Promise.all(
      firstPages(pdf, MAX_TEXT_PAGES).map((number) => textOf(pdf, number)),
    );
    if (pages.flat().reduce((sum, { text }) => sum + text.length, 0) < MIN_TEXT_LENGTH) {
      pages = [];
      for (const picture of pictures) pages.push(await readPicture(picture));
    }
    const boxes = pages.flatMap((page, index) =>
      page.map((box) => ({ ...box, y: box.y + index * PAGE_PITCH })),
    );
    const sheet =
      pictures.length > 1
        ? sharp(pictures, { join: { shim: 8, background: 'gray' } })
        : sharp(pictures[0]);
    return { boxes: boxes.slice(0, MAX_BOXES), picture: await asJpeg(sheet).toBuffer() };
  });
