import { DAY_MS, type Instant } from '../day';
import type { BankAccess } from './api';

export const TRIAL_DAYS = 7;

/** The vendor bills for a link until it is removed, so one that rests this long is closed. */
export const RESTING_DAYS = 30;

interface Standing {
  isPremium: boolean;
  /** When the user first linked a bank, in any business. */
  trialStartedAt: Instant | null;
}

export function bankAccess({ isPremium, trialStartedAt }: Standing, now: Instant): BankAccess {
  if (isPremium) return { kind: 'premium' };
  if (trialStartedAt === null) return { kind: 'untried' };
  const daysLeft = TRIAL_DAYS - Math.floor(Math.max(0, now - trialStartedAt) / DAY_MS);
  return daysLeft > 0 ? { kind: 'trial', daysLeft } : { kind: 'ended' };
}
