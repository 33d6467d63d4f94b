import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export function watchNetwork(listener: (online: boolean) => void): void {
  // Not `isInternetReachable`: the catalogue may be on the local network.
  const report = (state: NetworkState): void => listener(state.isConnected !== false);
  addNetworkStateListener(report);
  getNetworkStateAsync().then(report, () => listener(true));
}
