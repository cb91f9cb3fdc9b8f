import { findMatches } from '@mileage/core/matching/find-matches';
import { create } from '@mileage/core/records/changes';
import { describe, expect, it } from 'vitest';
import { importingPhone, LOG, STATEMENT } from '../../../../../test/support/importing';
import { expense } from '../../../../../test/support/store';

describe('an OFX file with the days of its purchases', () => {
  const toll = (dates) => `<OFX><STMTTRN>${dates}<TRNAMT>-2.75<NAME>ELM TOLL</STMTTRN></OFX>`;

  it.each([
    ['20261231', { date: '2026-12-31', postedOn: '2027-01-04' }],
    ['19700101', { date: '2027-01-04' }],
    ['00000000', { date: '2027-01-04' }],
  ])('books a purchase of %s as %o', async (made, entry) => {
    const { bring, entries } = await importingPhone();
    await bring(toll(`<DTPOSTED>20270104<DTUSER>${made}`));
    expect(await entries()).toMatchObject([entry]);
  });

  it.each([
    ['knows a line that was imported by its posting day', '20270104', 1],
    ['keeps an equal purchase that was posted in the next statement', '20261231', 2],
  ])('%s', async (_, posted, count) => {
    const { bring, entries } = await importingPhone();
    await bring(toll(`<DTPOSTED>${posted}`));
    await bring(toll('<DTPOSTED>20270104<DTUSER>20261231'));
    expect(await entries()).toHaveLength(count);
  });

  it('leaves to the queue a lone line that a CSV worded otherwise on its posting day', async () => {
    const { bring, entries, acceptAll } = await importingPhone();
    await bring('Date,Description,Amount\n2027-01-04,ELM TOLL 0042,-2.75');
    await bring(toll('<DTPOSTED>20270104<DTUSER>20261231'));
    await acceptAll();
    expect(await entries()).toHaveLength(1);
  });
});

describe('a statement', () => {
  it('keeps another merchant’s equal charge of a week later', async () => {
    const { bring, entries } = await importingPhone();
    await bring('Date,Description,Amount\n2026-11-03,MOSS CAFE,-25.00');
    await bring('Date,Description,Amount\n2026-11-01,RENT,-900.00\n2026-11-10,ORR HARDWARE,-25.00');
    expect(await entries()).toHaveLength(3);
    expect(findMatches(await entries(), new Set())).toEqual([]);
  });

  it('adds only what is new from another format of overlapping weeks', async () => {
    const { bring } = await importingPhone();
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

  it('doesn’t bring back a line that was joined with a receipt', async () => {
    const { store, business, bring, entries, acceptAll } = await importingPhone();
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
});

describe('a mileage log', () => {
  it('adds another log’s trips on the same days', async () => {
    const { bring } = await importingPhone();
    await bring('Date,To,Km\n2026-11-02,Orr,10');
    const other = 'Date,To,Km,Trips,Total km\n2026-11-02,Kim,10,2,20';
    expect((await bring(other)).tripCount).toBe(1);
  });

  it('leaves out a drive that this app recorded too', async () => {
    const { store, business, bring } = await importingPhone();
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
});
