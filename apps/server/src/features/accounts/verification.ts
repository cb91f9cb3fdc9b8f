import { Refusal } from '@mileage/core/api/refusal';
import { MINUTE_MS } from '@mileage/core/day';
import { and, eq } from 'drizzle-orm';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import type { Services } from '../../services';
import { changeAddress, ChangeRequest } from './address-change';
import { LIFETIME_MINUTES, openLinkToken } from './links';
import { sendAccountMail } from './mail';
import { users } from './tables';
import { findUser, findUserBySession, getUser } from './users';

const Claim = z.object({ userId: z.string(), until: z.number(), change: ChangeRequest.optional() });

/** `email` is an account's address, or the one that this session wants for its account. */
export async function mailVerification(services: Services, email: string, sessionId?: string) {
  const user = await (sessionId
    ? findUserBySession(services, sessionId)
    : findUser(services, email));
  if (!user) return;
  const until = Date.now() + LIFETIME_MINUTES.verify * MINUTE_MS;
  const change = sessionId ? { sessionId, from: user.email } : undefined;
  const secret = JSON.stringify(Claim.encode({ userId: user.id, until, change }));
  await sendAccountMail(services, 'verify', user.language, { email, secret });
}

export async function confirmAddress(services: Services, userId: string, token: string) {
  const { db, emails, keyring, limiter } = services;
  const { email, secret } = openLinkToken(keyring, 'verify', token);
  const [, claim] = attempt(() => Claim.parse(JSON.parse(secret)));
  if (claim?.userId !== userId || claim.until < Date.now()) throw new Refusal('link-expired');

  if (email !== (await getUser(services, userId)).email) {
    if (!claim.change) throw new Refusal('link-expired');
    await limiter.spend('mailsPerEmail', `undo:${userId}`);
    await changeAddress(services, userId, claim.change, email);
  }
  await db
    .update(users)
    .set({ emailVerified: true })
    .where(and(eq(users.id, userId), eq(users.email, emails.aliasOf(email))));
}
