import { useStore } from 'zustand';
import { useBooks, useDevice } from '../../runtime';

export function useTracking() {
  const { tracking } = useBooks();
  const { location } = useDevice();
  const status = useStore(tracking.status);
  /** Asks for "Always", or opens the system's settings once it no longer shows its prompt. */
  const allow = () =>
    status?.canAsk === false ? location.openSettings() : tracking.requestPermission();
  return { tracking, status, allow, openSettings: location.openSettings };
}
