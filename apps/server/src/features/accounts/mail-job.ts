import { MailedLink } from '@mileage/core/accounts/api';
import { Language } from '@mileage/core/language';
import { z } from 'zod';
import { defineJob, enqueue, handleJob } from '../../jobs/job';
import type { Services } from '../../services';
import { offerUndo } from './address-change';
import type { Purpose } from './links';
import { sendAccountMail } from './mail';
import { mailVerification } from './verification';

/**
 * The job makes the secret as it sends it, so the queue holds none. It also looks the account up,
 * so a request takes as long for an address that has none.
 */
const accountMail = defineJob({
  name: 'account-mail',
  payload: z.object({
    purpose: MailedLink.shape.purpose,
    sealedEmail: z.base64(),
    language: Language.default('en'),
    /** The session that wants to change its account to this address. */
    sessionId: z.uuid().optional(),
  }),
  maxAttempts: 6,
  // Someone is watching their inbox.
  priority: -10,
});

/** `language` is for a sign-in mail. The others use the account's. */
export async function queueAccountMail(
  { db, keyring, limiter }: Services,
  purpose: Purpose,
  { email, language, sessionId }: { email: string; language?: Language; sessionId?: string },
) {
  await limiter.spend('mailsPerEmail', `${purpose}:${email}`);
  const sealedEmail = keyring.sealText(email, accountMail.name);
  await enqueue(db, accountMail, { purpose, sealedEmail, language, sessionId });
}

export const accountMailHandler = (services: Services) =>
  handleJob(accountMail, async ({ purpose, sealedEmail, language, sessionId }) => {
    const { auth, emails, keyring } = services;
    const email = keyring.openText(sealedEmail, accountMail.name);
    if (purpose === 'verify') return mailVerification(services, email, sessionId);
    // An owner whose account was moved tries to sign in before they find the mail that says so.
    if (await offerUndo(services, email)) return;

    const body = { email: emails.aliasOf(email) };
    if (purpose === 'reset') return auth.api.requestPasswordReset({ body });
    const secret = await auth.api.createVerificationOTP({ body: { ...body, type: purpose } });
    return sendAccountMail(services, purpose, language, { email, secret });
  });
