import type { Instant } from '@mileage/core/day';

export interface LocalNotification {
  /** Scheduling the same id again replaces the earlier one. */
  id: string;
  title: string;
  body: string;
  at: Instant;
  /** The screen that a tap opens. A pushed notification carries it as `data.route`. */
  route: string;
}

export interface Notifications {
  /** Only the system's settings can lift `blocked`. */
  permission: () => Promise<'granted' | 'askable' | 'blocked'>;
  requestPermission: () => Promise<void>;
  /** The system shows it even if the app is no longer running. */
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Reports each tap once, the one that launched the app included. Returns how to stop. */
  onTap: (open: (route: string) => void) => () => void;
  /** This phone's address at Expo's push service. Null without permission or a project there. */
  pushToken: () => Promise<string | null>;
}
