import type { IncomingHttpHeaders } from 'node:http';
import { Refusal } from '@mileage/core/api/refusal';

/** A webhook request as it arrived. Signatures cover these exact bytes. */
export interface Delivery {
  body: Buffer;
  headers: IncomingHttpHeaders;
}

/**
 * Throws `ForgedWebhook` unless the vendor sent this. Gives null for an event of no interest.
 * A repeated delivery has the same `id`.
 */
export type VerifyWebhook<Event> = (
  delivery: Delivery,
) => Promise<{ id: string; event: Event } | null>;

export class ForgedWebhook extends Refusal {
  constructor() {
    super('invalid-input');
  }
}
