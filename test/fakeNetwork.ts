import type { Network } from '@/services/network';

export function fakeNetwork({ isOnline = true } = {}) {
  const listeners = new Set<() => unknown>();

  const network: Network = {
    isOnline: async () => isOnline,
    onReconnect(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  function reconnect() {
    isOnline = true;
    listeners.forEach((listener) => listener());
  }

  return { ...network, reconnect };
}
