import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { EntryFilter } from '@mileage/core/books/filter';
import { confirmProposals } from '@mileage/core/books/review';
import { partition } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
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
  Text,
  useFormat,
} from '../../ui';
import { BankChangeQuestion } from '../banks/bank-change-question';
import { PendingEntry } from './pending-entry';
import { ProposedMatch } from './proposed-match';
import { reviewCount, reviewPage } from './queries';
import { useConfirm } from './use-confirm';

/** More come only when asked for, so "confirm all" covers no more than the owner can look over. */
const PAGE_SIZE = 20;

function Waiting() {
  const { t } = useLingui();
  const format = useFormat();
  const count = useLive(reviewCount, useBusiness().id).data;
  if (!count) return null;
  return (
    <Column>
      <Figure label={t`Waiting for you`}>
        <Text variant="figure" tabular>
          {format.decimal(count)}
        </Text>
      </Figure>
      <Text tone="muted">{t`Nothing counts until you confirm it.`}</Text>
    </Column>
  );
}

function Items({ items, bankChanges }: Awaited<ReturnType<typeof reviewPage>>) {
  const { t } = useLingui();
  const [entries, matches] = partition(items, (item) => item.kind === 'entry');
  if (items.length + bankChanges.length === 0) {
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
      {matches.map((match) => (
        <ProposedMatch key={match.id} match={match} />
      ))}
      {entries.length > 0 && (
        <Section title={t`Suggestions`}>
          {entries.map((item) => (
            <PendingEntry key={item.id} item={item} />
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
  const { ids } = EntryFilter.parse(useLocalSearchParams());
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLive(reviewPage, useBusiness().id, limit, ids);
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
      {!ids && <Waiting />}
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
