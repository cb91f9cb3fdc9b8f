import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, enqueue, handleJob } from '../../jobs/job';
import type { Services } from '../../services';
import { required } from '../../vendor';
import { type Link, saveLink, type Vault } from './links';
import { bankLinks } from './tables';

const removeItem = defineJob({
  name: 'remove-bank-item',
  payload: z.object({ sealedToken: z.base64() }),
});

export const removeItemJob = ({ bank, keyring }: Services) =>
  handleJob(removeItem, ({ sealedToken }) =>
    required(bank).remove(keyring.openText(sealedToken, removeItem.name)),
  );

/** The job carries the token, since the link and even its user may be gone when it runs. */
export async function endAccess(
  { db, keyring }: Vault,
  { accessToken }: Pick<Link, 'accessToken'>,
) {
  if (accessToken === null) return;
  await enqueue(db, removeItem, { sealedToken: keyring.sealText(accessToken, removeItem.name) });
}

/** The link stays listed, to tell the owner that it needs linking again. */
export async function closeLink(vault: Vault, link: Link) {
  await endAccess(vault, link);
  await saveLink(vault, { ...link, accessToken: null });
}

/** Every entry that it brought stays in the books. */
export async function deleteLink(vault: Vault, link: Link) {
  await endAccess(vault, link);
  await vault.db.delete(bankLinks).where(eq(bankLinks.id, link.id));
}
