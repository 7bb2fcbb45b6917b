import { useLayoutEffect } from 'react';
import { FREE_APPEARANCE } from '@/domain/settings/settings';
import { useFlags } from '@/store/flags';
import { usePlan } from './usePlan';
import { useSettings } from './useSettings';

/** Applies the chosen theme and accent while the tier allows them. A lapse keeps the choice for later. */
export function useAppearanceFlag(): void {
  const settings = useSettings();
  const { theme, accent } = usePlan().isPaid ? settings : FREE_APPEARANCE;
  useLayoutEffect(() => {
    useFlags.setState({ appearance: { theme, accent } });
  }, [theme, accent]);
}
