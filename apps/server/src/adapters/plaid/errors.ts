import { z } from 'zod';
import { BankFeedError } from '../../features/bank/bank-feed';

/** Whatever isn't listed is an outage, a rate limit or our own fault: reconnecting won't help. */
const REASONS: Partial<Record<string, BankFeedError['reason']>> = {
  ITEM_LOGIN_REQUIRED: 'login',
  ITEM_LOCKED: 'login',
  ACCESS_NOT_GRANTED: 'login',
  INSUFFICIENT_CREDENTIALS: 'login',
  INVALID_CREDENTIALS: 'login',
  INVALID_MFA: 'login',
  NO_ACCOUNTS: 'login',
  PASSWORD_RESET_REQUIRED: 'login',
  USER_PERMISSION_REVOKED: 'login',
  USER_SETUP_REQUIRED: 'login',
  INSTITUTION_NO_LONGER_SUPPORTED: 'gone',
  ITEM_NOT_FOUND: 'gone',
};

// The status says little: a bank's outage can be a 400.
const Refused = z.object({ response: z.object({ data: z.object({ error_code: z.string() }) }) });

/** The SDK's error holds the request, secrets and all, so only its code is passed on. */
export async function answerTo<Answer>(request: Promise<{ data: Answer }>): Promise<Answer> {
  try {
    return (await request).data;
  } catch (error) {
    const code = Refused.safeParse(error).data?.response.data.error_code ?? 'NO_ANSWER';
    throw new BankFeedError(REASONS[code] ?? 'unavailable', code);
  }
}
