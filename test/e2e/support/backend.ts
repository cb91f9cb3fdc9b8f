import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { signUp } from '@mileage/core/accounts/api';
import { expect } from '@playwright/test';
import getPort from 'get-port';
import { createTestDatabase } from '../../support/database';

export const newEmail = () => `owner-${randomUUID().slice(0, 8)}@example.com`;
export const PASSWORD = 'a long enough password';

/** The dev server in a process of its own, on a throw-away database. */
export async function startBackend() {
  const database = await createTestDatabase();
  const port = await getPort({ host: 'localhost' });
  const url = `http://localhost:${port}`;
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      PORT: String(port),
      DATABASE_URL: database.url,
      MEDIA_FOLDER: 'test-results/media',
      ADVISOR_MODEL_URL: '',
      APP_URL: process.env.E2E_APP_URL,
    },
  });
  const ended = once(server, 'exit');

  /** A body makes it a POST. */
  async function call(path: string, body?: object, session?) {
    const response = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(session && { authorization: `Bearer ${session.token}` }),
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${path} answered ${await response.text()}`);
    return response.json();
  }

  await expect(() => call('/dev/clock')).toPass({ intervals: [200], timeout: 120_000 });

  return {
    url,
    databaseUrl: database.url,
    call,
    signUp: (language = 'en') =>
      call(signUp.path, { email: newEmail(), password: PASSWORD, language }),

    /** Waits for the newest mail to `address` whose text matches. */
    async mailTo(address: string, matching = /./) {
      let mail;
      await expect(async () => {
        mail = (await call('/dev/inbox')).find(
          ({ to, text }) => to === address && matching.test(text),
        );
        expect(mail).toBeDefined();
      }).toPass({ intervals: [100], timeout: 20_000 });
      return { ...mail, link: /https?:\/\/\S+/.exec(mail.text)?.[0] };
    },

    async stop() {
      server.kill();
      await ended;
      await database.drop();
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
