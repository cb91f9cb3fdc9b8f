import Constants from 'expo-constants';
import * as System from 'expo-notifications';
import { Platform } from 'react-native';
import { expoNotifications } from './expo-notifications';

jest.mock('expo-constants', () => ({ expoConfig: { name: 'Mileage' } }));
// jest-expo lacks this library's Android modules, so it can't be loaded and mocked automatically.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = expoNotifications();
const tapOn = (route) => ({ notification: { request: { content: { data: { route } } } } });

beforeEach(() => jest.resetAllMocks());

test('schedules under its id, on a channel where Android needs one', async () => {
  await notifications.schedule({
    id: 'quiet',
    title: 'Title',
    body: 'Body',
    at: 5000,
    route: '/trips',
  });
  expect(System.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
  expect(System.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'quiet',
    content: { title: 'Title', body: 'Body', data: { route: '/trips' } },
    trigger: { type: 'date', date: 5000, channelId: 'default' },
  });
});

test('opens the tap that launched the app and later ones, but only within the app', () => {
  const [open, remove] = [jest.fn(), jest.fn()];
  System.getLastNotificationResponse.mockReturnValue(tapOn('/settings/tracking'));
  System.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  const stop = notifications.onTap(open);

  const [[report]] = System.addNotificationResponseReceivedListener.mock.calls;
  for (const route of ['https://example.com', '//example.com', undefined, '/trips'])
    report(tapOn(route));
  stop();
  expect(open.mock.calls.flat()).toEqual(['/settings/tracking', '/trips']);
  expect(System.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(remove).toHaveBeenCalled();
});

test('has a push token only with a project and permission', async () => {
  System.getExpoPushTokenAsync.mockImplementation(async ({ projectId }) => ({
    data: `token for ${projectId}`,
  }));
  System.getPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await notifications.pushToken()).toBeNull();

  Constants.expoConfig.extra = { eas: { projectId: 'ours' } };
  expect(await notifications.pushToken()).toBe('token for ours');

  System.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  expect([await notifications.permission(), await notifications.pushToken()]).toEqual([
    'blocked',
    null,
  ]);
});
