import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { isEarlyJoin, isRejoin, type Match } from '@mileage/core/matching/match';
import { acceptMatch, dismissMatch } from '@mileage/core/matching/resolve';
import type { Transaction } from '@mileage/core/records/transaction';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useEdit, useLive } from '../../runtime';
import { Button, Row, Section, space, Text, useFormat } from '../../ui';
import { listAccounts } from '../import/queries';
import { EntryRow } from '../transactions/entry-row';
import { reviewHref } from './links';

function useMatchWords(match: Match) {
  const { t } = useLingui();
  if (isRejoin(match)) {
    return {
      question: t`The same line again?`,
      effect: t`What you entered is already joined to a line of this amount. Join this one too if it is a copy, so that the money counts once.`,
      accept: t`Join them`,
      done: t`Duplicate removed`,
    };
  }
  return {
    duplicate: {
      question: t`Entered twice?`,
      effect: t`The first stays, and takes over the other’s note and receipt.`,
      accept: t`Keep one`,
      done: t`Duplicate removed`,
    },
    join: {
      question: t`Already on your statement?`,
      effect: isEarlyJoin(match)
        ? t`Joined, it counts once, on the day that it reached the bank.`
        : t`Joined, it counts once, with your date and the bank’s amount.`,
      accept: t`Join them`,
      done: t`Joined into one transaction`,
    },
    deposit: {
      question: t`Deposited together?`,
      effect: t`These payments add up to the deposit. Joined, they take its place, so the money counts once.`,
      accept: t`Join them`,
      done: t`Joined to the deposit`,
    },
    transfer: {
      question: t`Between your own accounts?`,
      effect: t`A transfer is neither income nor an expense.`,
      accept: t`It’s a transfer`,
      done: t`Confirmed as a transfer`,
    },
  }[match.kind];
}

interface ProposedMatchProps {
  match: Match;
  /** Pairs like it, which get the same answer. */
  others?: Match[];
}

/** Entries that may be one movement of money. Nothing changes until the owner answers. */
export function ProposedMatch({ match, others = [] }: ProposedMatchProps) {
  const { t } = useLingui();
  const format = useFormat();
  const edit = useEdit();
  const { question, effect, accept, done } = useMatchWords(match);
  const accounts = useLive(listAccounts, match.entries[0].businessId).data;
  const all = [match, ...others];
  const count = others.length;
  const showAll = () =>
    router.push(reviewHref(all.flatMap(({ entries }) => entries.map(({ id }) => id))));

  const originOf = ({ accountId, source }: Transaction) =>
    accounts?.find(({ id }) => id === accountId)?.name ??
    (source === 'receipt'
      ? t`Receipt`
      : source === 'manual'
        ? t`Entered by you`
        : t`On your statement`);

  return (
    <Section title={question}>
      {match.entries.map((entry) => (
        <EntryRow
          key={entry.id}
          entry={entry}
          detail={`${format.day(entry.date)} · ${originOf(entry)}`}
        />
      ))}
      {count > 0 && (
        <Row>
          <Button
            variant="quiet"
            label={t`${plural(count, { one: 'And # more pair like it', other: 'And # more pairs like it' })}`}
            onPress={showAll}
          />
        </Row>
      )}
      <Text variant="small" tone="muted" style={styles.effect}>
        {effect}
      </Text>
      <Row gap="sm" wrap>
        <Button
          grow
          variant="secondary"
          label={t`They’re separate`}
          onPress={() => edit(all.flatMap(dismissMatch), t`Kept separate`)}
        />
        <Button grow label={accept} onPress={() => edit(all.flatMap(acceptMatch), done)} />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  effect: { paddingVertical: space.md },
});
