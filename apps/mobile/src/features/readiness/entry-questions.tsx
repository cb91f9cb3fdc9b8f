import { useLingui } from '@lingui/react/macro';
import { waive } from '@mileage/core/readiness/waive';
import type { Transaction } from '@mileage/core/records/transaction';
import type { Waiver } from '@mileage/core/records/waiver';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useEdit, usePaged, useStore } from '../../runtime';
import {
  Amount,
  Beside,
  Button,
  type ButtonProps,
  Column,
  ListRow,
  Row,
  space,
  Text,
  useFormat,
} from '../../ui';
import { chosenBusiness } from '../businesses/current';
import { attachHref } from '../receipts/links';
import { MatchItem } from '../review/match-item';
import { useEntryWords } from '../transactions/use-entry-words';
import { type BooksYear, listExpensesWithoutReceipt, listFuelWithoutDrive } from './queries';
import { QuestionList } from './question-list';
import { useLikelyDuplicates } from './use-likely-duplicates';

export function QuestionedEntry({
  entry,
  answers,
}: {
  entry: Transaction;
  answers: ButtonProps[];
}) {
  const format = useFormat();
  const words = useEntryWords();
  const [title, day] = [words.title(entry), format.day(entry.date)];
  const detail = (
    <Column>
      <Beside end={<Amount signed cents={entry.amountCents} />}>
        <Text variant="small" tone="muted">{`${day} · ${words.category(entry)}`}</Text>
      </Beside>
      <Row justify="space-between" wrap>
        {answers.map((answer) => (
          <Button
            key={answer.label}
            variant="quiet"
            spokenLabel={`${answer.label}: ${title}, ${day}`}
            {...answer}
          />
        ))}
      </Row>
    </Column>
  );
  return <ListRow title={title} detail={detail} />;
}

interface WaivableProps {
  question: Waiver['question'];
  list: ReturnType<typeof usePaged<[BooksYear], Transaction>>;
  fixLabel: string;
  onFix: (entry: Transaction) => unknown;
  waiveLabel: string;
}

/** Entries that are each fixed, or else taken off the list. */
export function Waivable({ question, list, fixLabel, onFix, waiveLabel }: WaivableProps) {
  const { t } = useLingui();
  const edit = useEdit();
  const listed = list.query.data ?? [];
  const count = listed.length;
  const takeOff = (entries: Transaction[]) =>
    edit(
      entries.map((entry) => waive(question, entry)),
      t`Taken off the list`,
    );
  const answersFor = (entry: Transaction) => [
    { label: fixLabel, onPress: () => onFix(entry) },
    { label: waiveLabel, onPress: () => takeOff([entry]) },
  ];
  const footer = count > 1 && (
    <Button
      variant="secondary"
      label={t`Take these ${count} off the list`}
      onPress={() => takeOff(listed)}
    />
  );
  return (
    <QuestionList question={question} {...list} footer={footer}>
      {(entry) => <QuestionedEntry entry={entry} answers={answersFor(entry)} />}
    </QuestionList>
  );
}

export function ReceiptQuestion(books: BooksYear) {
  const { t } = useLingui();
  return (
    <Waivable
      question="receipt"
      list={usePaged(listExpensesWithoutReceipt, books)}
      fixLabel={t`Attach a receipt`}
      onFix={(entry) => router.push(attachHref(entry))}
      waiveLabel={t`I have none`}
    />
  );
}

export function FuelQuestion(books: BooksYear) {
  const { t } = useLingui();
  const store = useStore();

  async function addTrip({ businessId, date }: Transaction) {
    // A new trip goes to the current business, and Exports may be showing another.
    await store.setLocal(chosenBusiness, businessId);
    router.push({ pathname: '/trip/new', params: { day: date } });
  }

  return (
    <Waivable
      question="fuel"
      list={usePaged(listFuelWithoutDrive, books)}
      fixLabel={t`Add the trip`}
      onFix={addTrip}
      waiveLabel={t`No trip to add`}
    />
  );
}

export function DuplicateQuestion(books: BooksYear) {
  return (
    <QuestionList question="duplicate" query={useLikelyDuplicates(books)}>
      {(match) => (
        <Column style={styles.match}>
          <MatchItem group={[match]} />
        </Column>
      )}
    </QuestionList>
  );
}

const styles = StyleSheet.create({ match: { paddingTop: space.xl } });
