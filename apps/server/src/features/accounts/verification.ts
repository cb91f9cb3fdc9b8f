import type { User } from '@mileage/core/accounts/api';
import { Refusal } from '@mileage/core/api/refusal';
import { MINUTE_MS } from '@mileage/core/day';
import { eq } from 'drizzle-orm';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { Services } from '../../services';
import { LIFETIME_MINUTES, openLinkToken } from './links';
import { sendAccountMail } from './mail';
import { users, verifications } from './tables';
import { findUser, getUser } from './users';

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

  const current = (await getUser(services, userId)).email;
  if (email !== current) {
    if (claim.from !== current) throw new Refusal('link-expired');
    if (await findUser(services, email)) throw new Refusal('email-taken');
    // These are the reset links that went to the old address.
    await db.delete(verifications).where(eq(verifications.value, userId));
  }
  await db
    .update(users)
    .set({ ...emails.hide(email), emailVerified: true })
    .where(eq(users.id, userId));
}
