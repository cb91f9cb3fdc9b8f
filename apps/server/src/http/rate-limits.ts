import { Refusal } from '@mileage/core/api/refusal';
import { memoize } from 'es-toolkit';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { fingerprint } from '../fingerprint';

/** How often one user, IP address or mail address may do each thing. */
export const RATE_LIMITS = {
  requestsPerUser: { times: 1200, minutes: 1 },
  publicRequestsPerIp: { times: 600, minutes: 1 },
  accountRequestsPerIp: { times: 60, minutes: 10 },
  // Sign-up alone tells whether an address has an account.
  signUpsPerIp: { times: 10, minutes: 60 },
  passwordsPerEmail: { times: 10, minutes: 15 },
  codesPerEmail: { times: 20, minutes: 24 * 60 },
  mailsPerEmail: { times: 5, minutes: 15 },
  logosPerUser: { times: 50, minutes: 24 * 60 },
  passesPerIp: { times: 30, minutes: 10 },
  billingChecksPerUser: { times: 20, minutes: 10 },
  bankCallsPerUser: { times: 60, minutes: 10 },
  paymentCallsPerUser: { times: 120, minutes: 1 },
  customerMailsPerUser: { times: 200, minutes: 24 * 60 },
  questionsPerUser: { times: 30, minutes: 5 },
  uploadsPerUser: { times: 60, minutes: 1 },
};
export type RateLimits = typeof RATE_LIMITS;

export interface Limiter {
  /** Counts one use by `subject`, and refuses with `too-many-requests` past the limit. */
  spend(limit: keyof RateLimits, subject: string): Promise<void>;
}

export class TooManyRequests extends Refusal {
  constructor(readonly retryAfterSeconds: number) {
    super('too-many-requests');
  }
}

/** These shield the database from a flood, so counting them must not cost it a write. */
const ON_EACH_SERVER: (keyof RateLimits)[] = ['requestsPerUser', 'publicRequestsPerIp'];

/** Counts the other limits in PostgreSQL, so that they hold across servers. */
export function createLimiter(pool: Pool, secret: string, limits: RateLimits): Limiter {
  const counterOf = memoize((limit: keyof RateLimits) => {
    const { times, minutes } = limits[limit];
    const allowance = { keyPrefix: limit, points: times, duration: minutes * 60 };
    return ON_EACH_SERVER.includes(limit)
      ? new RateLimiterMemory(allowance)
      : new RateLimiterPostgres({
          ...allowance,
          storeClient: pool,
          storeType: 'pool',
          tableName: 'rate_limits',
          tableCreated: true,
          clearExpiredByTimeout: false,
        });
  });
  return {
    async spend(limit, subject) {
      try {
        const isStored = !ON_EACH_SERVER.includes(limit);
        await counterOf(limit).consume(isStored ? fingerprint(secret, limit, subject) : subject);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new TooManyRequests(Math.ceil(error.msBeforeNext / 1000));
      }
    },
  };
}

/** What an IP address is counted as. One IPv6 customer holds a whole /64. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
