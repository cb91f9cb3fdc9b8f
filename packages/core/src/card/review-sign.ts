import type { Instant } from '../day';
import type { Write } from '../export/output';
import type { LoadFont } from '../export/pdf/fonts';
import { drawLine, finishPdf, type OpenPdf, openPdf } from '../export/pdf/open-pdf';
import { PAGE, type Weight } from '../export/pdf/style';
import { tidy, wrap } from '../export/pdf/wrap';
import { NEUTRALS } from './palette';
import { qrDrawing } from './qr';
import { REVIEW_WORDS, type ReviewCard, type SignFormat, STARS } from './review-card';
import { formatWebAddress } from './web-address';

/** Home printers can't reach the paper's edge. */
const MARGIN = 30;
const WIDTH = PAGE.width - 2 * MARGIN;
const RADIUS = 16;
const SMALLEST_TYPE = 6;

type Sheet = OpenPdf & ReviewCard;

interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Centres text in an area, in the largest type up to `size` at which it fits. */
function drawText(
  sheet: Sheet,
  text: string,
  area: Area,
  type: [Weight, size: number, color: string],
) {
  const [weight, size, color] = type;
  const lineHeight = size * 1.12;
  const lines = wrap(text, { weight, size, color, lineHeight }, area.width, sheet.fonts);
  const spare = area.height - lines.length * lineHeight;
  if (spare < 0 && size > SMALLEST_TYPE)
    return drawText(sheet, text, area, [weight, size - 1, color]);
  lines.forEach((line, index) => {
    const x = area.x + (area.width - line.width) / 2;
    drawLine(sheet.pdf, { x, y: area.y + spare / 2 + index * lineHeight, line });
  });
}

function drawStars({ pdf, palette }: Sheet, centre: number, y: number, scale: number) {
  pdf
    .save()
    .translate(centre - (STARS.width * scale) / 2, y)
    .scale(scale);
  pdf.path(STARS.path).fill(palette.onFill).restore();
}

function drawCode({ pdf, url }: Sheet, x: number, y: number, width: number) {
  const { size, path } = qrDrawing(url);
  pdf
    .save()
    .translate(x, y)
    .scale(width / size);
  pdf.path(path).fill('black').restore();
}

/** An outline in the card's colour, with one `panel` of it filled. */
function drawFrame({ pdf, palette }: Sheet, height: number, panel: Pick<Area, 'width' | 'height'>) {
  const outline = () => pdf.roundedRect(MARGIN, MARGIN, WIDTH, height, RADIUS);
  pdf.save();
  outline().clip().rect(MARGIN, MARGIN, panel.width, panel.height).fill(palette.fill).restore();
  pdf.lineWidth(3);
  outline().stroke(palette.fill);
}

function drawTentSide(sheet: Sheet) {
  const { question, request } = REVIEW_WORDS[sheet.language];
  const { onFill } = sheet.palette;
  const panel = { width: 256, height: PAGE.height / 2 - 2 * MARGIN };
  const left = (y: number, height: number) => ({
    x: MARGIN + 22,
    width: panel.width - 44,
    y,
    height,
  });
  const code = { x: MARGIN + panel.width + 18, width: 260 };
  drawFrame(sheet, panel.height, panel);
  drawStars(sheet, MARGIN + panel.width / 2, 96, 1.2);
  drawText(sheet, question, left(134, 104), ['extrabold', 40, onFill]);
  drawText(sheet, sheet.businessName, left(250, 70), ['semibold', 18, onFill]);
  drawCode(sheet, code.x, 42, code.width);
  drawText(sheet, request, { ...code, y: 302, height: 24 }, ['extrabold', 18, NEUTRALS.ink]);
  const address = formatWebAddress(sheet.url);
  drawText(sheet, address, { ...code, y: 328, height: 16 }, ['regular', 11, NEUTRALS.muted]);
}

/** Folded across the middle, it stands by itself and reads the right way up from both sides. */
function drawCounterSign(sheet: Sheet) {
  const { pdf } = sheet;
  const fold = PAGE.height / 2;
  pdf.save().rotate(180, { origin: [PAGE.width / 2, fold / 2] });
  drawTentSide(sheet);
  pdf.restore().save().translate(0, fold);
  drawTentSide(sheet);
  pdf.restore();

  const label = { x: PAGE.width / 2 - 30, y: fold - 6, width: 60, height: 12 };
  drawText(sheet, REVIEW_WORDS[sheet.language].fold, label, ['regular', 7, NEUTRALS.muted]);
  pdf.lineWidth(0.5).dash(3, { space: 4 });
  pdf.moveTo(MARGIN, fold).lineTo(label.x, fold);
  pdf
    .moveTo(label.x + label.width, fold)
    .lineTo(MARGIN + WIDTH, fold)
    .stroke(NEUTRALS.silver);
}

/** Few words and the largest code that fits, to be scanned from the pavement. */
function drawVanSign(sheet: Sheet) {
  const { question, request } = REVIEW_WORDS[sheet.language];
  const { onFill } = sheet.palette;
  const across = (y: number, height: number) => ({ x: MARGIN + 24, width: WIDTH - 48, y, height });
  const codeWidth = 468;
  drawFrame(sheet, PAGE.height - 2 * MARGIN, { width: WIDTH, height: 186 });
  drawStars(sheet, PAGE.width / 2, 54, 1.4);
  drawText(sheet, question, across(88, 70), ['extrabold', 60, onFill]);
  drawText(sheet, sheet.businessName, across(158, 46), ['semibold', 26, onFill]);
  drawCode(sheet, (PAGE.width - codeWidth) / 2, 217, codeWidth);
  drawText(sheet, request, across(684, 38), ['extrabold', 32, NEUTRALS.ink]);
  drawText(sheet, formatWebAddress(sheet.url), across(724, 20), ['regular', 15, NEUTRALS.muted]);
}

const FORMATS = { counter: drawCounterSign, van: drawVanSign };

export interface ReviewSign extends ReviewCard {
  format: SignFormat;
  createdAt: Instant;
}

/** One US Letter page, all outlines and embedded fonts, so that a print shop can enlarge it. */
export async function writeReviewSign(sign: ReviewSign, loadFont: LoadFont, write: Write) {
  const title = REVIEW_WORDS[sign.language][sign.format];
  const { pdf, fonts } = await openPdf({ ...sign, title, author: sign.businessName }, loadFont);
  await fonts.cover(tidy(sign.businessName));
  pdf.addPage();
  FORMATS[sign.format]({ ...sign, pdf, fonts });
  await finishPdf(pdf, write);
}
