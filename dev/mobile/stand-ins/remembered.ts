import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Remembered in the browser; a plain store in tests. */
export type StandInState<State> = Pick<StoreApi<State>, 'getState' | 'setState'>;

/** A stand-in's state. It survives a reload, as the phone's own would survive a relaunch. */
export const remembered = <State extends object>(name: string, initial: State) =>
  createStore(persist(() => initial, { name: `dev.${name}` }));
