import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { InvoiceItem } from '../records/invoice';
import { ItemForm } from './items';
import { invoiceStanding, receivables, unsendableFields } from './standing';
import { invoiceTotals } from './totals';

const line = (quantity, unitCents, isTaxed = true) =>
  ItemForm.parse({ description: 'Work', quantity, unitCents, isTaxed });

test('tax is rounded once: three lines of $0.30 at 5% owe 5 cents, not 6', () => {
  const lines = [line(1, 30), line(1, 30), line(1, 30)];
  expect(invoiceTotals({ lines, taxPercent: 5 })).toMatchObject({ taxCents: 5, totalCents: 95 });
});

test('untaxed labor takes no share of the tax on materials', () => {
  const lines = [line(1, 12_345), line(6, 7500, false)];
  expect(invoiceTotals({ lines, taxPercent: 8.25 })).toMatchObject({
    lines: [{ taxCents: 1018 }, { amountCents: 45_000, taxCents: 0 }],
    totalCents: 58_363,
  });
});

test('version 1.0.0, which knows only bare items, can’t take an untaxed line for a taxed one', () => {
  expect(InvoiceItem.parse(line(1, 100))).toEqual(line(1, 100));
  expect(InvoiceItem.safeParse(line(1, 100, false)).success).toBe(false);
});

test('half a cent in a line rounds up, whatever floating point makes of the quantity', () => {
  expect(invoiceTotals({ lines: [line(1.15, 10), line(0.29, 50)], taxPercent: 0 }).totalCents).toBe(
    12 + 15,
  );
});

test('the lines and their taxes always add up to the total', () => {
  const lines = fc.array(
    fc
      .tuple(fc.integer({ min: 1, max: 10_000_000 }), fc.nat(99_999_999), fc.boolean())
      .map(([hundredths, unitCents, isTaxed]) => line(hundredths / 100, unitCents, isTaxed)),
  );
  fc.assert(
    fc.property(fc.record({ lines, taxPercent: fc.constantFrom(0, 7, 8.875, 100) }), (terms) => {
      const totals = invoiceTotals(terms);
      expect(sumBy(totals.lines, (one) => one.amountCents + (one.isTaxed ? one.taxCents : 0))).toBe(
        totals.totalCents,
      );
    }),
  );
});

const sent = {
  status: 'sent',
  isBeingPaid: false,
  dueDate: '2026-03-10',
  lines: [line(1, 1000)],
  taxPercent: 0,
};

test('an invoice is overdue from the day after it is due, unless its transfer is on the way', () => {
  expect(invoiceStanding(sent, '2026-03-10')).toBe('sent');
  expect(invoiceStanding(sent, '2026-03-11')).toBe('overdue');
  expect(receivables([sent, { ...sent, isBeingPaid: true }], '2026-03-11')).toEqual({
    unpaidCents: 2000,
    overdueCents: 1000,
  });
});

test('a draft needs an address, a chargeable total and a due date that is not past', () => {
  expect(unsendableFields({ ...sent, customerEmail: 'a@example.com' }, '2026-03-10')).toEqual([]);
  const wanting = { ...sent, customerEmail: null, lines: [line(1, 49)] };
  expect(unsendableFields(wanting, '2026-03-11')).toEqual(['customerEmail', 'lines', 'dueDate']);
});
