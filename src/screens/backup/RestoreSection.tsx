import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import type { Archive } from '@/domain/backup/archive';
import { useSession } from '@/hooks/useAccount';
import { type BackupPlace, usePickBackup, useUndoRestore } from '@/hooks/useBackup';
import { describeFailure } from '@/i18n/failures';
import { askToConfirm } from '@/store/dialog';
import { showToast } from '@/store/toast';

export function RestoreSection({ onOpened }: { onOpened: (archive: Archive | null) => void }) {
  const { t } = useTranslation();
  const pick = usePickBackup();
  const undo = useUndoRestore();
  const { isSignedIn } = useSession();

  function open(place: BackupPlace) {
    pick.mutate(place, { onSuccess: (archive) => onOpened(archive) });
  }

  async function confirmUndo() {
    const question = {
      title: t('backup.undoTitle'),
      message: t('backup.undoDetail'),
      confirmLabel: t('common.undo'),
      isDestructive: true,
    };
    if (!(await askToConfirm(question))) return;
    await undo?.();
    showToast(t('backup.undone'));
  }

  return (
    <Section title={t('backup.restore')}>
      <AppText color="muted">{t('backup.restoreDetail')}</AppText>
      {pick.error && <Notice kind="error" message={describeFailure(pick.error)} />}
      <Button
        preset="outline"
        icon="folder-open"
        label={t('backup.choose')}
        isBusy={pick.isPending}
        onPress={() => open('file')}
      />
      {isSignedIn && (
        <Button
          preset="outline"
          icon="cloud-download-alt"
          label={t('backup.fromCloud')}
          disabled={pick.isPending}
          onPress={() => open('cloud')}
        />
      )}
      {undo && <Button preset="plain" icon="undo" label={t('backup.undo')} onPress={confirmUndo} />}
    </Section>
  );
}
