import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkStatus } from '../networkStatus';

export const deviceNetworkStatus: NetworkStatus = {
  subscribe(listener) {
    let isInitialStateNeeded = true;
    const reportState = (state: NetworkState) => {
      isInitialStateNeeded = false;
      listener(state.isConnected !== false);
    };
    const subscription = addNetworkStateListener(reportState);
    getNetworkStateAsync().then(
      (state) => isInitialStateNeeded && reportState(state),
      // Without a state the app assumes a connection, and a request then reports its own failure.
      () => undefined,
    );
    return () => {
      isInitialStateNeeded = false;
      subscription.remove();
    };
  },
};
