import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { SignedInUser } from '../../http/router';
import type { Services } from '../../services';
import { refusingAs, SESSION_SECONDS, sessionHeaders } from './auth';
import { sessions, users } from './tables';
import { USER_COLUMNS } from './users';

const REMEMBERED_TOKENS = 50_000;

const isDueForRenewal = (expiresAt: Date) =>
  expiresAt.getTime() - Date.now() <=
  (SESSION_SECONDS.expiresIn - SESSION_SECONDS.updateAge) * 1000;

/**
 * Finds who sent a request. better-auth checks a token when it is first seen and when it is due
 * for renewal. In between, one query does, at a tenth of the cost. The session's row is read every
 * time, so a sign-out holds on all servers at once.
 */
export function createAuthenticator({ auth, db }: Services) {
  const sessionIds = new LRUCache<string, string>({ max: REMEMBERED_TOKENS });
  const sessionById = db
    .select({
      ...USER_COLUMNS,
      sessionId: sessions.id,
      signedInAt: sessions.createdAt,
      expiresAt: sessions.expiresAt,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('id')))
    .prepare('session_by_id');

  const readSession = async (id?: string) =>
    id === undefined ? undefined : (await sessionById.execute({ id }))[0];

  return async (request: FastifyRequest): Promise<SignedInUser | null> => {
    const token = request.headers.authorization;
    if (!token) return null;

    const known = await readSession(sessionIds.get(token));
    if (known && !isDueForRenewal(known.expiresAt)) return known;

    const headers = sessionHeaders(request);
    const id = (await refusingAs('signed-out', auth.api.getSession({ headers })))?.session.id;
    sessionIds.set(token, id);
    return (await readSession(id)) ?? null;
  };
}
