import { useLingui } from '@lingui/react/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '../../runtime';
import { Notice } from '../../ui';

/** Shown only while offline, on a screen whose work is done by the server. */
export function NeedsConnection({ message }: { message?: string }) {
  const { t } = useLingui();
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t`Needs connection`}
      message={message ?? t`Come back to this when you’re online.`}
    />
  );
}
