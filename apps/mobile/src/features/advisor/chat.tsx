import { useLingui } from '@lingui/react/macro';
import { type AdvisorMessage, plainText } from '@mileage/core/records/advisor-message';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, type LayoutChangeEvent, ScrollView, StyleSheet } from 'react-native';
import { Button, Column, EmptyState, Page, Row, Rule, space, Text, useColors } from '../../ui';
import { AnswerView } from './answer-view';
import { Suggestions } from './suggestions';
import { type Pending, useAsking } from './use-asking';

const PATIENCE_MS = 12_000;

function Progress({ stage, cancel }: Pending) {
  const { t } = useLingui();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  const answering = isSlow
    ? t`Still working. This can take up to a minute.`
    : t`Working through your figures…`;
  return (
    <Row gap="md">
      <ActivityIndicator aria-hidden color={useColors().accent} />
      <Column grow role="status" aria-live="polite">
        <Text tone="muted">
          {stage === 'syncing' ? t`Sending your latest records…` : answering}
        </Text>
      </Column>
      <Button variant="quiet" label={t`Cancel`} onPress={cancel} />
    </Row>
  );
}

function Question({
  text,
  onLayout,
}: {
  text: string;
  onLayout?: (event: LayoutChangeEvent) => void;
}) {
  return (
    <Column gap="md" onLayout={onLayout} style={styles.question}>
      <Rule heavy />
      <Text role="heading" variant="heading">
        {text}
      </Text>
    </Column>
  );
}

interface ChatProps {
  messages: AdvisorMessage[];
  /** Left out when there are none. */
  onShowEarlier?: () => void;
}

export function Chat({ messages, onShowEarlier }: ChatProps) {
  const { t } = useLingui();
  const { pending, ask } = useAsking();
  const scroller = useRef<ScrollView>(null);
  const questions = messages.filter(({ role }) => role === 'user');
  // An answer is read from its start, so the view goes to the latest question and not to the end.
  const reveal = ({ nativeEvent }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ y: nativeEvent.layout.y });
  const latest = questions.at(-1)?.id;
  const [passedOver, passOver] = useState<string>();

  function showEarlier() {
    passOver(latest);
    onShowEarlier?.();
  }

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
      <Page gap="xl" style={styles.page}>
        {onShowEarlier && (
          <Button variant="quiet" label={t`Show earlier messages`} onPress={showEarlier} />
        )}
        {messages.length === 0 && !pending && (
          <EmptyState
            title={t`Ask about your own numbers.`}
            message={t`Every figure comes from your books, and opens the records behind it.`}
          />
        )}
        {messages.map((message) =>
          message.role === 'user' ? (
            <Question
              key={message.id}
              text={plainText(message.parts)}
              onLayout={message.id === latest && latest !== passedOver ? reveal : undefined}
            />
          ) : (
            <AnswerView key={message.id} message={message} />
          ),
        )}
        {pending ? (
          <>
            <Question text={pending.question} onLayout={reveal} />
            <Progress {...pending} />
          </>
        ) : (
          <Suggestions asked={questions.map(({ parts }) => plainText(parts))} onAsk={ask} />
        )}
      </Page>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingBottom: space.xxl },
  question: { marginBottom: -space.lg },
});
