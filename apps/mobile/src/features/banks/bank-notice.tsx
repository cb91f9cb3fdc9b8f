import { useLingui } from '@lingui/react/macro';
import { MINUTE_MS } from '@mileage/core/day';
import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import { Notice } from '../../ui';
import { useBankLinks } from './use-bank-links';

/** A bank that has stopped must not look like a quiet month. */
export function BankNotice() {
  const { t } = useLingui();
  const stopped = useBankLinks(MINUTE_MS).data?.links.find(
    ({ status }) => status !== 'active' && status !== 'fetching',
  );
  if (!stopped) return null;
  const { institution, status } = stopped;
  return (
    <Notice
      tone="warning"
      icon={Landmark}
      message={
        status === 'paused'
          ? t`Syncing with ${institution} is paused.`
          : t`${institution} needs your attention to keep syncing.`
      }
      actions={[{ label: t`Bank connections`, onPress: () => router.navigate('/banks') }]}
    />
  );
}
