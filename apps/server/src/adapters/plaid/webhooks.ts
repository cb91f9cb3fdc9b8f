import { createHash } from 'node:crypto';
import { HOUR_MS } from '@mileage/core/day';
import { errors, importJWK, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { LRUCache } from 'lru-cache';
import type { JWKPublicKey, PlaidApi } from 'plaid';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';
import { type BankEvent, BankFeedError } from '../../features/bank/bank-feed';
import { ForgedWebhook, type VerifyWebhook } from '../../features/webhooks/delivery';
import { TooManyRequests } from '../../http/rate-limits';
import { answerTo } from './errors';

/** After an error, too, the item is simply read again: that tells whether it still stands. */
const EVENT_KINDS: Partial<Record<string, BankEvent['kind']>> = {
  SYNC_UPDATES_AVAILABLE: 'changed',
  ERROR: 'changed',
  USER_PERMISSION_REVOKED: 'changed',
  PENDING_DISCONNECT: 'login-expiring',
  PENDING_EXPIRATION: 'login-expiring',
  LOGIN_REPAIRED: 'login-repaired',
};

const Body = z.object({ webhook_code: z.string(), item_id: z.string().nullish() });

/** Anyone can post a made-up key id, and each one would cost a call to Plaid. */
const KEY_LOOKUPS = { points: 30, duration: 60 };

function keyFinder(plaid: PlaidApi): JWTVerifyGetKey {
  const lookups = new RateLimiterMemory(KEY_LOOKUPS);
  const keys = new LRUCache<string, JWKPublicKey>({
    max: 10,
    ttl: HOUR_MS,
    allowStaleOnFetchRejection: true,
    async fetchMethod(id) {
      await lookups.consume('keys').catch(() => {
        throw new TooManyRequests(KEY_LOOKUPS.duration);
      });
      return (await answerTo(plaid.webhookVerificationKeyGet({ key_id: id }))).key;
    },
  });
  return async ({ kid }) => {
    const key = kid && (await keys.fetch(kid));
    if (!key || key.expired_at !== null) throw new ForgedWebhook();
    return importJWK(key, 'ES256');
  };
}

const isForgery = (error: unknown) =>
  error instanceof errors.JOSEError ||
  (error instanceof BankFeedError && error.code === 'INVALID_WEBHOOK_VERIFICATION_KEY_ID');

export function webhookVerifier(plaid: PlaidApi): VerifyWebhook<BankEvent> {
  const findKey = keyFinder(plaid);
  return async ({ body, headers }) => {
    const { payload } = await jwtVerify(String(headers['plaid-verification']), findKey, {
      algorithms: ['ES256'],
      maxTokenAge: '5 minutes',
      clockTolerance: '5 seconds',
    }).catch((error: unknown) => {
      throw isForgery(error) ? new ForgedWebhook() : error;
    });
    const digest = createHash('sha256').update(body).digest('hex');
    if (payload.request_body_sha256 !== digest) throw new ForgedWebhook();

    const { webhook_code: code, item_id: itemId } = Body.parse(JSON.parse(body.toString()));
    const kind = EVENT_KINDS[code];
    // Plaid's events have no id, and an item's notices of new lines all have the same body.
    return kind && itemId ? { id: `${payload.iat}:${digest}`, event: { itemId, kind } } : null;
  };
}
