import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { centered, type MAX_WIDTH, SPACE } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';
import { Wallpaper } from './Wallpaper';

/** The shell of every screen. It owns the side insets, and the bottom one unless a tab bar does. */
export function Page({ isAboveTabBar, children }: PropsWithChildren<{ isAboveTabBar?: boolean }>) {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <Wallpaper />
      <View
        style={[styles.safeArea, { marginLeft: left, marginRight: right, marginBottom: isAboveTabBar ? 0 : bottom }]}
      >
        {children}
      </View>
    </View>
  );
}

export function PageScroll({ width = 'form', children }: PropsWithChildren<{ width?: keyof typeof MAX_WIDTH }>) {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[centered(width), styles.content]}>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  safeArea: { flex: 1 },
  content: { gap: SPACE.lg, padding: SPACE.lg },
}));
