import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApp } from './useApp';

export function useIsOnline() {
  const { network } = useApp();
  const query = useQuery({ queryKey: ['isOnline'], queryFn: () => network.isOnline(), gcTime: 0 });
  useEffect(() => network.onReconnect(query.refetch), [network, query.refetch]);
  return query;
}
