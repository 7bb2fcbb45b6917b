import { useTranslation } from 'react-i18next';
import { PageScroll } from '@/components/Page';
import { Screen } from '@/navigation/Screen';
import { AboutMenu } from './AboutMenu';
import { AppearanceMenu } from './AppearanceMenu';
import { DataMenu } from './DataMenu';
import { UnitsMenu } from './UnitsMenu';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <PageScroll>
        <UnitsMenu />
        <DataMenu />
        <AppearanceMenu />
        <AboutMenu />
      </PageScroll>
    </Screen>
  );
}
