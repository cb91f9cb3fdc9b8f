import { createPlaidLinkSession } from 'react-native-plaid-link-sdk';
import { plaidSignIn } from './plaid-sign-in';

jest.mock('react-native-plaid-link-sdk', () => ({ createPlaidLinkSession: jest.fn() }));

function openSheet(whenOpen) {
  createPlaidLinkSession.mockImplementation(async (config) => ({
    open: async () => whenOpen(config),
  }));
  return plaidSignIn.open('link-1');
}

test('opens the sheet for a link token, and gives the public token', async () => {
  const signIn = ({ token, onSuccess }) => onSuccess({ publicToken: `public for ${token}` });
  expect(await openSheet(signIn)).toBe('public for link-1');
});

test.each([undefined, {}, { errorCode: '' }])(
  'closing it with the error %j is no failure',
  async (error) => {
    expect(await openSheet(({ onExit }) => onExit({ error }))).toBeNull();
  },
);

test('fails when the sheet ends in an error or can’t be made', async () => {
  const error = { errorCode: 'INVALID_LINK_TOKEN' };
  await expect(openSheet(({ onExit }) => onExit({ error }))).rejects.toThrow(error.errorCode);
  createPlaidLinkSession.mockRejectedValue(new Error('no activity'));
  await expect(plaidSignIn.open('link-1')).rejects.toThrow('no activity');
});
