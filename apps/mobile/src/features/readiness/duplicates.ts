import { addDays, type Period, widened, yearPeriod } from '@mileage/core/day';
import type { Entry } from '@mileage/core/export/year/entry';
import { DEPOSIT_DAYS } from '@mileage/core/matching/compare';
import { MATCH_WINDOW_DAYS } from '@mileage/core/matching/find-matches';
import { isMarked } from '@mileage/core/matching/joined';
import { isMatch } from '@mileage/core/matching/match';
import { inBatches, type Progress } from '@mileage/core/progress';
import { likelyDuplicates, withEqualsNearby } from '@mileage/core/readiness/duplicates';
import type { Transaction } from '@mileage/core/records/transaction';
import { union, unionBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Reader } from '../../db/store';
import { getBillingDays } from '../invoices/queries';
import { dismissedMatchIds, markedLike } from '../review/match-queries';
import { entriesIn, oneOf } from '../transactions/filter-sql';
import { select, selectEntries } from '../transactions/queries';
import { listYearEntries } from '../transactions/year-entries';
import type { BooksYear } from './queries';

const SUSPECTS_PER_READ = 500;

/** Confirmed entries outside the year, but near enough to be a copy of one inside it. */
async function listNearYear(reader: Reader, { business, year }: BooksYear) {
  const { from, to } = yearPeriod(year);
  const [near, far] = [
    widened({ from, to }, MATCH_WINDOW_DAYS),
    widened({ from, to }, DEPOSIT_DAYS),
  ];
  const list = (days: Period) =>
    select<Pick<Entry, 'id' | 'date' | 'amountCents'>>(
      reader,
      sql`select id, date, amountCents
        from ${entriesIn('confirmed', business.id, { ...days, status: 'confirmed' })}
          and (amountCents > 0 or date between ${near.from} and ${near.to})
        order by date`,
    );
  return Promise.all([
    list({ ...far, to: addDays(from, -1) }),
    list({ ...far, from: addDays(to, 1) }),
  ]);
}

/** Only the suspects are read whole. */
async function questionsAmong(
  reader: Reader,
  { business, year }: BooksYear,
  ofYear: readonly Entry[],
  progress: Progress,
) {
  const [[before, after], dismissedIds, ofPaid] = await Promise.all([
    listNearYear(reader, { business, year }),
    dismissedMatchIds(reader, business.id),
    getBillingDays(reader, business.id),
  ]);
  const confirmed = ofYear.filter(({ status }) => status === 'confirmed');
  const near = before.concat(confirmed, after);
  const equals = withEqualsNearby(near);
  const billingDays = ofPaid && near.some(({ id }) => ofPaid(id)) ? ofPaid : undefined;
  // A deposit of several checks has the amount of none of them.
  const suspects = billingDays
    ? union(
        equals,
        near.filter(({ amountCents }) => amountCents > 0),
      )
    : equals;
  const live: Transaction[] = [];
  await inBatches(suspects, SUSPECTS_PER_READ, progress, async (batch) => {
    const query = sql`select * from transactions where id ${oneOf(batch.map(({ id }) => id))}`;
    live.push(...(await selectEntries(reader, query)));
  });
  const joins = await markedLike(reader, business.id, live.filter(isMarked));
  const entries = unionBy(live, joins, ({ id }) => id);
  return likelyDuplicates({ business, year, entries, dismissedIds, billingDays }, progress);
}

/** For an export, which has the year's entries already and can put no open question. */
export const findDuplicatesAmong = async (...asked: Parameters<typeof questionsAmong>) =>
  (await questionsAmong(...asked)).filter(isMatch);

export async function findLikelyDuplicates(reader: Reader, books: BooksYear, progress: Progress) {
  const ofYear = await listYearEntries(reader, books.business.id, books.year, progress);
  return questionsAmong(reader, books, ofYear, progress);
}
