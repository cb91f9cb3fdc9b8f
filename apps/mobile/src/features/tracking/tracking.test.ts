import { DAY_MS, HOUR_MS } from '@mileage/core/day';
import { update } from '@mileage/core/records/changes';
import { describe, expect, test, vi } from 'vitest';
import { Outing } from '../../../../../dev/drives/outing';
import { trackedPhone } from '../../../../../test/support/tracking';
import { unnamedEnds } from './addresses';
import { getShift, getSilentDays } from './queries';
import { asksAboutSlowJourneys } from './save-drives';

const START = Date.UTC(2026, 4, 4, 14);

/** A phone, and `travel`, which carries it on from where it is and delivers the new fixes. */
async function carriedPhone() {
  const phone = await trackedPhone(START);
  const outing = new Outing(START, 10);
  const travel = (stretch) => phone.deliver(stretch(outing).fixes.splice(0));
  return Object.assign(phone, { travel });
}

const errand = (outing) => outing.go(3000).wait(6);

test.each([
  [{ permission: 'never', canAsk: true }, 'not-allowed'],
  [{ permission: 'while-using', canAsk: false }, 'only-while-using'],
  [{ isPrecise: false }, 'imprecise'],
  [{ isEnabled: false }, 'location-off'],
  [{ isBlocked: true }, 'not-running'],
])('%o is reported as %s until it is remedied', async (settings, problem) => {
  const { system, tracking } = await carriedPhone();
  system.setState(settings);
  await tracking.wake();
  expect(tracking.health.getState().problem).toBe(problem);

  await tracking.remedy(problem);
  await tracking.wake();
  expect(tracking.health.getState().problem).toBeNull();
});

test('pausing saves the drive so far, survives a relaunch, and leaves out what follows', async () => {
  const phone = await carriedPhone();
  await phone.travel((outing) => outing.go(2000));
  await phone.tracking.setPaused(true);
  await phone.launch();
  expect(await phone.travel((outing) => outing.go(1500).wait(1))).toBe(false);
  expect(phone.tray.getState().scheduled).toEqual([]);

  await phone.tracking.setPaused(false);
  await phone.travel((outing) => errand(outing.wait(1)));
  expect(await phone.trips()).toMatchObject([{ meters: 2000 }, { meters: 3000 }]);
});

test('signing out stops the location service and the alarm', async () => {
  const { tracking, system, tray } = await carriedPhone();
  await tracking.close();
  expect([system.getState().isWatching, tray.getState().scheduled]).toEqual([false, []]);
});

describe('a shift', () => {
  test('is one trip, apart from the drives before and after it', async () => {
    const phone = await carriedPhone();
    await phone.travel((outing) => outing.go(1000).wait(1));
    await phone.tracking.startShift();
    await phone.travel((outing) => outing.go(2000).wait(45));
    await phone.launch();
    await phone.travel((outing) => outing.go(2500));
    expect(Math.round((await getShift(phone.store, phone.business)).meters)).toBe(4500);

    await phone.tracking.endShift();
    await phone.travel(errand);
    const trips = await phone.trips();
    expect(trips).toMatchObject([{ meters: 1000 }, { meters: 4500 }, { meters: 3000 }]);
    expect(trips[2].startAt).toBe(trips[1].endAt);
  });

  test('ends by itself when it is forgotten, though no fix comes', async () => {
    const phone = await carriedPhone();
    await phone.tracking.startShift();
    await phone.travel(errand);
    phone.time.now += 4 * HOUR_MS;
    await phone.tracking.wake();
    expect(await phone.trips()).toMatchObject([{ meters: 3000 }]);
    expect(await getShift(phone.store, phone.business)).toBeNull();
  });
});

