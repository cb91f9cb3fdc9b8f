import { accounts } from './accounts/feature';
import type { Feature } from './feature';
import { health } from './health/feature';

// prettier-ignore
export const FEATURES: Feature[] = [
  accounts,
  health,
];
