import type { Session } from '@mileage/core/accounts/api';
import { Refusal } from '@mileage/core/api/refusal';
import { MINUTE_MS } from '@mileage/core/day';
import type { FastifyRequest } from 'fastify';
import { type SignedInUser, userOf } from '../../http/router';
import type { Services } from '../../services';
import { getUser } from './users';

const FRESH_FOR_MS = 10 * MINUTE_MS;

/** For what a stranger with the owner's unlocked phone must not be able to do. */
export function requireFreshSignIn({ signedInAt }: SignedInUser) {
  if (Date.now() - signedInAt.getTime() > FRESH_FOR_MS) throw new Refusal('stale-sign-in');
}

async function describeSession(
  services: Services,
  userId: string,
  token?: string | null,
): Promise<Session> {
  if (!token) throw new Refusal('signed-out');
  return { token, user: await getUser(services, userId) };
}

/** The session that better-auth has just begun. Only its headers hold the signed token. */
export const newSession = (
  services: Services,
  { headers, response }: { headers: Headers; response: { user: { id: string } } },
) => describeSession(services, response.user.id, headers.get('set-auth-token'));

export const sessionOf = (services: Services, request: FastifyRequest) =>
  describeSession(services, userOf(request).id, request.headers.authorization?.split(' ').at(-1));
