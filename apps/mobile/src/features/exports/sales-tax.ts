import { within } from '@mileage/core/books/filter';
import { type LedgerEntry, registeredPeriod } from '@mileage/core/books/ledger';
import type { Period } from '@mileage/core/day';
import type { Business } from '@mileage/core/records/business';
import { salesTaxSummary, taxedPostings } from '@mileage/core/tax/sales-tax-summary';
import sql from 'sql-template-tag';
import type { Reader } from '../../db/store';
import { entriesIn } from '../transactions/filter-sql';
import { AS_BOOKED, select, selectEntries } from '../transactions/queries';

export async function getSalesTax(reader: Reader, business: Business, period: Period) {
  const days = within(period, registeredPeriod(business) ?? period);
  const confirmed = entriesIn('by_date', business.id, { ...days, status: 'confirmed' });
  const isSummable = sql`splits is null and gstCents + qstCents <= abs(amountCents)`;
  const sums = await select<Omit<LedgerEntry, keyof typeof AS_BOOKED>>(
    reader,
    sql`select date, categoryKey, sum(amountCents) as amountCents,
        sum(gstCents) as gstCents, sum(qstCents) as qstCents
      from ${confirmed} and isBusiness and ${isSummable}
      group by categoryKey, amountCents > 0, gstCents + qstCents > 0`,
  );
  const others = await selectEntries(
    reader,
    sql`select * from ${confirmed} and not (${isSummable})`,
  );
  const entries = [...sums.map((sum) => ({ ...sum, ...AS_BOOKED })), ...others];
  return salesTaxSummary(taxedPostings(entries, business));
}
