import { useLingui } from '@lingui/react/macro';
import { isOutsideProfit } from '@mileage/core/books/category-role';
import { countedPartOf, type EntryFilter } from '@mileage/core/books/filter';
import { magnitude } from '@mileage/core/money';
import type { Transaction } from '@mileage/core/records/transaction';
import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { View } from 'react-native';
import { useBusiness } from '../../runtime';
import { Amount, Column, Icon, ListRow, Row, Tag, Text, useFormat } from '../../ui';
import { entryHref } from './links';
import { useEntryWords } from './use-entry-words';

interface EntryRowProps {
  entry: Transaction;
  detail?: string;
  /** That of the list whose total it is in. */
  filter?: EntryFilter;
}

/** An entry in a list. It opens the editor. */
export function EntryRow({ entry, detail, filter = {} }: EntryRowProps) {
  const { t } = useLingui();
  const format = useFormat();
  const words = useEntryWords();
  const day = format.day(entry.date, 'short');
  const countedCents = countedPartOf(entry, useBusiness(), filter);
  const counted = countedCents && format.money(magnitude(countedCents));
  const figure = (
    <Column align="flex-end">
      <Amount
        signed
        cents={entry.amountCents}
        tone={isOutsideProfit(entry) ? 'muted' : undefined}
      />
      <Row gap="xs">
        {entry.receiptId && (
          <View role="img" aria-label={t`Has a receipt`}>
            <Icon icon={Paperclip} tone="muted" size={16} />
          </View>
        )}
        {counted ? <Text variant="small" tone="muted" tabular>{t`${counted} counted`}</Text> : null}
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
      detail={detail ?? (entry.isBusiness ? `${day} · ${words.category(entry)}` : day)}
      trailing={figure}
      onPress={() => router.push(entryHref(entry.id))}
    />
  );
}
