import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type FileProblem, UnusableFile } from '@mileage/core/import/limits';
import type { Account } from '@mileage/core/records/account';
import type { FileImport } from '@mileage/core/records/file-import';
import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import FileUp from 'lucide-react-native/icons/file-up';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useBusiness, useDevice, useStore, useToday } from '../../runtime';
import { Button, Column, ListRow, Notice, Screen, showToast, Text } from '../../ui';
import { BY_MERCHANT_HREF } from '../review/links';
import { revealTrip } from '../trips/filter';
import { AccountsSection } from './accounts-section';
import { HistorySection } from './history-section';
import type { ImportResult } from './import-file';
import { type OpenedFile, openFile } from './open-file';
import { undoImport } from './undo-import';
import { useProgress } from './use-progress';
import { useLimitWords } from './words';

function ResultNotice({ result, onClose }: { result: ImportResult; onClose: () => void }) {
  const { t } = useLingui();
  const { tripCount, transactionCount, lastTripDay } = result;
  function review() {
    onClose();
    router.navigate(BY_MERCHANT_HREF);
  }
  function seeTrips() {
    if (lastTripDay) revealTrip(lastTripDay, false);
    router.dismissTo('/trips');
  }
  if (tripCount === 0) {
    return (
      <Notice
        tone="income"
        title={t`${plural(transactionCount, { one: '# transaction imported', other: '# transactions imported' })}`}
        message={t`Nothing counts until you confirm it.`}
        actions={[{ label: t`Review them`, onPress: review }]}
      />
    );
  }
  return (
    <Notice
      tone="income"
      title={t`${plural(tripCount, { one: '# trip imported', other: '# trips imported' })}`}
      message={
        transactionCount > 0
          ? t`Parking and tolls from the log are waiting in the review queue.`
          : t`Your mileage log is up to date.`
      }
      actions={[{ label: t`See trips`, onPress: seeTrips }]}
    />
  );
}

interface ChooseFileStepProps {
  accounts: Account[];
  /** Of the import that has just finished. */
  result?: ImportResult;
  onOpen: (file: OpenedFile) => void;
}

export function ChooseFileStep({ accounts, result, onOpen }: ChooseFileStepProps) {
  const { t } = useLingui();
  const store = useStore();
  const business = useBusiness();
  const today = useToday();
  const { filePicker, clock } = useDevice();
  const words = useLimitWords();
  const { bar, track } = useProgress();
  const [news, setNews] = useState<{ result?: ImportResult; problem?: FileProblem }>({ result });

  async function choose() {
    const picked = await filePicker.pick();
    if (!picked) return;
    setNews({});
    try {
      onOpen(
        await track(t`Reading the file`, (progress) =>
          openFile(store, business, picked, today, progress),
        ),
      );
    } catch (error) {
      if (!(error instanceof UnusableFile)) throw error;
      setNews({ problem: error.problem });
    }
  }

  async function takeBack(fileImport: FileImport) {
    setNews({});
    const undo = await track(t`Undoing the import`, (progress) =>
      undoImport(store, fileImport, clock.now(), progress),
    );
    showToast({ message: t`Import removed from your books`, undo });
  }

  return (
    <Screen
      title={t`Import a file`}
      footer={bar ?? <Button icon={FileUp} label={t`Choose a file`} onPress={choose} />}
    >
      {news.result && <ResultNotice result={news.result} onClose={() => setNews({})} />}
      {news.problem && (
        <Notice
          tone="danger"
          title={t`This file can’t be imported`}
          message={words.problems[news.problem]}
        />
      )}
      <Column gap="md">
        <Column>
          <ListRow
            icon={Landmark}
            title={t`Bank and card statements`}
            detail={t`Download a CSV, OFX, QFX or QBO file from any bank, card or payment service.`}
          />
          <ListRow
            icon={Car}
            title={t`Mileage logs`}
            detail={t`Export a CSV file from another mileage app, or from your own spreadsheet.`}
          />
        </Column>
        <Text variant="small" tone="muted">
          {words.limits}
        </Text>
      </Column>
      <HistorySection accounts={accounts} isBusy={bar !== null} onUndo={takeBack} />
      <AccountsSection accounts={accounts} />
    </Screen>
  );
}
