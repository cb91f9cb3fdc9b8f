import type { TextBox } from '@mileage/core/receipts/text-box';
import { medianBy, partition, sumBy } from 'es-toolkit';
import { findLines } from './find-lines';
import { edit, type Frame, type Gray, toGray } from './gray';
import type { Models } from './models';
import { lineReader } from './read-line';

/** How high plain print is in each copy. A logo is then about the size of a usual line. */
const PLAIN_PIXELS = [6, 11];
/** In heights of plain print. */
const [LOGO_HEIGHT, HEAD_HEIGHT] = [1.5, 20];
/** A drawing or a note in pen reads as a few letters, or as unsure ones. */
const [MIN_LETTERS, MIN_CONFIDENCE] = [4, 0.95];

type Area = Omit<Frame, 'sags'>;

const holds = (area: Area, { x, y }: Area) =>
  Math.abs(x - area.x) < area.width / 2 && Math.abs(y - area.y) < area.height / 2;

const lettersIn = ({ text }: TextBox) => text.replaceAll(' ', '').length;
const merit = (box: TextBox) => lettersIn(box) * (box.confidence - 0.6);

/**
 * The page's boxes, with its logo read anew. At the scale of plain print the detector takes large
 * lettering for a picture, and finds part of it or none. On a tiny copy of the head it finds it whole.
 */
export async function withLogo(models: Models, page: Gray, boxes: TextBox[]): Promise<TextBox[]> {
  const plain = medianBy(boxes, ({ height }) => height);
  const isLarge = ({ height }: Area) => height > LOGO_HEIGHT * plain;
  const isPlainLine = (box: TextBox) => !isLarge(box) && box.confidence > 0.9 && lettersIn(box) > 7;
  const address = boxes.find((box) => isPlainLine(box) && /\d\d/.test(box.text));
  if (!address) return boxes;
  const height = Math.ceil(Math.min(address.y, HEAD_HEIGHT * plain));
  const head = await toGray(edit(page).extract({ left: 0, top: 0, width: page.width, height }));

  const readLine = lineReader(models, page);
  for (const pixels of PLAIN_PIXELS) {
    for (const frame of (await findLines(models.detect, head, pixels / plain)).filter(isLarge)) {
      if (boxes.some((box) => isPlainLine(box) && holds(box, frame))) continue;
      const logo = await readLine(frame);
      const [pieces, others] = partition(
        boxes,
        (box) => !isPlainLine(box) && (holds(logo, box) || holds(box, logo)),
      );
      const isLettering = lettersIn(logo) >= MIN_LETTERS && logo.confidence > MIN_CONFIDENCE;
      if (isLettering && merit(logo) > sumBy(pieces, merit)) boxes = [logo, ...others];
    }
  }
  return boxes;
}
