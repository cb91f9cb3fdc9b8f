import type { Point } from '@mileage/core/geo';
import type { Draft } from '@mileage/core/records/changes';
import type { CategoryKey } from '@mileage/core/tax/categories';

export interface Stop extends Point {
  label: string;
  /** A stop without one is personal. */
  purpose?: string;
}

/** Money that moves now and then (`perMonth`), or on one day of every month (`onDay`). */
export type Habit = {
  merchants: string[];
  categoryKey: CategoryKey;
  /** The least and the most, in dollars. Money out is negative. */
  dollars: [number, number];
  isBusiness?: false;
  /** The amount includes GST and QST. */
  isTaxed?: true;
} & ({ perMonth: number } | { onDay: number });

/** An invented business: where it drives, and what it earns and spends. */
export interface Trade {
  business: Draft<'businesses'>;
  vehicle: { name: string; odometerMeters: number };
  /** 0 is Sunday. One owner runs every business, and can't drive for two at once. */
  drivingWeekdays: number[];
  home: Stop;
  stops: Stop[];
  habits: Habit[];
}
