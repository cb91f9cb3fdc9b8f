import { MINUTE_MS } from '@mileage/core/day';
import type { LocalNotification } from '@mileage/mobile/src/device/notifications';
import { noop } from 'es-toolkit';
import { callDevServer } from './dev-server';
import { clockState, movableClock } from './stand-ins/clock';
import { networkState } from './stand-ins/network';
import { listedNotifications, NEW_PHONE_NOTIFICATIONS } from './stand-ins/notifications';
import { remembered } from './stand-ins/remembered';

const PUSH_INTERVAL_MS = 2000;

export const notificationsState = remembered('notifications', NEW_PHONE_NOTIFICATIONS);
export const notifications = listedNotifications(notificationsState);

const showDue = () => notifications.showDue(movableClock.now());
showDue();
clockState.subscribe(showDue);
setInterval(showDue, MINUTE_MS);

async function showPushes() {
  const token = await notifications.pushToken();
  if (!token || !networkState.getState().isOnline) return;
  const pushes = await callDevServer<Omit<LocalNotification, 'at'>[]>('/dev/pushes', { token });
  for (const push of pushes) {
    await notifications.schedule({ ...push, at: movableClock.now() });
    showDue();
  }
}
setInterval(() => void showPushes().catch(noop), PUSH_INTERVAL_MS);
