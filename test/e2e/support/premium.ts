import { refreshEntitlement } from '@mileage/core/premium/api';
import type { Phone } from './phone';

declare const dev;

/** Subscribes the signed-in owner, past the paywall. */
export async function goPremium({ page, backend }: Phone) {
  const session = await page.evaluate(() => dev.runtime.account.state.getState().session);
  await backend.call('/dev/billing', { action: 'subscribe', userId: session.user.id });
  await backend.call(refreshEntitlement.path, {}, session);
  await page.evaluate(() => dev.runtime.wake());
}
