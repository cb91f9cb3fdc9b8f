import { useLingui } from '@lingui/react/macro';
import type { Id } from '@mileage/core/id';
import { readFields, receiptEntryId } from '@mileage/core/receipts/entry';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useLive, useStore } from '../../runtime';
import {
  Button,
  Column,
  confirm,
  goBack,
  Notice,
  RecordScreen,
  Row,
  Screen,
  Text,
  useColors,
} from '../../ui';
import { EntryEditor } from '../transactions/entry-editor';
import { scansHref } from './links';
import { StalledNotice, useCanRead } from './stalled-notice';
import { findScan, type Scan } from './queries';
import { ReceiptPicture } from './receipt-picture';
import { discardReceipt } from './waiting';

/** After this the form opens blank. The reading may still come, and fills what is untouched. */
const READING_PATIENCE_MS = 20_000;

function ReadingStatus({ scan: { receipt, entry } }: { scan: Scan }) {
  const { t } = useLingui();
  const canRead = useCanRead();
  if (receipt.extracted?.totalCents || entry?.amountCents) return null;
  if (entry)
    return (
      <Notice tone="warning" message={t`No total could be read. Enter the details yourself.`} />
    );
  if (!canRead) return <StalledNotice />;
  return <Notice message={t`Still reading. Go ahead: nothing that you enter will be replaced.`} />;
}

function ScanEditor({ scan, onDone }: { scan: Scan; onDone: () => void }) {
  const { t } = useLingui();
  const store = useStore();
  const { receipt, business } = scan;
  const [entry] = useState(scan.entry ?? undefined);
  const reading = !entry && receipt.extracted ? readFields(receipt.extracted, business) : undefined;

  async function discard() {
    const isAgreed = await confirm({
      title: t`Discard this receipt?`,
      message: t`No transaction will be made from it.`,
      confirmLabel: t`Discard`,
    });
    if (isAgreed) await store.transaction((writer) => discardReceipt(writer, receipt.id));
    return isAgreed;
  }

  return (
    <EntryEditor
      title={t`Receipt`}
      entry={entry}
      draft={{
        id: receiptEntryId(receipt.id),
        businessId: business.id,
        receiptId: receipt.id,
        source: 'receipt',
      }}
      reading={reading}
      doubtful={receipt.extracted?.doubtful}
      picture={
        <Column gap="sm">
          <ReadingStatus scan={scan} />
          <ReceiptPicture receipt={receipt} />
        </Column>
      }
      onDiscard={discard}
      onSaved={onDone}
    />
  );
}

function Scanned({ scan, onDone }: { scan: Scan; onDone: () => void }) {
  const { t } = useLingui();
  const { accent } = useColors();
  const canRead = useCanRead();
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (!isFormOpen && (scan.entry || !canRead)) setIsFormOpen(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsFormOpen(true), READING_PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  if (isFormOpen) return <ScanEditor scan={scan} onDone={onDone} />;
  return (
    <Screen
      title={t`Receipt`}
      footer={
        <Button
          variant="secondary"
          label={t`Enter it myself`}
          onPress={() => setIsFormOpen(true)}
        />
      }
    >
      <Column role="status" gap="xs">
        <Row gap="md">
          <ActivityIndicator aria-hidden color={accent} />
          <Text variant="heading">{t`Reading the receipt…`}</Text>
        </Row>
        <Text tone="muted">{t`You can leave. It will wait in your review queue.`}</Text>
      </Column>
      <ReceiptPicture receipt={scan.receipt} isTall />
    </Screen>
  );
}

export function ScannedScreen() {
  const { t } = useLingui();
  const { id, next } = useLocalSearchParams<{ id: Id; next?: string }>();
  const query = useLive(findScan, id);
  const leadOn = () => (next ? router.replace(scansHref(next.split('.'))) : goBack());
  return (
    <RecordScreen
      query={query}
      title={t`Receipt`}
      missing={t`This receipt is no longer in your books.`}
    >
      {(scan) => <Scanned key={scan.receipt.id} scan={scan} onDone={leadOn} />}
    </RecordScreen>
  );
}
