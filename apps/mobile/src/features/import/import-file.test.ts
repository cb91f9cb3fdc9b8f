import { grossUpPayout } from '@mileage/core/categorize/payout';
import { ruleFor } from '@mileage/core/categorize/suggest';
import { previewOf } from '@mileage/core/import/preview';
import { findMatches } from '@mileage/core/matching/find-matches';
import { acceptMatch } from '@mileage/core/matching/resolve';
import { noProgress } from '@mileage/core/progress';
import { create, remove, update } from '@mileage/core/records/changes';
import { Q } from '@nozbe/watermelondb';
import { groupBy, omit } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { fileOf } from '../../../../../test/support/files';
import { expense, testStore } from '../../../../../test/support/store';
import { findNew } from './find-new';
import { importFile } from './import-file';
import { openFile } from './open-file';
import { idForName } from './queries';
import { undoImport } from './undo-import';

const STATEMENT = `
  Date,Description,Amount
  2026-11-03,SQ *MOSS CAFE AUSTIN TX,-25.00
  2026-11-05,ELM BRIDGE TOLL,-2.75
  2026-11-05,ELM BRIDGE TOLL,-2.75
  2026-11-10,ORR HARDWARE,-25.00`;

const LOG = `
  Start Date,End Date,Category,Start,Stop,Miles,Parking,Purpose
  11/16/2026 08:05,11/16/2026 08:30,Business,Shop,Orr Dental,12.5,4.00,Repair
  12/31/2026 23:40,01/01/2027 00:12,Personal,Moss Cafe,Home,3,0,`;

async function phone(businessFields = {}) {
  const { store, business, vehicle } = await testStore(businessFields);
  const open = (text, name = 'file.csv') =>
    openFile(
      store,
      business,
      { name, size: text.length, read: async () => fileOf(text) },
      '2027-01-07',
    );
  async function bring(text, { name = 'Checking', progress, corrections } = {}) {
    const account = { id: idForName('accounts', business.id, name, []), name, kind: 'bank' };
    const file = await open(text);
    const mapping = { ...file.mapping, ...corrections };
    const preview = await previewOf(file.sheet, mapping, business.country);
    const delivery = { ...preview, account, vehicles: new Map([[null, vehicle]]) };
    return importFile(store, business, { ...file, mapping }, delivery, progress);
  }
  const entries = () => store.list('transactions', Q.sortBy('date'), Q.sortBy('id'));
  const idsIn = async (table) => (await store.list(table, Q.sortBy('id'))).map(({ id }) => id);
  const undo = ({ importId }) =>
    undoImport(store, { id: importId, businessId: business.id }, Date.now());
  const acceptAll = async () =>
    store.write(findMatches(await entries(), new Set()).flatMap(acceptMatch));
  return { store, business, open, bring, entries, idsIn, undo, acceptAll };
}

describe('an OFX file with the days of its purchases', () => {
  const toll = (dates) => `<OFX><STMTTRN>${dates}<TRNAMT>-2.75<NAME>ELM TOLL</STMTTRN></OFX>`;

  it.each([
    ['20261231', { date: '2026-12-31', postedOn: '2027-01-04' }],
    ['19700101', { date: '2027-01-04' }],
    ['00000000', { date: '2027-01-04' }],
  ])('books a purchase of %s as %o', async (made, entry) => {
    const { bring, entries } = await phone();
    await bring(toll(`<DTPOSTED>20270104<DTUSER>${made}`));
    expect(await entries()).toMatchObject([entry]);
  });

  it.each([
    ['knows a line that was imported by its posting day', '20270104', 1],
    ['keeps an equal purchase that was posted in the next statement', '20261231', 2],
  ])('%s', async (_, posted, count) => {
    const { bring, entries } = await phone();
    await bring(toll(`<DTPOSTED>${posted}`));
    await bring(toll('<DTPOSTED>20270104<DTUSER>20261231'));
    expect(await entries()).toHaveLength(count);
  });

  it('leaves to the queue a lone line that a CSV worded otherwise on its posting day', async () => {
    const { bring, entries, acceptAll } = await phone();
    await bring('Date,Description,Amount\n2027-01-04,ELM TOLL 0042,-2.75');
    await bring(toll('<DTPOSTED>20270104<DTUSER>20261231'));
    await acceptAll();
    expect(await entries()).toHaveLength(1);
  });
});

