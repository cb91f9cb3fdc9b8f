import which from 'which';
import { SetupProblem } from '@mileage/server/setup-problem';

const USUAL_PLACES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const places = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : USUAL_PLACES;
  const found = places.map((place) => which.sync(place, { nothrow: true })).find(Boolean);
  if (found) return found;
  throw new SetupProblem(
    `Can't find Chromium (tried ${places.join(', ')}). Install it, or set CHROMIUM_PATH to its program.`,
  );
}
