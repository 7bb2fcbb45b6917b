import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type StyleProp, useWindowDimensions, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView, KeyboardToolbar } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/theme/scale';

export { KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';

const TOOLBAR_HEIGHT = 42;

/** In a shorter window, such as a phone on its side, the keyboard leaves room for the field alone. */
const HEIGHT_FOR_FOOTER = 500;

export type KeyboardLayoutProps = PropsWithChildren<{
  footer: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
  /** For desktop. On a phone the key only closes the keyboard. */
  onEnter: () => unknown;
}>;

/** Keeps the focused field and the footer above the keyboard. The toolbar gives decimal keypads their Next key. */
export function KeyboardLayout({ footer, contentStyle, children }: KeyboardLayoutProps) {
  // The page already ends this far above the screen's edge, where the keyboard starts.
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const liftsFooter = useWindowDimensions().height >= HEIGHT_FOR_FOOTER;

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={TOOLBAR_HEIGHT + (liftsFooter ? footerHeight + SPACE.xxl : SPACE.md)}
        extraKeyboardSpace={TOOLBAR_HEIGHT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        enabled={liftsFooter}
        offset={{ opened: bottom - TOOLBAR_HEIGHT }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
      <KeyboardToolbar offset={{ closed: bottom, opened: bottom }} />
    </>
  );
}
