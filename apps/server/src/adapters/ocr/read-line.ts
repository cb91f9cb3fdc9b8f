import { median } from 'es-toolkit';
import type { TextBox } from '@mileage/core/receipts/text-box';
import { cutOut, type Frame, type Gray, stretchContrast } from './gray';
import { type Letter, letterDecoder, mean, pitchOf, spell } from './letters';
import type { Models } from './models';

/** The recognizer takes lines of this height, and answers once for each step of this width. */
const LINE_HEIGHT = 48;
const STEP_WIDTH = 8;
const [MIN_STEPS, MAX_STEPS] = [4, 250];

/** Steps for each letter. With fewer it drops letters; more only cost time. */
const BEST_PITCH = 2.2;
const CROWDED_PITCH = 1.7;
/** The width of a usual letter, as a share of its line's height. */
const USUAL_SHAPE = 0.4;
const SECOND_TRY_STRETCH = 1.45;

const merit = (letters: Letter[]) => letters.reduce((sum, { chance }) => sum + chance - 0.6, 0);

function deservesSecondTry(letters: Letter[]): boolean {
  if (letters.length < 3) return false;
  const holdsFigure = /\d[.,/-]\s?\d|\$\d/.test(spell(letters));
  const isShaky = letters.some(({ chance, symbol }) => chance < 0.7 && !/[a-z]/i.test(symbol));
  const isText = letters.some(({ symbol }) => /[a-wyz\d]/i.test(symbol));
  return (isText && pitchOf(letters) < CROWDED_PITCH) || (holdsFigure && isShaky);
}

/** Reads the lines of one page, widening or narrowing each to suit the typeface seen so far. */
export function lineReader({ recognize, alphabet }: Models, page: Gray) {
  const decode = letterDecoder(alphabet);
  const shapes = [USUAL_SHAPE, USUAL_SHAPE];

  async function attempt(frame: Frame, stretch: number) {
    const wanted = (stretch * BEST_PITCH * frame.width) / (median(shapes) * frame.height);
    const steps = Math.min(Math.max(Math.round(wanted), MIN_STEPS), MAX_STEPS);
    const line = stretchContrast(cutOut(page, frame, steps * STEP_WIDTH, LINE_HEIGHT));
    return { steps, letters: decode(await recognize(line)) };
  }

  return async (frame: Frame): Promise<TextBox> => {
    let best = await attempt(frame, 1);
    if (deservesSecondTry(best.letters)) {
      const wider = await attempt(frame, SECOND_TRY_STRETCH);
      if (merit(wider.letters) > merit(best.letters)) best = wider;
    }
    const { letters, steps } = best;
    const confidence = mean(letters.map(({ chance }) => chance));
    if (letters.length > 6 && confidence > 0.8) {
      shapes.push((pitchOf(letters) * frame.width) / (steps * frame.height));
    }
    return { ...frame, text: spell(letters), confidence };
  };
}
