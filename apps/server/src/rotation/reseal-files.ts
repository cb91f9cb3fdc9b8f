import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { isMediaName, nullIfMissing, writeSealedFile } from '../features/media/media-store';
import { revisionCounters } from '../features/sync/tables';
import type { Keyring } from '../keyring';

async function filesUnder(folder: string) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true }).catch(
    nullIfMissing,
  );
  // Any other name is that of a write that was cut short.
  return (entries ?? [])
    .filter((entry) => entry.isFile() && isMediaName(entry.name))
    .map(({ parentPath, name }) => join(parentPath, name));
}

async function resealFile(keyring: Keyring, path: string) {
  const sealed = await readFile(path);
  if (!keyring.isUnderOtherKey(sealed)) return false;
  await writeSealedFile(path, keyring.reseal(sealed));
  return true;
}

/** Returns how many files it found under an old key. */
export async function resealFiles(db: Database, keyring: Keyring, mediaFolder: string) {
  let found = 0;
  for (const { userId } of await db.select().from(revisionCounters)) {
    for (const path of await filesUnder(join(mediaFolder, userId))) {
      await db.transaction(async (tx) => {
        // Uploads hold this lock too, so a newer file is never overwritten with the one read here.
        await tx
          .select()
          .from(revisionCounters)
          .where(eq(revisionCounters.userId, userId))
          .for('update');
        if (await resealFile(keyring, path).catch(nullIfMissing)) found += 1;
      });
    }
  }
  return found;
}
