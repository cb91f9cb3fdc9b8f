import { connectDatabase } from '@mileage/server/db/database';
import { createLog } from '@mileage/server/log';
import { afterAll } from 'vitest';
import { MovableClock } from '../../dev/server/movable-clock';
import { createStandInTable } from '../../dev/server/stand-ins/state';
import { createTestDatabase } from '../support/database';

/** What a stand-in needs, without a server. Its webhooks collect in `deliveries`. */
export async function bareSurroundings() {
  const database = await createTestDatabase();
  const { db, pool } = connectDatabase(database.url, createLog('silent'));
  await createStandInTable(db);
  afterAll(() => pool.end().then(database.drop));

  const deliveries = [];
  return {
    clock: new MovableClock(),
    db: () => db,
    deliverWebhook: async (_source, delivery) => void deliveries.push(delivery),
    deliveries,
  };
}
