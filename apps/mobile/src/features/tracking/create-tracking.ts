import { MINUTE_MS } from '@mileage/core/day';
import { isMoving, latestFix } from '@mileage/core/drives/detector';
import type { Fix } from '@mileage/core/drives/fix';
import type { Id } from '@mileage/core/id';
import type { Language } from '@mileage/core/language';
import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { localSetting, type Store } from '../../db/store';
import type { Device } from '../../device/device';
import { createAddressFinder } from './addresses';
import { problemOf, type TrackingProblem } from './health';
import { createRecorder, detectorState } from './recorder';
import { createWatchdog } from './watchdog';
import { WATCHING } from './wording';

const paused = localSetting('tracking.paused', z.boolean(), false);

interface TrackingParts {
  userId: Id;
  store: Store;
  device: Pick<Device, 'clock' | 'location' | 'notifications'>;
  language: () => Language;
}

interface Health {
  problem: TrackingProblem | null;
  /** False while the store refuses the recorder's work, as on a full phone. */
  isSaving: boolean;
  /** Whether a notification could tell the owner that tracking has stopped. */
  canWarn: boolean;
}

/** Runs the phone's location service and the recorder. It needs no screen, session or network. */
export function createTracking({ userId, store, device, language }: TrackingParts) {
  const { clock, location, notifications } = device;
  const closing = new AbortController();
  const recorder = createRecorder({ userId, store, clock });
  const addresses = createAddressFinder(store, device, closing.signal);
  const watchdog = createWatchdog(store, device, language);
  const health = createStore<Health>(() => ({ problem: null, isSaving: true, canWarn: true }));
  const oneAtATime = pLimit(1);
  let isRunning = false;

  const inTurn = (work: () => Promise<void>) =>
    oneAtATime(() => (closing.signal.aborted ? undefined : work()));
  const inBackground = (work: () => Promise<void>) => inTurn(work).catch(console.warn);

  /** Runs a step of the recorder, and then what follows from it. */
  async function advance(step: () => Promise<void>) {
    try {
      await step();
      health.setState({ isSaving: true });
    } catch (error) {
      health.setState({ isSaving: false });
      throw error;
    }
    addresses.tryIfDue();
    if (!isRunning) return;
    const state = await store.local(detectorState);
    await (isMoving(state, clock.now()) ? location.follow() : location.rest(latestFix(state)));
  }

  /** Also when it seems to be watching: a task stays registered after its service is killed. */
  async function startWatching() {
    try {
      await location.watch(WATCHING[language()]);
      return (await location.status()).isWatching;
    } catch (error) {
      console.warn(error);
      return false;
    }
  }

  async function resume() {
    const [status, isPaused] = [await location.status(), await store.local(paused)];
    const mayWatch = !isPaused && status.isEnabled && status.permission === 'always';
    isRunning = mayWatch && (await startWatching());
    health.setState({
      problem: problemOf({ ...status, isWatching: isRunning }, isPaused),
      canWarn: (await notifications.permission()) === 'granted',
    });
    await advance(recorder.catchUp);
    addresses.tryNow();
    if (mayWatch) await watchdog.arm();
  }

  async function stop() {
    await location.stop();
    await watchdog.disarm();
  }

  /** Shows the system's prompts. True if the owner agrees to "Always", which starts tracking. */
  async function requestPermission() {
    await location.requestPermission();
    const isAllowed = (await location.status()).permission === 'always';
    if (isAllowed) await notifications.requestPermission();
    await inBackground(resume);
    return isAllowed;
  }

  const setPaused = (isPaused: boolean) =>
    inTurn(async () => {
      await store.setLocal(paused, isPaused);
      await recorder.cutOff();
      if (isPaused) await stop();
      await resume();
    });

  const timer = setInterval(() => void inBackground(() => advance(recorder.catchUp)), MINUTE_MS);

  return {
    health,

    /** Never rejects. */
    wake: () => inBackground(resume),

    receive: (fixes: readonly Fix[]) =>
      inTurn(async () => {
        if (await store.local(paused)) return stop();
        isRunning = true;
        await advance(() => recorder.record(fixes));
        if (fixes.length > 0) await watchdog.feed();
      }),

    requestPermission,
    setPaused,

    /** Puts `problem` right, or opens the system's settings, where the owner can. */
    async remedy(problem: TrackingProblem) {
      if (problem === 'paused') return setPaused(false);
      const { permission, canAsk, isEnabled } = await location.status();
      const wouldPrompt = isEnabled && canAsk && permission !== 'always';
      await (wouldPrompt ? requestPermission() : location.openSettings());
      await inBackground(resume);
    },

    async allowWarnings() {
      const isBlocked = (await notifications.permission()) === 'blocked';
      await (isBlocked ? location.openSettings() : notifications.requestPermission());
      await inBackground(resume);
    },

    cutOff: () => inTurn(() => advance(recorder.cutOff)),
    startShift: () => inTurn(() => advance(recorder.startShift)),
    endShift: () => inTurn(() => advance(recorder.endShift)),

    close: () =>
      inBackground(async () => {
        closing.abort();
        clearInterval(timer);
        await stop();
      }),
  };
}
