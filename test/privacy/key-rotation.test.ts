import { randomBytes } from 'node:crypto';
import { requestSignInMail } from '@mileage/core/accounts/api';
import { listBankLinks } from '@mileage/core/bank/api';
import { createKeyring } from '@mileage/server/keyring';
import { rotateKeys } from '@mileage/server/rotation/rotate-keys';
import { range } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { DEV_KEYS } from '../../dev/server/keys';
import { everyRecord, testPhone } from '../support/phone';
import { expense } from '../support/records';
import { markedOwner, startMarkingServer } from './marked-owner';
import { dumpRows } from './stored';

const [oldKey] = DEV_KEYS.encryption;
const newKey = randomBytes(32);
const original = await startMarkingServer();
afterAll(() => original.close());

async function startWith(...encryption) {
  const { databaseUrl, mediaFolder } = original.services;
  const server = await startMarkingServer({
    databaseUrl,
    mediaFolder,
    keys: { ...DEV_KEYS, encryption },
  });
  onTestFinished(() => server.close());
  return server;
}

test('a server doesn’t start without a key that is in use', () =>
  expect(startWith(newKey)).rejects.toThrow('lacks a key'));

test('nothing is rotated to a key that no server has', () =>
  expect(
    rotateKeys({ ...original.services, keyring: createKeyring([newKey, oldKey]) }),
  ).rejects.toThrow('No server has started'));

test('after a rotation beside a working phone, everything opens without the old key', async () => {
  const owner = await markedOwner(original);
  const { businessId } = owner;
  // More than one batch of pages, an event that is yet to be handled, and a job with a secret.
  await owner.write(...range(600).map(() => expense(businessId, { note: 'n'.repeat(1000) })));
  await original.bank.post(owner.userId, { descriptor: 'LATE LINE', amountCents: -450 });
  await owner.call(requestSignInMail, owner.user);

  const during = await startWith(newKey, oldKey);
  const phone = await testPhone(during, owner, owner.phone.store);
  await phone.store.write([expense(businessId)]);
  await Promise.all([rotateKeys(during.services), phone.syncUp()]);

  const after = await startWith(newKey);
  const client = after.client(owner.token);
  const { list } = after.services.books.read(owner.userId);
  const keyIds = (await dumpRows(after)).rows.join().match(/(?<=\\x)[\da-f]{8}/g);
  expect(new Set(keyIds)).toEqual(new Set([after.services.keyring.currentKeyId.toString('hex')]));
  expect(await everyRecord(list)).toEqual(await everyRecord(phone.store.list));
  expect(await Promise.all(owner.filePaths.map((path) => client.transfer(path)))).toEqual(
    owner.files,
  );
  expect((await client.call(listBankLinks, { businessId })).links).toHaveLength(1);

  await after.runJobs();
  expect(after.inbox.mails).toHaveLength(1);
  expect((await list('transactions')).map(({ descriptor }) => descriptor)).toContain('LATE LINE');
});
