import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

export interface Network {
  isOnline(): Promise<boolean>;
  /** Gives back a way to stop. */
  onReconnect(listener: () => unknown): () => void;
}

export const deviceNetwork: Network = {
  isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
  onReconnect(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
    return () => subscription.remove();
  },
};
