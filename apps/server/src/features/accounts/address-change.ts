import { hash, randomUUID } from 'node:crypto';
import type { User } from '@mileage/core/accounts/api';
import { Refusal } from '@mileage/core/api/refusal';
import { DAY_MS } from '@mileage/core/day';
import { and, eq, gt, gte } from 'drizzle-orm';
import type { Services } from '../../services';
import type { Proof } from './links';
import { sendLinkMail } from './mail';
import { addressChanges, users, verifications } from './tables';
import { findUser } from './users';
import { WORDING } from './wording';

const DAYS_TO_UNDO = 7;

const hashOf = ({ email, secret }: Proof) => hash('sha256', `${email} ${secret}`);

const canBeUndone = () => gt(addressChanges.expiresAt, new Date());

async function requireFree(services: Services, email: string, userId: string) {
  const holder = await findUser(services, email);
  if (holder && holder.id !== userId) throw new Refusal('email-taken');
}

async function moveAccount({ db, emails }: Services, userId: string, email: string) {
  // These are the reset links that went to the other address.
  await db.delete(verifications).where(eq(verifications.value, userId));
  await db
    .update(users)
    .set({ ...emails.hide(email), emailVerified: false })
    .where(eq(users.id, userId));
}

/** Without it, whoever stole a password could move the account out of its owner's reach. */
async function offerUndo(services: Services, { id: userId, email, language }: User) {
  const proof = { email, secret: randomUUID() };
  const expiresAt = new Date(Date.now() + DAYS_TO_UNDO * DAY_MS);
  const oldAlias = services.emails.aliasOf(email);
  await services.db
    .insert(addressChanges)
    .values({ undoHash: hashOf(proof), userId, oldAlias, expiresAt });
  await sendLinkMail(services, 'sign-in', proof, {
    language,
    ...WORDING[language].changed(DAYS_TO_UNDO),
  });
}

/** The old address is told first, so no change goes through in silence. An unconfirmed one may be a stranger's. */
export async function changeAddress(services: Services, user: User, email: string) {
  await requireFree(services, email, user.id);
  if (user.isVerified) await offerUndo(services, user);
  await moveAccount(services, user.id, email);
}

/** A stranger's account at the old address would block the undoing of a change. */
export async function isHeldForUndo({ db, emails }: Services, email: string) {
  const isOld = eq(addressChanges.oldAlias, emails.aliasOf(email));
  return (await db.$count(addressChanges, and(isOld, canBeUndone()))) > 0;
}

/**
 * If this link undoes a change, moves the account back and gives a proof that signs in. The address
 * is left unconfirmed, so that this sign-in ends the password and every other session.
 */
export async function undoAddressChange(services: Services, proof: Proof): Promise<Proof | null> {
  const { auth, db, emails } = services;
  const { undoHash, userId, expiresAt } = addressChanges;
  const [change] = await db
    .select()
    .from(addressChanges)
    .where(and(eq(undoHash, hashOf(proof)), canBeUndone()));
  if (!change) return null;

  const { email } = proof;
  await requireFree(services, email, change.userId);
  await moveAccount(services, change.userId, email);
  // The links of later changes went to whoever made this one.
  await db
    .delete(addressChanges)
    .where(and(eq(userId, change.userId), gte(expiresAt, change.expiresAt)));
  const body = { email: emails.aliasOf(email), type: 'sign-in' } as const;
  return { email, secret: await auth.api.createVerificationOTP({ body }) };
}
