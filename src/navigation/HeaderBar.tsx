import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SPACE } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';

/** A screen's title, its way back, and its actions as children. It owns the top inset. */
export function HeaderBar({ title, children }: PropsWithChildren<{ title: string }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFirstScreen = useNavigationState((state) => state.routes[0]?.key === key);

  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.bar}>
        {!isFirstScreen && (
          <IconButton icon="arrow-left" color="text" label={t('common.back')} onPress={() => navigation.goBack()} />
        )}
        <AppText
          preset="heading"
          role="heading"
          numberOfLines={1}
          style={[styles.title, isFirstScreen && styles.indented]}
        >
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  header: { borderBottomWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, minHeight: 56, paddingHorizontal: SPACE.xs },
  title: { flex: 1 },
  indented: { marginLeft: SPACE.md },
}));
