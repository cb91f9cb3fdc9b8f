import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Camera from 'lucide-react-native/icons/camera';
import Plus from 'lucide-react-native/icons/plus';
import { Button, IconButton, Screen } from '../../ui';
import { ReviewLink } from '../review/review-link';
import { TabScreen } from '../shell/tab-screen';
import { EntryList } from './entry-list';

export function TransactionsScreen() {
  const { t } = useLingui();
  const actions = (
    <>
      <IconButton icon={Camera} label={t`Scan a receipt`} onPress={() => router.push('/scan')} />
      <IconButton
        variant="primary"
        icon={Plus}
        label={t`Add a transaction`}
        onPress={() => router.push('/transaction/new')}
      />
    </>
  );
  return (
    <TabScreen title={t`Transactions`} actions={actions} scroll={false}>
      <EntryList
        action={
          <Button
            variant="quiet"
            icon={FileUp}
            label={t`Import`}
            onPress={() => router.push('/import')}
          />
        }
        notice={<ReviewLink />}
      />
    </TabScreen>
  );
}

/** The same list above another screen, so that going back returns to the figure that opened it. */
export function EntriesScreen() {
  const { t } = useLingui();
  return (
    <Screen title={t`Transactions`} scroll={false}>
      <EntryList />
    </Screen>
  );
}
