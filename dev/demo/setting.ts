import type { Day, Instant } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { randomLcg } from 'd3-random';
import type { Trade } from './trade';

/** Seeded, so that the demo books are the same each time they are made on one day. */
export function seededDice(seed: number) {
  const next = randomLcg(seed);
  return {
    chance: (probability: number) => next() < probability,
    between: (from: number, to: number) => from + next() * (to - from),
    pick: <Item>(items: readonly Item[]) => items[Math.floor(next() * items.length)] as Item,
  };
}

/** What each part of the demo books is made from. */
export interface DemoSetting {
  trade: Trade;
  businessId: Id;
  vehicleId: Id;
  /** Oldest first, ending today. */
  days: Day[];
  today: Day;
  now: Instant;
  dice: ReturnType<typeof seededDice>;
}
