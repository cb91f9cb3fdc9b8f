import { MINUTE_MS } from '@mileage/core/day';
import { clockState, movableClock } from './stand-ins/clock';
import { listedNotifications, NEW_PHONE_NOTIFICATIONS } from './stand-ins/notifications';
import { remembered } from './stand-ins/remembered';

export const notificationsState = remembered('notifications', NEW_PHONE_NOTIFICATIONS);
export const notifications = listedNotifications(notificationsState);

const showDue = () => notifications.showDue(movableClock.now());
showDue();
clockState.subscribe(showDue);
setInterval(showDue, MINUTE_MS);
