import { useLingui } from '@lingui/react/macro';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Car from 'lucide-react-native/icons/car';
import { useBusiness, useDevice, useLive, useStore } from '../../runtime';
import { ListRow, Notice, Screen, Section, SwitchField } from '../../ui';
import { getAsksAboutSlowJourneys } from './queries';
import { asksAboutSlowJourneys } from './save-drives';
import { RunningShift, StartShift } from './shift-control';
import { TrackingHealth } from './tracking-health';
import { useTracking } from './use-tracking';

function RecordingSection() {
  const { t } = useLingui();
  const store = useStore();
  const { name } = useBusiness();
  const { tracking, problem } = useTracking();
  return (
    <Section title={t`What is logged`}>
      <SwitchField
        label={t`Pause automatic trips`}
        hint={t`For days off, or when someone else drives.`}
        value={problem === 'paused'}
        onChange={tracking.setPaused}
      />
      <SwitchField
        label={t`Ask about slow trips`}
        hint={t`Off, bicycle rides are left out, and so are drives that are just as slow.`}
        value={useLive(getAsksAboutSlowJourneys).data ?? asksAboutSlowJourneys.fallback}
        onChange={(asks) => store.setLocal(asksAboutSlowJourneys, asks)}
      />
      <StartShift />
      <ListRow
        icon={Car}
        title={t`Vehicles`}
        detail={t`New trips go to the default vehicle of ${name}.`}
        href="/settings/vehicles"
      />
    </Section>
  );
}

function ReliabilitySection() {
  const { t } = useLingui();
  const { location } = useDevice();
  const { tracking, canWarn } = useTracking();
  return (
    <Section title={t`So that nothing is missed`}>
      {canWarn ? (
        <ListRow
          icon={Bell}
          title={t`Notifications are on`}
          detail={t`You’ll be told if tracking goes quiet for days.`}
        />
      ) : (
        <ListRow
          icon={BellOff}
          tone="warning"
          title={t`Turn on notifications`}
          detail={t`You’ll be told if tracking goes quiet for days.`}
          onPress={() => tracking.allowWarnings()}
        />
      )}
      <ListRow
        icon={BatteryMedium}
        title={t`Open the phone’s settings`}
        detail={t`Battery savers can stop tracking. Let this app run in the background.`}
        onPress={location.openSettings}
      />
    </Section>
  );
}

export function TrackingScreen() {
  const { t } = useLingui();
  const { problem } = useTracking();
  return (
    <Screen title={t`Automatic trips`}>
      {!problem && (
        <Notice
          tone="income"
          title={t`Tracking is on`}
          message={t`Each drive appears about five minutes after you park.`}
        />
      )}
      <TrackingHealth />
      <RunningShift />
      <RecordingSection />
      <ReliabilitySection />
    </Screen>
  );
}
