import { useStore } from 'zustand';
import { useBooks, useIsOnline } from '../../runtime';
import { statusOf } from './sync-status';

/** The phone knows that it is offline before the next sync finds out. */
export function useSyncStatus() {
  const isOnline = useIsOnline();
  return useStore(useBooks().sync.state, (state) =>
    statusOf(isOnline || state.phase === 'signed-out' ? state : { ...state, phase: 'offline' }),
  );
}
