import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '@/components/Menu';
import { useDeleteAllData, useSession } from '@/hooks/useAccount';
import { useUnsentChanges } from '@/hooks/useSync';
import { askToConfirm } from '@/store/dialog';
import { useSyncStatus } from '@/store/syncStatus';

export function DataMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteAllData = useDeleteAllData();
  const { account } = useSession();
  const { state } = useSyncStatus().status;
  const unsent = useUnsentChanges()?.count ?? 0;

  async function confirmDeleteAll() {
    const confirmed = await askToConfirm({
      title: t('settings.deleteAllTitle'),
      message: account
        ? t('settings.deleteSyncedDetail', { unsent: t('sync.unsentLost', { count: unsent }) })
        : t('settings.deleteAllDetail'),
      confirmLabel: t('settings.deleteAllConfirm'),
      isDestructive: true,
    });
    if (confirmed) await deleteAllData();
  }

  return (
    <Menu title={t('settings.data')}>
      <MenuRow
        icon="sync-alt"
        label={t('sync.title')}
        value={t(`sync.states.${state}`)}
        onPress={() => navigation.navigate('Sync')}
      />
      <MenuRow icon="file-csv" label={t('transfer.title')} onPress={() => navigation.navigate('ImportExport')} />
      <MenuRow icon="archive" label={t('backup.title')} onPress={() => navigation.navigate('Backup')} />
      <MenuRow icon="trash" label={t('settings.deleteAll')} isDestructive onPress={confirmDeleteAll} />
    </Menu>
  );
}
