import fc from 'fast-check';
import { Outing } from '../../dev/drives/outing';

const stretch = fc.record({
  meters: fc.integer({ min: 50, max: 2500 }),
  kmh: fc.constantFrom(7, 20, 50, 100),
  heading: fc.constantFrom('north', 'east', 'south', 'west'),
  minutes: fc.constantFrom(0, 1, 4, 6, 20),
  unseen: fc.constantFrom('nothing', 'nothing', 'move', 'stop'),
});

/** Any mix of walking, riding, driving and stopping, with parts that the GPS slept through. */
export const anyOuting = (startAt: number) =>
  fc.array(stretch, { minLength: 1, maxLength: 6 }).map((stretches) => {
    const outing = new Outing(startAt, 10);
    const make = (isUnseen, part) => (isUnseen ? outing.unseen(part) : part());
    for (const { meters, kmh, heading, minutes, unseen } of stretches) {
      make(unseen === 'move', () => outing.go(meters, kmh, heading));
      make(unseen === 'stop', () => outing.wait(minutes));
    }
    return outing;
  });

/** Cuts `items` at places that `cuts` picks. */
export function inBatches<Item>(items: Item[], cuts: number[]) {
  const starts = [...new Set([0, ...cuts.map((cut) => cut % items.length)])].sort((a, b) => a - b);
  return starts.map((start, index) => items.slice(start, starts[index + 1]));
}
