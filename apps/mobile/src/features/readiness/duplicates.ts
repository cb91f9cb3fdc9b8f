import type { Entry } from '@mileage/core/export/year/entry';
import { inBatches, type Progress } from '@mileage/core/progress';
import { likelyDuplicates, withEqualsNearby } from '@mileage/core/readiness/duplicates';
import type { Transaction } from '@mileage/core/records/transaction';
import { Q } from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import type { Reader } from '../../db/store';
import { listEntriesAround } from '../transactions/entries-around';
import { oneOf } from '../transactions/filter-sql';
import { selectEntries } from '../transactions/queries';
import type { BooksYear } from './queries';

const SUSPECTS_PER_READ = 500;

/** For a caller that has the entries around the year already. Only the suspects are read whole. */
export async function findDuplicatesAmong(
  reader: Reader,
  { business, year }: BooksYear,
  around: readonly Entry[],
  progress: Progress,
) {
  const suspects = withEqualsNearby(around.filter(({ status }) => status === 'confirmed'));
  const entries: Transaction[] = [];
  await inBatches(suspects, SUSPECTS_PER_READ, progress, async (batch) => {
    const query = sql`select * from transactions where id ${oneOf(batch.map(({ id }) => id))}`;
    entries.push(...(await selectEntries(reader, query)));
  });
  const dismissals = await reader.list('matchDismissals', Q.where('businessId', business.id));
  const dismissedIds = new Set(dismissals.map(({ id }) => id));
  return likelyDuplicates({ business, year, entries, dismissedIds }, progress);
}

export async function findLikelyDuplicates(reader: Reader, books: BooksYear, progress: Progress) {
  const around = await listEntriesAround(reader, books.business.id, books.year, progress);
  return findDuplicatesAmong(reader, books, around, progress);
}
