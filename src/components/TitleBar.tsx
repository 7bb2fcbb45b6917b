import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/theme/scale';
import { themedStyles } from '@/theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A title, a way back if there is one, and actions as children. It owns the top inset. */
export function TitleBar({ title, onBack, children }: PropsWithChildren<{ title: string; onBack?: () => void }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.bar}>
        {onBack && <IconButton icon="arrow-left" color="text" label={t('common.back')} onPress={onBack} />}
        <AppText preset="heading" role="heading" numberOfLines={1} style={[styles.title, !onBack && styles.indented]}>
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
