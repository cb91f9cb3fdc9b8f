import { scaleToFit } from '@mileage/core/receipts/api';
import type { TextBox } from '@mileage/core/receipts/text-box';
import sharp from 'sharp';
import { extractTextItems, getDocumentProxy, renderPageAsImage, type StructuredTextItem } from 'unpdf';
import { asJpeg } from '../../features/media/clean-picture';

const MAX_TEXT_PAGES = 10;
const MAX_PICTURED_PAGES = 3;
const PAGE_PIXELS = 2_000_000;
const MAX_CANVAS_PIXELS = 60_000_000;
const MAX_BOXES = 3000;
/** With less text than this, the pages are scans, perhaps with a scanner's stamp. */
const MIN_TEXT_LENGTH = 50;
/** Each page is laid this far below the last: the largest height that a PDF allows. */
const PAGE_PITCH = 14_400;

type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;

const firstPages = (pdf: Pdf, most: number) =>
  Array.from({ length: Math.min(pdf.numPages, most) }, (_, index) => index + 1);

/** A PDF may set a word in several pieces. Those that touch become one run again. */
function toRuns(items: StructuredTextItem[]): StructuredTextItem[] {
  const runs: StructuredTextItem[] = [];
  for (const item of items.filter(({ str }) => str.trim())) {
    const run = runs.at(-1);
    const gap = run ? (item.x - run.x - run.width) / item.fontSize : Infinity;
    if (run && Math.abs(item.y - run.y) < item.fontSize / 4 && Math.abs(gap) < 0.8) {
      run.str += (gap > 0.15 ? ' ' : '') + item.str;
      run.width = item.x + item.width - run.x;
    } else {
      runs.push({ ...item });
    }
  }
  return runs;
}

async function textOf(pdf: Pdf): Promise<TextBox[][]> {
  const { items } = await extractTextItems(pdf, { pages: firstPages(pdf, MAX_TEXT_PAGES) });
  return items.map((page) =>
    toRuns(page).map(({ str, x, y, width, fontSize }) => ({
      text: str,
      x: x + width / 2,
      y: -y - fontSize / 3,
      width,
      height: fontSize * 1.2,
      angle: 0,
      confidence: 1,
    })),
  );
}

async function picturesOf(pdf: Pdf): Promise<Buffer[]> {
  const pictures = [];
  for (const number of firstPages(pdf, MAX_PICTURED_PAGES)) {
    const size = (await pdf.getPage(number)).getViewport({ scale: 1 });
    const picture = await renderPageAsImage(pdf, number, {
      canvasImport: () => import('@napi-rs/canvas'),
      scale: scaleToFit(PAGE_PIXELS, size),
      maxCanvasPixels: MAX_CANVAS_PIXELS,
      format: 'jpeg',
      quality: 0.95,
    });
    pictures.push(Buffer.from(picture));
  }
  return pictures;
}

/** A PDF's own text, or else what `readPicture` finds on its pages, and a picture of them. */
export async function readPdf(file: Uint8Array, readPicture: (picture: Uint8Array) => Promise<TextBox[]>) {
  const pdf = await getDocumentProxy(new Uint8Array(file), { verbosity: 0 });
  try {
    const pictures = await picturesOf(pdf);
    let pages = await textOf(pdf);
    if (pages.flat().reduce((sum, { text }) => sum + text.length, 0) < MIN_TEXT_LENGTH) {
      pages = [];
      for (const picture of pictures) pages.push(await readPicture(picture));
    }
    const boxes = pages.flatMap((page, index) => page.map((box) => ({ ...box, y: box.y + index * PAGE_PITCH })));
    const sheet = pictures.length > 1 ? sharp(pictures, { join: { shim: 8, background: 'gray' } }) : sharp(pictures[0]);
    return { boxes: boxes.slice(0, MAX_BOXES), picture: await asJpeg(sheet).toBuffer() };
  } finally {
    await pdf.loadingTask.destroy();
  }
}
