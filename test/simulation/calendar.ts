/** Every run takes place on this day, so that a seed means the same on any other. */
export const TODAY = '2026-06-15';
export const YEAR = 2026;
export const NOON = Date.parse(`${TODAY}T12:00Z`);
