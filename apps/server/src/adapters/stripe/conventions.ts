import type { Instant } from '@mileage/core/day';
import { Id } from '@mileage/core/id';
import type Stripe from 'stripe';

export const CURRENCY = 'usd';
export const PAGE = { limit: 100 };

export const fromSeconds = (seconds: number): Instant => seconds * 1000;
export const toSeconds = (instant: Instant) => Math.floor(instant / 1000);

/** Makes a call on the owner's account: they are the merchant, and Stripe bills them directly. */
export const on = (stripeAccount: string, idempotencyKey?: string): Stripe.RequestOptions => ({
  stripeAccount,
  idempotencyKey,
});

export const idOf = (object: string | { id: string }) =>
  typeof object === 'string' ? object : object.id;

/** A field that the request asked Stripe to expand. */
export function expanded<Full extends object>(field: string | Full | null | undefined) {
  if (typeof field === 'string') throw new Error('Stripe gave an id in place of an object');
  return field ?? null;
}

/** Every page of a list. Stripe gives the newest first. */
export async function oldestFirst<Item>(list: AsyncIterable<Item>) {
  const items: Item[] = [];
  for await (const item of list) items.push(item);
  return items.reverse();
}

export const ownInvoiceId = ({ metadata }: Stripe.Invoice) =>
  Id.safeParse(metadata?.invoiceId).data ?? null;
