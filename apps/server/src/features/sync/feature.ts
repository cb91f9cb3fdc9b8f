import { pull, push, pushV1 } from '@mileage/core/sync/api';
import { MAX_PUSH_BYTES } from '@mileage/core/sync/pages';
import type { Feature } from '../feature';
import { pullPage } from './pull';
import { applyPush, forgetAnsweredPushes } from './push';

export const sync: Feature = ({ db, keyring, writeHooks }) => ({
  routes({ serve }) {
    serve(pull, ({ input, user }) => pullPage({ db, keyring, userId: user.id }, input.after));
    for (const route of [push, pushV1])
      serve(
        route,
        ({ input, user }) =>
          db.transaction((tx) =>
            applyPush({ db: tx, keyring, userId: user.id }, writeHooks, input),
          ),
        { bodyLimit: MAX_PUSH_BYTES },
      );
  },
  periodicJobs: [
    { name: 'forget-pushes', cron: '10 8 * * *', run: () => forgetAnsweredPushes(db) },
  ],
});
