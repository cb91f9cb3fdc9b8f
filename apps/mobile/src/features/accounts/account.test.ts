import { randomUUID } from 'node:crypto';
import { delay } from 'es-toolkit';
import pLimit from 'p-limit';
import { expect, test } from 'vitest';
import { createAccount } from './account';

test('a refusal that arrives while signing out doesn’t save the session again', async () => {
  const kept = new Map();
  const inTurn = pLimit(1);
  const slowly = (work) => inTurn(() => delay(50).then(work));
  const account = createAccount({
    secrets: {
      get: (name) => slowly(() => kept.get(name) ?? null),
      set: (name, value) => slowly(() => void kept.set(name, value)),
      remove: (name) => slowly(() => void kept.delete(name)),
    },
    serverUrl: 'https://books.example.test',
    fetch: async () => Response.json({ code: 'signed-out' }, { status: 401 }),
    language: 'en',
  });
  const user = { id: randomUUID(), email: 'owner@example.test', language: 'en' };
  await account.begin({ token: 'old', user: { ...user, isVerified: true, hasPassword: true } });

  await account.end();

  expect(await account.restore()).toBeNull();
});
