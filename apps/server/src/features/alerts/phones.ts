import { and, eq, gt, ne } from 'drizzle-orm';
import { fingerprint } from '../../fingerprint';
import type { Services } from '../../services';
import { sessions } from '../accounts/tables';
import { pushTokens } from './tables';

const sealContext = (sessionId: string) => `push-token:${sessionId}`;
const ofSession = (sessionId: string) => eq(pushTokens.sessionId, sessionId);

/** The phones that receive alerts, each known by its session. */
export const phonesOf = ({ db, keyring, keys }: Services) => ({
  async listFor(userId: string) {
    const found = await db
      .select({ id: sessions.id })
      .from(sessions)
      .innerJoin(pushTokens, eq(pushTokens.sessionId, sessions.id))
      .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, new Date())));
    return found.map(({ id }) => id);
  },

  async tokenOf(sessionId: string) {
    const [phone] = await db.select().from(pushTokens).where(ofSession(sessionId));
    return phone ? keyring.open(phone.sealedToken, sealContext(sessionId)).toString() : null;
  },

  /** Takes the phone from any earlier session, which may have been someone else's. */
  async register(sessionId: string, token: string) {
    const phone = {
      sessionId,
      fingerprint: fingerprint(keys.sessionSecret, 'push-token', token),
      sealedToken: keyring.seal(token, sealContext(sessionId)),
    };
    await db
      .delete(pushTokens)
      .where(and(ofSession(sessionId), ne(pushTokens.fingerprint, phone.fingerprint)));
    await db
      .insert(pushTokens)
      .values(phone)
      .onConflictDoUpdate({ target: pushTokens.fingerprint, set: phone });
  },

  async forget(sessionId: string) {
    await db.delete(pushTokens).where(ofSession(sessionId));
  },
});
