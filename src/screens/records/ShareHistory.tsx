import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { SwitchRow } from '@/components/forms/SwitchField';
import { Section } from '@/components/Section';
import type { Logbook } from '@/domain/log/logbook';
import { useApp } from '@/hooks/useApp';
import { useSettings } from '@/hooks/useSettings';
import { fileName } from '@/services/files/files';
import { historyHtml } from '@/services/history/historyHtml';

export function ShareHistory({ logbook }: { logbook: Logbook }) {
  const { t } = useTranslation();
  const { files } = useApp();
  const { economyUnit } = useSettings();
  const [withCosts, setWithCosts] = useState(false);
  const name = fileName([logbook.vehicle.name, t('ownership.history')], 'pdf');
  const share = () => files.sharePdf(name, historyHtml(logbook, { withCosts, economyUnit }));

  return (
    <Section title={t('ownership.history')}>
      <AppText color="muted">{t('ownership.historyDetail')}</AppText>
      <SwitchRow
        label={t('ownership.includeCosts')}
        detail={t('ownership.includeCostsDetail')}
        isOn={withCosts}
        onChange={setWithCosts}
      />
      <Button icon="file-pdf" label={t('ownership.share')} onPress={share} />
    </Section>
  );
}
