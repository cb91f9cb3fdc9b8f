import type { Fix } from '@mileage/core/drives/fix';
import type { Point } from '@mileage/core/geo';
import type { LocationStatus, PhoneLocation } from '@mileage/mobile/src/device/location';
import type { StandInState } from './remembered';

export interface LocationState extends LocationStatus {
  /** What the owner answers when the system asks. */
  answer: LocationStatus['permission'];
  /** The system refuses to run the location service. */
  isBlocked: boolean;
  isFollowing: boolean;
}

export const NEW_PHONE_LOCATION: LocationState = {
  permission: 'never',
  answer: 'always',
  canAsk: true,
  isPrecise: true,
  isEnabled: true,
  isBlocked: false,
  isWatching: false,
  isFollowing: false,
};

const STREETS = [
  'Alder St',
  'Birch Ave',
  'Cedar Rd',
  'Juniper Ln',
  'Maple Dr',
  'Willow Way',
  'Aspen Blvd',
];

function madeUpAddress({ lat, lng }: Point) {
  const block = Math.round(Math.abs(lat * 1000)) + 31 * Math.round(Math.abs(lng * 1000));
  return `${100 + (block % 900)} ${STREETS[block % STREETS.length]}, Sampleton`;
}

/** A location service whose fixes are handed to it, and whose owner does as `state` says. */
export function replayedLocation(state: StandInState<LocationState>, isOnline: () => boolean) {
  let receive: Parameters<PhoneLocation['onFixes']>[0] | undefined;
  const set = (change: Partial<LocationState>) => Promise.resolve(void state.setState(change));

  const location: PhoneLocation = {
    onFixes: (listener) => void (receive = listener),
    status: () => Promise.resolve(state.getState()),
    requestPermission() {
      const { canAsk, answer } = state.getState();
      return set(canAsk ? { permission: answer, canAsk: false } : {});
    },
    // As if the owner had put everything right there.
    openSettings: () =>
      set({ permission: 'always', isPrecise: true, isEnabled: true, isBlocked: false }),
    watch: () => set({ isWatching: !state.getState().isBlocked }),
    follow: () => set({ isFollowing: true }),
    rest: () => set({ isFollowing: false }),
    stop: () => set({ isWatching: false, isFollowing: false }),
    addressAt: (place) =>
      isOnline()
        ? Promise.resolve(madeUpAddress(place))
        : Promise.reject(new Error('The geocoder is offline')),
  };

  return {
    ...location,
    /** False if a phone in this state would have given the app no useful fix. */
    async deliver(fixes: Fix[]) {
      const { permission, isPrecise, isEnabled, isWatching } = state.getState();
      const canDeliver = permission === 'always' && isPrecise && isEnabled && isWatching;
      if (canDeliver) await receive?.(fixes);
      return canDeliver;
    },
  };
}
