import { createHash } from 'node:crypto';
import { randomInt, randomLcg } from 'd3-random';
import { sumBy } from 'es-toolkit';

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: number) {
  // Unhashed, neighbouring seeds would begin alike.
  const next = randomLcg(createHash('sha256').update(String(seed)).digest().readUInt32BE());
  const below = (limit: number) => randomInt.source(next)(limit)();
  let serial = 0;
  return {
    below,
    chance: (share: number) => next() < share,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
    weighted<Item>(choices: readonly [weight: number, Item][]) {
      let left = below(sumBy(choices, ([weight]) => weight));
      return choices.find(([weight]) => (left -= weight) < 0)[1];
    },
    /** Never the same twice, so that a value tells which edit wrote it. */
    serial: () => ++serial,
  };
}
