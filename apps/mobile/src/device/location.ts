import type { Fix } from '@mileage/core/drives/fix';
import type { Point } from '@mileage/core/geo';

export interface LocationStatus {
  permission: 'never' | 'while-using' | 'always';
  /** False once the system has stopped showing its prompt, which leaves only its settings. */
  canAsk: boolean;
  isPrecise: boolean;
  /** The phone's own location switch. */
  isEnabled: boolean;
  isWatching: boolean;
}

export interface PhoneLocation {
  /** Call it once, as the app starts: the system may launch the app only to hand over fixes. */
  onFixes: (receive: (fixes: Fix[]) => Promise<void>) => void;
  status: () => Promise<LocationStatus>;
  /** Asks for location "Always", and for motion. */
  requestPermission: () => Promise<void>;
  /** Opens the system's settings: the app's page, or the location switch if that is off. */
  openSettings: () => Promise<void>;
  /** Starts watching at low power, also in the background. Android shows `notice` all the while. */
  watch: (notice: { title: string; body: string }) => Promise<void>;
  /** Turns the GPS on for a drive. */
  follow: () => Promise<void>;
  /** Goes back to low power, to be woken on leaving `place`. */
  rest: (place: Point | null) => Promise<void>;
  stop: () => Promise<void>;
  /** Null where there is none. Rejects when offline, or when asked too often. */
  addressAt: (place: Point) => Promise<string | null>;
}
