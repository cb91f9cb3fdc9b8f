import type { User } from '@mileage/core/accounts/api';
import { Refusal } from '@mileage/core/api/refusal';
import { MINUTE_MS } from '@mileage/core/day';
import { and, eq } from 'drizzle-orm';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { Services } from '../../services';
import { changeAddress } from './address-change';
import { LIFETIME_MINUTES, openLinkToken } from './links';
import { sendAccountMail } from './mail';
import { users } from './tables';
import { getUser } from './users';

/** `from` is the account's address when the link was mailed, so an older link can't undo a change. */
const Claim = z.object({ userId: z.string(), from: z.string(), until: z.number() });

/** `email` is the user's address, or the one that is to replace it. */
export function mailVerification(services: Services, user: User, email: string) {
  const until = Date.now() + LIFETIME_MINUTES.verify * MINUTE_MS;
  const secret = JSON.stringify(Claim.encode({ userId: user.id, from: user.email, until }));
  return sendAccountMail(services, 'verify', user.language, { email, secret });
}

export async function confirmAddress(services: Services, userId: string, token: string) {
  const { db, emails, keyring } = services;
  const { email, secret } = openLinkToken(keyring, 'verify', token);
  const [, claim] = attempt(() => Claim.parse(JSON.parse(secret)));
  if (claim?.userId !== userId || claim.until < Date.now()) throw new Refusal('link-expired');

  const user = await getUser(services, userId);
  if (email !== user.email) {
    if (claim.from !== user.email) throw new Refusal('link-expired');
    await changeAddress(services, user, email);
  }
  await db
    .update(users)
    .set({ emailVerified: true })
    .where(and(eq(users.id, userId), eq(users.email, emails.aliasOf(email))));
}
