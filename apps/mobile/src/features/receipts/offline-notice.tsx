import { useLingui } from '@lingui/react/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useStore } from 'zustand';
import { useBooks, useIsOnline } from '../../runtime';
import { Notice } from '../../ui';

/** A phone can have a network and still not reach the server. */
export function useCanRead() {
  const isOnline = useIsOnline();
  return !useStore(useBooks().uploader.state, (state) => state.isOffline) && isOnline;
}

export function OfflineNotice() {
  const { t } = useLingui();
  return (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t`Reading needs a connection`}
      message={t`What you scan is kept on this phone, and read when you’re back online.`}
    />
  );
}
