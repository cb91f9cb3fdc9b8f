import { Refusal } from '@mileage/core/api/refusal';
import { pull } from '@mileage/core/sync/api';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { expense, testStore } from '../../../../../test/support/store';
import { Unreachable } from '../../api/client';
import { createSync } from './create-sync';
import { AFTER_WRITE_MS, WHILE_IDLE_MS } from './delays';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers().restoreAllMocks());

/** Sync against a server that takes everything and has no news. test/sync uses the real one. */
async function setUp() {
  const { store, businessId } = await testStore();
  const call = vi.fn(async (route) =>
    route === pull
      ? { rows: [], erased: [], epoch: 0, through: 0, latest: 0 }
      : { refused: [], echo: null },
  );
  return { store, businessId, call, sync: createSync({ store, api: { call }, now: Date.now }) };
}

test('syncs at the start, once after a run of writes, and every so often until stopped', async () => {
  const { store, businessId, call, sync } = await setUp();
  const callsWithin = async (ms) => {
    call.mockClear();
    await vi.advanceTimersByTimeAsync(ms);
    return call.mock.calls.map(([route]) => route.path.split('/').at(-1));
  };
  sync.start();
  expect(await callsWithin(1000)).toEqual(['push', 'pull']);
  await store.write([expense(businessId)]);
  await store.write([expense(businessId)]);
  expect(await callsWithin(AFTER_WRITE_MS)).toEqual(['push', 'pull']);
  expect(await callsWithin(WHILE_IDLE_MS)).toEqual(['pull']);
  await sync.stop();
  expect(await callsWithin(10 * WHILE_IDLE_MS)).toEqual([]);
});

test('out of view it sends writes, and stops looking for news', async () => {
  const { store, businessId, call, sync } = await setUp();
  sync.start();
  sync.setInView(false);
  await vi.advanceTimersByTimeAsync(1000);
  call.mockClear();
  await store.write([expense(businessId)]);
  await vi.advanceTimersByTimeAsync(10 * WHILE_IDLE_MS);
  expect(call).toHaveBeenCalledTimes(2);
});

test('retries ever more slowly, and never gives up', async () => {
  const { call, sync } = await setUp();
  vi.spyOn(Math, 'random').mockReturnValue(0);
  const start = Date.now();
  const seconds = [];
  call.mockImplementation(async () => {
    seconds.push((Date.now() - start) / 1000);
    throw new Unreachable();
  });
  sync.start();
  await vi.advanceTimersByTimeAsync(200_000);
  expect(seconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
  expect(sync.state.getState()).toMatchObject({ phase: 'offline', unsynced: 2 });
  call.mockReset();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(sync.state.getState()).toMatchObject({ phase: 'idle', unsynced: 0 });
});

test('a push that is turned away whole blocks nothing, and can be retried', async () => {
  const { call, sync } = await setUp();
  call.mockRejectedValueOnce(new Refusal('too-large'));
  await sync.now();
  expect(sync.state.getState()).toMatchObject({ hasDownloaded: true, refusedCount: 2 });
  await sync.retryRefused();
  expect(sync.state.getState().unsynced).toBe(0);
});

test('stopping cuts a hung request short and keeps its rows', async () => {
  const { call, sync } = await setUp();
  call.mockImplementationOnce(
    (_route, _input, { signal }) => new Promise((_, reject) => (signal.onabort = reject)),
  );
  const round = sync.now();
  await vi.advanceTimersByTimeAsync(1);
  await sync.stop();
  expect([await round, sync.state.getState().unsynced]).toEqual([false, 2]);
  expect(await sync.now()).toBe(true);
});
