import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back each time that the driver returns to the app. */
export function useForeground(onReturn: () => unknown): void {
  const onChange = useEffectEvent((state: string) => {
    if (state === 'active') onReturn();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
  }, []);
}
