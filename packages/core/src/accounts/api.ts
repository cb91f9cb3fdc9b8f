import { z } from 'zod';
import { defineRoute } from '../api/route';
import { Language } from '../language';

export const PASSWORD_LENGTH = { min: 10, max: 128 } as const;
export const CODE_LENGTH = 6;

const Email = z.string().trim().toLowerCase().max(254).check(z.email());
const Password = z.string().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max);
/** Spaces are dropped, because a code copied from a mail often brings some along. */
const Code = z
  .string()
  .overwrite((typed) => typed.replace(/\s/g, ''))
  .length(CODE_LENGTH)
  .regex(/^\d+$/);

export const User = z.object({
  id: z.uuid(),
  email: z.string(),
  language: Language,
  isVerified: z.boolean(),
  hasPassword: z.boolean(),
});
export type User = z.infer<typeof User>;

/** The app sends `token` back as `Authorization: Bearer <token>`. */
export const Session = z.object({ token: z.string(), user: User });
export type Session = z.infer<typeof Session>;

const SessionFromMail = Session.extend({
  /**
   * Anyone can choose a password for an address that isn't theirs, so the first sign-in by mail
   * removes an unverified one. The app then asks for a new one.
   */
  wasPasswordCleared: z.boolean(),
});

const LinkToken = z.string().min(1).max(2048);
const Nothing = z.object({});

/** The query of a mailed link, which opens the app at `/link`. The app redeems the token. */
export const MailedLink = z.object({
  purpose: z.enum(['sign-in', 'verify', 'reset']),
  token: LinkToken,
});
export type MailedLink = z.infer<typeof MailedLink>;

/** Also mails a link that verifies the address. Refuses with `email-taken`. */
export const signUp = defineRoute({
  method: 'POST',
  path: '/v1/accounts/sign-up',
  input: z.object({ email: Email, password: Password, language: Language }),
  output: Session,
});

/** Refuses with `wrong-password`, whether or not the address has an account. */
export const signIn = defineRoute({
  method: 'POST',
  path: '/v1/accounts/sign-in',
  input: z.object({ email: Email, password: z.string().min(1).max(PASSWORD_LENGTH.max) }),
  output: Session,
});

/** Mails a link and a code. Either signs in, or signs a new address up, and uses up both. */
export const requestSignInMail = defineRoute({
  method: 'POST',
  path: '/v1/accounts/sign-in/mail',
  input: z.object({ email: Email, language: Language }),
  output: Nothing,
});

/** `language` is for a new account. Refuses with `link-expired`. */
export const signInWithLink = defineRoute({
  method: 'POST',
  path: '/v1/accounts/sign-in/link',
  input: z.object({ token: LinkToken, language: Language }),
  output: SessionFromMail,
});

/** `language` is for a new account. Refuses with `wrong-code`. */
export const signInWithCode = defineRoute({
  method: 'POST',
  path: '/v1/accounts/sign-in/code',
  input: z.object({ email: Email, code: Code, language: Language }),
  output: SessionFromMail,
});

export const requestVerification = defineRoute({
  method: 'POST',
  path: '/v1/accounts/verification',
  input: Nothing,
  output: Nothing,
});

/** Mails a link to the new address, which takes over once that is confirmed. Needs a fresh sign-in. */
export const requestEmailChange = defineRoute({
  method: 'POST',
  path: '/v1/accounts/email',
  input: z.object({ email: Email }),
  output: Nothing,
});

/**
 * Needs that account's session. Otherwise a stranger could sign up with someone's address, and a
 * tap on the mail would make the stranger's password permanent. Refuses with `link-expired`, or with
 * `email-taken` a change to another account's address.
 */
export const confirmVerification = defineRoute({
  method: 'POST',
  path: '/v1/accounts/verification/confirm',
  input: z.object({ token: LinkToken }),
  output: Nothing,
});

export const requestPasswordReset = defineRoute({
  method: 'POST',
  path: '/v1/accounts/password-reset',
  input: z.object({ email: Email }),
  output: Nothing,
});

/** Ends every other session. Refuses with `link-expired`. */
export const confirmPasswordReset = defineRoute({
  method: 'POST',
  path: '/v1/accounts/password-reset/confirm',
  input: z.object({ token: LinkToken, password: Password }),
  output: Session,
});

/** For an account without a password, just after a sign-in. One that exists is changed by a reset. */
export const setPassword = defineRoute({
  method: 'POST',
  path: '/v1/accounts/password',
  input: z.object({ password: Password }),
  output: Session,
});

/** Renews the session. Refuses with `signed-out`. */
export const currentSession = defineRoute({
  method: 'GET',
  path: '/v1/accounts/session',
  input: Nothing,
  output: Session,
});

export const setLanguage = defineRoute({
  method: 'POST',
  path: '/v1/accounts/language',
  input: z.object({ language: Language }),
  output: Session,
});

export const signOut = defineRoute({
  method: 'POST',
  path: '/v1/accounts/sign-out',
  input: Nothing,
  output: Nothing,
});

/** Erases everything, for good. Refuses with `stale-sign-in` unless the session has just begun. */
export const deleteAccount = defineRoute({
  method: 'POST',
  path: '/v1/accounts/delete',
  input: Nothing,
  output: Nothing,
});
