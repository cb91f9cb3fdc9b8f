import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { RecordKey } from '@mileage/core/records/references';
import type { RowRefusal } from '@mileage/core/sync/api';
import { Q } from '@nozbe/watermelondb';
import { router } from 'expo-router';
import type { Reader } from '../../db/store';
import { useBooks, useLive } from '../../runtime';
import { Button, Column, confirm, ListRow, Row, Text, useFormat } from '../../ui';
import { kindOf, particularsOf } from './record-summary';
import type { RefusedRow } from './backlog';

const REASONS: Record<RowRefusal, MessageDescriptor> = {
  invalid: msg`One of its values isn’t allowed.`,
  unsupported: msg`The server isn’t ready for this version of the app. Try again later.`,
  'missing-reference': msg`It is linked to a record that isn’t in your account yet.`,
  'business-deleted': msg`Its business has been deleted.`,
  'server-owned': msg`It changes details that are filled in automatically.`,
  'payment-entry': msg`It was booked from a payment, so only its note can change.`,
  'invoice-sent': msg`The invoice had already been sent, so it can’t change.`,
  'country-locked': msg`The country can’t change once a business has trips or transactions.`,
};

const findEvenIfDeleted = async (reader: Reader, { table, id }: RecordKey) =>
  (await reader.listWithDeleted(table, Q.where('id', id)))[0];

export function RefusedItem({ reason, ...key }: RefusedRow) {
  const { t } = useLingui();
  const format = useFormat();
  const { sync } = useBooks();
  const { data: row } = useLive(findEvenIfDeleted, key);
  const { name, editor } = kindOf(key.table);
  const particulars = row && particularsOf(row, format);

  async function discard() {
    const isSure = await confirm({
      title: t`Discard this change?`,
      message: t`The record goes back to the version in your account. If it was never synced, it is deleted.`,
      confirmLabel: t`Discard the change`,
    });
    if (isSure) await sync.discard(key);
  }

  const detail = (
    <Column>
      {particulars ? (
        <Text variant="small" tone="muted">
          {particulars}
        </Text>
      ) : null}
      <Text variant="small" tone="danger">
        {t(REASONS[reason])}
      </Text>
      <Row gap="xl" wrap>
        {editor && row?.deletedAt === null && (
          <Button
            variant="quiet"
            label={t`Open the record`}
            onPress={() => router.navigate(editor(key.id))}
          />
        )}
        <Button variant="quiet" label={t`Discard`} onPress={discard} />
      </Row>
    </Column>
  );
  return <ListRow title={t(name)} detail={detail} />;
}