describe('a statement', () => {
  it('adds nothing for a job that an earlier import took as its pay less its cost', async () => {
    const { bring, entries } = await phone();
    const jobs = 'Date,Payee,Income,Expenses\n2026-11-03,Orr,350.00,120.00\n2026-11-04,Elm,,45.00';
    const columns = { date: 0, description: 1, moneyIn: 2, moneyOut: 3 };
    await bring(jobs, { corrections: { columns, columnDirections: {} } });
    await bring(jobs);
    expect(await entries()).toMatchObject([{ amountCents: 23_000 }, { amountCents: -4500 }]);
  });

  it('arrives pending, with clean names and suggestions', async () => {
    const { store, business, bring, entries } = await phone();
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
    const { store, bring, entries } = await phone();
    await bring(STATEMENT);
    await store.write([
      update('transactions', (await entries())[1].id, { date: '2025-01-01', amountCents: -1 }),
    ]);
    expect(await bring(STATEMENT)).toMatchObject({ importId: null, transactionCount: 0 });
    expect(await entries()).toHaveLength(4);
  });

  it('keeps another merchant’s equal charge of a week later', async () => {
    const { bring, entries } = await phone();
    await bring('Date,Description,Amount\n2026-11-03,MOSS CAFE,-25.00');
    await bring('Date,Description,Amount\n2026-11-01,RENT,-900.00\n2026-11-10,ORR HARDWARE,-25.00');
    expect(await entries()).toHaveLength(3);
    expect(findMatches(await entries(), new Set())).toEqual([]);
  });

  it('adds only what is new from another format of overlapping weeks', async () => {
    const { bring } = await phone();
    await bring(`${STATEMENT}\n2026-11-03,ELM FUEL 0042,-40.00`);
    const result = await bring(`
      Posted,Payee,Debit,Credit
      11/03/2026,Moss Cafe,25.00,
      11/04/2026,Elm Fuel,40.00,
      11/05/2026,Elm Bridge Toll,2.75,
      11/06/2026,Elm Bridge Toll,2.75,
      11/06/2026,Elm Bridge Toll,2.75,
      11/13/2026,Orr Hardware #12,25.00,`);
    expect(result.transactionCount).toBe(1);
  });

  it('gives the same records on two offline phones', async () => {
    const first = await phone();
    const second = await phone({ id: first.business.id });
    await Promise.all([first.bring(STATEMENT), second.bring(STATEMENT, { name: 'checking' })]);
    for (const table of ['transactions', 'accounts', 'imports']) {
      expect(await second.idsIn(table)).toEqual(await first.idsIn(table));
    }
  });

  it('leaves a deleted row deleted, also after the import is undone and made again', async () => {
    const { store, bring, entries, undo } = await phone();
    const result = await bring(STATEMENT);
    await store.write([remove('transactions', (await entries())[0].id)]);
    expect((await bring(STATEMENT)).transactionCount).toBe(0);

    await undo(result);
    expect([await entries(), await store.list('imports')]).toEqual([[], []]);
    await bring(STATEMENT);
    expect((await entries()).map(({ amountCents }) => amountCents)).toEqual([-275, -275, -2500]);
  });

  const OVERLAPPING = `
    Date,Description,Amount
    2026-11-05,ELM BRIDGE TOLL,-2.75
    2026-11-10,Orr Hardware #12,-25.00
    2026-11-20,RENT,-900.00`;
  const amountsOf = (entries) => entries.map(({ amountCents }) => amountCents);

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
      const { bring, entries } = await phone();
      const first = `Date,Name,${headers}\n2026-11-03,Orr,${figures}`;
      await bring(first, { corrections });
      await bring(`${first}\n2026-11-20,Kim,${figures}`);
      const days = groupBy(await entries(), ({ date }) => date);
      expect(amountsOf(days['2026-11-03']).sort()).toEqual(amounts);
      expect(days['2026-11-20']).toBeDefined();
    },
  );

  it('leaves deleted a row that an earlier import read another way', async () => {
    const { store, bring, entries } = await phone();
    const first = 'Date,Client,Amount,Tip,Total\n2026-11-03,Orr,50.00,5.00,55.00';
    await bring(first, { corrections: { columns: { date: 0, description: 1, amount: 2 } } });
    await store.write([remove('transactions', (await entries())[0].id)]);
    await bring(`${first}\n2026-11-20,Kim,20.00,2.00,22.00`);
    expect(amountsOf(await entries())).toEqual([2200]);
  });

  it('counts once the tables side by side that an earlier import took for one', async () => {
    const { bring } = await phone();
    const file = (date) =>
      `Date,Name,Income,,${date},Vendor,Expense\n2026-11-03,Orr,90.00,,2026-11-01,Elm,40.00`;
    await bring(file('Bought'));
    expect((await bring(file('Date'))).transactionCount).toBe(0);
  });

  it('keeps a refund that looks like its purchase under an earlier import’s signs', async () => {
    const { bring, entries } = await phone();
    await bring('Date,Name,Amount\n2026-11-03,Orr,25.00', {
      corrections: { isSignReversed: true },
    });
    await bring('Date,Name,Amount\n2026-11-03,Orr,-25.00\n2026-11-03,Orr,25.00', {
      corrections: { isSignReversed: false },
    });
    expect(amountsOf(await entries()).sort()).toEqual([-2500, 2500]);
  });

  it('is read again by a mapping that 1.0.0 stored', async () => {
    const { store, bring } = await phone();
    await bring(STATEMENT);
    const list = store.list;
    const newer = [
      'sharesDates',
      'categoryDirections',
      'columnDirections',
      'feeRule',
      'moreDistances',
      'repeatsColumn',
    ];
    vi.spyOn(store, 'list').mockImplementation(async (...query) =>
      (await list(...query)).map((row) =>
        row.mapping ? { ...row, mapping: omit(row.mapping, newer) } : row,
      ),
    );
    expect((await bring(STATEMENT)).transactionCount).toBe(0);
  });

  it('leaves to a later import, when it is undone, the rows that both list', async () => {
    const { store, bring, entries, undo } = await phone();
    const [first, second] = [await bring(STATEMENT), await bring(OVERLAPPING)];
    await undo(first);
    expect(amountsOf(await entries())).toEqual([-275, -2500, -90_000]);
    expect(await store.list('imports')).toMatchObject([{ rowCount: 3 }]);
    await undo(second);
    expect(await entries()).toEqual([]);
  });

  it('leaves nothing to a later import that was undone first', async () => {
    const { bring, entries, undo } = await phone();
    const first = await bring(STATEMENT);
    await undo(await bring(OVERLAPPING));
    expect(await entries()).toHaveLength(4);
    await undo(first);
    expect(await entries()).toEqual([]);
  });

  it.each([0, 1])(
    'keeps a line whose copy the owner dropped, when import %i is undone',
    async (which) => {
      const { bring, entries, undo, acceptAll } = await phone();
      const line = (name) => bring(`Date,Description,Amount\n2026-11-10,${name},-25.00`);
      const results = [await line('ORR HARDWARE'), await line('4471 HOLDINGS LLC')];
      await acceptAll();
      await undo(results[which]);
      expect(amountsOf(await entries())).toEqual([-2500]);
    },
  );

  it('takes back the sale and the fee behind a payout only with the payout', async () => {
    const { store, bring, entries, undo } = await phone();
    const payout = 'Date,Description,Amount\n2026-11-10,SQUARE DEPOSIT,97.00';
    const first = await bring(payout);
    await store.write(grossUpPayout((await entries())[0], 300));
    const second = await bring(`${payout}\n2026-11-20,RENT,-900.00`);
    await undo(first);
    expect(await entries()).toHaveLength(4);
    await undo(second);
    expect(await entries()).toEqual([]);
  });

  it('comes back as it was when its undoing is undone', async () => {
    const { store, bring, entries, undo } = await phone();
    const result = await bring(STATEMENT);
    await store.write([update('transactions', (await entries())[0].id, { status: 'confirmed' })]);
    const before = await entries();
    const redo = await undo(result);
    await redo();
    expect(await entries()).toEqual(before);
    expect(await store.count('imports')).toBe(1);
  });

  it('doesn’t bring back a line that was joined with a receipt', async () => {
    const { store, business, bring, entries, acceptAll } = await phone();
    const meal = {
      date: '2026-11-02',
      amountCents: -2500,
      merchant: 'Moss Café',
      source: 'receipt',
    };
    await store.write([expense(business.id, meal)]);
    await bring(STATEMENT);
    await acceptAll();
    await bring(STATEMENT);
    await bring(STATEMENT.replace('SQ *MOSS CAFE AUSTIN TX', 'Moss Cafe'));
    expect(await entries()).toMatchObject([meal, {}, {}, {}]);
  });

  it('can be finished after it was cut short', async () => {
    const { store, bring } = await phone();
    const text = `Date,Description,Amount\n${'2026-11-05,TOLL,-2.75\n'.repeat(10_500)}`;
    const progress = async (done) => done > 0.99 && Promise.reject(new Error('killed'));
    await expect(bring(text, { progress })).rejects.toThrow('killed');
    expect(await store.list('imports')).toMatchObject([{ rowCount: 10_000 }]);
    await bring(text);
    expect(await store.count('transactions')).toBe(10_500);
  });

  it('is read like last month’s where it leaves the order of dates open', async () => {
    const { open, bring } = await phone();
    await bring('Date,Description,Amount\n25/10/2026,TOLL,-2.75');
    const { preview } = await open(
      'Date,Description,Amount\n03/11/2026,TOLL,-2.75',
      'file (1).csv',
    );
    expect(preview.rows).toMatchObject([{ date: '2026-11-03' }]);
  });

  it('is recognised as an account’s by its rows', async () => {
    const { store, open, bring } = await phone();
    await bring(STATEMENT);
    const [account] = await store.list('accounts');
    expect((await open(STATEMENT, 'renamed.csv')).accountId).toBe(account.id);
    expect((await open('Date,Payee,Amount\n2026-01-01,A,-1', 'other.csv')).accountId).toBeNull();
  });
});

