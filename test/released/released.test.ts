import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { signIn } from '@mileage/core/accounts/api';
import { createLog } from '@mileage/server/log';
import { Q } from '@nozbe/watermelondb';
import { Client } from 'pg';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ZodError } from 'zod';
import { createRecorder } from '../../apps/mobile/src/features/tracking/recorder';
import { libsqlDriver } from '../../dev/node/libsql-driver';
import manifest from '../../package.json' with { type: 'json' };
import { dumpRows, leaks } from '../privacy/stored';
import { createTestDatabase } from '../support/database';
import { everyRecord, testPhone } from '../support/phone';
import { startTestServer, TEST_PASSWORD } from '../support/server';
import { emptyStore } from '../support/store';
import { FIXTURES, seenOnPhone, seenOnServer } from './seen';

const versions = (await readdir(FIXTURES)).filter((name) => /^\d/.test(name));

test('this version has its fixtures, which `npm run fixtures` makes', () => {
  expect(versions).toContain(manifest.version);
});

async function loadDump(databaseUrl, path) {
  const client = new Client(databaseUrl);
  await client.connect();
  await client.query(await readFile(path, 'utf8'));
  await client.query(`update public.sessions set expires_at = now() + interval '1 day'`);
  await client.end();
}

describe.each(versions)('what version %s stored', (version) => {
  let folder, database, server, store, expected;

  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), 'mileage-released-'));
    await cp(join(FIXTURES, version), folder, { recursive: true });
    expected = JSON.parse(await readFile(join(folder, 'expected.json'), 'utf8'));
    database = await createTestDatabase();
    await loadDump(database.url, join(folder, 'server.sql'));
    server = await startTestServer({
      databaseUrl: database.url,
      mediaFolder: join(folder, 'media'),
      log: createLog('silent'),
    });
    store = await emptyStore({ driver: libsqlDriver(join(folder, 'phone.db')) });
  });

  afterAll(async () => {
    await Promise.all([server?.close(), store?.close()]);
    await Promise.all([database.drop(), rm(folder, { recursive: true })]);
  });

  test('opens whole on the server', async () => {
    const { email, id } = expected.owner.user;
    expect(await seenOnServer(server, expected.owner)).toMatchObject(expected.server);
    const session = await server.client().call(signIn, { email, password: TEST_PASSWORD });
    expect(session.user).toMatchObject({ id, email });
    expect(leaks((await dumpRows(server)).rows, [email])).toEqual([]);
  });

  test('opens whole on the phone', async () => {
    expect(await seenOnPhone(store)).toMatchObject(expected.phone);
  });

  test('syncs, with the work that waited and the drive that was under way', async () => {
    const userId = expected.owner.user.id;
    const clock = { now: Date.now, timeZone: () => 'UTC' };
    await createRecorder({ userId, store, clock }).cutOff();
    const phone = await testPhone(server, expected.owner, store);

    expect(await phone.syncUp()).toMatchObject({ unsynced: 0, needsUpdate: false });
    expect(await store.count('trips', Q.where('source', 'auto'))).toBe(1);
    expect(await store.count('transactions', Q.where('merchant', Q.like('% the outbox')))).toBe(2);
    expect(await everyRecord(server.services.books.read(userId).list)).toEqual(
      await everyRecord(store.list),
    );
  });

  test('has waiting jobs that are still understood', async () => {
    // Jobs for a vendor may fail, since this run's stand-ins have never heard of the owner.
    expect(await server.worker.runDue(1e12)).not.toContainEqual(expect.any(ZodError));
    expect(server.inbox.mails).toMatchObject([{ to: expected.owner.user.email }]);
  });
});
