import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ComponentProps, type ReactNode, useState } from 'react';
import type { Reader } from '../../db/store';
import { useLive } from '../../runtime';
import { EmptyState, goBack, Loaded, Screen, Text, VirtualList } from '../../ui';
import type { BooksYear } from './queries';
import { type Question, useQuestionWords } from './use-question-words';

const PAGE_SIZE = 50;

/** Reads a question's records a page at a time. Spread the result on `QuestionList`. */
export function usePagedQuestion<Item>(
  list: (reader: Reader, books: BooksYear, limit: number) => Promise<Item[]>,
  books: BooksYear,
) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useLive(list, books, limit);
  function onEndReached() {
    if (query.data?.length === limit) setLimit(limit + PAGE_SIZE);
  }
  return { query, onEndReached };
}

interface QuestionListProps<Item> {
  question: Question;
  query: ComponentProps<typeof Loaded<Item[]>>['query'];
  onEndReached?: () => void;
  notice?: ReactNode;
  footer?: ReactNode;
  children: (item: Item) => ReactNode;
}

/** The records that one question is about. Each leaves the list once it is fixed. */
export function QuestionList<Item extends { id: string }>({
  question,
  query,
  onEndReached,
  notice,
  footer,
  children,
}: QuestionListProps<Item>) {
  const { t } = useLingui();
  const { title, why } = useQuestionWords()[question];
  const done = (
    <EmptyState
      icon={CircleCheck}
      tone="income"
      title={t`Nothing to fix`}
      action={{ label: t`Done`, onPress: goBack }}
    />
  );
  return (
    <Screen title={title} scroll={false} footer={footer}>
      <Loaded query={query}>
        {(items) => (
          <VirtualList
            data={items}
            keyExtractor={(item) => item.id}
            renderItem={children}
            onEndReached={onEndReached}
            header={
              items.length > 0 && (
                <>
                  <Text tone="muted">{why}</Text>
                  {notice}
                </>
              )
            }
            empty={done}
          />
        )}
      </Loaded>
    </Screen>
  );
}
