import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import type { Routes } from './routes';

/** react-native-web presses only buttons on Space. */
function pressOnSpace(event: KeyboardEvent) {
  const { key, target } = event;
  if (
    key !== ' ' ||
    !(target instanceof HTMLElement) ||
    !['checkbox', 'radio', 'switch', 'tab'].includes(target.role ?? '')
  )
    return;
  event.preventDefault();
  target.click();
}

/** Escape goes back, unless a sheet or a dialog is open, which closes itself. */
export function useDesktopKeys(navigation: NavigationContainerRef<Routes>): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;

    function goBackOnEscape(event: KeyboardEvent) {
      if (event.key !== 'Escape' || document.querySelector('[aria-modal]') || !navigation.canGoBack()) return;
      // Going back may open a dialog, which this same key press must not close.
      event.stopPropagation();
      navigation.goBack();
    }

    const listening = new AbortController();
    document.addEventListener('keyup', goBackOnEscape, { capture: true, signal: listening.signal });
    document.addEventListener('keydown', pressOnSpace, { capture: true, signal: listening.signal });
    return () => listening.abort();
  }, [navigation]);
}
