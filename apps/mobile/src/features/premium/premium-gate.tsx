import { useLingui } from '@lingui/react/macro';
import type { Entitlement } from '@mileage/core/premium/api';
import { router } from 'expo-router';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import ServerOff from 'lucide-react-native/icons/server-off';
import type { ReactNode } from 'react';
import { EmptyState, Loading } from '../../ui';
import { useEntitlement } from './use-entitlement';

export const openPaywall = () => router.push('/premium');

/** For a server that lacks a vendor's keys. */
export function FeatureOff() {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={ServerOff}
      title={t`Not available here`}
      message={t`This feature isn’t set up on your server. Whoever runs it can turn it on.`}
    />
  );
}

interface PremiumGateProps {
  feature: keyof Entitlement['features'];
  /** What subscribing would let the owner do here. */
  pitch: string;
  children: ReactNode;
}

/** Shows its children to a subscriber, and the offer to anyone else. */
export function PremiumGate({ feature, pitch, children }: PremiumGateProps) {
  const { t } = useLingui();
  const entitlement = useEntitlement();
  if (!entitlement) return <Loading />;
  if (!entitlement.features[feature]) return <FeatureOff />;
  if (entitlement.isPremium) return children;
  if (!entitlement.features.billing) return <FeatureOff />;
  return (
    <EmptyState
      icon={LockKeyholeOpen}
      tone="accent"
      title={t`Part of Premium`}
      message={pitch}
      action={{ label: t`See Premium plans`, onPress: openPaywall }}
    />
  );
}
