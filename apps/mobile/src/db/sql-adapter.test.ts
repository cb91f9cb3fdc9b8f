import { randomUUID } from 'node:crypto';
import { create } from '@mileage/core/records/changes';
import { Q } from '@nozbe/watermelondb';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { libsqlDriver } from '../../../../dev/node/libsql-driver';
import { createDatabase } from './database';
import { openStore } from './open-store';

/** Vehicles with these names, as WatermelonDB's own models see them. */
async function fleet(names) {
  const driver = libsqlDriver();
  const store = await openStore({ driver, now: Date.now, newId: randomUUID });
  const [businessId, ...ids] = range(names.length + 1).map(() => randomUUID());
  await store.write(
    names.map((name, index) =>
      create('vehicles', { id: ids[index], businessId, name, unit: 'mi', defaultSince: index }),
    ),
  );
  const database = createDatabase(driver);
  return { database, ids, vehicles: database.get('vehicles') };
}

test('finds, filters, sorts, pages and counts a write of several statements', async () => {
  const { vehicles, ids } = await fleet(range(600).map((index) => `Van ${index}`));
  const late = Q.where('defaultSince', Q.gte(95));
  expect((await vehicles.find(ids[599]))._raw).toMatchObject({
    name: 'Van 599',
    _status: 'created',
  });
  await expect(vehicles.find(randomUUID())).rejects.toThrow('not found');
  expect(await vehicles.query(late).fetchCount()).toBe(505);
  expect(
    await vehicles.query(late, Q.sortBy('defaultSince'), Q.skip(4), Q.take(2)).fetchIds(),
  ).toEqual(ids.slice(99, 101));
});

test('a query gives the same answer after hundreds of others have taken its place', async () => {
  const names = range(300).map((index) => `Van ${index}`);
  const { vehicles, ids } = await fleet(names);
  const found = [];
  for (const name of [...names, ...names])
    found.push(...(await vehicles.query(Q.where('name', name)).fetchIds()));
  expect(found).toEqual([...ids, ...ids]);
});

test('text that looks like SQL stays text', async () => {
  const name = `x' or 1=1; -- ? "`;
  const { vehicles, ids } = await fleet(['Van', name]);
  expect(await vehicles.query(Q.where('name', name)).fetchIds()).toEqual([ids[1]]);
});

test('refuses to wipe, or to write behind the back of the store', async () => {
  const { database, vehicles, ids } = await fleet(['Van']);
  const van = await vehicles.find(ids[0]);
  await expect(database.adapter.unsafeResetDatabase()).rejects.toThrow('does not allow');
  await expect(database.write(() => van.destroyPermanently())).rejects.toThrow('does not allow');
  expect(await vehicles.query().fetchCount()).toBe(1);
});
