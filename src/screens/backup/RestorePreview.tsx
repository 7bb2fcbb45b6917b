import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Form } from '@/components/forms/Form';
import { Point } from '@/components/Point';
import { Section } from '@/components/Section';
import { type Archive, archiveContents } from '@/domain/backup/archive';
import { useSession } from '@/hooks/useAccount';
import { useRestore } from '@/hooks/useBackup';
import { formatMoment, joinDetails } from '@/i18n/format';
import { askToConfirm } from '@/store/dialog';
import { showToast } from '@/store/toast';

export function RestorePreview({ archive, onClose }: { archive: Archive; onClose: () => void }) {
  const { t } = useTranslation();
  const { restore, progress } = useRestore();
  const { account } = useSession();
  const vehicles = useMemo(() => archiveContents(archive), [archive]);

  async function confirmRestore() {
    const question = {
      title: t('backup.confirmTitle'),
      message: t(account ? 'backup.confirmSyncedDetail' : 'backup.confirmDetail'),
      confirmLabel: t('backup.confirm'),
      isDestructive: true,
    };
    if (!(await askToConfirm(question))) return;
    await restore(archive);
    showToast(t('backup.restored'));
    onClose();
  }

  return (
    <Form submitLabel={t('backup.restore')} progress={progress} onSubmit={confirmRestore}>
      <Section title={t('backup.madeOn', { when: formatMoment(new Date(archive.createdAt)) })}>
        {vehicles.map(({ id, name, fillUps, records }) => (
          <Point
            key={id}
            icon="car"
            title={name}
            detail={joinDetails(t('transfer.fillUps', { count: fillUps }), t('records.count', { count: records }))}
          />
        ))}
        {vehicles.length === 0 && <AppText color="muted">{t('backup.noVehicles')}</AppText>}
      </Section>
      <Button preset="plain" label={t('common.cancel')} onPress={onClose} />
    </Form>
  );
}
