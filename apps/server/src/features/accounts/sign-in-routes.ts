import * as api from '@mileage/core/accounts/api';
import { Refusal, type RefusalCode } from '@mileage/core/api/refusal';
import type { Language } from '@mileage/core/language';
import { networkOf } from '../../http/rate-limits';
import type { Router } from '../../http/router';
import type { Services } from '../../services';
import { holdOn, undoAddressChange } from './address-change';
import { refusingAs } from './auth';
import { openLinkToken, type Proof } from './links';
import { queueAccountMail } from './mail-job';
import { newSession } from './sessions';
import { findUser } from './users';

/** The ways in, which anyone can try. */
export function signInRoutes({ servePublic }: Router, services: Services) {
  const { auth, emails, keyring, limiter } = services;

  const serveLimited: Router['servePublic'] = (route, handle) =>
    servePublic(route, async (call) => {
      await limiter.spend('accountRequestsPerIp', networkOf(call.request.ip));
      return handle(call);
    });

  async function signInWithPassword({ email, password }: { email: string; password: string }) {
    const body = { email: emails.aliasOf(email), password };
    return newSession(services, await auth.api.signInEmail({ body, returnHeaders: true }));
  }

  async function signInByMail({ email, secret }: Proof, language: Language, ifWrong: RefusalCode) {
    if (await holdOn(services, email)) throw new Refusal(ifWrong);
    const before = await findUser(services, email);
    const body = { ...emails.hide(email), otp: secret, language };
    const answer = await refusingAs(
      ifWrong,
      auth.api.signInEmailOTP({ body, returnHeaders: true }),
    );
    const { token, user } = await newSession(services, answer);
    return { token, user, wasPasswordCleared: before?.hasPassword === true && !user.hasPassword };
  }

  serveLimited(api.signUp, async ({ input, request }) => {
    await limiter.spend('signUpsPerIp', networkOf(request.ip));
    if (await holdOn(services, input.email)) throw new Refusal('email-taken');
    const body = { ...input, ...emails.hide(input.email), name: '' };
    const answer = await refusingAs(
      'email-taken',
      auth.api.signUpEmail({ body, returnHeaders: true }),
    );
    await queueAccountMail(services, 'verify', input);
    return newSession(services, answer);
  });

  serveLimited(api.signIn, async ({ input }) => {
    await limiter.spend('passwordsPerEmail', input.email);
    return refusingAs('wrong-password', signInWithPassword(input));
  });

  serveLimited(api.requestSignInMail, async ({ input }) => {
    await queueAccountMail(services, 'sign-in', input);
    return {};
  });

  serveLimited(api.signInWithLink, async ({ input: { token, language } }) => {
    const mailed = openLinkToken(keyring, 'sign-in', token);
    const proof = (await undoAddressChange(services, mailed)) ?? mailed;
    return signInByMail(proof, language, 'link-expired');
  });

  serveLimited(api.signInWithCode, async ({ input: { email, code, language } }) => {
    await limiter.spend('codesPerEmail', email);
    return signInByMail({ email, secret: code }, language, 'wrong-code');
  });

  serveLimited(api.requestPasswordReset, async ({ input }) => {
    await queueAccountMail(services, 'reset', input);
    return {};
  });

  serveLimited(api.confirmPasswordReset, async ({ input: { token, password } }) => {
    const { email, secret } = openLinkToken(keyring, 'reset', token);
    const body = { token: secret, newPassword: password };
    await refusingAs('link-expired', auth.api.resetPassword({ body }));
    return signInWithPassword({ email, password });
  });
}
