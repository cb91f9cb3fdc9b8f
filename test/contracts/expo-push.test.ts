import { createExpoPush } from '@mileage/server/adapters/expo-push';
import { MockAgent } from 'undici';
import { expect, test } from 'vitest';

const TOKEN = 'ExponentPushToken[abc]';
const MESSAGE = { id: 'march-meals', title: 'Meals', body: 'Over', route: '/spending' };

// Expo's SDK has an HTTP client of its own, which msw doesn't see.
function expoAnswering(endpoint: string, data: object, status = 200) {
  const httpAgent = new MockAgent();
  httpAgent.disableNetConnect();
  const requests = [];
  httpAgent
    .get('https://exp.host')
    .intercept({ method: 'POST', path: `/--/api/v2/push/${endpoint}` })
    .reply(status, ({ body }) => {
      requests.push(JSON.parse(String(body)));
      return { data };
    });
  return { requests, ...createExpoPush({ httpAgent }) };
}

const failure = (error: string) => ({ status: 'error', message: TOKEN, details: { error } });

test('a message carries its route, and an id by which a repeat replaces it', async () => {
  const expo = expoAnswering('send', [{ status: 'ok', id: 'ticket' }]);
  expect(await expo.send(TOKEN, MESSAGE)).toEqual({ ticket: 'ticket' });
  expect(expo.requests).toMatchObject([
    [
      {
        to: TOKEN,
        title: 'Meals',
        data: { route: '/spending' },
        collapseId: MESSAGE.id,
        tag: MESSAGE.id,
      },
    ],
  ]);
});

test('a failure within an HTTP 200 is not taken for success', async () => {
  const send = (error) => expoAnswering('send', [failure(error)]).send(TOKEN, MESSAGE);
  expect(await send('DeviceNotRegistered')).toBe('gone');
  await expect(send('MessageRateExceeded')).rejects.toThrow(/: MessageRateExceeded$/);
});

test('an outage throws, so that the job is tried again', async () => {
  await expect(expoAnswering('send', {}, 503).send(TOKEN, MESSAGE)).rejects.toThrow('503');
});

test.each([
  ['delivered', { ticket: { status: 'ok' } }],
  ['gone', { ticket: failure('DeviceNotRegistered') }],
  ['failed', { ticket: failure('InvalidCredentials') }],
  ['waiting', {}],
])('a receipt can read as %s', async (outcome, receipts) => {
  expect(await expoAnswering('getReceipts', receipts).receipt('ticket')).toBe(outcome);
});
