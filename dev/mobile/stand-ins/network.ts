import type { Network } from '@mileage/mobile/src/device/network';
import { remembered } from './remembered';

export const networkState = remembered('network', { isOnline: true });

/** Cuts the app off from the server while the page itself can still be reloaded. */
export const switchableNetwork: Network = {
  fetch: (input, init) =>
    networkState.getState().isOnline
      ? fetch(input, init)
      : Promise.reject(new TypeError('Network request failed')),
  watch(listener) {
    listener(networkState.getState().isOnline);
    networkState.subscribe(({ isOnline }) => listener(isOnline));
  },
};
