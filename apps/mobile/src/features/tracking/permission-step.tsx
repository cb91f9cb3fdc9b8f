import { useLingui } from '@lingui/react/macro';
import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Button, Column, ListRow, StepScreen } from '../../ui';
import { useTracking } from './use-tracking';

/** Explains the permissions before the system asks for them, which it may do only once. */
export function TrackingPermissionStep({ onDone }: { onDone: () => unknown }) {
  const { t } = useLingui();
  const { tracking } = useTracking();
  const [isDeclined, setIsDeclined] = useState(false);

  async function ask() {
    if (await tracking.requestPermission()) await onDone();
    else setIsDeclined(true);
  }

  if (isDeclined) {
    return (
      <StepScreen
        title={t`Automatic trips are off`}
        message={t`Drives are logged only with location set to “Always”. You can add trips by hand, and turn this on later in Settings.`}
      >
        <Button label={t`Continue`} onPress={onDone} />
      </StepScreen>
    );
  }

  return (
    <StepScreen
      title={t`Log every drive`}
      message={t`Just drive. Each trip appears a few minutes after you park, ready to swipe.`}
    >
      <Column>
        <ListRow
          icon={MapPin}
          title={t`Location: choose “Always”`}
          detail={t`Drives begin while the app is closed. The GPS runs only when you are on the move.`}
        />
        <ListRow
          icon={Activity}
          title={t`Motion`}
          detail={t`While the app is open, it turns the GPS on as soon as you drive off. Trips are logged without it too.`}
        />
        <ListRow
          icon={Bell}
          title={t`Notifications`}
          detail={t`You’ll be told if tracking goes quiet for days.`}
        />
        <ListRow
          icon={Lock}
          title={t`Only drives are logged`}
          detail={t`Their routes are encrypted, on this phone and in your account.`}
        />
      </Column>
      <Button label={t`Turn on automatic trips`} onPress={ask} />
      <Button variant="quiet" label={t`Not now`} onPress={onDone} />
    </StepScreen>
  );
}
