import type { Keys } from '@mileage/server/services';

/** Fixed, so that any clone opens the same dev database. Production refuses their first words. */
export const DEV_KEYS: Keys = {
  sessionSecret: 'not-secret: signs sessions in development and tests',
  encryption: [Buffer.from('not-secret: seals the dev books.')],
};
