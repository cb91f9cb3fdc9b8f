export const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_ROWS = 200_000;

/** How many rows are worked through before the screen gets a turn. */
export const ROWS_PER_BATCH = 1000;

export type FileProblem =
  'too-large' | 'too-many-rows' | 'not-text' | 'no-columns' | 'no-entries' | 'damaged';

/** A file of which nothing can be imported. The app puts the problem into words. */
export class UnusableFile extends Error {
  override readonly name = 'UnusableFile';

  constructor(readonly problem: FileProblem) {
    super(problem);
  }
}

export function checkSize(byteCount: number) {
  if (byteCount > MAX_FILE_MEGABYTES * 2 ** 20) throw new UnusableFile('too-large');
}

export function checkRowCount(rowCount: number) {
  if (rowCount > MAX_FILE_ROWS) throw new UnusableFile('too-many-rows');
}
