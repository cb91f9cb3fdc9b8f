import { z } from 'zod';
import type { Database } from '../../db/database';
import { defineJob, enqueue, handleJob } from '../../jobs/job';
import type { Services } from '../../services';
import { hasChosenAccounts, isPaused } from './access';
import { offeredAccounts } from './accounts';
import { BankFeedError } from './bank-feed';
import { bookUpdate } from './book-update';
import { fetchUpdate } from './fetch-update';
import { editLink, findLink, type Link, type LinkEdit, saveLink } from './links';
import { closeLink } from './unlink';

// Seven tries take about ten minutes. The hourly sweep carries on through a longer outage.
const syncLink = defineJob({
  name: 'sync-bank-link',
  payload: z.object({ userId: z.uuid(), id: z.uuid() }),
  maxAttempts: 7,
});

export const requestSync = (db: Database, { userId, id }: Pick<Link, 'userId' | 'id'>) =>
  enqueue(db, syncLink, { userId, id }, { key: id });

/** The bank is asked outside any transaction, so its answer counts only if the link is as it was. */
const unlessOvertaken = (
  services: Services,
  asked: Link,
  work: (edit: LinkEdit) => Promise<void>,
) =>
  editLink(services, asked, (edit) =>
    edit.link.version === asked.version ? work(edit) : requestSync(edit.vault.db, asked),
  );

async function sync(services: Services, link: Link) {
  const { bank, clock } = services;
  const { accessToken } = link;
  if (!bank || !accessToken || !hasChosenAccounts(link)) return;
  if (await isPaused(services, link.userId)) return;

  const update = await fetchUpdate(bank, accessToken, link);
  // Asked second, so that it lists the account of every line.
  const accounts = offeredAccounts(await bank.describe(accessToken), link.accounts);
  // The vendor sends a webhook when it has the first lines.
  if (update.cursor === null) return;

  await unlessOvertaken(services, link, async (edit) => {
    const synced: Link = {
      ...link,
      accounts,
      cursor: update.cursor,
      needsHistory: false,
      login: link.login === 'failed' ? 'good' : link.login,
      lastSyncedAt: clock.now(),
    };
    await bookUpdate({ ...edit, link: synced }, update);
    await saveLink(edit.vault, synced);
  });
}

export const syncLinkJob = (services: Services) =>
  handleJob(syncLink, async (key, { isLast }) => {
    const link = await findLink(services, key);
    if (!link) return;
    try {
      await sync(services, link);
    } catch (err) {
      if (!(err instanceof BankFeedError) || (err.reason === 'unavailable' && !isLast)) throw err;
      if (err.reason === 'unavailable') return services.log.warn({ err }, 'bank still unavailable');
      await unlessOvertaken(services, link, ({ vault }) =>
        err.reason === 'gone'
          ? closeLink(vault, link)
          : saveLink(vault, { ...link, login: 'failed' }),
      );
    }
  });

/** Tells whether the user has such a link. */
export const setLogin = (
  services: Services,
  key: Pick<Link, 'userId' | 'id'>,
  login: Link['login'],
) =>
  editLink(services, key, async ({ link, vault }) => {
    await saveLink(vault, { ...link, login });
    await requestSync(vault.db, link);
  });
