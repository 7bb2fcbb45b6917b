import type { SyntheticEvent } from 'react';
import { ScrollView } from 'react-native';
import type { KeyboardLayoutProps } from './KeyboardLayout';

export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as KeyboardAwareScrollView } from 'react-native';

/** A browser keeps the focused field in view by itself. */
export function KeyboardLayout({ footer, contentStyle, onEnter, children }: KeyboardLayoutProps) {
  function submit(event: SyntheticEvent) {
    event.preventDefault();
    onEnter();
  }

  return (
    <form noValidate onSubmit={submit} style={{ display: 'contents' }}>
      <ScrollView contentContainerStyle={contentStyle}>{children}</ScrollView>
      {footer}
      <input type="submit" hidden />
    </form>
  );
}
