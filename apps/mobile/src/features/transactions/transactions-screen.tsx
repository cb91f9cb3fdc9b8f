import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton, Screen } from '../../ui';
import { TabScreen } from '../shell/tab-screen';
import { EntryList } from './entry-list';

export function TransactionsScreen() {
  const { t } = useLingui();
  const actions = (
    <>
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
      <EntryList />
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
