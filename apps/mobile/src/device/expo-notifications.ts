import Constants from 'expo-constants';
import * as System from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { Notifications } from './notifications';

const CHANNEL_ID = 'default';

/** A path within the app. The router would hand any other address to the browser. */
const TapData = z.object({ route: z.string().regex(/^\/(?![/\\])/) });
const ProjectSettings = z.object({ eas: z.object({ projectId: z.string() }) });

/** Android neither asks for permission nor gives a token until the app has a channel. */
async function makeChannel() {
  if (Platform.OS !== 'android') return;
  await System.setNotificationChannelAsync(CHANNEL_ID, {
    name: Constants.expoConfig?.name ?? CHANNEL_ID,
    importance: System.AndroidImportance.DEFAULT,
  });
}

async function permission() {
  const { granted, canAskAgain } = await System.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export function expoNotifications(): Notifications {
  // Without this, one that arrives while the app is open is dropped.
  System.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    permission,

    async requestPermission() {
      await makeChannel();
      await System.requestPermissionsAsync();
    },

    async schedule({ id, title, body, at, route }) {
      await makeChannel();
      await System.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { route } },
        trigger: {
          type: System.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: CHANNEL_ID,
        },
      });
    },

    cancel: (id) => System.cancelScheduledNotificationAsync(id),

    onTap(open) {
      function report(response: System.NotificationResponse | null) {
        const { data } = TapData.safeParse(response?.notification.request.content.data);
        if (!data) return;
        System.clearLastNotificationResponse();
        open(data.route);
      }
      report(System.getLastNotificationResponse());
      const subscription = System.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },

    async pushToken() {
      const { data: settings } = ProjectSettings.safeParse(Constants.expoConfig?.extra);
      if (!settings || (await permission()) !== 'granted') return null;
      await makeChannel();
      return (await System.getExpoPushTokenAsync(settings.eas)).data;
    },
  };
}
