import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { businessPercentOf } from '@mileage/core/books/sharing';
import type { Transaction } from '@mileage/core/records/transaction';
import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { View } from 'react-native';
import { Amount, Column, Icon, ListRow, Row, Tag, useFormat } from '../../ui';
import { entryHref } from './links';

/** Words for an entry: who it was with, and where it counts. */
export function useEntryWords() {
  const { t } = useLingui();
  const format = useFormat();

  function category({ categoryKey, splits }: Pick<Transaction, 'categoryKey' | 'splits'>) {
    if (!splits) return format.category(categoryKey);
    const percent = businessPercentOf(splits);
    const count = splits.length;
    if (percent === null) return t`${plural(count, { one: '# part', other: '# parts' })}`;
    const name = format.category(splits[0]?.categoryKey ?? null);
    const share = format.percent(percent / 100);
    return t`${name}, ${share} business`;
  }

  function title({ merchant, descriptor, note, receiptId, categoryKey }: Transaction) {
    const unnamed = receiptId && !categoryKey ? t`Receipt` : format.category(categoryKey);
    return merchant || descriptor || note || unnamed;
  }

  return { category, title };
}

/** An entry in a list. It opens the editor. */
export function EntryRow({ entry, detail }: { entry: Transaction; detail?: string }) {
  const { t } = useLingui();
  const format = useFormat();
  const words = useEntryWords();
  const figure = (
    <Column align="flex-end">
      <Amount signed cents={entry.amountCents} tone={entry.isBusiness ? undefined : 'muted'} />
      <Row gap="xs">
        {entry.receiptId && (
          <View role="img" aria-label={t`Has a receipt`}>
            <Icon icon={Paperclip} tone="muted" size={16} />
          </View>
        )}
        {entry.status === 'pending' ? (
          <Tag tone="warning" label={t`To review`} />
        ) : (
          !entry.isBusiness && <Tag label={t`Personal`} />
        )}
      </Row>
    </Column>
  );
  return (
    <ListRow
      title={words.title(entry)}
      detail={detail ?? `${format.day(entry.date, 'short')} · ${words.category(entry)}`}
      trailing={figure}
      onPress={() => router.push(entryHref(entry.id))}
    />
  );
}
