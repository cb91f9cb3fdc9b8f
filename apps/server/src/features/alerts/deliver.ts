import { MINUTE_MS } from '@mileage/core/day';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { defineJob, enqueue, handleJob } from '../../jobs/job';
import type { Keyring } from '../../keyring';
import type { Services } from '../../services';
import { phonesOf } from './phones';
import { PushMessage } from './push-service';

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

const sendPush = defineJob({
  name: 'send-push',
  payload: z.object({ sessionId: z.uuid(), sealedMessage: z.base64() }),
});

const readPushReceipt = defineJob({
  name: 'read-push-receipt',
  payload: z.object({ sessionId: z.uuid(), ticket: z.string() }),
  // These fit in the one day for which a receipt is kept.
  maxAttempts: 11,
});

const sealContext = (sessionId: string) => `push-message:${sessionId}`;

/** Each phone has a job of its own, so a retry for one sends nothing again to another. */
export function enqueuePush(
  tx: Database,
  keyring: Keyring,
  sessionId: string,
  message: PushMessage,
) {
  const sealedMessage = keyring.sealText(JSON.stringify(message), sealContext(sessionId));
  return enqueue(tx, sendPush, { sessionId, sealedMessage });
}

export function deliveryJobs(services: Services) {
  const { db, keyring, log, push } = services;
  const phones = phonesOf(services);
  return [
    handleJob(sendPush, async ({ sessionId, sealedMessage }) => {
      const token = await phones.tokenOf(sessionId);
      if (!token) return;
      const json = keyring.openText(sealedMessage, sealContext(sessionId));
      const sent = await push.send(token, PushMessage.parse(JSON.parse(json)));
      if (sent === 'gone') return phones.forget(sessionId);
      await enqueue(db, readPushReceipt, { sessionId, ...sent }, { delayMs: RECEIPT_DELAY_MS });
    }),

    handleJob(readPushReceipt, async ({ sessionId, ticket }, { isLast }) => {
      const outcome = await push.receipt(ticket);
      if (outcome === 'gone') await phones.forget(sessionId);
      if (outcome === 'failed') log.error({ ticket }, 'a push notification was not delivered');
      if (outcome === 'waiting' && !isLast) throw new Error('The push receipt is not ready');
    }),
  ];
}
