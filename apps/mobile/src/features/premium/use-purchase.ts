import { useLingui } from '@lingui/react/macro';
import { type Plan, refreshEntitlement } from '@mileage/core/premium/api';
import type { AppStore } from '../../device/app-store';
import { useApi, useBooks } from '../../runtime';
import { showToast } from '../../ui';
import { checkEntitlement } from './entitlement';

export function usePurchase(appStore: AppStore) {
  const { t } = useLingui();
  const api = useApi();
  const { store, userId } = useBooks();
  const refresh = () => checkEntitlement(api, store, refreshEntitlement);

  return {
    async buy(plan: Plan) {
      // Asking first proves that the server can be reached, and that no other phone has just paid.
      if ((await refresh()).isPremium) return;
      const outcome = await appStore.buy(userId, plan);
      if (outcome === 'cancelled') return;
      // The store has the money by now, so a failure here must not read as a failed purchase.
      const entitlement = await refresh().catch(() => null);
      showToast({
        message: entitlement?.isPremium
          ? t`Welcome to Premium`
          : t`Premium starts as soon as the store confirms your purchase.`,
      });
    },

    restore: async () => {
      await appStore.restore(userId);
      const { isPremium } = await refresh();
      showToast({
        message: isPremium
          ? t`Your subscription is restored`
          : t`This store account has no active subscription.`,
      });
    },

    manage: () => appStore.manage(userId).then(refresh),
  };
}
