import { Refusal } from '@mileage/core/api/refusal';
import { isActive, type Subscription } from '@mileage/core/premium/api';
import { eq } from 'drizzle-orm';
import type { Services } from '../../services';
import { subscriptions } from './tables';

type Parts = Pick<Services, 'db' | 'clock'>;

export async function savedSubscription(
  { db }: Parts,
  userId: string,
): Promise<Subscription | null> {
  const [row] = await db.select().from(subscriptions).where(eq(subscriptions.userId, userId));
  return row ?? null;
}

export const isPremium = async (parts: Parts, userId: string) =>
  isActive(await savedSubscription(parts, userId), parts.clock.now());

/** Every premium call starts here: the app's cached answer only decides what it shows. */
export async function requirePremium(parts: Parts, userId: string) {
  if (!(await isPremium(parts, userId))) throw new Refusal('premium-required');
}