describe('the app is killed and tracking stays dead', () => {
  test('a notification waits three days past the last fix', async () => {
    const phone = await carriedPhone();
    phone.time.now += 2 * DAY_MS;
    await phone.tracking.wake();
    expect(phone.tray.getState().scheduled).toMatchObject([{ at: START + 3 * DAY_MS }]);

    await phone.travel(errand);
    expect(phone.tray.getState().scheduled).toMatchObject([{ at: START + 5 * DAY_MS }]);
    expect(await getSilentDays(phone.store)).toBeNull();
  });

  test('the silent days are reported even after tracking has resumed', async () => {
    const phone = await carriedPhone();
    phone.time.now += 5 * DAY_MS;
    await phone.launch();
    await phone.travel(errand);
    expect(await getSilentDays(phone.store)).toEqual({ from: START, to: START + 5 * DAY_MS });
  });
});

describe('addresses', () => {
  const labels = async (phone) =>
    (await phone.trips()).flatMap(({ startLabel, endLabel }) => [startLabel, endLabel]);
  const allTried = (phone) =>
    expect
      .poll(() => phone.tracking.wake().then(() => phone.store.queued(unnamedEnds)))
      .toEqual([]);

  test('never hold a trip up', async () => {
    const phone = await carriedPhone();
    vi.spyOn(phone.device.location, 'addressAt').mockReturnValue(new Promise(() => {}));
    await phone.travel(errand);
    await phone.travel(errand);
    expect(await labels(phone)).toEqual([null, null, null, null]);
  });

  test('are retried, looked up once for each place, and leave the owner’s own names', async () => {
    const phone = await carriedPhone();
    const addressAt = vi.spyOn(phone.device.location, 'addressAt');
    phone.network.isOnline = false;
    await phone.travel((outing) => errand(outing).go(3000, 50, 'south').wait(6));
    await expect.poll(() => addressAt).toHaveBeenCalledTimes(4);
    await phone.store.write([update('trips', (await phone.trips())[0].id, { endLabel: 'Depot' })]);

    addressAt.mockClear();
    phone.network.isOnline = true;
    await allTried(phone);
    const [home, ...others] = await labels(phone);
    expect(others).toEqual(['Depot', expect.stringContaining('Sampleton'), home]);
    expect(addressAt).toHaveBeenCalledTimes(2);
  });

  test('are given up where there is none', async () => {
    const phone = await carriedPhone();
    const addressAt = vi.spyOn(phone.device.location, 'addressAt').mockResolvedValue(null);
    await phone.travel(errand);
    await allTried(phone);
    expect(addressAt).toHaveBeenCalledTimes(6);
  });
});

describe('a journey at a bicycle’s pace', () => {
  const ride = (outing) => outing.go(2000, 20).wait(6);

  test('is saved like any trip, but in doubt', async () => {
    const phone = await carriedPhone();
    await phone.travel(ride);
    await phone.launch();
    expect(await phone.trips()).toMatchObject([{ meters: 2000, isDoubtful: true }]);
  });

  test('needs no answer once late fixes show a car', async () => {
    const phone = await carriedPhone();
    phone.time.now += HOUR_MS;
    await phone.travel((outing) => outing.go(2000, 20));
    expect(await phone.trips()).toMatchObject([{ isDoubtful: true }]);

    await phone.travel(errand);
    expect(await phone.trips()).toMatchObject([{ meters: 5000, isDoubtful: false }]);
  });

  test('keeps the owner’s answer when late fixes carry it on', async () => {
    const phone = await carriedPhone();
    phone.time.now += HOUR_MS;
    await phone.travel((outing) => outing.go(2000, 20));
    await phone.store.write([update('trips', (await phone.trips())[0].id, { isDoubtful: false })]);
    await phone.travel(ride);
    expect(await phone.trips()).toMatchObject([{ meters: 4000, isDoubtful: false }]);
  });

  test('is dropped if the owner would rather not be asked', async () => {
    const phone = await carriedPhone();
    await phone.store.setLocal(asksAboutSlowJourneys, false);
    await phone.travel(ride);
    expect(await phone.trips()).toEqual([]);
  });
});
