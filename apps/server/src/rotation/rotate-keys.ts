import type { Services } from '../services';
import { SetupProblem } from '../setup-problem';
import { isInUse, retireKeys } from './keys-in-use';
import { resealFiles } from './reseal-files';
import { resealJobs, resealRows } from './reseal-rows';

/**
 * Brings everything stored under the current key, so that the others can be dropped. It is safe
 * beside running servers, and safe to stop and run again.
 */
export async function rotateKeys(
  { db, keyring, mediaFolder }: Pick<Services, 'db' | 'keyring' | 'mediaFolder'>,
  onPass?: (found: { values: number; files: number }) => void,
) {
  if (!(await isInUse(db, keyring.currentKeyId))) {
    throw new SetupProblem(
      'No server has started with the first of these ENCRYPTION_KEYS. Restart every server with them, then run this again.',
    );
  }
  for (;;) {
    const values = (await resealRows(db, keyring)) + (await resealJobs(db, keyring));
    const files = await resealFiles(db, keyring, mediaFolder);
    if (values + files === 0) break;
    onPass?.({ values, files });
  }
  await retireKeys(db, keyring.otherKeyIds);
}
