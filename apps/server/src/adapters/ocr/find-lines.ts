import { groupBy, medianBy } from 'es-toolkit';
import { edit, type Frame, type Gray, toGray } from './gray';
import type { Network } from './models';

/** The detector halves a picture five times, so its sides are multiples of this. */
const SIDE_STEP = 32;
const CORE_CHANCE = 0.3;
const LINE_CHANCE = 0.55;
const MIN_CORE_PIXELS = 12;
/** The detector marks a shrunken core of each line. This is how far to grow it back. */
const GROWTH = 1.6;
/** A blob rounder than this has no direction of its own. */
const MIN_ELONGATION = 2.5;
const STRETCH_ASPECT = 7;

type Point = [x: number, y: number];

/** The connected blobs of likely text, as lists of pixel indexes. Clears `chances` as it goes. */
function* blobs(chances: Float32Array, width: number): Generator<number[]> {
  let blob: number[] = [];
  let sum = 0;
  const take = (index: number) => {
    const chance = chances[index] ?? 0;
    if (chance < CORE_CHANCE) return;
    chances[index] = 0;
    sum += chance;
    blob.push(index);
  };
  for (let start = 0; start < chances.length; start++) {
    take(start);
    if (blob.length === 0) continue;
    for (const index of blob) {
      if (index % width > 0) take(index - 1);
      if (index % width < width - 1) take(index + 1);
      take(index - width);
      take(index + width);
    }
    if (blob.length >= MIN_CORE_PIXELS && sum / blob.length >= LINE_CHANCE) yield blob;
    [blob, sum] = [[], 0];
  }
}

/** The direction in which the points spread most. */
function mainAngle(points: Point[]): number {
  let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
  for (const [x, y] of points) {
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
  }
  const xx = sumXX - (sumX * sumX) / points.length;
  const yy = sumYY - (sumY * sumY) / points.length;
  const xy = sumXY - (sumX * sumY) / points.length;
  const gap = Math.hypot(xx - yy, 2 * xy);
  const isRound = xx + yy + gap < MIN_ELONGATION ** 2 * (xx + yy - gap);
  return isRound ? 0 : Math.atan2(2 * xy, xx - yy) / 2;
}

function extentOf(values: number[]) {
  let [least, most] = [Infinity, -Infinity];
  for (const value of values) [least, most] = [Math.min(least, value), Math.max(most, value)];
  return { least, size: most - least, middle: (least + most) / 2 };
}

function frameAround(points: Point[], pixelSize: number): Frame {
  const angle = mainAngle(points);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const level = points.map(([x, y]) => ({ along: x * cos + y * sin, down: y * cos - x * sin }));
  const length = extentOf(level.map(({ along }) => along));
  const width = length.size + pixelSize / 2;

  // Measured stretch by stretch, a curved line is as thin as a straight one.
  const thickness = (points.length * pixelSize ** 2) / width;
  const count = Math.ceil(width / (STRETCH_ASPECT * thickness));
  const stretches = Object.values(
    groupBy(level, ({ along }) => Math.floor((count * (along - length.least)) / width)),
  ).map((stretch) => extentOf(stretch.map(({ down }) => down)));
  const height = medianBy(stretches, ({ size }) => size) + pixelSize;
  const down = medianBy(stretches, ({ middle }) => middle);

  const margins = (GROWTH * width * height) / (width + height);
  return {
    x: length.middle * cos - down * sin,
    y: length.middle * sin + down * cos,
    width: width + margins,
    height: height + margins,
    angle,
    sags: stretches.map(({ middle }) => middle - down),
  };
}

/** Finds the lines of text on a copy of the page at `scale`. Frames are in the page's pixels. */
export async function findLines(detect: Network, page: Gray, scale: number): Promise<Frame[]> {
  const scaled = (side: number) => Math.max(1, Math.round((side * scale) / SIDE_STEP)) * SIDE_STEP;
  const [width, height] = [scaled(page.width), scaled(page.height)];
  const chances = await detect(await toGray(edit(page).resize(width, height, { fit: 'fill' })));
  const onPage = (index: number): Point => [
    (((index % width) + 0.5) * page.width) / width,
    ((Math.floor(index / width) + 0.5) * page.height) / height,
  ];
  return Array.from(blobs(chances, width), (blob) => frameAround(blob.map(onPage), 1 / scale));
}
