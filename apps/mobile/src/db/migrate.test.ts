import { expect, test, vi } from 'vitest';
import { z } from 'zod';
import { libsqlDriver } from '../../../../dev/node/libsql-driver';
import { columnsOf } from './columns';
import { LAYOUT } from './layout';
import { migrate, StoreTooNew } from './migrate';

const table = (shape) => columnsOf({ shape });
const first = {
  tables: { notes: table({ text: z.string() }) },
  indexes: { notes_by_text: 'notes (text)' },
  migrations: [],
};
const rename = 'alter table notes rename text to body';
const second = {
  tables: { notes: table({ body: z.string() }) },
  indexes: {},
  migrations: [[rename]],
};
const unsent = { id: 'a', _status: 'updated', _changed: 'text', _refusal: null, _version: 0 };

async function firstVersionFile() {
  const driver = libsqlDriver();
  await migrate(driver, first);
  await driver.run(`insert into notes values ('a', 'updated', 'text', null, 0, 'only copy')`);
  return driver;
}

test('new tables, columns and indexes are added around the rows, which get the defaults', async () => {
  const driver = await firstVersionFile();
  const added = { isPinned: z.boolean().default(true), tags: z.array(z.string()).default([]) };
  await migrate(driver, {
    tables: { notes: table({ text: z.string(), ...added }), labels: table({ name: z.string() }) },
    indexes: { notes_by_text: 'notes (text) where isPinned' },
    migrations: [],
  });
  expect(await driver.all('select * from notes')).toEqual([
    { ...unsent, text: 'only copy', isPinned: 1, tags: '[]' },
  ]);
  expect(await driver.all('select * from labels')).toEqual([]);
  expect(
    await driver.all(`select partial from pragma_index_list('notes') where name = 'notes_by_text'`),
  ).toEqual([{ partial: 1 }]);
});

test('a migration runs once, and not on a new file', async () => {
  const driver = await firstVersionFile();
  await migrate(driver, second);
  await migrate(driver, second);
  expect(await driver.all('select body from notes')).toEqual([{ body: 'only copy' }]);
  await expect(migrate(libsqlDriver(), second)).resolves.toBeUndefined();
});

test('a migration that fails leaves the file as it was', async () => {
  const driver = await firstVersionFile();
  await expect(
    migrate(driver, { ...second, migrations: [[rename, 'nonsense']] }),
  ).rejects.toThrow();
  await migrate(driver, first);
  expect(await driver.all('select * from notes')).toEqual([{ ...unsent, text: 'only copy' }]);
});

test('an older app refuses a newer file rather than wiping it', async () => {
  const driver = await firstVersionFile();
  await migrate(driver, second);
  await expect(migrate(driver, first)).rejects.toThrow(StoreTooNew);
  expect(await driver.all('select body from notes')).toEqual([{ body: 'only copy' }]);
});

test('opening a file that is up to date rebuilds nothing', async () => {
  const driver = libsqlDriver();
  await migrate(driver, LAYOUT);
  const run = vi.spyOn(driver, 'run');
  await migrate(driver, LAYOUT);
  expect(run.mock.calls.flat()).toEqual(['begin immediate', 'commit']);
});
