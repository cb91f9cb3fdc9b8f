import { afterAll, expect, test } from 'vitest';
import { simulate } from './run';
import { startCluster } from './servers/cluster';

const cluster = await startCluster();
afterAll(() => cluster.close());

test.each([1, 2, 3, 4, 5, 6])('nothing is lost under seed %i', async (seed) => {
  const { failure } = await simulate(cluster, seed);
  expect(failure, `npm run simulate -- --seed ${seed} --runs 1`).toBeNull();
});

test('a seed tells the same story every time', async () => {
  expect(await simulate(cluster, 7)).toEqual(await simulate(cluster, 7));
});
