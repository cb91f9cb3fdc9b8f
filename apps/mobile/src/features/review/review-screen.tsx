import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { EntryFilter } from '@mileage/core/books/filter';
import {
  type Alike,
  confirmProposals,
  type EntryItem,
  type ReviewItem,
} from '@mileage/core/books/review';
import type { Id } from '@mileage/core/id';
import type { MatchQuestion } from '@mileage/core/matching/match';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import type { Reader } from '../../db/store';
import { useBusiness, useLive } from '../../runtime';
import {
  Button,
  Column,
  EmptyState,
  Figure,
  goBack,
  IconButton,
  Loaded,
  Screen,
  Section,
  Segmented,
  Text,
  useFormat,
} from '../../ui';
import { BankChangeQuestion } from '../banks/bank-change-question';
import { MatchItem } from './match-item';
import { PendingEntry } from './pending-entry';
import { merchantPage, reviewCount, type ReviewPage, reviewPage } from './queries';
import { useConfirm } from './use-confirm';

/** More come only when asked for, so "confirm all" covers no more than the owner can look over. */
const PAGE_SIZE = 20;

type Order = 'date' | 'merchant';

const readPage = (reader: Reader, businessId: Id, order: Order, limit: number, ids?: Id[]) =>
  order === 'merchant'
    ? merchantPage(reader, businessId, limit)
    : reviewPage(reader, businessId, limit, ids);

const areEntries = (group: Alike<ReviewItem>): group is Alike<EntryItem> =>
  group[0].kind === 'entry';
const areMatches = (group: Alike<ReviewItem>): group is Alike<MatchQuestion> => !areEntries(group);

function Waiting({ order, onOrder }: { order: Order; onOrder: (order: Order) => void }) {
  const { t } = useLingui();
  const format = useFormat();
  const count = useLive(reviewCount, useBusiness().id).data;
  if (!count) return null;
  const orders = [
    { value: 'date', label: t`By date` },
    { value: 'merchant', label: t`By merchant` },
  ] as const;
  return (
    <Column gap="lg">
      <Column>
        <Figure label={t`Waiting for you`}>
          <Text variant="figure" tabular>
            {format.decimal(count)}
          </Text>
        </Figure>
        <Text tone="muted">{t`Nothing counts until you confirm it.`}</Text>
      </Column>
      {(count > PAGE_SIZE || order === 'merchant') && (
        <Segmented label={t`How to list them`} options={orders} value={order} onChange={onOrder} />
      )}
    </Column>
  );
}

function Items({ groups, bankChanges }: ReviewPage) {
  const { t } = useLingui();
  const entries = groups.filter(areEntries);
  if (groups.length + bankChanges.length === 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        tone="income"
        title={t`Nothing to review`}
        message={t`Scanned receipts and imported lines wait here until you confirm them.`}
        action={{ label: t`Done`, onPress: goBack }}
      />
    );
  }
  return (
    <>
      {bankChanges.map((question) => (
        <BankChangeQuestion key={question.change.id} {...question} />
      ))}
      {groups.filter(areMatches).map((group) => (
        <MatchItem key={group[0].id} group={group} />
      ))}
      {entries.length > 0 && (
        <Section title={t`Suggestions`}>
          {entries.map((items) => (
            <PendingEntry key={items[0].id} items={items} />
          ))}
        </Section>
      )}
    </>
  );
}

/** The pending entries or, with `ids` in the route, the questions about those entries. */
export function ReviewScreen() {
  const { t } = useLingui();
  const confirmEntries = useConfirm();
  const params = useLocalSearchParams();
  const { ids } = EntryFilter.parse(params);
  const [order, setOrder] = useState<Order>(params.by === 'merchant' ? 'merchant' : 'date');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLive(readPage, useBusiness().id, order, limit, ids);
  const confirmations = confirmProposals(query.data?.items ?? []);
  const count = confirmations.length;
  const confirmAll = t`${plural(count, { one: 'Confirm # suggestion', other: 'Confirm all # suggestions' })}`;

  return (
    <Screen
      title={t`Review queue`}
      actions={
        <IconButton
          icon={Tags}
          label={t`Category rules`}
          onPress={() => router.push('/review/rules')}
        />
      }
      footer={
        count > 0 && <Button label={confirmAll} onPress={() => confirmEntries(confirmations)} />
      }
    >
      {!ids && <Waiting order={order} onOrder={setOrder} />}
      <Loaded query={query}>{(page) => <Items {...page} />}</Loaded>
      {query.data?.hasMore && (
        <Button
          variant="secondary"
          label={t`Show more`}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </Screen>
  );
}
