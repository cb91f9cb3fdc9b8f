import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** A stand-in's state. It survives a reload, as the phone's own would survive a relaunch. */
export const remembered = <State extends object>(name: string, initial: State) =>
  createStore(persist(() => initial, { name: `dev.${name}` }));
