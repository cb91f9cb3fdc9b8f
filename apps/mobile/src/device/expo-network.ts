import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from './network';

export const expoNetwork: Network = {
  fetch: (input, init) => fetch(input, init),
  watch(listener) {
    const report = ({ isConnected }: NetworkState) => listener(isConnected !== false);
    addNetworkStateListener(report);
    void getNetworkStateAsync().then(report);
  },
};
