import { CODE_LENGTH, PASSWORD_LENGTH } from '@mileage/core/accounts/api';
import { Refusal, type RefusalCode } from '@mileage/core/api/refusal';
import { LANGUAGES } from '@mileage/core/language';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { isAPIError } from 'better-auth/api';
import { betterAuth } from 'better-auth/minimal';
import { bearer } from 'better-auth/plugins/bearer';
import { emailOTP } from 'better-auth/plugins/email-otp';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { fingerprint } from '../../fingerprint';
import type { ServerOptions, Services } from '../../services';
import { LIFETIME_MINUTES } from './links';
import { sendAccountMail } from './mail';
import { credentials, sessions, users, verifications } from './tables';
import { getUser } from './users';

const DAY_SECONDS = 24 * 60 * 60;
export const SESSION_SECONDS = { expiresIn: 90 * DAY_SECONDS, updateAge: DAY_SECONDS };
const TRIES_FOR_A_CODE = 5;

/** None of better-auth's own HTTP routes is served: ours call it. */
export function createAuth(services: ServerOptions & Pick<Services, 'db' | 'keyring' | 'emails'>) {
  const { db, keys, log, publicUrl } = services;

  return betterAuth({
    baseURL: publicUrl,
    secret: keys.sessionSecret,
    database: drizzleAdapter(db, {
      provider: 'pg',
      transaction: true,
      schema: { user: users, session: sessions, account: credentials, verification: verifications },
    }),
    user: {
      additionalFields: {
        language: { type: [...LANGUAGES], required: true },
        sealedEmail: { type: 'string', required: true },
      },
    },
    session: SESSION_SECONDS,
    verification: { storeIdentifier: 'hashed' },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: PASSWORD_LENGTH.min,
      maxPasswordLength: PASSWORD_LENGTH.max,
      resetPasswordTokenExpiresIn: LIFETIME_MINUTES.reset * 60,
      revokeSessionsOnPasswordReset: true,
      async sendResetPassword({ user, token: secret }) {
        const { email, language } = await getUser(services, user.id);
        await sendAccountMail(services, 'reset', language, { email, secret });
      },
      // A reset proves the address, and ends the account's other reset links.
      async onPasswordReset({ user }) {
        await db.update(users).set({ emailVerified: true }).where(eq(users.id, user.id));
        await db.delete(verifications).where(eq(verifications.value, user.id));
      },
    },
    plugins: [
      bearer({ requireSignature: true }),
      emailOTP({
        otpLength: CODE_LENGTH,
        expiresIn: LIFETIME_MINUTES['sign-in'] * 60,
        allowedAttempts: TRIES_FOR_A_CODE,
        storeOTP: {
          hash: (code) => Promise.resolve(fingerprint(keys.sessionSecret, 'code', code)),
        },
        sendVerificationOTP: () => Promise.reject(new Error('Codes are mailed by a job.')),
      }),
    ],
    advanced: { database: { generateId: 'uuid' }, ipAddress: { disableIpTracking: true } },
    telemetry: { enabled: false },
    logger: {
      level: 'error',
      // Its messages can quote an address.
      log: (_level, _message, err: unknown) => log.error({ err }, 'better-auth failed'),
    },
  });
}

export type Auth = ReturnType<typeof createAuth>;

/** Only the token is passed on, so that no cookie can stand in for it. */
export const sessionHeaders = ({ headers }: FastifyRequest) =>
  new Headers({ authorization: headers.authorization ?? '' });

/** Turns better-auth's objection to a request into our refusal. Its failures stay failures. */
export async function refusingAs<Result>(code: RefusalCode, call: Promise<Result>) {
  try {
    return await call;
  } catch (error) {
    // It reports a failed insert as the request's fault.
    const isObjection =
      isAPIError(error) &&
      error.statusCode < 500 &&
      !error.body?.code?.startsWith('FAILED_TO_CREATE');
    throw isObjection ? new Refusal(code) : error;
  }
}
