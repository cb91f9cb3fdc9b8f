import { useLingui } from '@lingui/react/macro';
import { waive } from '@mileage/core/readiness/waive';
import type { Transaction } from '@mileage/core/records/transaction';
import { router } from 'expo-router';
import { useEdit, useStore } from '../../runtime';
import {
  Amount,
  Beside,
  Button,
  type ButtonProps,
  Column,
  ListRow,
  Row,
  Text,
  useFormat,
} from '../../ui';
import { chosenBusiness } from '../businesses/current';
import { attachHref } from '../receipts/links';
import { ProposedMatch } from '../review/proposed-match';
import { useEntryWords } from '../transactions/use-entry-words';
import { type BooksYear, listExpensesWithoutReceipt, listFuelWithoutDrive } from './queries';
import { QuestionList, usePagedQuestion } from './question-list';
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

export function ReceiptQuestion(books: BooksYear) {
  const { t } = useLingui();
  const edit = useEdit();
  const answersFor = (entry: Transaction) => [
    { label: t`Attach a receipt`, onPress: () => router.push(attachHref(entry)) },
    {
      label: t`I have none`,
      onPress: () => edit([waive('receipt', entry)], t`Taken off the list`),
    },
  ];
  return (
    <QuestionList question="receipt" {...usePagedQuestion(listExpensesWithoutReceipt, books)}>
      {(entry) => <QuestionedEntry entry={entry} answers={answersFor(entry)} />}
    </QuestionList>
  );
}

export function FuelQuestion(books: BooksYear) {
  const { t } = useLingui();
  const edit = useEdit();
  const store = useStore();

  async function addTrip({ businessId, date }: Transaction) {
    // A new trip goes to the current business, and Exports may be showing another.
    await store.setLocal(chosenBusiness, businessId);
    router.push({ pathname: '/trip/new', params: { day: date } });
  }

  const answersFor = (entry: Transaction) => [
    { label: t`Add the trip`, onPress: () => addTrip(entry) },
    {
      label: t`No trip to add`,
      onPress: () => edit([waive('fuel', entry)], t`Taken off the list`),
    },
  ];
  return (
    <QuestionList question="fuel" {...usePagedQuestion(listFuelWithoutDrive, books)}>
      {(entry) => <QuestionedEntry entry={entry} answers={answersFor(entry)} />}
    </QuestionList>
  );
}

export function DuplicateQuestion(books: BooksYear) {
  return (
    <QuestionList question="duplicate" query={useLikelyDuplicates(books)}>
      {(match) => <ProposedMatch match={match} />}
    </QuestionList>
  );
}
