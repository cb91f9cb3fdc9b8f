import { Refusal } from '@mileage/core/api/refusal';
import { MAX_BANK_LINKS, type startBankLink } from '@mileage/core/bank/api';
import { derivedId, type Id } from '@mileage/core/id';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { SignedInUser } from '../../http/router';
import type { Services } from '../../services';
import { required } from '../../vendor';
import { requireAccess } from './access';
import { offeredAccounts } from './accounts';
import { BankFeedError } from './bank-feed';
import { findLink, found, type Link, saveLink } from './links';
import { bankLinks, bankTrials } from './tables';
import { endAccess } from './unlink';

/** What must hold before the vendor is called for a user. */
async function admit(services: Services, userId: string, businessId: Id) {
  const bank = required(services.bank);
  await services.limiter.spend('bankCallsPerUser', userId);
  await requireAccess(services, userId);
  const business = found(await services.books.read(userId).find('businesses', businessId));
  return { bank, business };
}

async function requireRoom({ db }: Services, userId: string) {
  const count = await db.$count(bankLinks, eq(bankLinks.userId, userId));
  if (count >= MAX_BANK_LINKS) throw new Refusal('too-many-banks');
}

const refuseOutage =
  ({ log }: Services) =>
  (err: unknown): never => {
    if (!(err instanceof BankFeedError)) throw err;
    log.warn({ err }, 'bank feed refused a call');
    throw new Refusal('vendor-down');
  };

export async function startLink(
  services: Services,
  { id: userId, language }: SignedInUser,
  { businessId, platform, linkId }: z.infer<typeof startBankLink.input>,
) {
  const { bank, business } = await admit(services, userId, businessId);
  const accessToken =
    linkId && found((await findLink(services, { userId, id: linkId }))?.accessToken);
  if (!linkId) await requireRoom(services, userId);
  return bank
    .createLinkToken({ userId, language, platform, accessToken, country: business.country })
    .catch(refuseOutage(services));
}

const addLink = ({ books, keyring }: Services, link: Link) =>
  books.edit(link.userId, async ({ tx, find }) => {
    found(await find('businesses', link.businessId));
    await saveLink({ db: tx, keyring }, link);
    const trial = { userId: link.userId, startedAt: link.createdAt };
    await tx.insert(bankTrials).values(trial).onConflictDoNothing();
    return link;
  });

export async function finishLink(
  services: Services,
  userId: string,
  { businessId, publicToken }: { businessId: Id; publicToken: string },
): Promise<Link> {
  const { bank } = await admit(services, userId, businessId);
  await requireRoom(services, userId);
  const { itemId, accessToken } = await bank.exchange(publicToken).catch(refuseOutage(services));
  const id = derivedId('bankLinks', itemId);
  if ((await services.db.$count(bankLinks, eq(bankLinks.id, id))) > 0) {
    return found(await findLink(services, { userId, id }));
  }

  try {
    const item = await bank.describe(accessToken).catch(refuseOutage(services));
    return await addLink(services, {
      id,
      userId,
      businessId,
      itemId,
      accessToken,
      institution: item.institution,
      accounts: offeredAccounts(item),
      since: null,
      cursor: null,
      login: 'good',
      needsHistory: true,
      version: 0,
      createdAt: services.clock.now(),
      lastSyncedAt: null,
    });
  } catch (error) {
    // An item that no link remembers would be billed for ever.
    await endAccess(services, { accessToken });
    throw error;
  }
}
