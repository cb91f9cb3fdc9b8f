// `npm run rotate-keys`, with the server's own settings. docs/operations.md gives the steps.
import { connectDatabase } from '../db/database';
import { createKeyring } from '../keyring';
import { createLog } from '../log';
import { readSettings } from '../settings';
import { exitOnSetupProblem } from '../setup-problem';
import { rotateKeys } from './rotate-keys';

async function main() {
  const settings = readSettings(process.env);
  const { db, pool } = connectDatabase(settings.DATABASE_URL, createLog(settings.LOG_LEVEL));
  const keyring = createKeyring(settings.ENCRYPTION_KEYS);
  await rotateKeys({ db, keyring, mediaFolder: settings.MEDIA_FOLDER }, ({ values, files }) => {
    console.log(`Encrypted again: ${values} values and ${files} files.`);
  });
  await pool.end();
  console.log('Everything is under the first key. Only older backups need the others.');
}

await main().catch(exitOnSetupProblem);
