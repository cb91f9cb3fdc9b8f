import { MINUTE_MS } from '@mileage/core/day';
import { Fix } from '@mileage/core/drives/fix';
import { metersBetween, type Point } from '@mileage/core/geo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Linking, Platform } from 'react-native';
import type { PhoneLocation } from './location';

// Android can't reconfigure its foreground service from the background. So one task keeps the
// service up at low power, and a second, which needs no service of its own, comes and goes.
const WATCH_TASK = 'watch-for-drives';
const FOLLOW_TASK = 'follow-drive';
/** Leaving the fence wakes the app, even after the system has ended it. */
const FENCE_TASK = 'leave-parking';

const FENCE_METERS = 150;
/** Time for the GPS to lock on and show whether a drive has begun. */
const LOOK_AROUND_MS = 2 * MINUTE_MS;

const IN_A_CAR: Location.LocationTaskOptions = {
  activityType: Location.ActivityType.AutomotiveNavigation,
  // Once iOS has paused the updates, they stay off until the app is opened.
  pausesUpdatesAutomatically: false,
};

const LOW_POWER: Location.LocationTaskOptions = {
  ...IN_A_CAR,
  accuracy: Location.Accuracy.Balanced,
  timeInterval: 15_000,
  distanceInterval: 50,
};

const PRECISE: Location.LocationTaskOptions = {
  ...IN_A_CAR,
  accuracy: Location.Accuracy.High,
  timeInterval: 2000,
  // Fixes must go on after parking: they wake the app to end the trip and turn the GPS off.
  distanceInterval: 0,
  // On Android, a batch loses every fix that is older than the other task's latest.
  deferredUpdatesInterval: Platform.OS === 'ios' ? 15_000 : 0,
  showsBackgroundLocationIndicator: true,
};

/** iOS marks an unknown speed, and the accuracy of an invalid position, as negative. */
function toFixes({ timestamp, coords }: Location.LocationObject): Fix[] {
  const { data } = Fix.safeParse({
    t: Math.round(timestamp),
    lat: coords.latitude,
    lng: coords.longitude,
    accuracy: coords.accuracy ?? undefined,
    speed: Math.max(0, coords.speed ?? 0),
  });
  return data ? [data] : [];
}

const coordinates = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

/** Unnamed, it would get a new name at each launch, and Android drops an unknown name's exit. */
const fenceAround = (place: Point): Location.LocationRegion => ({
  ...coordinates(place),
  identifier: 'parking',
  radius: FENCE_METERS,
  notifyOnEnter: false,
});

const isFollowing = () => Location.hasStartedLocationUpdatesAsync(FOLLOW_TASK);

async function follow() {
  if (!(await isFollowing())) await Location.startLocationUpdatesAsync(FOLLOW_TASK, PRECISE);
}

async function stopUpdates(task: string) {
  if (await Location.hasStartedLocationUpdatesAsync(task)) {
    await Location.stopLocationUpdatesAsync(task);
  }
}

async function stopFollowing() {
  if (!(await isFollowing())) return;
  await Location.stopLocationUpdatesAsync(FOLLOW_TASK);
  // On iOS that also stops the watch for significant changes, which relaunches an ended app.
  if (Platform.OS === 'ios' && (await Location.hasStartedLocationUpdatesAsync(WATCH_TASK))) {
    await Location.startLocationUpdatesAsync(WATCH_TASK, LOW_POWER);
  }
}

/** Without "Always", every geofencing call rejects. */
const canFence = async () => (await Location.getBackgroundPermissionsAsync()).granted;

/** The system reports motion only while the app is open. Tracking works without it. */
async function watchForDriving(onDriving: () => Promise<void>) {
  try {
    if (!(await Location.getMotionActivityPermissionsAsync()).granted) return;
    return await Location.watchMotionActivityAsync(({ activities: { automotive, stationary } }) => {
      const isLikely = automotive.confidence !== Location.MotionActivityConfidence.Low;
      if (automotive.detected && isLikely && !stationary.detected) onDriving().catch(console.warn);
    });
  } catch (error) {
    console.warn(error);
  }
}

