import type { Id } from '@mileage/core/id';
import type { Language } from '@mileage/core/language';
import { noop } from 'es-toolkit';
import type { Api } from '../api/client';
import { openStore } from '../db/open-store';
import type { Device } from '../device/device';
import { createAlertRegistration } from '../features/alerts/registration';
import { downloadRates } from '../features/mileage-year/rates';
import { checkEntitlement } from '../features/premium/entitlement';
import { createUploader } from '../features/receipts/create-uploader';
import { createSync } from '../features/sync/create-sync';
import { createTracking } from '../features/tracking/create-tracking';

interface BooksParts {
  device: Device;
  api: Api;
  language: () => Language;
  newId: () => Id;
}

/** One user's store, and the work that goes on beside the screens for as long as it is open. */
export async function openBooks(userId: Id, { device, api, language, newId }: BooksParts) {
  const { now } = device.clock;
  const store = await openStore({ driver: await device.databases.open(userId), now, newId });
  const sync = createSync({ store, api, now });
  sync.start();
  const alerts = createAlertRegistration({ store, api, device });
  const uploader = createUploader({ store, api, sync });
  const tracking = createTracking({ userId, store, device, language });
  // Onboarding asks to show notifications for trips, and that allows alerts too.
  tracking.health.subscribe((health, before) => {
    if (health.canWarn && !before.canWarn) void alerts.refresh();
  });

  return {
    userId,
    store,
    sync,
    alerts,
    tracking,
    uploader,
    /** The app has started, come to the front, got its connection back or been signed in again. */
    wake() {
      void sync.now();
      void alerts.refresh();
      void downloadRates(api, store);
      // Without an answer, the cached one stands.
      checkEntitlement(api, store).catch(noop);
      void tracking.wake();
      uploader.wake();
    },
    /** For signing out: the store is erased next. */
    async close() {
      await tracking.close();
      await Promise.all([uploader.stop(), sync.stop()]);
      await store.close();
    },
  };
}

export type Books = Awaited<ReturnType<typeof openBooks>>;
