import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SharedFields } from './api';
import { putBackShared, takeOutShared } from './shared-fields';

const value = fc.constantFrom(null, 0, false, '', 'short', 'long'.repeat(20), { nested: null });
const anyRow = fc.record({
  table: fc.constantFrom('trips', 'places'),
  row: fc.record({ id: fc.uuid(), a: value, b: value, same: fc.constant(1) }),
});

test('rows come back whole from what is sent of them', () => {
  fc.assert(
    fc.property(fc.array(anyRow, { maxLength: 5 }), (rows) => {
      const sent = JSON.parse(JSON.stringify(takeOutShared(rows)));
      expect(putBackShared(sent.rows, SharedFields.parse(sent.shared))).toEqual(rows);
    }),
    { numRuns: 500 },
  );
});

test('a value that all of a table’s rows have is sent once', () => {
  const rows = [1, 2].map((id) => ({ table: 'trips', row: { id, note: null } }));
  expect(takeOutShared(rows)).toEqual({
    shared: { trips: { note: null } },
    rows: [1, 2].map((id) => ({ table: 'trips', row: { id } })),
  });
});