describe('a mileage log', () => {
  it('arrives as trips, with parking as a pending entry, once', async () => {
    const { store, bring, entries } = await phone();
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

  it('leaves its trips and their parking to a longer log when it is undone', async () => {
    const { store, bring, entries, undo } = await phone();
    const first = await bring(LOG);
    await bring(`${LOG.replace('12.5', '12.9')}\n01/04/2027 09:00,,Business,Shop,Bank,2,0,`);
    await undo(first);
    expect([await store.count('trips'), (await entries()).length]).toEqual([3, 1]);
  });

  it('keeps deletions and corrections when it comes again with its places', async () => {
    const { store, bring } = await phone();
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
      const { store, business, open, bring } = await phone();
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

  it('adds another log’s trips on the same days', async () => {
    const { bring } = await phone();
    await bring('Date,To,Km\n2026-11-02,Orr,10');
    const other = 'Date,To,Km,Trips,Total km\n2026-11-02,Kim,10,2,20';
    expect((await bring(other)).tripCount).toBe(1);
  });

  it('leaves out a drive that this app recorded too', async () => {
    const { store, business, bring } = await phone();
    await store.write([
      create('trips', {
        businessId: business.id,
        day: '2026-11-16',
        startAt: Date.parse('2026-11-16T13:03Z'),
        endAt: Date.parse('2026-11-16T13:31Z'),
        timeZone: business.timeZone,
        meters: 20_900,
        source: 'auto',
      }),
    ]);
    expect((await bring(LOG)).tripCount).toBe(1);
  });

  it('can be undone without losing a bank line that was joined with its parking', async () => {
    const { store, bring, entries, undo, acceptAll } = await phone();
    const result = await bring(LOG);
    await bring('Date,Description,Amount\n2026-11-17,CITY PARKING,-4.00');
    await acceptAll();
    await undo(result);
    expect(await store.count('trips')).toBe(0);
    expect(await entries()).toMatchObject([{ amountCents: -400, descriptor: 'CITY PARKING' }]);
    expect(await bring(LOG)).toMatchObject({ tripCount: 2, transactionCount: 0 });
  });
});

it.each([
  ['transactions', 'Fare,Tip,Fee,Total', '45.00,5.00,-2.00,48.00', { feeRule: 'before' }],
  ['trips', 'Round trip km,Trips', '10,3', { repeatsColumn: null }],
])(
  'gives %s the ids that 1.1.0 gives a row of %s',
  async (table, headers, figures, corrections) => {
    const file = `Date,Client,${headers}\n2026-11-16,Orr,${figures}`;
    const newer = await phone();
    const older = await phone({ id: newer.business.id });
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
    const { bring } = await phone();
    await bring(`Date,To,${distance}\n2026-11-16,Orr,10`);
    const longer = `Date,To,${distance},${header}\n2026-11-16,Orr,10,${cell}\n2026-11-16,Elm,7,`;
    expect((await bring(longer)).tripCount).toBe(1);
  },
);
