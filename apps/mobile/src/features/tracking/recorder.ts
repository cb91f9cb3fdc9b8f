import {
  detect,
  type Detection,
  DetectorState,
  finish,
  INITIAL_STATE,
  latestFix,
  openSince,
  settle,
  startShift,
} from '@mileage/core/drives/detector';
import { Fix, oldestFirst } from '@mileage/core/drives/fix';
import { PARKED_MS } from '@mileage/core/drives/limits';
import type { Id } from '@mileage/core/id';
import { TimeZone } from '@mileage/core/records/business';
import { localQueue, localSetting, type Store, type Writer } from '../../db/store';
import type { Clock } from '../../device/clock';
import { currentBusiness } from '../businesses/current';
import { saveDrives } from './save-drives';

export const waitingFixes = localQueue('tracking.fixes', Fix);
export const detectorState = localSetting('tracking.detector', DetectorState, INITIAL_STATE);
/** Where the open drive began. The phone may be in another zone, and another year, when it ends. */
const startZone = localSetting('tracking.start-zone', TimeZone.nullable(), null);

/** Keeps each turn short, so that a heap of late fixes doesn't hold up the screens. */
const FIXES_PER_TURN = 500;
/** A long day's driving. */
const MAX_UNSTORED_FIXES = 50_000;

type Advance = (state: DetectorState, writer: Writer) => Detection | Promise<Detection>;

const cutOff = (state: DetectorState): Detection => ({ ...finish(state), state: INITIAL_STATE });

interface RecorderParts {
  userId: Id;
  store: Store;
  clock: Clock;
}

/** Turns fixes into trips. It works from the store, so the app can be killed at any moment. */
export function createRecorder({ userId, store, clock }: RecorderParts) {
  /** Empty, unless the store has refused them. */
  let unstored: Fix[] = [];

  /** Moves the detector on and saves what it found, all or nothing. False without a business. */
  const turn = (advance: Advance) =>
    store.transaction(async (writer) => {
      const business = await currentBusiness(writer);
      if (!business) return false;
      const [before, zone] = [await writer.local(detectorState), await writer.local(startZone)];
      const detection = await advance(before, writer);
      await saveDrives(writer, detection, {
        userId,
        businessId: business.id,
        timeZoneOf: ({ startAt }) => (startAt === openSince(before) && zone) || clock.timeZone(),
      });
      const { state } = detection;
      if (state !== before) await writer.setLocal(detectorState, state);
      if (openSince(state) !== openSince(before))
        await writer.setLocal(startZone, clock.timeZone());
      return true;
    });

  const takeWaitingFixes: Advance = async (state, writer) => {
    const waiting = await writer.queued(waitingFixes, FIXES_PER_TURN);
    const fixes = waiting.map(({ item }) => item);
    // After the clock is set back, every new fix would be skipped as already seen.
    const isAhead = (fix: Fix | null) => !!fix && fix.t > clock.now() + PARKED_MS;
    if (isAhead(latestFix(state)) && !fixes.some(isAhead)) return cutOff(state);

    await writer.dequeue(
      waitingFixes,
      waiting.map(({ id }) => id),
    );
    return detect(state, fixes);
  };

  async function afterWaitingFixes(advance: Advance) {
    if (unstored.length > 0) await store.enqueue(waitingFixes, oldestFirst(unstored));
    unstored = [];
    while ((await store.queued(waitingFixes, 1)).length > 0) {
      if (!(await turn(takeWaitingFixes))) return;
    }
    await turn(advance);
  }

  const catchUp = () => afterWaitingFixes((state) => settle(state, clock.now()));

  return {
    catchUp,
    record(fixes: readonly Fix[]) {
      unstored = [...unstored.slice(-MAX_UNSTORED_FIXES), ...fixes];
      return catchUp();
    },
    /** Saves what is open and forgets where the phone was, so that no trip spans what follows. */
    cutOff: () => afterWaitingFixes(cutOff),
    startShift: () => afterWaitingFixes((state) => startShift(state, clock.now())),
    endShift: () => afterWaitingFixes(finish),
  };
}
