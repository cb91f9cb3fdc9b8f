/**
 * Long work reports how far it is, from 0 to 1, and waits. That is the caller's chance to let the
 * screen draw, or to stop the work by rejecting.
 */
export type Progress = (done: number) => Promise<void>;

export const noProgress: Progress = () => Promise.resolve();

/** The progress of a step that takes the whole from `from` to `to`. */
export const stage =
  (progress: Progress, from: number, to: number): Progress =>
  (done) =>
    progress(from + (to - from) * done);

export async function inBatches<Item>(
  items: readonly Item[],
  size: number,
  progress: Progress,
  work: (batch: Item[]) => void | Promise<void>,
) {
  for (let start = 0; start < items.length; start += size) {
    await work(items.slice(start, start + size));
    await progress(Math.min(1, (start + size) / items.length));
  }
}
