import { useLingui } from '@lingui/react/macro';
import { yearPeriod } from '@mileage/core/day';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useLive, useToday } from '../../runtime';
import { ListRow, Loaded, Section, Tag } from '../../ui';
import { hasRecords } from '../exports/tax-year';
import { type BooksYear, getQuestions, MAX_COUNTED } from './queries';
import { OdometerRow } from './odometer-row';
import { useLikelyDuplicates } from './use-likely-duplicates';
import { type Question, useQuestionWords } from './use-question-words';

function QuestionRow({
  question,
  count,
  books,
}: {
  question: Question;
  count: number;
  books: BooksYear;
}) {
  const { title, why } = useQuestionWords()[question];
  if (count === 0) return null;
  const params = { question, businessId: books.business.id, year: books.year };
  return (
    <ListRow
      title={title}
      detail={why}
      trailing={
        <Tag tone="warning" label={count < MAX_COUNTED ? `${count}` : `${MAX_COUNTED - 1}+`} />
      }
      href={{ pathname: '/tax-time/[question]', params }}
    />
  );
}

function Questions(books: BooksYear) {
  const { t } = useLingui();
  const questions = useLive(getQuestions, books, useToday());
  const duplicates = useLikelyDuplicates(books);
  return (
    <Loaded query={questions}>
      {({ purpose, receipt, fuel, tax, taxPaid, vehicles }) => (
        <>
          <QuestionRow question="purpose" count={purpose} books={books} />
          {vehicles.map((vehicle) => (
            <OdometerRow key={vehicle.id} vehicle={vehicle} {...books} />
          ))}
          <QuestionRow question="receipt" count={receipt} books={books} />
          <QuestionRow question="fuel" count={fuel} books={books} />
          <QuestionRow question="tax" count={tax} books={books} />
          <QuestionRow question="tax-paid" count={taxPaid} books={books} />
          <Loaded query={duplicates}>
            {({ length }) =>
              purpose + receipt + fuel + tax + taxPaid + vehicles.length + length > 0 ? (
                <QuestionRow question="duplicate" count={length} books={books} />
              ) : (
                <ListRow
                  icon={CircleCheck}
                  tone="income"
                  title={t`Nothing to fix`}
                  detail={t`Purposes, odometer readings, receipts and fuel are in order, with no duplicates.`}
                />
              )
            }
          </Loaded>
        </>
      )}
    </Loaded>
  );
}

/** What an auditor would question in a year, each a tap from its fix. An empty year shows nothing. */
export function TaxReadiness({ business, year }: BooksYear) {
  const { t } = useLingui();
  const isInUse = useLive(hasRecords, business.id, yearPeriod(year)).data;
  if (!isInUse) return null;
  return (
    <Section title={t`Ready for tax time: ${year}`}>
      <Questions business={business} year={year} />
    </Section>
  );
}
