import { RESTING_DAYS } from '@mileage/core/bank/access';
import { DAY_MS, HOUR_MS } from '@mileage/core/day';
import { lt, sql } from 'drizzle-orm';
import type { Services } from '../../services';
import { hasChosenAccounts, isPaused } from './access';
import { editLink, selectLinks } from './links';
import { requestSync } from './sync-link';
import { bankLinks } from './tables';
import { closeLink } from './unlink';

const QUIET_MS = 6 * HOUR_MS;

/** Syncs the links that no webhook has woken, and closes those that have rested too long. */
export async function sweepLinks(services: Services) {
  if (!services.bank) return;
  const now = services.clock.now();
  const isQuiet = lt(sql`coalesce(${bankLinks.lastSyncedAt}, 0)`, now - QUIET_MS);
  for (const quiet of await selectLinks(services, isQuiet)) {
    if (quiet.accessToken === null) continue;
    const restedMs = now - (quiet.lastSyncedAt ?? quiet.createdAt);
    if (hasChosenAccounts(quiet) && !(await isPaused(services, quiet.userId))) {
      await requestSync(services.db, quiet);
    } else if (restedMs > RESTING_DAYS * DAY_MS) {
      await editLink(services, quiet, ({ vault, link }) => closeLink(vault, link));
    }
  }
}
