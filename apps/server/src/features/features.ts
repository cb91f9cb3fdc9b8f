import { accounts } from './accounts/feature';
import type { Feature } from './feature';
import { health } from './health/feature';
import { premium } from './premium/feature';
import { webhooks } from './webhooks/feature';
import { sync } from './sync/feature';
import { rates } from './rates/feature';

// prettier-ignore
export const FEATURES: Feature[] = [
  accounts,
  health,
  sync,
  rates,
  webhooks,
  premium,
];
