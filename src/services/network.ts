import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export interface Network {
  isOnline(): Promise<boolean>;
  /** Gives back a way to stop. */
  onReconnect(listener: () => unknown): () => void;
}

export const deviceNetwork: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  onReconnect(listener) {
    // Android reports every change of signal strength too.
    let wasOnline = false;
    const subscription = addNetworkStateListener(({ isConnected = false, isInternetReachable = true }) => {
      const isOnline = isConnected && isInternetReachable;
      if (isOnline && !wasOnline) listener();
      wasOnline = isOnline;
    });
    return () => subscription.remove();
  },
};
