import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from './Connectivity';

/**
 * An unknown state counts as online, so that it never disables sharing. `isInternetReachable` is
 * not used: Android reports false on a network that only blocks its probe.
 */
function isOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const networkConnectivity: Connectivity = {
  isOnline: async () => isOnline(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
};
