import { scaleToFit } from '@mileage/core/receipts/api';
import { clamp, median } from 'es-toolkit';
import type { TextBox } from '@mileage/core/receipts/text-box';
import { openPicture } from '../../features/media/clean-picture';
import { findLines } from './find-lines';
import { edit, type Frame, type Gray, toGray } from './gray';
import type { Models } from './models';
import { lineReader } from './read-line';

const GLANCE_PIXELS = 250_000;
const SEARCH_PIXELS = { usual: 500_000, most: 1_000_000 };
/** The heights of a line, margins included, at which the detector keeps close lines apart. */
const SEARCH_LINE_HEIGHT = { least: 24, most: 36 };
/** Past this a page is not a receipt. Its middle is skipped, so the time stays bounded. */
const MAX_LINES = 300;
/** A glance that finds fewer lines has probably missed small print. */
const FEW_LINES = 8;
const RULE_THICKNESS = 0.55;
const TRIAL_LINES = 5;
const SURE = 0.93;

const isLong = (frame: Frame) => frame.width > 3 * frame.height;

/** The direction of the lines. Angles are doubled, as a line has no head or tail. */
function slantOf(frames: Frame[]): number {
  const pull = (part: (angle: number) => number) =>
    frames.reduce((sum, { angle, width }) => sum + width * part(2 * angle), 0);
  return Math.atan2(pull(Math.sin), pull(Math.cos)) / 2;
}

interface Sheet {
  page: Gray;
  frames: Frame[];
}

async function turn({ page, frames }: Sheet, angle: number): Promise<Sheet> {
  const turned = await toGray(edit(page).rotate((angle * 180) / Math.PI, { background: 'white' }));
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const move = (frame: Frame): Frame => {
    const [x, y] = [frame.x - page.width / 2, frame.y - page.height / 2];
    return {
      ...frame,
      x: x * cos - y * sin + turned.width / 2,
      y: x * sin + y * cos + turned.height / 2,
      angle: Math.atan(Math.tan(frame.angle + angle)),
      sags: [],
    };
  };
  return { page: turned, frames: frames.map(move) };
}

/** Resampling blurs small print, so a slight slant is left for each line's own frame to undo. */
function level(sheet: Sheet): Promise<Sheet> | Sheet {
  const slant = slantOf(sheet.frames.filter(isLong));
  const quarterTurns = (Math.round(slant / (Math.PI / 2)) * Math.PI) / 2;
  const angle = Math.abs(slant - quarterTurns) < 0.1 ? quarterTurns : slant;
  return angle === 0 ? sheet : turn(sheet, -angle);
}

/** Drops the table or dashboard around the text. The margin keeps what a glance missed. */
function cropToText({ page, frames }: Sheet, lineHeight: number): Promise<Gray> {
  const span = (edges: number[], margin: number, size: number) => {
    const start = Math.max(0, Math.floor(Math.min(...edges) - margin));
    return [start, Math.min(size, Math.ceil(Math.max(...edges) + margin)) - start] as const;
  };
  const sides = frames.flatMap(({ x, width }) => [x - width / 2, x + width / 2]);
  const levels = frames.map(({ y }) => y);
  const [left, width] = span(sides, 3 * lineHeight, page.width);
  const [top, height] = span(levels, 8 * lineHeight, page.height);
  return toGray(edit(page).extract({ left, top, width, height }));
}

/** At a glance, close lines of small print merge and seem larger, so this errs towards detail. */
function searchScale(page: Gray, lineHeight: number): number {
  const { least, most } = SEARCH_LINE_HEIGHT;
  const scale = clamp(scaleToFit(SEARCH_PIXELS.usual, page), least / lineHeight, most / lineHeight);
  return Math.min(scale, scaleToFit(SEARCH_PIXELS.most, page));
}

/** A row of dashes or stars is far thinner than print, and so takes longest to read. */
function withoutRules(frames: Frame[]): Frame[] {
  const heights = frames.map(({ height }) => height).sort((a, b) => a - b);
  const smallPrint = heights[Math.floor(heights.length / 4)] ?? 0;
  return frames.filter(({ height }) => height > RULE_THICKNESS * smallPrint);
}

async function isUpsideDown(models: Models, { page, frames }: Sheet): Promise<boolean> {
  const readLine = lineReader(models, page);
  const byLength = frames.filter(isLong).sort((a, b) => a.width / a.height - b.width / b.height);
  const legibility = ({ text, confidence }: TextBox) => text.length * confidence ** 4;
  let lead = 0;
  for (const frame of byLength.slice(byLength.length / 3).slice(0, TRIAL_LINES)) {
    const upright = await readLine(frame);
    // Digits such as 0, 6, 8 and 9 read well either way up. A word doesn't.
    if (upright.confidence > SURE && /[a-wyz]{5}/i.test(upright.text)) return false;
    const flipped = await readLine({ ...frame, angle: frame.angle + Math.PI, sags: [] });
    lead += legibility(flipped) - legibility(upright);
  }
  return lead > 0;
}

/**
 * Reads a photo of text. A glance at a small copy tells where the text is, which way up and how
 * large; the lines are then found at the best scale, and each is read at full size.
 */
export async function readPage(models: Models, picture: Uint8Array): Promise<TextBox[]> {
  const photo = await toGray((await openPicture(picture)).flatten({ background: 'white' }));
  const glance = await findLines(models.detect, photo, scaleToFit(GLANCE_PIXELS, photo));
  let sheet = await level({ page: photo, frames: glance });
  if (await isUpsideDown(models, sheet)) sheet = await turn(sheet, Math.PI);

  const lineHeight = glance.length < FEW_LINES ? 0 : median(glance.map((frame) => frame.height));
  const page = lineHeight ? await cropToText(sheet, lineHeight) : sheet.page;
  const frames = await findLines(models.detect, page, searchScale(page, lineHeight));
  frames.splice(MAX_LINES / 2, frames.length - MAX_LINES);

  const readLine = lineReader(models, page);
  const boxes: TextBox[] = [];
  for (const frame of withoutRules(frames)) boxes.push(await readLine(frame));
  return boxes.filter((box) => box.text);
}
