import { useLingui } from '@lingui/react/macro';
import type { Entitlement, Plan } from '@mileage/core/premium/api';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import type { AppStore } from '../../device/app-store';
import { useBooks } from '../../runtime';
import { Button, Column, Loaded, Row, Screen, Section, space, Text } from '../../ui';
import { NeedsConnection } from '../sync/needs-connection';
import { Benefits } from './benefits';
import { PlanChoice } from './plan-choice';
import { usePurchase } from './use-purchase';

export function Paywall({
  appStore,
  entitlement,
}: {
  appStore: AppStore;
  entitlement: Entitlement;
}) {
  const { t } = useLingui();
  const { userId } = useBooks();
  const purchase = usePurchase(appStore);
  const [plan, setPlan] = useState<Plan>();
  const query = useQuery({
    queryKey: ['offers', userId],
    queryFn: () => appStore.offers(userId),
    retry: false,
  });
  const offer = query.data?.find((other) => other.plan === plan) ?? query.data?.[0];
  const price = offer?.priceText ?? '';

  const footer = offer && (
    <Button
      label={
        offer.plan === 'yearly'
          ? t`Subscribe for ${price} a year`
          : t`Subscribe for ${price} a month`
      }
      onPress={() => purchase.buy(offer.plan)}
    />
  );
  return (
    <Screen title={t`Premium`} footer={footer}>
      <Text variant="title">{t`Let your books fill themselves in.`}</Text>
      <Section title={t`Choose a plan`}>
        {query.isPaused && !query.data ? (
          <NeedsConnection />
        ) : (
          <Loaded query={query}>
            {(offers) => <PlanChoice offers={offers} value={offer?.plan} onChange={setPlan} />}
          </Loaded>
        )}
      </Section>
      <Benefits entitlement={entitlement} />
      <Column>
        <Text variant="small" tone="muted">
          {t`Your app store bills you, and renews the plan until you cancel it there.`}
        </Text>
        <Row wrap style={styles.links}>
          <Button variant="quiet" label={t`Restore purchases`} onPress={purchase.restore} />
          <Button
            variant="quiet"
            label={t`Terms`}
            onPress={() => Linking.openURL(appStore.termsUrl)}
          />
          <Button
            variant="quiet"
            label={t`Privacy`}
            onPress={() => Linking.openURL(appStore.privacyUrl)}
          />
        </Row>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ links: { columnGap: space.xl } });
