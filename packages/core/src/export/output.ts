import type { Progress } from '../progress';

/** Takes the next piece of a file, so that a large one is never held whole. */
export type Write = (chunk: Uint8Array) => void;

export interface Output {
  write: Write;
  progress: Progress;
}
