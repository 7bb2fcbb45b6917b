import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Figure } from '@/components/Figure';
import { Section } from '@/components/Section';
import { localClockTime } from '@/domain/time/calendar';
import { useCreateBackup } from '@/hooks/useBackup';
import { formatClockTime } from '@/i18n/format';
import { useFlags } from '@/store/flags';

export function CreateSection() {
  const { t } = useTranslation();
  const lastBackupAt = useFlags((flags) => flags.lastBackupAt);
  const create = useCreateBackup();

  return (
    <Section title={t('backup.title')}>
      <AppText color="muted">{t('backup.detail')}</AppText>
      <Figure
        label={t('backup.last')}
        value={lastBackupAt ? formatClockTime(localClockTime(lastBackupAt)) : t('backup.never')}
      />
      <Button icon="file-download" label={t('backup.create')} isBusy={create.isPending} onPress={create.mutateAsync} />
    </Section>
  );
}
