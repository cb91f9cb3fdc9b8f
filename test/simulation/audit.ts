import assert from 'node:assert';
import { sum } from 'es-toolkit';
import { getMileageSummary } from '../../apps/mobile/src/features/mileage-year/queries';
import { entryTotals } from '../../apps/mobile/src/features/transactions/queries';
import { everyRecord } from '../support/phone';
import { YEAR } from './calendar';
import { toCopy } from './copy';
import { checkDistance, checkMoney } from './model/totals';
import type { Phone } from './phone';
import type { World } from './world';

/** By the queries that the screens use. */
async function checkTotals(phone: Phone) {
  const { store, copy } = phone;
  for (const { name, row } of phone.live('businesses')) {
    checkMoney(copy, name, (await entryTotals(store, row, {})).byCategory);
    checkDistance(copy, name, (await getMileageSummary(store, row, YEAR)).businessMeters);
  }
  for (const { id, name, business, status, splits, amountCents } of phone.live('transactions')) {
    if (status !== 'confirmed' || !splits?.every(({ isBusiness }) => isBusiness)) continue;
    const { byCategory } = await entryTotals(store, copy.get(business).row, { ids: [id] });
    assert(sum([...byCategory.values()]) === amountCents, `The parts of "${name}" don't sum to it`);
  }
}

/** For when everything has synced. */
export async function audit(world: World) {
  const { model, names, phones, userId } = world;
  const [server] = world.cluster.servers;
  const books = await server.ask('readBooks', userId);
  const onServer = await everyRecord((table) => books[table]);
  model.checkFinal('the server', toCopy(onServer, names));
  for (const phone of phones) {
    const { unsynced, refused } = phone.sync.state.getState();
    assert(unsynced === 0, `${phone.name} can't send ${JSON.stringify(refused)}`);
    assert.deepStrictEqual(
      { [phone.name]: await everyRecord(phone.store.listWithDeleted) },
      { [phone.name]: onServer },
    );
    await checkTotals(phone);
  }
}
