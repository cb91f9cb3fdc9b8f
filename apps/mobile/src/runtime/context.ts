import { type Day, dayAt, MINUTE_MS } from '@mileage/core/day';
import { useSyncExternalStore } from 'react';
import { useStore as useZustand } from 'zustand';
import type { SavedSession } from '../features/accounts/account';
import type { Books } from './books';
import { requiredContext } from './required-context';
import type { Runtime } from './runtime';

export const [RuntimeContext, useRuntime] = requiredContext<Runtime>('The runtime');
export const [SessionContext, useSession] = requiredContext<SavedSession>('A session');
export const [BooksContext, useBooks] = requiredContext<Books>('A store');

export const useDevice = () => useRuntime().device;
export const useApi = () => useRuntime().api;
export const useStore = () => useBooks().store;
export const useIsOnline = () => useZustand(useRuntime().state, (state) => state.isOnline);

function everyMinute(listener: () => void) {
  const timer = setInterval(listener, MINUTE_MS);
  return () => clearInterval(timer);
}

/** The day on the phone's calendar. It turns over at midnight. */
export function useToday(timeZone?: string): Day {
  const { clock } = useDevice();
  return useSyncExternalStore(everyMinute, () => dayAt(clock.now(), timeZone ?? clock.timeZone()));
}
