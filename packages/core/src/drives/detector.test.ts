import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { moved, Outing } from '../../../../dev/drives/outing';
import { anyOuting, inBatches } from '../../../../test/support/outings';
import { MINUTE_MS } from '../day';
import { metersBetween, pathMeters } from '../geo';
import {
  detect,
  DetectorState,
  findDrives,
  finish,
  hasOpenDrive,
  INITIAL_STATE,
  startShift,
} from './detector';

const START = Date.UTC(2026, 4, 4, 14);
const parked = (secondsApart = 5) => new Outing(START, secondsApart).wait(10);

/** To the nearest 100 metres. */
const km = (drives) => drives.map(({ meters }) => Math.round(meters / 100) / 10);

describe.each([
  ['with measured speeds', (fix) => fix],
  ['with Android’s speed of 0', (fix) => ({ ...fix, speed: 0 })],
  ['with positions alone', ({ t, lat, lng }) => ({ t, lat, lng })],
])('%s', (_, report) => {
  const drivesOf = ({ fixes }) => findDrives(fixes.map(report));
  const detectIn = ({ fixes }) => detect(INITIAL_STATE, fixes.map(report));

  test.each([1, 5, 30])('3 km and a stop make one drive, with a fix every %i s', (seconds) => {
    const outing = parked(seconds).go(3000);
    const arrival = outing.latest.t;
    const drives = drivesOf(outing.wait(6));
    expect(km(drives)).toEqual([3]);
    expect(drives[0].endAt).toBe(arrival);
    expect(Math.abs(drives[0].startAt - (START + 10 * MINUTE_MS))).toBeLessThan(30_000);
  });

  test('a stop of four minutes is part of the drive, and one of six ends it', () => {
    expect(km(drivesOf(parked().go(2000).wait(4).go(1000).wait(6).go(1500)))).toEqual([3, 1.5]);
  });

  test('a drive under half a kilometre is discarded', () => {
    expect(km(drivesOf(parked().go(450).wait(10).go(600).wait(10)))).toEqual([0.6]);
  });

  test('a stop-and-go start counts from the first move', () => {
    const outing = parked();
    for (let block = 0; block < 10; block += 1) outing.go(150, 20).wait(1);
    expect(km(drivesOf(outing.go(1000)))).toEqual([2.5]);
  });

  test('a drive out and back counts both ways', () => {
    const [drive] = drivesOf(parked(2).go(2000).go(2000, 50, 'south').wait(6));
    expect(drive.meters / 4000).toBeCloseTo(1, 1);
  });

  test.each([1, 2, 5])(
    'the way back on the same road counts whole, a fix every %i s',
    (seconds) => {
      const thereAndBack = (minutes) =>
        drivesOf(parked(seconds).go(1000).wait(minutes).go(1000, 50, 'south').wait(6));
      expect([km(thereAndBack(10)), km(thereAndBack(1))]).toEqual([[1, 1], [2]]);
    },
  );

  test.each([1, 5, 30])('two minutes at 16 km/h are never dropped, a fix every %i s', (seconds) => {
    expect(km(detectIn(parked(seconds).go(600, 16).wait(12)).doubtful)).toEqual([0.6]);
  });

  test('GPS wakes a kilometre into the drive: it starts where the car was parked', () => {
    const outing = parked().unseen((asleep) => asleep.wait(480).go(1000));
    const wokeAt = outing.latest.t;
    const drives = drivesOf(outing.go(2000).wait(6));
    expect(km(drives)).toEqual([3]);
    expect(metersBetween(drives[0].path[0], outing.fixes[0])).toBe(0);
    expect(wokeAt - drives[0].startAt).toBeLessThan(3 * MINUTE_MS);
  });

  test('a silence while parked divides two drives', () => {
    const outing = parked()
      .go(3000)
      .unseen((asleep) => asleep.wait(20).go(500));
    expect(km(drivesOf(outing.go(1500)))).toEqual([3, 2]);
  });

  test('a phone on a desk jumps between Wi-Fi positions: no drive', () => {
    const offset = fc.integer({ min: -1500, max: 1500 });
    const routers = fc.array(fc.tuple(offset, offset), { minLength: 2, maxLength: 4 });
    const hops = fc.array(fc.nat(59), { minLength: 60, maxLength: 200 });
    fc.assert(
      fc.property(
        routers,
        fc.noBias(hops),
        fc.integer({ min: 5, max: 120 }),
        (places, picks, seconds) => {
          const fixes = picks.map((pick, index) => {
            const [north, east] = places[pick % places.length];
            const desk = { lat: 45, lng: -75, accuracy: 30, t: START + index * seconds * 1000 };
            return moved(moved(desk, north, 'north'), east, 'east');
          });
          expect([drivesOf({ fixes }), detectIn({ fixes }).doubtful]).toEqual([[], []]);
        },
      ),
    );
  });

  test.each([
    [1, 100_000],
    [1, 300],
    [4, 100_000],
    [4, 2000],
  ])('%i wild fixes %i m off, anywhere, leave 3 km at 3 km', (count, meters) => {
    const { fixes } = new Outing(START).wait(1).go(3000).wait(6);
    for (let at = 2; at < 70; at += 1) {
      const isWild = (index) => index >= at && index < at + count;
      const spoiled = fixes.map((fix, index) => (isWild(index) ? moved(fix, meters, 'east') : fix));
      expect(km(drivesOf({ fixes: spoiled })), `at fix ${at}`).toEqual([3]);
    }
  });

  test('a wild first or last fix is left out', () => {
    const { fixes } = new Outing(START).wait(1).go(3000).wait(1);
    for (const at of [0, fixes.length - 1]) fixes[at] = moved(fixes[at], 100_000, 'east');
    expect(km(drivesOf({ fixes }))).toEqual([3]);
  });

  test('a signal gap does not split a drive', () => {
    const outing = parked()
      .go(2000)
      .unseen((tunnel) => tunnel.go(12_000, 60));
    expect(km(drivesOf(outing.go(2000)))).toEqual([16]);
  });

  test('a jam does not split a drive', () => {
    const outing = parked().go(2000);
    for (let creep = 0; creep < 10; creep += 1) outing.go(50, 4).wait(1);
    expect(km(drivesOf(outing.go(2000)))).toEqual([4.5]);
  });

  test('the walk to the car, round a shop and away again is not driven', () => {
    const outing = parked().go(300, 5, 'east').go(3000);
    outing.go(300, 5, 'east').go(300, 5, 'west').go(2000).go(800, 5, 'west');
    expect(km(drivesOf(outing.wait(6)))).toEqual([3, 2]);
  });

  test('a flight between two drives is not driven', () => {
    const outing = parked()
      .go(3000)
      .unseen((off) => off.wait(90).go(600_000, 700).wait(60));
    expect(km(drivesOf(outing.wait(1).go(2000)))).toEqual([3, 2]);
  });

  test('a journey at a bicycle’s pace is left for the owner to judge', () => {
    const { drives, doubtful } = detectIn(parked().go(4000, 22).wait(6));
    expect([km(drives), km(doubtful)]).toEqual([[], [4]]);
  });
});

