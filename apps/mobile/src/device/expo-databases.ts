import { toHex } from '@exodus/bytes/hex.js';
import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { z } from 'zod';
import type { Databases } from './databases';
import { expoSecrets } from './expo-secrets';
import { expoSqlDriver } from './expo-sql-driver';

const KEY_BYTES = 32;

/**
 * The file's name is kept with its key. A backup that restores the file without the key then leads
 * to a new file, filled from the server, rather than to one that can never be opened.
 */
const Secret = z.object({ fileName: z.string(), key: z.hex() });

const entryOf = (userId: string) => `store.${userId}`;

async function readSecret(userId: string) {
  const text = await expoSecrets.get(entryOf(userId));
  return text === null ? null : Secret.parse(JSON.parse(text));
}

async function createSecret(userId: string) {
  const secret = {
    fileName: `${randomUUID()}.db`,
    key: toHex(await getRandomBytesAsync(KEY_BYTES)),
  };
  await expoSecrets.set(entryOf(userId), JSON.stringify(secret));
  return secret;
}

export const expoDatabases: Databases = {
  async open(userId) {
    const { fileName, key } = (await readSecret(userId)) ?? (await createSecret(userId));
    const database = await openDatabaseAsync(fileName);
    // Given as raw bytes, the key skips SQLCipher's slow stretching, which only a password needs.
    await database.execAsync(`pragma key = "x'${key}'"`);
    // Plain SQLite ignores the key without a word.
    if (!(await database.getFirstAsync('pragma cipher_version'))) {
      await database.closeAsync();
      throw new Error('This build lacks SQLCipher: set useSQLCipher for expo-sqlite');
    }
    await database.execAsync('pragma journal_mode = wal');
    return expoSqlDriver(database);
  },
  async erase(userId) {
    const secret = await readSecret(userId);
    if (!secret) return;
    // The key goes first: without it the file is noise, whatever happens next.
    await expoSecrets.remove(entryOf(userId));
    await deleteDatabaseAsync(secret.fileName);
  },
  // A phone runs one copy of the app.
  onTakenOver: () => () => undefined,
};
