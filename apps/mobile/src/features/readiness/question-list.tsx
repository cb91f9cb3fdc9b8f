import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ComponentProps, type ReactNode } from 'react';
import { EmptyState, goBack, Loaded, Rule, Screen, Text, VirtualList } from '../../ui';
import { type Question, useQuestionWords } from './use-question-words';

interface QuestionListProps<Item> {
  question: Question;
  query: ComponentProps<typeof Loaded<Item[]>>['query'];
  loadMore?: () => void;
  notice?: ReactNode;
  footer?: ReactNode;
  children: (item: Item) => ReactNode;
}

/** The records that one question is about. Each leaves the list once it is fixed. */
export function QuestionList<Item extends { id: string }>({
  question,
  query,
  loadMore,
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
            onEndReached={loadMore}
            header={
              items.length > 0 && (
                <>
                  <Text tone="muted">{why}</Text>
                  {notice}
                  <Rule heavy />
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
