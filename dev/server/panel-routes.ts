import type { Server } from '@mileage/server/create-server';
import { z } from 'zod';
import type { Inbox } from './inbox';
import type { MovableClock } from './movable-clock';

const ClockSetting = z.object({ offsetMs: z.int() });
const config = { isPublic: true, isUnlimited: true };

/** What the dev panel and the browser tests read and steer. */
export function addPanelRoutes({ app, worker }: Server, inbox: Inbox, clock: MovableClock) {
  const readClock = () => ({ offsetMs: clock.offsetMs, now: clock.now() });

  app.get('/dev/inbox', { config }, () =>
    inbox.mails.map(({ to, subject, text, at }) => ({ to, subject, text, at })),
  );

  app.get('/dev/clock', { config }, readClock);

  app.post<{ Body: z.infer<typeof ClockSetting> }>(
    '/dev/clock',
    { config, schema: { body: ClockSetting } },
    async ({ body }) => {
      clock.offsetMs = body.offsetMs;
      await worker.runPeriodic();
      return readClock();
    },
  );
}
