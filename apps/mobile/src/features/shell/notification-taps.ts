import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '../../runtime';

/** Opens the screen of a tapped notification. Mount it beside the navigator, which it needs. */
export function NotificationTaps() {
  const { notifications } = useDevice();
  useEffect(() => notifications.onTap((route) => router.navigate(route)), [notifications]);
  return null;
}
