import { useLingui } from '@lingui/react/macro';
import { EntryFilter } from '@mileage/core/books/filter';
import { type Day, monthPeriod } from '@mileage/core/day';
import type { Transaction } from '@mileage/core/records/transaction';
import { groupBy, mapValues } from 'es-toolkit';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useBusiness, usePaged } from '../../runtime';
import { Column, EmptyState, Loaded, SearchField, VirtualList } from '../../ui';
import { EntryRow } from './entry-row';
import { FilterBar } from './filter-bar';
import { listEntries } from './queries';
import { MonthHeading, RunningTotals } from './running-totals';

const TYPING_PAUSE_MS = 200;

/** An entry, or the first day of the month that it heads. */
type Item = Transaction | Day;

const underMonths = (entries: Transaction[] = []): Item[] =>
  Object.entries(groupBy(entries, ({ date }) => monthPeriod(date).from)).flatMap(
    ([month, group]) => [month as Day, ...group],
  );

/** A search reads every entry, so it waits for a pause in the typing. */
function useAfterPause(text: string) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/** The current business's entries, filtered by the route's parameters. */
export function EntryList({ action, notice }: { action?: ReactNode; notice?: ReactNode }) {
  const { t } = useLingui();
  const params = EntryFilter.parse(useLocalSearchParams());
  const [typed, setTyped] = useState(params.search ?? '');
  const filter = { ...params, search: useAfterPause(typed.trim()) };
  const { query, loadMore } = usePaged(listEntries, useBusiness().id, filter);
  const items = useMemo(() => underMonths(query.data), [query.data]);

  function clear() {
    setTyped('');
    router.setParams(mapValues(EntryFilter.shape, () => undefined));
  }

  const header = (
    <>
      <RunningTotals filter={filter} action={action} />
      {notice}
      <Column gap="xs">
        <SearchField label={t`Search name, note or amount`} value={typed} onChange={setTyped} />
        <FilterBar filter={filter} onChange={(criteria) => router.setParams(criteria)} />
      </Column>
    </>
  );
  const empty = Object.values(filter).some(Boolean) ? (
    <EmptyState
      icon={SearchX}
      title={t`No transactions match`}
      action={{ label: t`Clear filters`, variant: 'secondary', onPress: clear }}
    />
  ) : (
    <EmptyState
      title={t`No transactions yet`}
      message={t`What you earn and spend will be listed here.`}
      action={{
        label: t`Add your first transaction`,
        onPress: () => router.push('/transaction/new'),
      }}
    />
  );

  return (
    <VirtualList
      data={items}
      extraData={JSON.stringify(filter)}
      estimatedItemSize={68}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={(item) =>
        typeof item === 'string' ? (
          <MonthHeading day={item} filter={filter} />
        ) : (
          <EntryRow entry={item} filter={filter} />
        )
      }
      onEndReached={loadMore}
      header={header}
      empty={<Loaded query={query}>{() => empty}</Loaded>}
    />
  );
}
