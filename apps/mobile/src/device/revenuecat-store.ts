import type { Plan } from '@mileage/core/premium/api';
import { Linking, Platform } from 'react-native';
import Purchases, { PURCHASES_ERROR_CODE } from 'react-native-purchases';
import { z } from 'zod';
import type { AppStore } from './app-store';

const PLANS: Plan[] = ['yearly', 'monthly'];

const SUBSCRIPTIONS_PAGE = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

const Keys = z.object({ iosKey: z.string().optional(), androidKey: z.string().optional() });

// The stores refuse a paywall that lacks these links.
const PolicyUrl = z.url('Build with EXPO_PUBLIC_TERMS_URL and EXPO_PUBLIC_PRIVACY_URL set');
const Policies = z.object({ termsUrl: PolicyUrl, privacyUrl: PolicyUrl });

const codeOf = (error: unknown) =>
  z.object({ code: z.enum(PURCHASES_ERROR_CODE) }).safeParse(error).data?.code;

type Settings = Record<keyof z.infer<typeof Keys> | keyof z.infer<typeof Policies>, unknown>;

/** Null if the build has no key for this platform. */
export function revenueCatStore(settings: Settings): AppStore | null {
  const { iosKey, androidKey } = Keys.parse(settings);
  const apiKey = Platform.OS === 'ios' ? iosKey : androidKey;
  if (!apiKey) return null;

  /** RevenueCat knows each owner by our id, and so never makes an anonymous customer. */
  const actAs = async (appUserID: string) => {
    if (await Purchases.isConfigured()) await Purchases.logIn(appUserID);
    else Purchases.configure({ apiKey, appUserID });
  };

  async function packagesFor(userId: string) {
    await actAs(userId);
    const { current } = await Purchases.getOfferings();
    return { monthly: current?.monthly, yearly: current?.annual };
  }

  return {
    ...Policies.parse(settings),

    async offers(userId) {
      const packages = await packagesFor(userId);
      return PLANS.flatMap((plan) => {
        const product = packages[plan]?.product;
        if (!product) return [];
        const { price, priceString, pricePerMonthString } = product;
        return { plan, price, priceText: priceString, monthlyPriceText: pricePerMonthString };
      });
    },

    async buy(userId, plan) {
      const chosen = (await packagesFor(userId))[plan];
      if (!chosen) throw new Error(`The store offers no ${plan} plan.`);
      try {
        await Purchases.purchasePackage(chosen);
        return 'bought';
      } catch (error) {
        const code = codeOf(error);
        if (code === PURCHASES_ERROR_CODE.PURCHASE_CANCELLED_ERROR) return 'cancelled';
        if (code === PURCHASES_ERROR_CODE.PAYMENT_PENDING_ERROR) return 'pending';
        throw error;
      }
    },

    async restore(userId) {
      await actAs(userId);
      await Purchases.restorePurchases();
    },

    async manage(userId) {
      await actAs(userId);
      const { managementURL } = await Purchases.getCustomerInfo();
      await Linking.openURL(managementURL ?? SUBSCRIPTIONS_PAGE);
    },
  };
}
