import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { QueryResult } from '@/components/QueryResult';
import { AppContext } from '@/hooks/useApp';
import { useStartup } from '@/hooks/useStartup';
import type { Services } from '@/services/services';
import { themedStyles, useTheme } from '@/theme/theme';

/** Holds the splash screen until the log is open, then shows its children. */
export function Startup({ services, children }: PropsWithChildren<{ services: Services }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const { startup, isBlocked } = useStartup(services);

  useEffect(() => {
    if (!startup.isPending) hideSplash();
  }, [startup.isPending]);

  return (
    <View style={styles.app}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {isBlocked ? (
        <EmptyState icon="window-restore" title={t('common.otherTab')} detail={t('common.otherTabDetail')} />
      ) : (
        <QueryResult query={startup}>{(app) => <AppContext value={app}>{children}</AppContext>}</QueryResult>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({ app: { flex: 1, backgroundColor: palette.page } }));
