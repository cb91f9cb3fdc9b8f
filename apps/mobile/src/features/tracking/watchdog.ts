import { DAY_MS, HOUR_MS, Instant } from '@mileage/core/day';
import type { Language } from '@mileage/core/language';
import { z } from 'zod';
import { localSetting, type Store } from '../../db/store';
import type { Device } from '../../device/device';
import { SILENT } from './wording';

/** Longer than a weekend at home, when a phone that lies still sends nothing. */
const SILENCE_MS = 3 * DAY_MS;
const ALARM_ID = 'recorder-silent';

/** To within an hour, when a fix last came or tracking was turned on. */
const heardAt = localSetting('tracking.heard-at', Instant.nullable(), null);

/** Days in which drives may have been missed. It stays until the owner has seen to it. */
export const silentDays = localSetting(
  'tracking.silent-days',
  z.object({ from: Instant, to: Instant }).nullable(),
  null,
);

/**
 * An app that the system has killed can't say so. Instead it keeps a notification scheduled days
 * ahead, and puts it off for as long as fixes arrive.
 */
export function createWatchdog(
  store: Store,
  { clock, notifications }: Pick<Device, 'clock' | 'notifications'>,
  language: () => Language,
) {
  async function setAlarm(from: Instant) {
    await store.setLocal(heardAt, from);
    if ((await notifications.permission()) !== 'granted') return;
    await notifications.schedule({
      id: ALARM_ID,
      ...SILENT[language()],
      at: from + SILENCE_MS,
      route: '/settings/tracking',
    });
  }

  /** Notes a silence that has lasted too long. Returns when the next one would count from. */
  async function quietSince() {
    const now = clock.now();
    const since = Math.min(now, (await store.local(heardAt)) ?? now);
    if (now - since < SILENCE_MS) return since;
    const unseen = await store.local(silentDays);
    await store.setLocal(silentDays, { from: unseen?.from ?? since, to: now });
    return now;
  }

  return {
    /** Tracking is meant to be running. */
    arm: async () => setAlarm(await quietSince()),

    /** A fix has come. */
    async feed() {
      const last = await store.local(heardAt);
      if (last !== null && Math.abs(clock.now() - last) < HOUR_MS) return;
      await quietSince();
      await setAlarm(clock.now());
    },

    async disarm() {
      await store.clearLocal(heardAt);
      await notifications.cancel(ALARM_ID);
    },
  };
}
