import { useLingui } from '@lingui/react/macro';
import { yearPeriod } from '@mileage/core/day';
import { sum } from 'es-toolkit';
import { useLive, useToday } from '../../runtime';
import { ListRow, Loaded, Section, Tag } from '../../ui';
import { hasRecords } from '../exports/tax-year';
import { questionHref } from './links';
import { type BooksYear, getQuestions, MAX_COUNTED } from './queries';
import { OdometerRow } from './odometer-row';
import { useLikelyDuplicates } from './use-likely-duplicates';
import { Question, useQuestionWords } from './use-question-words';
import { Verdict } from './verdict';

interface QuestionRowProps {
  question: Question;
  count: number;
  books: BooksYear;
}

const COUNTED = Question.exclude(['duplicate']).options;

function QuestionRow({ question, count, books }: QuestionRowProps) {
  const { title, why } = useQuestionWords()[question];
  if (count === 0) return null;
  const label = count < MAX_COUNTED ? `${count}` : `${MAX_COUNTED - 1}+`;
  return (
    <ListRow
      title={title}
      detail={why}
      trailing={<Tag tone="warning" label={label} />}
      href={questionHref(question, books)}
    />
  );
}

function Questions(books: BooksYear) {
  const questions = useLive(getQuestions, books, useToday());
  const duplicates = useLikelyDuplicates(books);
  return (
    <Loaded query={questions}>
      {({ vehicles, waiting, ...counts }) => (
        <>
          {COUNTED.map((question) => (
            <QuestionRow
              key={question}
              question={question}
              count={counts[question]}
              books={books}
            />
          ))}
          {vehicles.map((vehicle) => (
            <OdometerRow key={vehicle.id} vehicle={vehicle} {...books} />
          ))}
          <Loaded query={duplicates}>
            {({ length }) =>
              sum(Object.values(counts)) + vehicles.length + length > 0 ? (
                <QuestionRow question="duplicate" count={length} books={books} />
              ) : (
                <Verdict businessId={books.business.id} waiting={waiting} />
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
