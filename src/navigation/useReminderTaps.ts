import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApp } from '@/hooks/useApp';
import type { Routes } from './routes';

/** Opens a vehicle's records when one of its reminders is tapped. */
export function useReminderTaps(navigation: NavigationContainerRef<Routes>, isReady: boolean): void {
  const { reminders } = useApp();
  useEffect(() => {
    if (!isReady) return;
    return reminders?.onOpened((vehicleId) => navigation.navigate('VehicleDetail', { vehicleId, screen: 'Records' }));
  }, [reminders, navigation, isReady]);
}
