import { randomUUID } from 'node:crypto';
import { Refusal } from '@mileage/core/api/refusal';
import { DAY_MS } from '@mileage/core/day';
import { and, eq, getTableColumns, gt, gte, ne } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, enqueue, handleJob } from '../../jobs/job';
import type { Services } from '../../services';
import type { Proof } from './links';
import { sendLinkMail } from './mail';
import { addressChanges as changes, sessions, users, verifications } from './tables';
import { findUser, getUser } from './users';
import { WORDING } from './wording';

// Whoever steals a password could move the account out of its owner's reach. So a confirmed address
// that an account has left is held for it, and a link mailed there moves it back.
const DAYS_TO_UNDO = 7;

const undoMail = defineJob({ name: 'undo-mail', payload: z.object({ sealedEmail: z.base64() }) });

const canUndoFrom = ({ emails }: Services, email: string) =>
  and(eq(changes.oldAlias, emails.aliasOf(email)), gt(changes.expiresAt, new Date()));

/** The change for which this address is held, if any. Another account there would block the undo. */
export async function holdOn(services: Services, email: string) {
  const [earliest] = await services.db
    .select({ ...getTableColumns(changes), language: users.language })
    .from(changes)
    .innerJoin(users, eq(users.id, changes.userId))
    .where(and(canUndoFrom(services, email), ne(users.email, changes.oldAlias)))
    .orderBy(changes.expiresAt);
  return earliest;
}

/** Mails a held address its link, and returns whether it was one. */
export async function offerUndo(services: Services, email: string) {
  const change = await holdOn(services, email);
  if (!change) return false;
  const { id: secret, language } = change;
  const words = { language, ...WORDING[language].changed(DAYS_TO_UNDO) };
  await sendLinkMail(services, 'sign-in', { email, secret }, words);
  return true;
}

export const undoMailHandler = (services: Services) =>
  handleJob(undoMail, ({ sealedEmail }) =>
    offerUndo(services, services.keyring.openText(sealedEmail, undoMail.name)),
  );

/** Without the lock, a thief's next change could slip in while the owner undoes the last. */
const withUserLocked = (
  services: Services,
  userId: string,
  move: (locked: Services) => Promise<void>,
) =>
  services.db.transaction(async (db) => {
    await db.select().from(users).where(eq(users.id, userId)).for('update');
    await move({ ...services, db });
  });

async function moveAccount(locked: Services, userId: string, email: string) {
  const { db, emails } = locked;
  const holderId = (await findUser(locked, email))?.id ?? (await holdOn(locked, email))?.userId;
  if (holderId && holderId !== userId) throw new Refusal('email-taken');
  // These are the reset links that went to the other address.
  await db.delete(verifications).where(eq(verifications.value, userId));
  await db
    .update(users)
    .set({ ...emails.hide(email), emailVerified: false })
    .where(eq(users.id, userId));
}

export const ChangeRequest = z.object({ sessionId: z.uuid(), from: z.string() });
export type ChangeRequest = z.infer<typeof ChangeRequest>;

/** A request lapses with the session that made it, and with the address that it was made from. */
export const changeAddress = (
  services: Services,
  userId: string,
  { sessionId, from }: ChangeRequest,
  to: string,
) =>
  withUserLocked(services, userId, async (locked) => {
    const { db, emails, keyring } = locked;
    const { email, isVerified } = await getUser(locked, userId);
    if (email !== from || !(await db.$count(sessions, eq(sessions.id, sessionId))))
      throw new Refusal('link-expired');
    await moveAccount(locked, userId, to);
    // An unconfirmed address may be a stranger's.
    if (!isVerified) return;

    const expiresAt = new Date(Date.now() + DAYS_TO_UNDO * DAY_MS);
    const oldAlias = emails.aliasOf(from);
    await db.insert(changes).values({ id: randomUUID(), userId, oldAlias, expiresAt });
    await enqueue(db, undoMail, { sealedEmail: keyring.sealText(from, undoMail.name) });
  });

/**
 * If this link undoes a change, moves the account back and gives a proof that signs in. The address
 * is left unconfirmed, so that this sign-in ends the password.
 */
export async function undoAddressChange(services: Services, { email, secret }: Proof) {
  const isLinked = and(eq(changes.id, secret), canUndoFrom(services, email));
  const [change] = await services.db.select().from(changes).where(isLinked);
  if (!change) return null;

  const { userId, expiresAt } = change;
  await withUserLocked(services, userId, async (locked) => {
    const { db } = locked;
    if (!(await db.$count(changes, isLinked))) throw new Refusal('link-expired');
    await moveAccount(locked, userId, email);
    await db.delete(sessions).where(eq(sessions.userId, userId));
    // The links of later changes went to whoever made this one.
    await db
      .delete(changes)
      .where(and(eq(changes.userId, userId), gte(changes.expiresAt, expiresAt)));
  });
  const body = { email: services.emails.aliasOf(email), type: 'sign-in' } as const;
  return { email, secret: await services.auth.api.createVerificationOTP({ body }) };
}
