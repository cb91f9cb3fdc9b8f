import { unlinkBank } from '@mileage/core/bank/api';
import { createLog } from '@mileage/server/log';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { readAccountMail } from '../support/mail';
import { everyRecord } from '../support/phone';
import { markedOwner, startMarkingServer } from './marked-owner';
import { MARK, marked, markedRecords } from './marked-records';
import { dumpRows, leaks, mediaFiles } from './stored';

const logged = [];
const server = await startMarkingServer({
  log: createLog('info', { write: (line) => logged.push(line) }),
});
afterAll(() => server.close());
const owner = await markedOwner(server);

const mailedTokens = server.inbox.mails
  .filter(({ to }) => to === owner.user.email)
  .map(({ text }) => readAccountMail(text).token);
const pictureParts = owner.files.map((file) => file.subarray(file.length >> 1).subarray(0, 24));
const secrets = [...owner.secrets, ...mailedTokens, ...pictureParts];

const emptyOnes = (tables) => Object.keys(tables).filter((name) => tables[name].length === 0);

// If this fails, a new table isn't covered by any test in this folder: use it in marked-owner.ts.
test('the marked owner has a row in every table, synced or not', async () => {
  const ours = emptyOnes((await dumpRows(server)).tables).filter((name) =>
    name.startsWith('public.'),
  );
  // Only a running worker fills this one, with its own id.
  expect(ours).toEqual(['public.job_runners']);
  expect(emptyOnes(await everyRecord(owner.list))).toEqual([]);
});

test('the search finds a secret however it is spelled', () => {
  const encoded = ['hex', 'base64', 'base64url'].flatMap((encoding) =>
    ['', 'a', 'ab'].map((start) => Buffer.from(`${start}${MARK}?`).toString(encoding)),
  );
  expect(leaks([...encoded, MARK.toUpperCase(), 'nothing'], [MARK])).toHaveLength(10);
});

test('no file in the media folder can be read', async () => {
  const files = (await mediaFiles(server)).map(({ path, content }) => path + content);
  expect(files).toHaveLength(owner.files.length);
  expect(leaks(files, secrets)).toEqual([]);
});

test('a dump of the database holds nothing marked, not even in a waiting job', async () => {
  expect(leaks((await dumpRows(server)).rows, secrets)).toEqual([]);

  await server.bank.post(owner.userId, { descriptor: marked('CAFE'), amountCents: -450 });
  await owner.call(unlinkBank, { linkId: owner.linkId });
  await server.worker.runPeriodic();
  expect(leaks((await dumpRows(server)).rows, secrets)).toEqual([]);
});

test('the log holds no token, amount, location or address, even of what failed', async () => {
  await server.db.execute(sql`alter table records add check (false) not valid`);
  await owner.phone.store.write(await markedRecords(owner.businessId, owner.today));
  await expect(owner.phone.syncUp()).rejects.toThrow('server-error');
  for (const { method, path } of server.routes) {
    const url = `${path.replace(/:\w+/g, MARK)}?token=${MARK}`;
    const headers = { authorization: `Bearer ${owner.token}`, 'content-type': 'application/json' };
    await server.app.inject({
      method,
      url,
      headers,
      body: `{${MARK}`,
      remoteAddress: '192.0.2.123',
    });
  }

  expect(logged.join()).toContain('request failed');
  expect(leaks(logged, [...secrets, '192.0.2.123'])).toEqual([]);
});
