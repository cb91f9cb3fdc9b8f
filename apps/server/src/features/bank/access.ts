import { Refusal } from '@mileage/core/api/refusal';
import { bankAccess } from '@mileage/core/bank/access';
import type { BankAccess, BankLink } from '@mileage/core/bank/api';
import { eq } from 'drizzle-orm';
import type { Services } from '../../services';
import { isPremium } from '../premium/entitlement';
import type { Link } from './links';
import { bankTrials } from './tables';

export async function accessOf(services: Services, userId: string): Promise<BankAccess> {
  const [trial] = await services.db.select().from(bankTrials).where(eq(bankTrials.userId, userId));
  return bankAccess(
    { isPremium: await isPremium(services, userId), trialStartedAt: trial?.startedAt ?? null },
    services.clock.now(),
  );
}

export const isPaused = async (services: Services, userId: string) =>
  (await accessOf(services, userId)).kind === 'ended';

export async function requireAccess(services: Services, userId: string) {
  if (await isPaused(services, userId)) throw new Refusal('premium-required');
}

export const hasChosenAccounts = (link: Link) => link.accounts.some(({ accountId }) => accountId);

/** A pause is never stored. It follows from the clock, so it begins and ends without a job. */
function statusOf(link: Link, access: BankAccess): BankLink['status'] {
  if (link.accessToken === null) return 'closed';
  if (access.kind === 'ended') return 'paused';
  if (link.login !== 'good') return 'error';
  if (!hasChosenAccounts(link)) return 'choosing';
  return link.needsHistory ? 'fetching' : 'active';
}

export function shownLink(link: Link, access: BankAccess): BankLink {
  const { id, institution, accounts, since, lastSyncedAt } = link;
  return { id, institution, accounts, since, lastSyncedAt, status: statusOf(link, access) };
}
