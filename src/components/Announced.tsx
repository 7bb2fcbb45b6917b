import { type ComponentProps, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { AppText } from './AppText';

/** Text that a screen reader speaks when it appears: browsers do so for the role, and phones when asked. */
export function Announced({ children, ...props }: ComponentProps<typeof AppText> & { children: string }) {
  useEffect(() => {
    if (Platform.OS !== 'web') AccessibilityInfo.announceForAccessibilityWithOptions(children, { queue: true });
  }, [children]);

  return (
    <AppText {...props} role="alert">
      {children}
    </AppText>
  );
}
