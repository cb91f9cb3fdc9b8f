import { addDays, yearPeriod } from '@mileage/core/day';
import { MATCH_WINDOW_DAYS } from '@mileage/core/matching/find-matches';
import type { Cents } from '@mileage/core/money';
import { inBatches, type Progress } from '@mileage/core/progress';
import { likelyDuplicates, withEqualsNearby } from '@mileage/core/readiness/duplicates';
import type { Transaction } from '@mileage/core/records/transaction';
import { Q } from '@nozbe/watermelondb';
import sql from 'sql-template-tag';
import { type BulkRead, readInBulk } from '../../db/read-in-bulk';
import type { Reader } from '../../db/store';
import { oneOf } from '../transactions/filter-sql';
import { selectEntries } from '../transactions/queries';
import type { BooksYear } from './queries';

const SUSPECTS_PER_READ = 500;

type Movement = Pick<Transaction, 'date' | 'amountCents'> & { rowid: number };

/** The index alone holds this much. Only the few suspects are then read whole. */
const MOVEMENTS: BulkRead<[number, Cents], Movement> = {
  table: 'transactions',
  where: `status = 'confirmed'`,
  pack: 'json_array(rowid, amountCents)',
  unpack: ([rowid, amountCents], date) => ({ rowid, amountCents, date }),
};

export async function findLikelyDuplicates(
  reader: Reader,
  { business, year }: BooksYear,
  progress: Progress,
) {
  const { from, to } = yearPeriod(year);
  const period = { from: addDays(from, -MATCH_WINDOW_DAYS), to: addDays(to, MATCH_WINDOW_DAYS) };
  const movements = await readInBulk(reader, MOVEMENTS, business.id, period, progress);
  const suspects = withEqualsNearby(movements).map(({ rowid }) => rowid);

  const entries: Transaction[] = [];
  await inBatches(suspects, SUSPECTS_PER_READ, progress, async (rowids) => {
    const query = sql`select * from transactions not indexed
      where rowid ${oneOf(rowids)} and businessId = ${business.id}`;
    entries.push(...(await selectEntries(reader, query)));
  });
  const dismissals = await reader.list('matchDismissals', Q.where('businessId', business.id));
  const dismissedIds = new Set(dismissals.map(({ id }) => id));
  return likelyDuplicates({ business, year, entries, dismissedIds }, progress);
}
