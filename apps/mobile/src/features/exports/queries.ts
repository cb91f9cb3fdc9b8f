import { yearPeriod } from '@mileage/core/day';
import type { Progress } from '@mileage/core/progress';
import type { ReportHead } from '@mileage/core/export/report';
import type { YearBooks } from '@mileage/core/export/year/year-records';
import type { Business } from '@mileage/core/records/business';
import { Q } from '@nozbe/watermelondb';
import { readInBulk } from '../../db/read-in-bulk';
import type { Reader } from '../../db/store';
import { getMileageSummary } from '../mileage-year/queries';
import { entryTotals } from '../transactions/queries';
import { PACKED_ENTRIES } from './packed-entries';

export async function getYearBooks(
  reader: Reader,
  head: ReportHead,
  progress: Progress,
): Promise<YearBooks> {
  const accounts = await reader.listWithDeleted(
    'accounts',
    Q.where('businessId', head.business.id),
  );
  return {
    ...head,
    accountNames: new Map(accounts.map(({ id, name }) => [id, name])),
    mileage: await getMileageSummary(reader, head.business, head.year),
    entries: await readInBulk(
      reader,
      PACKED_ENTRIES,
      head.business.id,
      yearPeriod(head.year),
      progress,
    ),
  };
}

export async function getYearPreview(reader: Reader, business: Business, year: number) {
  const period = yearPeriod(year);
  const [pending] = await reader.sql<{ count: number }>(
    ['transactions'],
    `select count(*) as count from transactions indexed by transactions_pending
     where businessId = ? and deletedAt is null and status = 'pending' and date between ? and ?`,
    [business.id, period.from, period.to],
  );
  return { ...(await entryTotals(reader, business, period)), pendingCount: pending?.count ?? 0 };
}
