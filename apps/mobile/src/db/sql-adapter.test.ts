import { Q } from '@nozbe/watermelondb';
import { expect, test } from 'vitest';
import { libsqlDriver } from '../../../../dev/node/libsql-driver';
import { createDatabase } from './database';
import { LAYOUT } from './layout';
import { migrate } from './migrate';

/** WatermelonDB's own models write the vehicles. `reopen` reads past its cache. */
async function fleet(size) {
  const driver = libsqlDriver();
  await migrate(driver, LAYOUT);
  const database = createDatabase(driver);
  const vehicles = Array.from({ length: size }, (_, index) =>
    database
      .get('vehicles')
      .prepareCreateFromDirtyRaw({ id: `v${index}`, name: `Van ${index}`, defaultSince: index }),
  );
  await database.write(() => database.batch(vehicles));
  return { database, vehicles, reopen: () => createDatabase(driver).get('vehicles') };
}

test('finds, filters, sorts, pages and counts a batch of several statements', async () => {
  const vehicles = (await fleet(600)).reopen();
  const late = Q.where('defaultSince', Q.gte(95));
  expect((await vehicles.find('v599'))._raw).toMatchObject({ name: 'Van 599', _status: 'created' });
  await expect(vehicles.find('v600')).rejects.toThrow('not found');
  expect(await vehicles.query(late).fetchCount()).toBe(505);
  expect(
    await vehicles.query(late, Q.sortBy('defaultSince'), Q.skip(4), Q.take(2)).fetchIds(),
  ).toEqual(['v99', 'v100']);
});

test('text that looks like SQL stays text', async () => {
  const { database, vehicles, reopen } = await fleet(2);
  const name = `x' or 1=1; -- ? "`;
  await database.write(() => vehicles[1].update((vehicle) => vehicle._setRaw('name', name)));
  const found = await reopen().query(Q.where('name', name)).fetch();
  expect(found.map(({ id }) => id)).toEqual(['v1']);
});

test('marks, lists and destroys deleted records', async () => {
  const { database, vehicles, reopen } = await fleet(3);
  await database.write(() =>
    database.batch(vehicles[0].prepareMarkAsDeleted(), vehicles[1].prepareDestroyPermanently()),
  );
  expect(await reopen().query().fetchIds()).toEqual(['v2']);
  expect(await database.adapter.getDeletedRecords('vehicles')).toEqual(['v0']);
  await database.adapter.destroyDeletedRecords('vehicles', ['v0']);
  expect(await database.adapter.getDeletedRecords('vehicles')).toEqual([]);
});

test('refuses to wipe', async () => {
  const { database, reopen } = await fleet(1);
  await expect(database.adapter.unsafeResetDatabase()).rejects.toThrow('does not allow');
  expect(await reopen().query().fetchCount()).toBe(1);
});
