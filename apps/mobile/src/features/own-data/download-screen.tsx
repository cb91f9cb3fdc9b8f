import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Images from 'lucide-react-native/icons/images';
import UserRound from 'lucide-react-native/icons/user-round';
import { useStore as useZustand } from 'zustand';
import { useApi, useBooks, useDevice } from '../../runtime';
import { ListRow, Notice, Screen, Section, Text, useFormat } from '../../ui';
import { ShareFileButton } from '../exports/export-button';
import { NeedsConnection } from '../sync/needs-connection';
import { everythingFile } from './everything-file';

export function DownloadScreen() {
  const { t } = useLingui();
  const { store, sync } = useBooks();
  const sources = {
    store,
    sync,
    api: useApi(),
    clock: useDevice().clock,
    language: useFormat().language,
  };
  const needsUpdate = useZustand(sync.state, (state) => state.needsUpdate);
  return (
    <Screen
      title={t`Download everything`}
      footer={
        <ShareFileButton
          label={t`Download ZIP`}
          makeFile={(making) => everythingFile(sources, making)}
        />
      }
    >
      <NeedsConnection />
      <Text>{t`One file with all that we keep for you. It needs a connection, and it isn’t encrypted, so keep it somewhere safe.`}</Text>
      {needsUpdate && (
        <Notice
          tone="warning"
          message={t`Update the app first. This version would leave out records that a newer one made.`}
        />
      )}
      <Section title={t`What’s in it`}>
        <ListRow
          icon={BookOpen}
          title={t`Every record`}
          detail={t`All businesses and all years, as JSON`}
        />
        <ListRow icon={Images} title={t`Every file`} detail={t`Receipts and logos`} />
        <ListRow
          icon={UserRound}
          title={t`Your account`}
          detail={t`Email address, subscription and linked banks`}
        />
      </Section>
      <Notice
        message={t`For an accountant or a spreadsheet, an export is easier to read.`}
        actions={[{ label: t`Go to Exports`, onPress: () => router.navigate('/exports') }]}
      />
    </Screen>
  );
}
