import { useTranslation } from 'react-i18next';
import { QueryResult } from '@/components/QueryResult';
import { isEmpty } from '@/domain/log/logbook';
import { useGarage } from '@/hooks/useGarage';
import { useLogbooks } from '@/hooks/useLogbook';
import { Screen } from '@/navigation/Screen';
import { Report } from './Report';

export function AnalyticsScreen() {
  const { t } = useTranslation();
  const query = useLogbooks(useGarage());
  return (
    <Screen title={t('analytics.title')}>
      <QueryResult query={query}>
        {(logbooks) => <Report logbooks={logbooks.filter((logbook) => !isEmpty(logbook))} compares />}
      </QueryResult>
    </Screen>
  );
}
