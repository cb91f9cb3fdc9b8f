import { MINUTE_MS } from '@mileage/core/day';
import { isMoving, latestFix } from '@mileage/core/drives/detector';
import type { Fix } from '@mileage/core/drives/fix';
import type { Id } from '@mileage/core/id';
import type { Language } from '@mileage/core/language';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Store } from '../../db/store';
import type { Device } from '../../device/device';
import type { LocationStatus } from '../../device/location';
import { createRecorder, detectorState } from './recorder';
import { WATCHING } from './wording';

interface TrackingParts {
  userId: Id;
  store: Store;
  device: Pick<Device, 'clock' | 'location'>;
  language: () => Language;
}

/** Runs the phone's location service and the recorder. It needs no screen, session or network. */
export function createTracking({ userId, store, device, language }: TrackingParts) {
  const { clock, location } = device;
  const recorder = createRecorder({ userId, store, clock });
  /** Null until it is first read. */
  const status = createStore<LocationStatus | null>(() => null);
  const oneAtATime = pLimit(1);
  let isClosed = false;

  const inTurn = (work: () => Promise<void>) => oneAtATime(() => (isClosed ? undefined : work()));
  const inBackground = (work: () => Promise<void>) => inTurn(work).catch(console.warn);

  async function setPower() {
    const state = await store.local(detectorState);
    await (isMoving(state, clock.now()) ? location.follow() : location.rest(latestFix(state)));
  }

  async function catchUp() {
    await recorder.catchUp();
    if (status.getState()?.isWatching) await setPower();
  }

  async function resume() {
    const { permission, isEnabled } = await location.status();
    let hasFailed = false;
    // Also when it seems to be watching: a task stays registered after its service is killed.
    if (permission === 'always' && isEnabled) {
      await location.watch(WATCHING[language()]).catch((error: unknown) => {
        console.warn(error);
        hasFailed = true;
      });
    }
    const now = await location.status();
    status.setState({ ...now, isWatching: now.isWatching && !hasFailed });
    await catchUp();
  }

  const timer = setInterval(() => void inBackground(catchUp), MINUTE_MS);

  return {
    status,
    recorder,

    /** Never rejects. */
    wake: () => inBackground(resume),

    receive: (fixes: readonly Fix[]) =>
      inTurn(async () => {
        await recorder.record(fixes);
        await setPower();
      }),

    /** Shows the system's prompt, and starts if the owner agrees. */
    async requestPermission() {
      await location.requestPermission();
      await inTurn(resume);
    },

    close: () =>
      inBackground(async () => {
        isClosed = true;
        clearInterval(timer);
        await location.stop();
      }),
  };
}
