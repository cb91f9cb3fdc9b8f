import { useLingui } from '@lingui/react/macro';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useStore } from 'zustand';
import { Unreachable } from '../../api/client';
import { useBooks, useIsOnline } from '../../runtime';
import { Notice } from '../../ui';

const useUploadError = () => useStore(useBooks().uploader.state, ({ error }) => error);

/** A phone can have a network and still get nowhere with the server. */
export function useCanRead() {
  const isOnline = useIsOnline();
  return !useUploadError() && isOnline;
}

export function StalledNotice() {
  const { t } = useLingui();
  const isOnline = useIsOnline();
  return useUploadError() instanceof Unreachable || !isOnline ? (
    <Notice
      tone="warning"
      icon={WifiOff}
      title={t`Reading needs a connection`}
      message={t`What you scan is kept on this phone, and read when you’re back online.`}
    />
  ) : (
    <Notice
      tone="warning"
      title={t`The server isn’t taking receipts right now`}
      message={t`What you scan is kept on this phone, and the app keeps trying.`}
    />
  );
}
