import { grossUpPayout } from '@mileage/core/categorize/payout';
import { remove, update } from '@mileage/core/records/changes';
import { describe, expect, it } from 'vitest';
import { amountsOf, importingPhone, LOG, STATEMENT } from '../../../../../test/support/importing';

describe('a statement', () => {
  it('leaves a deleted row deleted, also after the import is undone and made again', async () => {
    const { store, bring, entries, undo } = await importingPhone();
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

  it('leaves to a later import, when it is undone, the rows that both list', async () => {
    const { store, bring, entries, undo } = await importingPhone();
    const [first, second] = [await bring(STATEMENT), await bring(OVERLAPPING)];
    await undo(first);
    expect(amountsOf(await entries())).toEqual([-275, -2500, -90_000]);
    expect(await store.list('imports')).toMatchObject([{ rowCount: 3 }]);
    await undo(second);
    expect(await entries()).toEqual([]);
  });

  it('leaves nothing to a later import that was undone first', async () => {
    const { bring, entries, undo } = await importingPhone();
    const first = await bring(STATEMENT);
    await undo(await bring(OVERLAPPING));
    expect(await entries()).toHaveLength(4);
    await undo(first);
    expect(await entries()).toEqual([]);
  });

  it.each([0, 1])(
    'keeps a line whose copy the owner dropped, when import %i is undone',
    async (which) => {
      const { bring, entries, undo, acceptAll } = await importingPhone();
      const line = (name) => bring(`Date,Description,Amount\n2026-11-10,${name},-25.00`);
      const results = [await line('ORR HARDWARE'), await line('4471 HOLDINGS LLC')];
      await acceptAll();
      await undo(results[which]);
      expect(amountsOf(await entries())).toEqual([-2500]);
    },
  );

  it('takes back the sale and the fee behind a payout only with the payout', async () => {
    const { store, bring, entries, undo } = await importingPhone();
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
    const { store, bring, entries, undo } = await importingPhone();
    const result = await bring(STATEMENT);
    await store.write([update('transactions', (await entries())[0].id, { status: 'confirmed' })]);
    const before = await entries();
    const redo = await undo(result);
    await redo();
    expect(await entries()).toEqual(before);
    expect(await store.count('imports')).toBe(1);
  });
});

describe('a mileage log', () => {
  it('leaves its trips and their parking to a longer log when it is undone', async () => {
    const { store, bring, entries, undo } = await importingPhone();
    const first = await bring(LOG);
    await bring(`${LOG.replace('12.5', '12.9')}\n01/04/2027 09:00,,Business,Shop,Bank,2,0,`);
    await undo(first);
    expect([await store.count('trips'), (await entries()).length]).toEqual([3, 1]);
  });

  it('can be undone without losing a bank line that was joined with its parking', async () => {
    const { store, bring, entries, undo, acceptAll } = await importingPhone();
    const result = await bring(LOG);
    await bring('Date,Description,Amount\n2026-11-17,CITY PARKING,-4.00');
    await acceptAll();
    await undo(result);
    expect(await store.count('trips')).toBe(0);
    expect(await entries()).toMatchObject([{ amountCents: -400, descriptor: 'CITY PARKING' }]);
    expect(await bring(LOG)).toMatchObject({ tripCount: 2, transactionCount: 0 });
  });
});
