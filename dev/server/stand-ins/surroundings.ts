import type { Clock } from '@mileage/server/clock';
import type { Database } from '@mileage/server/db/database';
import type { Delivery } from '@mileage/server/features/webhooks/delivery';

/** What a vendor's stand-in is given. It is made before the server, so it reaches it lazily. */
export interface Surroundings {
  clock: Clock;
  db: () => Database;
  /** Posts to the server's real webhook route. */
  deliverWebhook: (source: string, delivery: Delivery) => Promise<void>;
}
