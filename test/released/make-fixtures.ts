// npm run fixtures: keeps a phone store and a server dump of the version in package.json.
import { execFileSync } from 'node:child_process';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { requestSignInMail } from '@mileage/core/accounts/api';
import { keepReceipt } from '../../apps/mobile/src/features/receipts/waiting';
import { createRecorder } from '../../apps/mobile/src/features/tracking/recorder';
import { Outing } from '../../dev/drives/outing';
import { libsqlDriver } from '../../dev/node/libsql-driver';
import manifest from '../../package.json' with { type: 'json' };
import { markedOwner, PHOTO, startMarkingServer } from '../privacy/marked-owner';
import { offline, testPhone } from '../support/phone';
import { emptyStore, expense } from '../support/store';
import { FIXTURES, seenOnPhone, seenOnServer } from './seen';

const folder = join(FIXTURES, manifest.version);

/** A phone caught with every kind of work that the server has yet to get. */
async function keepPhone(server, owner) {
  const { userId, businessId, today } = owner;
  const driver = libsqlDriver();
  const { store, link, sync, syncUp } = await testPhone(
    server,
    owner,
    await emptyStore({ driver }),
  );
  await syncUp();

  link.fetch = offline;
  await store.write([expense(businessId, { merchant: 'In the outbox' }), expense(businessId)]);
  await sync.now();
  await store.write([expense(businessId, { merchant: 'Behind the outbox' })]);
  await keepReceipt(store, PHOTO, { businessId, scannedOn: today });
  const { fixes } = new Outing(Date.now()).go(5000, 50);
  const clock = { now: () => fixes.at(-1).t, timeZone: () => 'UTC' };
  await createRecorder({ userId, store, clock }).record(fixes);

  await sync.stop();
  await driver.run('vacuum into ?', [join(folder, 'phone.db')]);
  return seenOnPhone(store);
}

async function keepServer({ databaseUrl, services }) {
  const options = ['--inserts', '--no-owner', '--no-privileges', '--exclude-schema=stand_ins'];
  const dump = execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' });
  // Without psql's own commands and a newer PostgreSQL's settings, any connection can load it.
  await writeFile(join(folder, 'server.sql'), dump.replace(/^(\\|SET \w+_timeout).*\n/gm, ''));
  await cp(services.mediaFolder, join(folder, 'media'), { recursive: true });
}

const server = await startMarkingServer();
try {
  const owner = await markedOwner(server);
  const { token, user, businessId, filePaths, slug } = owner;
  await owner.call(requestSignInMail, user);
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });

  const expected = {
    owner: { token, user, businessId, filePaths, slug },
    phone: await keepPhone(server, owner),
    server: await seenOnServer(server, owner),
  };
  await keepServer(server);
  await writeFile(join(folder, 'expected.json'), `${JSON.stringify(expected, null, 2)}\n`);
  console.log(`Wrote ${folder}`);
} finally {
  await server.close();
}
