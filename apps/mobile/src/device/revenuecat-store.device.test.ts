import { Linking, Platform } from 'react-native';
import Purchases, { PURCHASES_ERROR_CODE } from 'react-native-purchases';
import { revenueCatStore } from './revenuecat-store';

jest.mock('react-native-purchases', () => ({
  __esModule: true,
  PURCHASES_ERROR_CODE: jest.requireActual('@revenuecat/purchases-typescript-internal')
    .PURCHASES_ERROR_CODE,
  default: {
    configure: jest.fn(),
    isConfigured: jest.fn(),
    logIn: jest.fn(),
    getOfferings: jest.fn(),
    getCustomerInfo: jest.fn(),
    purchasePackage: jest.fn(),
    restorePurchases: jest.fn(),
  },
}));

const KEYS = { iosKey: 'ios-key', androidKey: 'android-key' };
const store = revenueCatStore({
  ...KEYS,
  termsUrl: 'https://example.test/t',
  privacyUrl: 'https://example.test/p',
});
const annual = { product: { price: 99, priceString: '99,00 $', pricePerMonthString: '8,25 $' } };

beforeEach(() => {
  jest.resetAllMocks();
  Purchases.isConfigured.mockImplementation(async () => Purchases.configure.mock.calls.length > 0);
  Purchases.getOfferings.mockResolvedValue({ current: { annual, monthly: null } });
});

test('a build without a key has no store, and one with a key needs its policies', () => {
  expect(revenueCatStore({})).toBeNull();
  expect(() => revenueCatStore(KEYS)).toThrow('EXPO_PUBLIC_TERMS_URL');
});

test('configures once with this platform’s key, and follows a change of user', async () => {
  await store.offers('ana');
  await store.restore('ben');
  expect(Purchases.configure.mock.calls).toEqual([
    [{ apiKey: `${Platform.OS}-key`, appUserID: 'ana' }],
  ]);
  expect(Purchases.logIn).toHaveBeenCalledWith('ben');
  expect(Purchases.restorePurchases).toHaveBeenCalled();
});

test('offers only the plans that the store has, at its prices', async () => {
  expect(await store.offers('ana')).toEqual([
    { plan: 'yearly', price: 99, priceText: '99,00 $', monthlyPriceText: '8,25 $' },
  ]);
  await expect(store.buy('ana', 'monthly')).rejects.toThrow('no monthly plan');
});

test('tells buying from cancelling, waiting and failing', async () => {
  expect(await store.buy('ana', 'yearly')).toBe('bought');
  expect(Purchases.purchasePackage).toHaveBeenCalledWith(annual);
  const buyWith = (name) => {
    Purchases.purchasePackage.mockRejectedValue({ code: PURCHASES_ERROR_CODE[name] });
    return store.buy('ana', 'yearly');
  };
  expect(await buyWith('PURCHASE_CANCELLED_ERROR')).toBe('cancelled');
  expect(await buyWith('PAYMENT_PENDING_ERROR')).toBe('pending');
  await expect(buyWith('NETWORK_ERROR')).rejects.toEqual({
    code: PURCHASES_ERROR_CODE.NETWORK_ERROR,
  });
});

test('manages a subscription in the store that sold it', async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  Purchases.getCustomerInfo.mockResolvedValue({ managementURL: 'https://store.example.test' });
  await store.manage('ana');
  expect(open).toHaveBeenCalledWith('https://store.example.test');
});
