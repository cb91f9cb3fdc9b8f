import { randomUUID } from 'node:crypto';
import {
  type Delivery,
  ForgedWebhook,
  type VerifyWebhook,
} from '@mileage/server/features/webhooks/delivery';
import { fingerprint } from '@mileage/server/fingerprint';
import { z } from 'zod';
import { DEV_KEYS } from '../keys';

const signatureOf = (body: Buffer) =>
  fingerprint(DEV_KEYS.sessionSecret, 'stand-in-webhook', body.toString());

export function signEvent(event: object): Delivery {
  const body = Buffer.from(JSON.stringify({ id: randomUUID(), event }));
  return { body, headers: { 'content-type': 'application/json', signature: signatureOf(body) } };
}

export const verifySignedEvent =
  <Event>(event: z.ZodType<Event>): VerifyWebhook<Event> =>
  async ({ body, headers }) => {
    if (headers.signature !== signatureOf(body)) throw new ForgedWebhook();
    return z.object({ id: z.string(), event }).parseAsync(JSON.parse(body.toString()));
  };
