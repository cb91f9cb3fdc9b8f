import { accounts } from './accounts/feature';
import type { Feature } from './feature';
import { health } from './health/feature';
import { sync } from './sync/feature';
import { rates } from './rates/feature';

// prettier-ignore
export const FEATURES: Feature[] = [
  accounts,
  health,
  sync,
  rates,
];
