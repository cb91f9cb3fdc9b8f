import * as api from '@mileage/core/accounts/api';
import { vi } from 'vitest';
import { readAccountMail } from './mail';
import { newEmail, type TestServer } from './server';

export const NEW_PASSWORD = 'a brand new password';

/** Sessions and mailed links keep the system's time. */
export const wait = (ms) => vi.setSystemTime(Date.now() + ms);

/** The ways into an account, and the mails that they take. */
export function accountSteps(server: TestServer) {
  const { call } = server.client();

  async function mailsTo(email) {
    await server.runJobs();
    return server.inbox.mails
      .filter(({ to }) => to === email)
      .map((mail) => ({ ...mail, ...readAccountMail(mail.text) }));
  }

  async function mailFrom(route, email, language = 'en') {
    await call(route, { email, language });
    const [mail] = await mailsTo(email);
    return { ...mail, email, language };
  }

  return {
    call,
    mailsTo,
    mailFrom,
    sessionFor: (token) => server.client(token).call(api.currentSession, {}),
    signInMail: (email = newEmail()) => mailFrom(api.requestSignInMail, email),
    resetMail: (email) => mailFrom(api.requestPasswordReset, email),
    byLink: ({ token, language = 'en' }) => call(api.signInWithLink, { token, language }),
    byCode: ({ email, code, language }) => call(api.signInWithCode, { email, code, language }),
    reset: ({ token }) => call(api.confirmPasswordReset, { token, password: NEW_PASSWORD }),
  };
}
