import { Expo } from 'expo-server-sdk';
import { Agent, type Dispatcher } from 'undici';
import type { PushService } from '../features/alerts/push-service';
import { VENDOR_TIMEOUT_MS } from '../vendor';

interface ExpoPushOptions {
  /** Needed once the Expo project has enhanced push security turned on. */
  accessToken?: string;
  httpAgent?: Dispatcher;
}

export function createExpoPush({
  accessToken,
  httpAgent = new Agent({ headersTimeout: VENDOR_TIMEOUT_MS, bodyTimeout: VENDOR_TIMEOUT_MS }),
}: ExpoPushOptions): PushService {
  const expo = new Expo({ accessToken, httpAgent });
  return {
    async send(to, { id, title, body, route }) {
      const [ticket] = await expo.sendPushNotificationsAsync([
        {
          to,
          title,
          body,
          data: { route },
          sound: 'default',
          channelId: 'default',
          collapseId: id,
          tag: id,
        },
      ]);
      if (ticket?.status === 'ok') return { ticket: ticket.id };
      const problem = ticket?.details?.error;
      if (problem === 'DeviceNotRegistered') return 'gone';
      // Expo's own message would quote the token.
      throw new Error(`Expo refused a push notification: ${problem}`);
    },

    async receipt(ticket) {
      const receipt = (await expo.getPushNotificationReceiptsAsync([ticket]))[ticket];
      if (!receipt) return 'waiting';
      if (receipt.status === 'ok') return 'delivered';
      return receipt.details?.error === 'DeviceNotRegistered' ? 'gone' : 'failed';
    },
  };
}
