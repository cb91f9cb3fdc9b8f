import { useLingui } from '@lingui/react/macro';
import Gauge from 'lucide-react-native/icons/gauge';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useBooks } from '../../runtime';
import { ListRow, Section, SwitchField } from '../../ui';
import type { AlertsStatus } from './registration';

export function AlertsSwitch() {
  const { t } = useLingui();
  const { alerts } = useBooks();
  const { status } = useStore(alerts.state);
  // Permission may have been given since, for automatic trips.
  useEffect(() => void alerts.refresh(), [alerts]);
  const hints: Record<AlertsStatus, string> = {
    on: t`One notification a month for each limit that you go over.`,
    off: t`Turn on to hear when you go over a limit.`,
    blocked: t`Allow notifications in your phone’s settings first.`,
    waiting: t`Alerts arrive once this phone is connected.`,
    unavailable: t`This copy of the app can’t receive notifications.`,
  };
  return (
    <SwitchField
      label={t`Spending alerts on this phone`}
      hint={hints[status ?? 'off']}
      value={status === 'on' || status === 'waiting'}
      onChange={alerts.turn}
    />
  );
}

export function AlertSettings() {
  const { t } = useLingui();
  return (
    <Section title={t`Notifications`}>
      <AlertsSwitch />
      <ListRow icon={Gauge} title={t`Spending limits`} href="/alerts" />
    </Section>
  );
}
