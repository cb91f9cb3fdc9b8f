import { once } from 'es-toolkit';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Databases } from './databases';
import { expoSqlDriver } from './expo-sql-driver';

const NAME = 'mileage-store';
const GAVE_WAY = 'mileage-store-gave-way';

const forever = new Promise<never>(() => undefined);

/** Holds for one page load, so that the owner's own reload takes the store back. */
const hasGivenWay = once(() => {
  const isMarked = sessionStorage.getItem(GAVE_WAY) !== null;
  sessionStorage.removeItem(GAVE_WAY);
  return isMarked;
});

// expo-sqlite's worker holds its files until the page goes, even once the database is closed.
function giveWay() {
  sessionStorage.setItem(GAVE_WAY, 'yes');
  location.reload();
}

/** Only one tab can have the files open. The newest gets them, since a magic link opens one. */
const claimFiles = once(async () => {
  if (hasGivenWay()) return forever;
  const otherTabs = new BroadcastChannel(NAME);
  otherTabs.onmessage = giveWay;
  otherTabs.postMessage('claim');
  await new Promise<void>((granted) => {
    void navigator.locks.request(NAME, () => {
      granted();
      return forever;
    });
  });
});

const fileOf = (userId: string) => `${userId}.db`;

/** A browser has no SQLCipher and nowhere to keep a key, so these files are not encrypted. */
export const expoDatabases: Databases = {
  async open(userId) {
    await claimFiles();
    const database = await openDatabaseAsync(fileOf(userId));
    // A browser's file system is slow for each call, not for each byte.
    await database.execAsync('pragma page_size = 32768');
    return expoSqlDriver(database);
  },
  async erase(userId) {
    await claimFiles();
    await deleteDatabaseAsync(fileOf(userId));
  },
  onTakenOver(listener) {
    if (hasGivenWay()) listener();
    return () => undefined;
  },
};
