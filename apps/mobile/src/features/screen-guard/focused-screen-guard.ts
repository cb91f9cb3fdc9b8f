import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '../../runtime';
import { isGuarded } from './guarded-paths';

/** Follows the route in view. Tabs stay mounted out of view, so a screen couldn't guard itself. */
export function FocusedScreenGuard() {
  const { screenGuard } = useDevice();
  const isBlocked = isGuarded(usePathname());
  useEffect(() => {
    screenGuard.setBlocked(isBlocked).catch(console.warn);
  }, [screenGuard, isBlocked]);
  return null;
}
