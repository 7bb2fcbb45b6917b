import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { QueryResult } from '@/components/QueryResult';
import { isEmpty, type Logbook } from '@/domain/log/logbook';
import { useGarage } from '@/hooks/useGarage';
import { useLogbooks } from '@/hooks/useLogbook';
import { Screen } from '@/navigation/Screen';
import { Report } from './Report';

function GarageReport({ logbooks }: { logbooks: Logbook[] }) {
  // The same array for as long as it holds the same logbooks, so that the cards are not worked out again.
  const steady = useShallow((all: Logbook[]) => all.filter((logbook) => !isEmpty(logbook)))(logbooks);
  return <Report logbooks={steady} compares />;
}

export function AnalyticsScreen() {
  const { t } = useTranslation();
  const query = useLogbooks(useGarage());
  return (
    <Screen title={t('analytics.title')}>
      <QueryResult query={query}>{(logbooks) => <GarageReport logbooks={logbooks} />}</QueryResult>
    </Screen>
  );
}
