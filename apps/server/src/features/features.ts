import { accounts } from './accounts/feature';
import { advisor } from './advisor/feature';
import { alerts } from './alerts/feature';
import { bank } from './bank/feature';
import { card } from './card/feature';
import type { Feature } from './feature';
import { health } from './health/feature';
import { payments } from './payments/feature';
import { premium } from './premium/feature';
import { webhooks } from './webhooks/feature';
import { media } from './media/feature';
import { receipts } from './receipts/feature';
import { sync } from './sync/feature';
import { rates } from './rates/feature';

// prettier-ignore
export const FEATURES: Feature[] = [
  accounts,
  advisor,
  alerts,
  health,
  media,
  receipts,
  sync,
  rates,
  card,
  webhooks,
  premium,
  bank,
  payments,
];
