/** Awaited between two slices of long work, with the share done, so that a screen can redraw. */
export type Pace = (done: number) => Promise<void>;

export const unpaced: Pace = () => Promise.resolve();

/** For a step that takes the whole work from one share to another. */
export const partOf =
  (pace: Pace, from: number, to: number): Pace =>
  (done) =>
    pace(from + done * (to - from));

const ITEMS_PER_SLICE = 1000;

export async function inSlices<Item>(
  items: readonly Item[],
  pace: Pace,
  work: (slice: Item[]) => unknown,
) {
  for (let start = 0; start < items.length; start += ITEMS_PER_SLICE) {
    if (start > 0) await pace(start / items.length);
    await work(items.slice(start, start + ITEMS_PER_SLICE));
  }
}
