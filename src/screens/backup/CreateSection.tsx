import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Figure } from '@/components/Figure';
import { Section } from '@/components/Section';
import { useSession } from '@/hooks/useAccount';
import { useCreateBackup } from '@/hooks/useBackup';
import { formatMoment } from '@/i18n/format';
import { askToConfirm } from '@/store/dialog';
import { useFlags } from '@/store/flags';
import { showToast } from '@/store/toast';

export function CreateSection() {
  const { t } = useTranslation();
  const lastBackupAt = useFlags((flags) => flags.lastBackupAt);
  const { isSignedIn } = useSession();
  const create = useCreateBackup();

  async function saveToCloud() {
    const question = {
      title: t('backup.toCloudTitle'),
      message: t('backup.toCloudDetail'),
      confirmLabel: t('backup.toCloudConfirm'),
    };
    if (!(await askToConfirm(question))) return;
    await create.mutateAsync('cloud');
    showToast(t('backup.inCloud'));
  }

  return (
    <Section title={t('backup.title')}>
      <AppText color="muted">{t('backup.detail')}</AppText>
      <Figure label={t('backup.last')} value={lastBackupAt ? formatMoment(lastBackupAt) : t('backup.never')} />
      <Button
        icon="file-download"
        label={t('backup.create')}
        isBusy={create.isPending}
        onPress={() => create.mutateAsync('file')}
      />
      {isSignedIn && (
        <Button
          preset="outline"
          icon="cloud-upload-alt"
          label={t('backup.toCloud')}
          disabled={create.isPending}
          onPress={saveToCloud}
        />
      )}
    </Section>
  );
}
