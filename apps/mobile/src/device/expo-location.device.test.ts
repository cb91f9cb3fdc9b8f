import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { expoLocation } from './expo-location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');

const NOTICE = { title: 'Automatic trips are on', body: 'Your drives are logged.' };
const HOME = { lat: 45, lng: -75 };
const GRANTED = { granted: true, canAskAgain: true };
const REFUSED = { granted: false, canAskAgain: false };

/** The system's side: its running tasks by name, with their options. */
const running = new Map();
const receive = jest.fn();
let location;

const run = (name, data, error = null) => new Map(defineTask.mock.calls).get(name)({ data, error });
const reading = (coords) => ({
  timestamp: 1000.6,
  coords: { latitude: 45, longitude: -75, accuracy: 5, speed: 12, ...coords },
});

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  running.clear();
  AppState.currentState = 'active';
  for (const kind of ['LocationUpdates', 'Geofencing']) {
    Location[`hasStarted${kind}Async`].mockImplementation(async (name) => running.has(name));
    Location[`start${kind}Async`].mockImplementation(async (name, options) => {
      const isRefused = Platform.OS === 'android' && AppState.currentState !== 'active';
      if (options.foregroundService && isRefused) throw new Error('Foreground service not allowed');
      running.set(name, options);
    });
    Location[`stop${kind}Async`].mockImplementation(async (name) => {
      if (!running.delete(name)) throw new Error('Task not found');
    });
  }
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  location = expoLocation();
  location.onFixes(receive);
});

test('watches at low power, and turns the GPS on and off from the background', async () => {
  await location.watch(NOTICE);
  expect(running.get('watch-for-drives')).toMatchObject({
    accuracy: Location.Accuracy.Balanced,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: NOTICE.title },
  });

  AppState.currentState = 'background';
  await location.watch(NOTICE);
  await location.follow();
  expect(running.get('follow-drive')).toMatchObject({
    accuracy: Location.Accuracy.High,
    pausesUpdatesAutomatically: false,
    deferredUpdatesInterval: Platform.select({ ios: 15_000, android: 0 }),
  });

  Location.startLocationUpdatesAsync.mockClear();
  await location.rest(HOME);
  await location.rest(HOME);
  expect([...running.keys()]).toEqual(['watch-for-drives', 'leave-parking']);
  expect(Location.startGeofencingAsync).toHaveBeenCalledTimes(1);
  expect(running.get('leave-parking')).toMatchObject([{ identifier: 'parking', latitude: 45 }]);
  expect(Location.startLocationUpdatesAsync.mock.calls.map(([task]) => task)).toEqual(
    Platform.select({ ios: ['watch-for-drives'], android: [] }),
  );

  await location.stop();
  await location.stop();
  expect(running.size).toBe(0);
});

test('leaving the parking place turns the GPS on for long enough to see a drive', async () => {
  await run('leave-parking', { eventType: Location.GeofencingEventType.Enter });
  expect(running.has('follow-drive')).toBe(false);

  await run('leave-parking', { eventType: Location.GeofencingEventType.Exit });
  await location.rest(HOME);
  expect(running.has('follow-drive')).toBe(true);

  jest.advanceTimersByTime(3 * 60_000);
  await location.rest(HOME);
  expect(running.has('follow-drive')).toBe(false);
});

test('the motion of a car turns the GPS on, and tracking needs no motion sensor', async () => {
  const remove = jest.fn();
  jest.spyOn(console, 'warn').mockImplementation();
  Location.getMotionActivityPermissionsAsync.mockResolvedValue(GRANTED);
  Location.watchMotionActivityAsync
    .mockRejectedValueOnce(new Error('Motion activity is unavailable'))
    .mockResolvedValue({ remove });
  for (let wake = 0; wake < 3; wake++) await location.watch(NOTICE);
  await jest.advanceTimersByTimeAsync(1000);
  expect(Location.watchMotionActivityAsync).toHaveBeenCalledTimes(2);

  async function followsAfter(detected) {
    const automotive = { detected, confidence: Location.MotionActivityConfidence.High };
    Location.watchMotionActivityAsync.mock.lastCall[0]({
      activities: { automotive, stationary: {} },
    });
    await jest.advanceTimersByTimeAsync(1000);
    await location.rest(HOME);
    return running.has('follow-drive');
  }
  expect([await followsAfter(false), await followsAfter(true)]).toEqual([false, true]);

  await location.stop();
  expect(remove).toHaveBeenCalledTimes(1);
});

test('hands over valid fixes, and only the precise ones during a drive', async () => {
  const fix = { ...HOME, t: 1001, accuracy: 5 };
  await run('watch-for-drives', { locations: [reading({ speed: -1 }), reading({ accuracy: -1 })] });
  await location.follow();
  await run('watch-for-drives', { locations: [reading()] });
  await run('follow-drive', { locations: [reading()] });
  await run('follow-drive', null, { code: 0, message: 'Location unknown' });
  expect(receive.mock.calls.flat()).toEqual([
    [{ ...fix, speed: 0 }],
    [],
    [{ ...fix, speed: 12 }],
    [],
  ]);
});

test('reports a lowered permission and approximate location', async () => {
  await location.watch(NOTICE);
  expect(await location.status()).toEqual({
    permission: 'always',
    canAsk: true,
    isPrecise: true,
    isEnabled: true,
    isWatching: true,
  });

  const accuracy = Platform.OS === 'ios' ? 'reduced' : 'coarse';
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    ...GRANTED,
    [Platform.OS]: { accuracy },
  });
  Location.getBackgroundPermissionsAsync.mockResolvedValue(REFUSED);
  expect(await location.status()).toMatchObject({
    permission: 'while-using',
    canAsk: false,
    isPrecise: false,
  });

  Location.getForegroundPermissionsAsync.mockResolvedValue(REFUSED);
  expect(await location.status()).toMatchObject({ permission: 'never' });
});

test('asks for each permission only after the one before it was given', async () => {
  Location.requestForegroundPermissionsAsync
    .mockResolvedValueOnce(REFUSED)
    .mockResolvedValue(GRANTED);
  Location.requestBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
  await location.requestPermission();
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();

  await location.requestPermission();
  expect(Location.requestMotionActivityPermissionsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  [[{ streetNumber: '12', street: 'Elm St', name: '12', city: 'Ottawa' }], '12 Elm St, Ottawa'],
  [
    [{ street: null, name: 'Bon Echo Park', city: null, subregion: 'Frontenac' }],
    'Bon Echo Park, Frontenac',
  ],
  [[], null],
])('shortens the address %#', async (found, expected) => {
  Location.reverseGeocodeAsync.mockResolvedValue(found);
  expect(await location.addressAt(HOME)).toBe(expected);
});
