import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { requestSignInMail, signInWithLink } from '@mileage/core/accounts/api';
import getPort from 'get-port';
import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { receiptPhoto } from '../../../dev/node/receipt-photo';
import { fuelReceipt } from '../../../dev/receipts/samples';
import { startInbox } from '../../../dev/server/inbox';
import { createTestDatabase } from '../../../test/support/database';
import { readAccountMail } from '../../../test/support/mail';
import { testPhone } from '../../../test/support/phone';
import { PRODUCTION_ENV } from '../../../test/support/production-env';
import { receiptPdf } from '../../../test/support/receipts';
import { addBusiness } from '../../../test/support/store';
import { createApi } from '../../mobile/src/api/client';
import { createUploader } from '../../mobile/src/features/receipts/create-uploader';

const run = promisify(execFile);
const BUILD = 'apps/server/dist/main.js';
const PATIENTLY = { timeout: 45_000, interval: 200 };

beforeAll(() => import('../build').then(() => {}));

test('the build migrates, serves, mails from its worker, reads a receipt and stops when asked', async () => {
  const [database, inbox, port] = await Promise.all([
    createTestDatabase(),
    startInbox(),
    getPort(),
  ]);
  const env = {
    ...PRODUCTION_ENV,
    DATABASE_URL: database.url,
    SMTP_URL: inbox.smtpUrl,
    PORT: port,
    MEDIA_FOLDER: await mkdtemp(join(tmpdir(), 'media-')),
  };
  const server = spawn(process.execPath, [BUILD], { env, stdio: ['ignore', 'ignore', 'inherit'] });
  onTestFinished(async () => {
    server.kill('SIGKILL');
    await Promise.all([database.drop(), inbox.close(), rm(env.MEDIA_FOLDER, { recursive: true })]);
  });
  const serverUrl = `http://localhost:${port}`;
  const { call } = createApi({ serverUrl, fetch, token: () => null });
  await vi.waitFor(() => fetch(`${serverUrl}/ready`), PATIENTLY);

  await call(requestSignInMail, { email: 'owner@example.test', language: 'en' });
  const { link, token } = readAccountMail(
    (await vi.waitUntil(() => inbox.mails[0], PATIENTLY)).text,
  );
  const session = await call(signInWithLink, { token, language: 'en' });

  expect(link.origin).toBe(PRODUCTION_ENV.PUBLIC_URL);
  expect(session.user.email).toBe('owner@example.test');
  expect((await fetch(`${serverUrl}/dev/inbox`)).status).toBe(404);

  const phone = await testPhone({ url: serverUrl }, session);
  const { businessId } = await addBusiness(phone.store);
  const uploader = createUploader(phone);
  onTestFinished(() => uploader.stop());
  const scan = await receiptPdf(receiptPhoto(fuelReceipt('2026-03-14')));
  await uploader.add(scan, { businessId, scannedOn: '2026-03-15' });
  await expect
    .poll(() => phone.sync.now().then(() => phone.store.list('transactions')), PATIENTLY)
    .toMatchObject([{ amountCents: -4840 }]);

  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
});

test('without its settings it says so, with no stack trace', async () => {
  const failure = await run(process.execPath, [BUILD], { env: {} }).catch((error) => error);
  expect(failure.code).toBe(1);
  expect(failure.stderr).toContain('ENCRYPTION_KEYS is not set');
  expect(failure.stderr).not.toContain('    at ');
});
