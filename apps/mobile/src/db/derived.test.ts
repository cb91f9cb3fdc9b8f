import { expect, test } from 'vitest';
import { libsqlDriver } from '../../../../dev/node/libsql-driver';
import { emptyStore } from '../../../../test/support/store';
import { drive } from '../../../../test/support/trips';
import { LAYOUT } from './layout';
import { migrate } from './migrate';

test('derived tables built from the records hold what their triggers would have kept', async () => {
  const driver = libsqlDriver();
  const store = await emptyStore({ driver });
  await store.write(
    [{}, { at: '09:05' }, { at: '15:00', class: 'business' }, { deletedAt: 1 }].map(drive),
  );
  const contents = () =>
    Promise.all(LAYOUT.derived.map(({ name }) => driver.all(`select * from ${name}`)));
  const kept = await contents();
  expect(kept.flat()).toHaveLength(4);

  await migrate(driver, { ...LAYOUT, derived: [] });
  await migrate(driver, LAYOUT);
  expect(await contents()).toEqual(kept);
});
