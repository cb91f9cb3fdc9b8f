import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { Notice } from '../../ui';
import { useTracking } from './use-tracking';

/** Says so when drives are not being logged. It shows nothing when all is well. */
export function TrackingHealth() {
  const { t } = useLingui();
  const { status, allow } = useTracking();
  if (!status || status.permission === 'always') return null;
  return (
    <Notice
      tone="warning"
      title={t`Automatic trips are off`}
      message={t`Set location to “Always” and your drives will log themselves.`}
      actions={[
        { label: t`Turn on`, onPress: allow },
        { label: t`Add a trip by hand`, onPress: () => router.navigate('/trip/new') },
      ]}
    />
  );
}
