import { confirmVerification, signUp } from '@mileage/core/accounts/api';
import { refreshEntitlement } from '@mileage/core/premium/api';
import { chosenBusiness } from '@mileage/mobile/src/features/businesses/current';
import { checkEntitlement } from '@mileage/mobile/src/features/premium/entitlement';
import type { Runtime } from '@mileage/mobile/src/runtime/runtime';
import { retry } from 'es-toolkit';
import { demoBooks } from '../demo/demo-books';
import { attachDemoReceipt } from './demo-receipt';
import { callDevServer, readInbox } from './dev-server';
import { skipOnboarding } from './skip-onboarding';

export const DEMO_PASSWORD = 'demo-password';

async function confirmAddress({ api, account }: Runtime, email: string) {
  const mail = (await readInbox()).find(({ to }) => to === email);
  const token = mail?.link && new URL(mail.link).searchParams.get('token');
  if (!token) throw new Error('The verification mail has not arrived');
  await api.call(confirmVerification, { token });
  await account.renew();
}

/** Signs a new owner up and writes the demo books through the store, from where they sync. */
export async function openDemoBooks(runtime: Runtime) {
  const email = `demo-${crypto.randomUUID().slice(0, 6)}@example.com`;
  const { language } = runtime.account.state.getState();
  await runtime.signIn(
    await runtime.api.call(signUp, { email, password: DEMO_PASSWORD, language }),
  );
  const books = await runtime.books();
  if (!books) return;

  await callDevServer('/dev/billing', {
    action: 'subscribe',
    userId: books.userId,
    plan: 'yearly',
  });
  await checkEntitlement(runtime.api, books.store, refreshEntitlement);
  const businesses = demoBooks(runtime.device.clock.now(), books.store.newId);
  await books.store.transaction(async (writer) => {
    await writer.write(businesses.flatMap(({ changes }) => changes));
    await writer.setLocal(chosenBusiness, businesses[0]?.businessId ?? null);
  });
  await skipOnboarding(books);
  for (const { businessId } of businesses) await attachDemoReceipt(books, businessId);
  await retry(() => confirmAddress(runtime, email), { retries: 40, delay: 250 });
  if (await books.sync.now()) {
    const owner = { userId: books.userId, businessId: businesses[0]?.businessId };
    await callDevServer('/dev/payments/demo', owner);
    await books.sync.now();
  }
}
