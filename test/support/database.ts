import { randomBytes } from 'node:crypto';
import {
  createDatabase,
  DATABASE_URL,
  dropDatabase,
  siblingDatabase,
} from '../../dev/server/postgres';

/** An empty database beside the one that DATABASE_URL names. */
export async function createTestDatabase() {
  const url = siblingDatabase(DATABASE_URL, `mileage_test_${randomBytes(8).toString('hex')}`);
  await createDatabase(url);
  return { url, drop: () => dropDatabase(url) };
}
