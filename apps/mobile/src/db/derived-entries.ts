import type { DerivedTable } from './derived';

const TALLY_KEY = 'businessId, month, categoryKey, isIn';

const tallyKeyOf = (entry: 'old' | 'new') =>
  `${entry}.businessId, substr(${entry}.date, 1, 8) || '01', ifnull(${entry}.categoryKey, ''), ${entry}.amountCents > 0`;

const isTallied = (entry: 'old' | 'new') =>
  `${entry}.status = 'confirmed' and ${entry}.isBusiness and ${entry}.splits is null and ${entry}.deletedAt is null`;

/** What a registrant recovers of an entry, which is never more than its amount. */
export const taxWithin = (entry: string) =>
  `min(${entry}.gstCents + ${entry}.qstCents, abs(${entry}.amountCents))`;

/** Each month's confirmed, unsplit business entries, summed by category and direction. */
export const ENTRY_TALLIES: DerivedTable = {
  name: 'derived_entry_tallies',
  columns: `${TALLY_KEY}, amountCents, taxCents, count, primary key (${TALLY_KEY})`,
  source: 'transactions',
  watched: [
    ...['status', 'isBusiness', 'splits', 'deletedAt'],
    ...['businessId', 'date', 'categoryKey', 'amountCents', 'gstCents', 'qstCents'],
  ],
  add: `
    insert into derived_entry_tallies
    select ${tallyKeyOf('new')}, new.amountCents, ${taxWithin('new')}, 1 where ${isTallied('new')}
    on conflict do update set amountCents = amountCents + excluded.amountCents,
      taxCents = taxCents + excluded.taxCents, count = count + 1;`,
  subtract: `
    update derived_entry_tallies set amountCents = amountCents - old.amountCents,
      taxCents = taxCents - ${taxWithin('old')}, count = count - 1
    where ${isTallied('old')} and (${TALLY_KEY}) = (${tallyKeyOf('old')});
    delete from derived_entry_tallies where count = 0 and (${TALLY_KEY}) = (${tallyKeyOf('old')});`,
};
