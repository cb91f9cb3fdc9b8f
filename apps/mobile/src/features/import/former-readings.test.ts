import { noProgress } from '@mileage/core/progress';
import { remove, update } from '@mileage/core/records/changes';
import { Q } from '@nozbe/watermelondb';
import { groupBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { amountsOf, importingPhone } from '../../../../../test/support/importing';
import { findNew } from './find-new';

describe('a statement', () => {
  it.each(['Orr', 'Orr balance'])(
    'adds nothing for a job that an earlier import took as its pay less its cost: %s',
    async (name) => {
      const { bring, entries } = await importingPhone();
      const jobs = `Date,Payee,Income,Expenses\n2026-11-03,${name},350,120\n2026-11-04,Elm,,45`;
      const columns = { date: 0, description: 1, moneyIn: 2, moneyOut: 3 };
      await bring(jobs, { corrections: { columns, columnDirections: {}, splitsPairs: false } });
      await bring(jobs);
      expect(await entries()).toMatchObject([{ amountCents: 23_000 }, { amountCents: -4500 }]);
    },
  );

  it.each([
    [
      'Amount,Fee,Total',
      '50.00,-2.00,48.00',
      { columns: { date: 0, description: 1, amount: 4 } },
      [4800],
    ],
    [
      'Amount,Fee,Total',
      '50.00,-2.00,48.00',
      { columns: { date: 0, description: 1, amount: 2 } },
      [-200, 5000],
    ],
    [
      'Amount,Tip,Total',
      '50.00,5.00,55.00',
      { columns: { date: 0, description: 1, amount: 2 } },
      [5000],
    ],
    ['Income,Tips', '50.00,50.00', { columnDirections: {} }, [5000, 5000]],
    ['Income,Tips', '50.00,5.00', { columnDirections: { Tips: -1 } }, [-500, 5000]],
  ])(
    'counts once a row of %s that an earlier import read another way',
    async (headers, figures, corrections, amounts) => {
      const { bring, entries } = await importingPhone();
      const first = `Date,Name,${headers}\n2026-11-03,Orr,${figures}`;
      await bring(first, { corrections });
      await bring(`${first}\n2026-11-20,Kim,${figures}`);
      const days = groupBy(await entries(), ({ date }) => date);
      expect(amountsOf(days['2026-11-03']).sort()).toEqual(amounts);
      expect(days['2026-11-20']).toBeDefined();
    },
  );

  it.each([
    ['its total', { columns: { date: 0, description: 1, amount: 7 } }, [11_000]],
    ['its Monday', { columns: { date: 0, description: 1, amount: 2 } }, [4000, 7000]],
  ])('counts once a week that an earlier import read by %s', async (_, reading, amounts) => {
    const { bring, entries } = await importingPhone();
    const week = (date) => `${date},Orr,$40.00,,,,$70.00,$110.00`;
    const first = `Week of,Client,Mon,Tue,Wed,Thu,Fri,Total\n${week('2026-11-02')}`;
    await bring(first, { corrections: { ...reading, columnDirections: {} } });
    await bring(`${first}\n${week('2026-11-09')}`);
    expect(amountsOf(await entries())).toEqual([...amounts, 4000, 7000]);
  });

  it('gives a week’s day the id that it had on the week’s date', async () => {
    const { bring, entries } = await importingPhone();
    await bring('Date,Name,Amount\n2026-11-02,Orr - Fri,70.00', {
      corrections: { isSignReversed: false },
    });
    await bring('Week of,Client,Mon,Tue,Wed,Thu,Fri\n2026-11-02,Orr,$40.00,,,,$70.00');
    expect(amountsOf(await entries()).sort()).toEqual([4000, 7000]);
  });

  it('names the other party of a wallet’s request, and keeps the id that it has as a payment', async () => {
    const { bring, entries } = await importingPhone();
    const wallet = (type) => `Date,Type,From,To,Amount
      2026-11-03,${type},Ana,Orr,+ $90.00
      2026-11-04,${type},Kim,Ana,- $20.00`;
    await bring(wallet('Charge'));
    await bring(wallet('Payment'));
    expect(await entries()).toMatchObject([{ descriptor: 'Orr' }, { descriptor: 'Kim' }]);
  });

  it('leaves deleted a row that an earlier import read another way', async () => {
    const { store, bring, entries } = await importingPhone();
    const first = 'Date,Client,Amount,Tip,Total\n2026-11-03,Orr,50.00,5.00,55.00';
    await bring(first, { corrections: { columns: { date: 0, description: 1, amount: 2 } } });
    await store.write([remove('transactions', (await entries())[0].id)]);
    await bring(`${first}\n2026-11-20,Kim,20.00,2.00,22.00`);
    expect(amountsOf(await entries())).toEqual([2200]);
  });

  it('counts once the tables side by side that an earlier import took for one', async () => {
    const { bring } = await importingPhone();
    const file = (date) =>
      `Date,Name,Income,,${date},Vendor,Expense\n2026-11-03,Orr,90.00,,2026-11-01,Elm,40.00`;
    await bring(file('Bought'));
    expect((await bring(file('Date'))).transactionCount).toBe(0);
  });

  it('keeps a refund that looks like its purchase under an earlier import’s signs', async () => {
    const { bring, entries } = await importingPhone();
    await bring('Date,Name,Amount\n2026-11-03,Orr,25.00', {
      corrections: { isSignReversed: true },
    });
    await bring('Date,Name,Amount\n2026-11-03,Orr,-25.00\n2026-11-03,Orr,25.00', {
      corrections: { isSignReversed: false },
    });
    expect(amountsOf(await entries()).sort()).toEqual([-2500, 2500]);
  });
});

describe('a mileage log', () => {
  it('keeps deletions and corrections when it comes again with its places', async () => {
    const { store, bring } = await importingPhone();
    await bring('Date,Miles\n2026-11-16,12\n2026-11-17,3');
    const [first, second] = await store.list('trips', Q.sortBy('day'));
    await store.write([remove('trips', first.id), update('trips', second.id, { meters: 9000 })]);
    const longer = 'Date,Client,Miles\n2026-11-16,Orr,12\n2026-11-17,Pike,3\n2026-11-18,Elm,5';
    expect((await bring(longer)).tripCount).toBe(1);
  });

  it.each([
    ['Km,Trips,Total km', '10,2,20', { date: 0, to: 1, distance: 2 }, [10_000], 1],
    ['Round trip km,Trips', '10,2', { date: 0, to: 1, distance: 2 }, [10_000], 1],
    ['Km out,Km back', '10,11', { date: 0, to: 1, distance: 2 }, [10_000, 11_000], 0],
    ['Mon,Tue,Wed,Thu,Fri,Total km', '4,,6,,,10', { date: 0, to: 1, distance: 7 }, [10_000], 1],
  ])(
    'counts once a row of %s that an earlier import read another way, and says if it differs',
    async (headers, figures, columns, meters, differingCount) => {
      const { store, business, open, bring } = await importingPhone();
      const first = `Date,To,${headers}\n2026-11-02,Orr,${figures}`;
      await bring(first, { corrections: { columns, moreDistances: [], repeatsColumn: null } });
      const longer = `${first}\n2026-11-16,Kim,${figures}`;
      const delivery = { ...(await open(longer)).preview, vehicles: new Map() };
      expect(await findNew(store, business, delivery, noProgress)).toMatchObject({
        differingCount,
      });
      await bring(longer);
      const trips = groupBy(await store.list('trips', Q.sortBy('meters')), (trip) => trip.endLabel);
      expect(trips.Orr.map((trip) => trip.meters)).toEqual(meters);
      expect(trips.Kim).toBeDefined();
    },
  );
});

it.each([
  ['transactions', 'Fare,Tip,Fee,Total', '45.00,5.00,-2.00,48.00', { feeRule: 'before' }],
  ['trips', 'Round trip km,Trips', '10,3', { repeatsColumn: null }],
])(
  'gives %s the ids that 1.1.0 gives a row of %s',
  async (table, headers, figures, corrections) => {
    const file = `Date,Client,${headers}\n2026-11-16,Orr,${figures}`;
    const newer = await importingPhone();
    const older = await importingPhone({ id: newer.business.id });
    await Promise.all([newer.bring(file), older.bring(file, { corrections })]);
    expect(await older.idsIn(table)).toEqual(await newer.idsIn(table));
  },
);

it.each([
  ['One-way miles', 'Round trip?', 'Yes'],
  ['Total miles', 'Commuting miles', '4'],
])(
  'counts no mile twice in a log of %s that was first read without %s',
  async (distance, header, cell) => {
    const { bring } = await importingPhone();
    await bring(`Date,To,${distance}\n2026-11-16,Orr,10`);
    const longer = `Date,To,${distance},${header}\n2026-11-16,Orr,10,${cell}\n2026-11-16,Elm,7,`;
    expect((await bring(longer)).tripCount).toBe(1);
  },
);
