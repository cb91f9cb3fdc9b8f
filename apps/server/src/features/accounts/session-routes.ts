import * as api from '@mileage/core/accounts/api';
import { eq } from 'drizzle-orm';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { refusingAs, sessionHeaders } from './auth';
import { deleteUser } from './delete-user';
import { queueAccountMail } from './mail-job';
import { requireFreshSignIn, sessionOf } from './sessions';
import { users } from './tables';
import { getUser } from './users';
import { confirmAddress } from './verification';

/** What a signed-in user does with their account. */
export function sessionRoutes({ serve }: Router, services: Services) {
  const { auth, db, limiter } = services;

  serve(api.currentSession, ({ request }) => sessionOf(services, request));

  serve(api.requestVerification, async ({ user }) => {
    await queueAccountMail(services, 'verify', await getUser(services, user.id));
    return {};
  });

  serve(api.requestEmailChange, async ({ input: { email }, user }) => {
    requireFreshSignIn(user);
    await limiter.spend('mailsPerEmail', `change:${user.id}`);
    await queueAccountMail(services, 'verify', { email, sessionId: user.sessionId });
    return {};
  });

  serve(api.confirmVerification, async ({ input, user }) => {
    await confirmAddress(services, user.id, input.token);
    return {};
  });

  serve(api.setPassword, async ({ input, user, request }) => {
    // Otherwise an old session could choose a password, and sign in afresh with that.
    requireFreshSignIn(user);
    const call = { body: { newPassword: input.password }, headers: sessionHeaders(request) };
    await refusingAs('invalid-input', auth.api.setPassword(call));
    return sessionOf(services, request);
  });

  serve(api.setLanguage, async ({ input, user, request }) => {
    await db.update(users).set(input).where(eq(users.id, user.id));
    return sessionOf(services, request);
  });

  serve(api.deleteAccount, async ({ user }) => {
    requireFreshSignIn(user);
    await deleteUser(services, user.id);
    return {};
  });

  serve(api.signOut, async ({ request }) => {
    await auth.api.signOut({ headers: sessionHeaders(request) });
    return {};
  });
}
