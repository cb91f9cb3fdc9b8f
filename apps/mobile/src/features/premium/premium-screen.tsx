import { useLingui } from '@lingui/react/macro';
import { dayAt } from '@mileage/core/day';
import { isOnSale, type Subscription } from '@mileage/core/premium/api';
import type { AppStore } from '../../device/app-store';
import { useBusiness, useDevice } from '../../runtime';
import { Button, Column, Loading, Notice, Screen, Tag, Text, useFormat } from '../../ui';
import { Benefits } from './benefits';
import { Paywall } from './paywall';
import { FeatureOff } from './premium-gate';
import { useEntitlement } from './use-entitlement';
import { usePurchase } from './use-purchase';

function Standing({ expiresAt, willRenew, hasBillingIssue, isSandbox }: Subscription) {
  const { t } = useLingui();
  const format = useFormat();
  const { clock } = useDevice();
  const day = expiresAt === null ? null : format.day(dayAt(expiresAt, clock.timeZone()));
  return (
    <>
      <Column gap="sm" align="flex-start">
        <Text variant="title">{t`You have Premium.`}</Text>
        {day !== null && (
          <Text tone="muted">{willRenew ? t`Renews on ${day}` : t`Ends on ${day}`}</Text>
        )}
        {isSandbox && <Tag label={t`Test purchase`} />}
      </Column>
      {hasBillingIssue && (
        <Notice
          tone="warning"
          message={t`Your app store couldn’t charge you. Update your payment method there to keep Premium.`}
        />
      )}
    </>
  );
}

function ManageButton({ appStore }: { appStore: AppStore }) {
  const { t } = useLingui();
  const { manage } = usePurchase(appStore);
  return <Button variant="secondary" label={t`Manage subscription`} onPress={manage} />;
}

export function PremiumScreen() {
  const { t } = useLingui();
  const { appStore } = useDevice();
  const { country } = useBusiness();
  const entitlement = useEntitlement();

  if (entitlement?.isPremium && entitlement.subscription) {
    return (
      <Screen title={t`Premium`} footer={appStore && <ManageButton appStore={appStore} />}>
        <Standing {...entitlement.subscription} />
        <Benefits entitlement={entitlement} />
      </Screen>
    );
  }
  if (entitlement && isOnSale(entitlement.features, country) && appStore) {
    return <Paywall appStore={appStore} entitlement={entitlement} />;
  }
  return <Screen title={t`Premium`}>{entitlement ? <FeatureOff /> : <Loading />}</Screen>;
}
