import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACE } from '@/theme/scale';
import { useTheme } from '@/theme/theme';
import { EmptyState } from './EmptyState';

export interface Loadable<Data> {
  data: Data | undefined;
  isError: boolean;
  refetch: () => unknown;
}

interface QueryResultProps<Data> {
  query: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

export function QueryResult<Data>({ query, children }: QueryResultProps<Data>) {
  const { t } = useTranslation();
  const { palette } = useTheme();

  if (query.data !== undefined) return children(query.data);
  if (query.isError) {
    return (
      <EmptyState
        icon="exclamation-triangle"
        title={t('common.loadFailed')}
        detail={t('common.loadFailedDetail')}
        action={{ label: t('common.tryAgain'), onPress: query.refetch }}
      />
    );
  }
  return (
    <ActivityIndicator aria-label={t('common.loading')} size="large" color={palette.accent} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xl } });
