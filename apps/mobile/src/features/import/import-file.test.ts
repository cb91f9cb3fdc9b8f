import { ruleFor } from '@mileage/core/categorize/suggest';
import { update } from '@mileage/core/records/changes';
import { Q } from '@nozbe/watermelondb';
import { describe, expect, it } from 'vitest';
import { importingPhone, LOG, STATEMENT } from '../../../../../test/support/importing';

describe('a statement', () => {
  it('arrives pending, with clean names and suggestions', async () => {
    const { store, business, bring, entries } = await importingPhone();
    await store.write([
      ruleFor(business.id, 'orr', { categoryKey: 'materials', isBusiness: true }),
    ]);
    const { importId } = await bring(STATEMENT);
    expect(await entries()).toMatchObject([
      {
        merchant: 'Moss Cafe',
        categoryKey: 'meals',
        status: 'pending',
        source: 'import',
        importId,
      },
      { categoryKey: 'parking-tolls' },
      { categoryKey: 'parking-tolls' },
      { merchant: 'Orr Hardware', categoryKey: 'materials' },
    ]);
    expect(await store.list('imports')).toMatchObject([{ id: importId, rowCount: 4 }]);
  });

  it('keeps two equal tolls, and adds none when it comes again, even after an edit', async () => {
    const { store, bring, entries } = await importingPhone();
    await bring(STATEMENT);
    await store.write([
      update('transactions', (await entries())[1].id, { date: '2025-01-01', amountCents: -1 }),
    ]);
    expect(await bring(STATEMENT)).toMatchObject({ importId: null, transactionCount: 0 });
    expect(await entries()).toHaveLength(4);
  });

  it('gives the same records on two offline phones', async () => {
    const first = await importingPhone();
    const second = await importingPhone({ id: first.business.id });
    await Promise.all([first.bring(STATEMENT), second.bring(STATEMENT, { name: 'checking' })]);
    for (const table of ['transactions', 'accounts', 'imports']) {
      expect(await second.idsIn(table)).toEqual(await first.idsIn(table));
    }
  });

  it('can be finished after it was cut short', async () => {
    const { store, bring } = await importingPhone();
    const text = `Date,Description,Amount\n${'2026-11-05,TOLL,-2.75\n'.repeat(10_500)}`;
    const progress = async (done) => done > 0.99 && Promise.reject(new Error('killed'));
    await expect(bring(text, { progress })).rejects.toThrow('killed');
    expect(await store.list('imports')).toMatchObject([{ rowCount: 10_000 }]);
    await bring(text);
    expect(await store.count('transactions')).toBe(10_500);
  });
});

describe('a mileage log', () => {
  it('arrives as trips, with parking as a pending entry, once', async () => {
    const { store, bring, entries } = await importingPhone();
    await bring(LOG);
    await bring(LOG.replace('Shop', 'Workshop'));
    const trips = await store.list('trips', Q.sortBy('day'));
    expect(trips).toMatchObject([
      {
        day: '2026-11-16',
        class: 'business',
        purpose: 'Repair',
        startAt: Date.parse('2026-11-16T13:05Z'),
      },
      { day: '2026-12-31', class: 'personal', endAt: Date.parse('2027-01-01T05:12Z') },
    ]);
    expect(await entries()).toMatchObject([
      { amountCents: -400, categoryKey: 'parking-tolls', status: 'pending', tripId: trips[0].id },
    ]);
  });
});
