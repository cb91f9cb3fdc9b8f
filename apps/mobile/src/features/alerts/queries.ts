import {
  isUnreviewedBankLine,
  progressToward,
  unreviewedTotals,
} from '@mileage/core/alerts/limits';
import type { Period } from '@mileage/core/day';
import type { Business } from '@mileage/core/records/business';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../../db/store';
import { matchesOf } from '../review/match-queries';
import { entryTotals, listEntries } from '../transactions/queries';

/** Far more than a bank sends in a month. It bounds the work after a large import. */
const MAX_PENDING = 2000;

async function unreviewedIn(reader: Reader, business: Business, month: Period) {
  const pending = await listEntries(
    reader,
    business.id,
    { ...month, status: 'pending' },
    MAX_PENDING,
  );
  const lines = pending.filter(isUnreviewedBankLine);
  return unreviewedTotals(lines, await matchesOf(reader, business.id, lines), business);
}

/** Each limit with the month's spending against it. The one on all spending comes first. */
export async function listLimits(reader: Reader, business: Business, month: Period) {
  const rules = await reader.list(
    'alertRules',
    Q.where('businessId', business.id),
    Q.sortBy('categoryKey'),
  );
  if (rules.length === 0) return [];
  const [confirmed, unreviewed] = await Promise.all([
    entryTotals(reader, business, month),
    unreviewedIn(reader, business, month),
  ]);
  return rules.map((rule) => progressToward(rule, confirmed, unreviewed));
}
