import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { EmptyState } from '../../ui';
import { ExpiredSessionNotice } from '../accounts/account-section';
import { TabScreen } from '../shell/tab-screen';
import { TrackingHealth } from '../tracking/tracking-health';

export function HomeScreen() {
  const { t } = useLingui();
  return (
    <TabScreen title={t`Home`}>
      <ExpiredSessionNotice />
      <TrackingHealth />
      <EmptyState
        title={t`Add your first transaction or take a drive.`}
        action={{ label: t`Add a transaction`, onPress: () => router.navigate('/transaction/new') }}
      />
    </TabScreen>
  );
}
