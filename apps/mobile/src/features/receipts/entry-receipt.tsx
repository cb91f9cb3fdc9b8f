import { useLingui } from '@lingui/react/macro';
import { magnitude } from '@mileage/core/money';
import { MIME_TYPES } from '@mileage/core/receipts/api';
import { receiptEntryId } from '@mileage/core/receipts/entry';
import { remove, update } from '@mileage/core/records/changes';
import type { Receipt } from '@mileage/core/records/receipt';
import type { Transaction } from '@mileage/core/records/transaction';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useApi, useDevice, useEdit, useLive, useStore } from '../../runtime';
import { Button, Column, ListRow, Row, Text, useFormat } from '../../ui';
import { fetchReceiptFile } from './files';
import { attachHref } from './links';
import { findReceipt } from './queries';
import { ReceiptPicture } from './receipt-picture';

function AttachedReceipt({ entry, receipt }: { entry: Transaction; receipt: Receipt }) {
  const { t } = useLingui();
  const format = useFormat();
  const edit = useEdit();
  const { files } = useDevice();
  const sources = { store: useStore(), api: useApi() };

  const share = () =>
    files.share({
      name: `${t`Receipt`} ${entry.date}.${receipt.format}`,
      mimeType: MIME_TYPES[receipt.format],
      fill: async (write) => write(await fetchReceiptFile(sources, receipt.id)),
    });
  const detach = () =>
    edit(
      [update('transactions', entry.id, { receiptId: null }), remove('receipts', receipt.id)],
      t`Receipt removed`,
    );

  const total = receipt.extracted?.totalCents;
  const printed =
    total && total !== magnitude(entry.amountCents) && !entry.original ? format.money(total) : null;

  return (
    <Column>
      <ReceiptPicture receipt={receipt} />
      <Row justify="space-between" wrap>
        <Button
          variant="quiet"
          label={t`Share`}
          spokenLabel={t`Share the receipt`}
          onPress={share}
        />
        <Button
          variant="quiet"
          label={t`Remove`}
          spokenLabel={t`Remove the receipt`}
          onPress={detach}
        />
      </Row>
      {printed && (
        <Text variant="small" tone="muted">{t`The receipt seems to say ${printed}.`}</Text>
      )}
    </Column>
  );
}

/** What an entry's editor shows of its receipt. Doubts end when the owner confirms the entry. */
export function useEntryReceipt(entry?: Transaction) {
  const { data: receipt } = useLive(findReceipt, entry?.receiptId);
  if (!entry || !receipt) return {};
  const isAsRead = entry.status === 'pending' && entry.id === receiptEntryId(receipt.id);
  return {
    picture: <AttachedReceipt entry={entry} receipt={receipt} />,
    doubtful: isAsRead ? receipt.extracted?.doubtful : undefined,
  };
}

export function AttachReceiptRow({ entry }: { entry: Transaction }) {
  const { t } = useLingui();
  if (entry.receiptId) return null;
  return <ListRow icon={Paperclip} title={t`Attach a receipt`} href={attachHref(entry)} />;
}
