import type { Session } from '@mileage/core/accounts/api';
import { Refusal } from '@mileage/core/api/refusal';
import { MINUTE_MS } from '@mileage/core/day';
import type { FastifyRequest } from 'fastify';
import type { Database } from '../../db/database';
import { type SignedInUser, userOf } from '../../http/router';
import { findUser } from './users';

const FRESH_FOR_MS = 10 * MINUTE_MS;

/** For what a stranger with the owner's unlocked phone must not be able to do. */
export function requireFreshSignIn({ signedInAt }: SignedInUser) {
  if (Date.now() - signedInAt.getTime() > FRESH_FOR_MS) throw new Refusal('stale-sign-in');
}

async function describeSession(
  db: Database,
  email: string,
  token?: string | null,
): Promise<Session> {
  const user = await findUser(db, email);
  if (!user || !token) throw new Refusal('signed-out');
  return { token, user };
}

/** The session that better-auth has just begun. Only its headers hold the signed token. */
export const newSession = (db: Database, email: string, { headers }: { headers: Headers }) =>
  describeSession(db, email, headers.get('set-auth-token'));

export const sessionOf = (db: Database, request: FastifyRequest) =>
  describeSession(db, userOf(request).email, request.headers.authorization?.split(' ').at(-1));
