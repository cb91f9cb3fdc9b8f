/** Long enough for a run of swipes to go up together. */
export const AFTER_WRITE_MS = 300;

export const WHILE_IDLE_MS = 15_000;

/** A full page on a rural connection takes longer than an ordinary call may. */
export const PAGE_TIMEOUT_MS = 120_000;

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** Doubles with each failure. `chance` (0 to 1) keeps phones from returning all at once. */
export const retryDelay = (failures: number, chance: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS) * (1 - chance / 2);
