import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { PageScroll } from '@/components/Page';
import { Section } from '@/components/Section';
import { usePickCsvFiles } from '@/hooks/useImport';
import { describeFailure } from '@/i18n/failures';
import { Screen } from '@/navigation/Screen';
import { ExportMenu } from './ExportMenu';
import { ImportFlow } from './ImportFlow';

export function ImportExportScreen() {
  const { t } = useTranslation();
  const pick = usePickCsvFiles();

  if (pick.data?.length) {
    return (
      <Screen title={t('transfer.import')}>
        <ImportFlow files={pick.data} onClose={pick.reset} />
      </Screen>
    );
  }
  return (
    <Screen title={t('transfer.title')}>
      <PageScroll>
        <Section title={t('transfer.import')}>
          <AppText color="muted">{t('transfer.importDetail')}</AppText>
          {pick.error && <Notice kind="error" message={describeFailure(pick.error)} />}
          <Button icon="file-import" label={t('transfer.chooseFiles')} onPress={pick.mutate} />
        </Section>
        <ExportMenu />
      </PageScroll>
    </Screen>
  );
}