describe('a shift', () => {
  const onShift = ({ fixes }) => detect(startShift(INITIAL_STATE, START).state, fixes);

  test('holds short, slow and long legs together through long waits', () => {
    const { state, drives } = onShift(
      parked().go(2000).wait(40).go(300, 20).wait(25).go(3000).wait(9),
    );
    expect([km(drives), km(finish(state).drives)]).toEqual([[], [5.3]]);
  });

  test('is still open while it waits', () => {
    const outing = parked().go(2000).wait(40);
    expect(hasOpenDrive(onShift(outing).state, outing.latest.t)).toBe(true);
  });

  test('ends by itself when it is forgotten', () => {
    const { state, drives } = onShift(parked(30).go(2000).wait(600).go(3000).wait(9));
    expect([km(drives), state.shift]).toEqual([[2, 3], null]);
  });
});

test('any batching, with restarts and repeated batches, gives the same drives', () => {
  fc.assert(
    fc.property(anyOuting(START), fc.array(fc.nat()), ({ fixes }, cuts) => {
      let saved = JSON.stringify(INITIAL_STATE);
      const restart = () => DetectorState.parse(JSON.parse(saved));
      const drives = inBatches(fixes, cuts)
        .flatMap((batch) => [batch, batch])
        .flatMap((batch) => {
          const detection = detect(restart(), batch);
          saved = JSON.stringify(detection.state);
          return detection.drives;
        });
      expect([...drives, ...finish(restart()).drives]).toEqual(findDrives(fixes));
    }),
  );
});

test('drives never overlap, nor add up to more than the phone travelled', () => {
  fc.assert(
    fc.property(anyOuting(START), ({ fixes }) => {
      const drives = findDrives(fixes);
      const times = drives.flatMap(({ startAt, endAt }) => [startAt, endAt]);
      expect(times).toEqual(times.toSorted((a, b) => a - b));
      expect(drives.reduce((sum, { meters }) => sum + meters, 0)).toBeLessThan(
        pathMeters(fixes) + 1,
      );
    }),
    { numRuns: 500 },
  );
});

test('the state stays small through a long, winding drive, and no distance is lost', () => {
  const outing = parked();
  for (let bend = 0; bend < 1000; bend += 1) outing.go(500, 80, bend % 2 ? 'east' : 'north');
  const { state } = detect(INITIAL_STATE, outing.fixes);
  expect(JSON.stringify(state).length).toBeLessThan(30_000);
  expect(km(finish(state).drives)).toEqual([500]);
});
