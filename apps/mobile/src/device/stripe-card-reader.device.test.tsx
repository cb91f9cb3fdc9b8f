import { act, render } from '@testing-library/react-native';
import { requestForegroundPermissionsAsync } from 'expo-location';
import { NativeModules, Platform } from 'react-native';

jest.mock('expo-location', () => ({ requestForegroundPermissionsAsync: jest.fn() }));
// The SDK uploads its own traces from a timer. Nothing may leave a test.
jest.useFakeTimers();
globalThis.fetch = jest.fn(async () => ({ ok: true }));

/** The adapter and Stripe's own JavaScript run over this stand-in for the native module. */
const native = (NativeModules.StripeTerminalReactNative = {
  getConstants: () => new Proxy({}, { get: (_constants, name) => name }),
  addListener() {},
  removeListeners() {},
});
const { stripeCardReader } = jest.requireActual('./stripe-card-reader');

const SELLER = { id: 'first', name: 'Oak & Awl', region: 'TX', fetchToken: async () => 'pst_1' };
const CHARGE = { clientSecret: 'pi_1_secret', locationId: 'tml_1', amountCents: 5913 };
const intent = (status) => ({ paymentIntent: { id: 'pi_1', status } });
const failure = (code) => ({ error: { code, message: code, nativeErrorCode: code, metadata: {} } });
const runningOn = (versions) =>
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(Platform.select(versions));

function mountReader() {
  let status = 'notConnected';
  const becoming = (next, result = {}) => jest.fn(async () => ((status = next), result));
  Object.assign(native, {
    initialize: jest.fn(async () => ({})),
    setConnectionToken: jest.fn(async () => ({})),
    clearCachedCredentials: jest.fn(async () => ({})),
    supportsReadersOfType: jest.fn(async () => ({ readerSupportResult: true })),
    getConnectionStatus: async () => status,
    easyConnect: becoming('connected', { reader: { deviceType: 'tapToPay' } }),
    disconnectReader: becoming('notConnected'),
    retrievePaymentIntent: jest.fn(async () => intent('requiresPaymentMethod')),
    processPaymentIntent: jest.fn(async () => intent('succeeded')),
  });
  runningOn({ ios: '26.1', android: 35 });
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  const reader = stripeCardReader();
  render(<reader.Host />);
  return {
    obstacle: async () => await act(() => reader.obstacle(SELLER)),
    collect: async (seller = SELLER, charge = CHARGE) =>
      await act(() => reader.collect(seller, charge)),
  };
}

test('it connects once for a business, and drops its credentials for the next', async () => {
  const { collect } = mountReader();
  expect(native.initialize).not.toHaveBeenCalled();
  expect([await collect(), await collect()]).toEqual(['approved', 'approved']);
  expect(native.easyConnect.mock.calls).toEqual([
    [{ discoveryMethod: 'tapToPay', locationId: 'tml_1', merchantDisplayName: 'Oak & Awl' }],
  ]);

  await collect({ ...SELLER, id: 'second' }, { ...CHARGE, locationId: 'tml_2' });
  expect(native.disconnectReader).toHaveBeenCalledTimes(1);
  expect(native.clearCachedCredentials).toHaveBeenCalledTimes(1);
  expect(native.easyConnect).toHaveBeenLastCalledWith(
    expect.objectContaining({ locationId: 'tml_2' }),
  );
});

test.each([
  ['DECLINED_BY_STRIPE_API', 'declined'],
  ['CANCELED', 'not-read'],
  ['TAP_TO_PAY_NFC_DISABLED', 'nfc-off'],
  ['REQUEST_TIMED_OUT', 'unknown'],
  ['STRIPE_API_CONNECTION_ERROR', 'unknown'],
])('%s means %s', async (code, outcome) => {
  const { collect } = mountReader();
  native.processPaymentIntent.mockResolvedValue(failure(code));
  expect(await collect()).toBe(outcome);
});

test('a retry reads no card if the first try went through', async () => {
  const { collect } = mountReader();
  native.retrievePaymentIntent.mockResolvedValue(intent('succeeded'));
  expect(await collect()).toBe('approved');
  expect(native.processPaymentIntent).not.toHaveBeenCalled();
});

test('it names what the phone lacks', async () => {
  const { obstacle, collect } = mountReader();
  expect(await obstacle()).toBeNull();
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await collect()).toBe('no-location');
  native.supportsReadersOfType.mockResolvedValue(failure('TAP_TO_PAY_UNSUPPORTED_DEVICE'));
  expect(await obstacle()).toBe('no-nfc');
  runningOn({ ios: '16.7', android: 31 });
  expect(await obstacle()).toBe('old-system');
});
