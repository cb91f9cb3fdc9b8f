import { eq, inArray, notInArray } from 'drizzle-orm';
import type { Database } from '../db/database';
import type { Keyring } from '../keyring';
import { SetupProblem } from '../setup-problem';
import { keysInUse } from './tables';

const hex = (keyId: Buffer) => keyId.toString('hex');

/** Stops a server that couldn't read what is stored, before it seals anything with a wrong key. */
export async function registerKeyring(db: Database, { currentKeyId, otherKeyIds }: Keyring) {
  const held = [currentKeyId, ...otherKeyIds].map(hex);
  if (await db.$count(keysInUse, notInArray(keysInUse.id, held))) {
    throw new SetupProblem(
      'ENCRYPTION_KEYS lacks a key that this database still uses. Put it back; docs/operations.md tells how to retire it.',
    );
  }
  await db
    .insert(keysInUse)
    .values({ id: hex(currentKeyId) })
    .onConflictDoNothing();
}

export const isInUse = async (db: Database, keyId: Buffer) =>
  (await db.$count(keysInUse, eq(keysInUse.id, hex(keyId)))) > 0;

export const retireKeys = (db: Database, keyIds: Buffer[]) =>
  db.delete(keysInUse).where(inArray(keysInUse.id, keyIds.map(hex)));
