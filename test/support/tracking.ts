import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createTracking } from '../../apps/mobile/src/features/tracking/create-tracking';
import { NEW_PHONE_LOCATION, replayedLocation } from '../../dev/mobile/stand-ins/location';
import {
  listedNotifications,
  NEW_PHONE_NOTIFICATIONS,
} from '../../dev/mobile/stand-ins/notifications';
import { testStore } from './store';

/** Tracking on a real store, with "Always" granted and a clock that the test sets in `time`. */
export async function trackedPhone(startAt: number) {
  const time = { now: startAt, zone: 'America/Chicago' };
  const network = { isOnline: true };
  const books = await testStore({}, () => time.now);
  const system = createStore(() => ({ ...NEW_PHONE_LOCATION, permission: 'always' }));
  const tray = createStore(() => ({ ...NEW_PHONE_NOTIFICATIONS, permission: 'granted' }));
  const device = {
    clock: { now: () => time.now, timeZone: () => time.zone },
    location: replayedLocation(system, () => network.isOnline),
    notifications: listedNotifications(tray),
  };
  const userId = randomUUID();

  const phone = {
    ...books,
    device,
    time,
    network,
    system,
    tray,
    tracking: null,
    /** Starts the app afresh, with nothing but what is in its store. */
    async launch(store = books.store) {
      const tracking = createTracking({ userId, store, device, language: () => 'en' });
      onTestFinished(tracking.close);
      device.location.onFixes(tracking.receive);
      phone.tracking = tracking;
      await tracking.wake();
    },
    /** Hands fixes over, no earlier than the last of them was taken. */
    deliver(fixes) {
      time.now = Math.max(time.now, ...fixes.map(({ t }) => t));
      return device.location.deliver(fixes);
    },
    trips: async () => (await books.store.list('trips')).sort((a, b) => a.startAt - b.startAt),
  };
  await phone.launch();
  return phone;
}
