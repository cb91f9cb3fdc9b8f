import type { Instant } from '@mileage/core/day';
import type { LocalNotification, Notifications } from '@mileage/mobile/src/device/notifications';
import type { StandInState } from './remembered';

interface NotificationsState {
  permission: Awaited<ReturnType<Notifications['permission']>>;
  scheduled: LocalNotification[];
  shown: LocalNotification[];
  pushToken: string;
}

export const NEW_PHONE_NOTIFICATIONS: NotificationsState = {
  permission: 'askable',
  scheduled: [],
  shown: [],
  pushToken: `ExponentPushToken[${Math.random().toString(36).slice(2)}]`,
};

/** Keeps notifications in `state`, where the dev panel and tests can read and tap them. */
export function listedNotifications(state: StandInState<NotificationsState>) {
  const listeners = new Set<(route: string) => void>();
  const set = (change: Partial<NotificationsState>) => Promise.resolve(void state.setState(change));
  const allBut = (id: string) => state.getState().scheduled.filter((other) => other.id !== id);
  const is = (permission: NotificationsState['permission']) =>
    state.getState().permission === permission;

  const notifications: Notifications = {
    permission: () => Promise.resolve(state.getState().permission),
    requestPermission: () => set(is('askable') ? { permission: 'granted' } : {}),
    schedule: (notification) => set({ scheduled: [...allBut(notification.id), notification] }),
    cancel: (id) => set({ scheduled: allBut(id) }),
    onTap(open) {
      listeners.add(open);
      return () => void listeners.delete(open);
    },
    pushToken: () => Promise.resolve(is('granted') ? state.getState().pushToken : null),
  };

  return {
    ...notifications,
    /** Shows those that are due by `now`, each in place of any with its id. */
    showDue(now: Instant) {
      const { scheduled, shown } = state.getState();
      const due = scheduled.filter(({ at }) => at <= now);
      state.setState({
        scheduled: scheduled.filter(({ at }) => at > now),
        shown: [...due, ...shown.filter(({ id }) => !due.some((other) => other.id === id))],
      });
    },
    tap({ id, route }: LocalNotification) {
      state.setState(({ shown }) => ({ shown: shown.filter((other) => other.id !== id) }));
      listeners.forEach((open) => open(route));
    },
  };
}
