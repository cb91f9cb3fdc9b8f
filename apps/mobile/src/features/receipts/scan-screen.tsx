import { useLingui } from '@lingui/react/macro';
import type { Id } from '@mileage/core/id';
import { router, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import { Linking } from 'react-native';
import { errorMessage } from '../../api/error-message';
import { useBusiness, useToday } from '../../runtime';
import {
  Button,
  Column,
  goBack,
  ListRow,
  Notice,
  Screen,
  showToast,
  Text,
  useLeave,
} from '../../ui';
import { CropStep } from './crop-step';
import { AttachParams, scansHref } from './links';
import { StalledNotice, useCanRead } from './stalled-notice';
import { ReceiptMark } from './receipt-mark';
import { type Scanner, useScanner } from './use-scanner';
import { WaitingList } from './waiting-list';

function Problem({ problem }: Pick<Scanner, 'problem'>) {
  const { t } = useLingui();
  if (problem !== 'camera-denied') return <Notice tone="danger" message={errorMessage(problem)} />;
  return (
    <Notice
      tone="warning"
      message={t`The camera is turned off for this app. Allow it in your phone’s settings, or choose a photo.`}
      actions={[{ label: t`Open settings`, onPress: () => Linking.openSettings() }]}
    />
  );
}

export function ScanScreen() {
  const { t } = useLingui();
  const attachTo = AttachParams.safeParse(useLocalSearchParams()).data;
  const newEntry = { businessId: useBusiness().id, scannedOn: useToday() };
  const canRead = useCanRead();
  const scanner = useScanner(attachTo ?? newEntry, (receiptIds: Id[]) => {
    if (!attachTo) return router.push(scansHref(receiptIds));
    showToast({ message: t`Receipt attached` });
    goBack();
  });
  // One photo is quickly taken again. A pile that was picked is worth a question.
  useLeave(scanner.photos.length > 1);

  const [photo] = scanner.photos;
  if (photo) return <CropStep photo={photo} scanner={scanner} />;
  return (
    <Screen
      title={attachTo ? t`Attach a receipt` : t`Scan a receipt`}
      footer={<Button icon={Camera} label={t`Take a photo`} onPress={scanner.takePhoto} />}
    >
      {scanner.problem && <Problem problem={scanner.problem} />}
      {!canRead && !attachTo && <StalledNotice />}
      <ReceiptMark />
      <Column gap="xs">
        <Text variant="heading">{t`Lay it flat, in good light.`}</Text>
        <Text tone="muted">
          {attachTo
            ? t`The receipt is kept with this transaction, and changes nothing in it.`
            : t`The merchant, date, total and taxes are filled in for you to confirm.`}
        </Text>
      </Column>
      <Column>
        <ListRow
          icon={Images}
          title={attachTo ? t`Choose a photo` : t`Choose photos`}
          onPress={scanner.pickPhotos}
        />
        <ListRow icon={FileText} title={t`Choose a PDF`} onPress={() => scanner.pickPdf()} />
      </Column>
      {!attachTo && <WaitingList />}
    </Screen>
  );
}
