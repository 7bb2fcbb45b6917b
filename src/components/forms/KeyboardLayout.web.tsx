import { ScrollView } from 'react-native';
import type { KeyboardLayoutProps } from './KeyboardLayout';

export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView } from 'react-native';

/** A browser keeps the focused field in view by itself. */
export function KeyboardLayout({ footer, contentStyle, children }: KeyboardLayoutProps) {
  return (
    <>
      <ScrollView contentContainerStyle={contentStyle}>{children}</ScrollView>
      {footer}
    </>
  );
}
