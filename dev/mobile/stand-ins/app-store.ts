import type { AppStore, Offer } from '@mileage/mobile/src/device/app-store';
import { confirm } from '@mileage/mobile/src/ui';
import { callDevServer } from '../dev-server';

const OFFERS: Offer[] = [
  { plan: 'yearly', price: 79.99, priceText: '$79.99', monthlyPriceText: '$6.67' },
  { plan: 'monthly', price: 9.99, priceText: '$9.99', monthlyPriceText: '$9.99' },
];

const title = 'Stand-in app store';

/** Purchases are kept by the dev server's billing stand-in, so there is nothing to restore here. */
export const appStore: AppStore = {
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
  offers: () => Promise.resolve(OFFERS),
  restore: () => Promise.resolve(),

  async buy(userId, plan) {
    const message = `Buy the ${plan} plan? Nothing is charged.`;
    if (!(await confirm({ title, message, confirmLabel: 'Buy', variant: 'primary' })))
      return 'cancelled';
    await callDevServer('/dev/billing', { action: 'subscribe', userId, plan });
    return 'bought';
  },

  async manage(userId) {
    const message = 'Premium runs on to the end of the period that was paid for.';
    if (await confirm({ title, message, confirmLabel: 'Stop renewing' })) {
      await callDevServer('/dev/billing', { action: 'cancel', userId });
    }
  },
};