export function expoLocation(): PhoneLocation {
  let fence: Point | null = null;
  let lookedAroundAt = 0;
  // Never awaited, so that a slow sensor can't hold up the recording of fixes.
  let motion = Promise.resolve<Location.LocationSubscription | undefined>(undefined);

  function lookAround() {
    lookedAroundAt = Date.now();
    return follow();
  }

  return {
    onFixes(receive) {
      for (const task of [WATCH_TASK, FOLLOW_TASK]) {
        defineTask<{ locations: Location.LocationObject[] }>(task, async ({ data, error }) => {
          // A coarse fix would overtake the precise ones, which may come in batches.
          if (error || (task === WATCH_TASK && (await isFollowing()))) return receive([]);
          return receive(data.locations.flatMap(toFixes));
        });
      }
      defineTask<{ eventType: Location.GeofencingEventType }>(
        FENCE_TASK,
        async ({ data, error }) => {
          if (error || data.eventType !== Location.GeofencingEventType.Exit) return;
          await lookAround();
        },
      );
    },

    async status() {
      const [foreground, background, isEnabled, isWatching] = await Promise.all([
        Location.getForegroundPermissionsAsync(),
        Location.getBackgroundPermissionsAsync(),
        Location.hasServicesEnabledAsync(),
        Location.hasStartedLocationUpdatesAsync(WATCH_TASK),
      ]);
      const granted = background.granted ? 'always' : 'while-using';
      return {
        permission: foreground.granted ? granted : 'never',
        canAsk: (foreground.granted ? background : foreground).canAskAgain,
        isPrecise:
          foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
        isEnabled,
        isWatching,
      };
    },

    async requestPermission() {
      if (!(await Location.requestForegroundPermissionsAsync()).granted) return;
      if (!(await Location.requestBackgroundPermissionsAsync()).granted) return;
      await Location.requestMotionActivityPermissionsAsync();
    },

    async openSettings() {
      // iOS lets an app open only its own page.
      if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
        return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      }
      return Linking.openSettings();
    },

    async watch({ title, body }) {
      // Android lets a foreground service start only while the app is in front.
      if (Platform.OS === 'android' && AppState.currentState !== 'active') return;
      await Location.startLocationUpdatesAsync(WATCH_TASK, {
        ...LOW_POWER,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          killServiceOnDestroy: false,
        },
      });
      motion = motion.then((watching) => watching ?? watchForDriving(lookAround));
    },

    follow,

    async rest(place) {
      if (Date.now() - lookedAroundAt < LOOK_AROUND_MS) return;
      const hasMoved = place && (!fence || metersBetween(fence, place) > FENCE_METERS / 2);
      try {
        // The fence goes up first, because iOS may suspend the app once the GPS is off.
        if (hasMoved && (await canFence())) {
          await Location.startGeofencingAsync(FENCE_TASK, [fenceAround(place)]);
          fence = place;
        }
      } finally {
        await stopFollowing();
      }
    },

    async stop() {
      fence = null;
      motion = motion.then((watching) => void watching?.remove());
      await Promise.all([WATCH_TASK, FOLLOW_TASK].map(stopUpdates));
      if ((await canFence()) && (await Location.hasStartedGeofencingAsync(FENCE_TASK))) {
        await Location.stopGeofencingAsync(FENCE_TASK);
      }
    },

    async addressAt(place) {
      const [address] = await Location.reverseGeocodeAsync(coordinates(place));
      if (!address) return null;
      const { streetNumber, street, name, city, subregion } = address;
      const spot = street ? [streetNumber, street].filter(Boolean).join(' ') : name;
      return [spot, city ?? subregion].filter(Boolean).join(', ') || null;
    },
  };
}
