import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '@/components/Menu';
import { useDeleteAllData } from '@/hooks/useDeleteAllData';
import { askToConfirm } from '@/store/dialog';

export function DataMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteAllData = useDeleteAllData();

  async function confirmDeleteAll() {
    const confirmed = await askToConfirm({
      title: t('settings.deleteAllTitle'),
      message: t('settings.deleteAllDetail'),
      confirmLabel: t('settings.deleteAllConfirm'),
      isDestructive: true,
    });
    if (confirmed) await deleteAllData();
  }

  return (
    <Menu title={t('settings.data')}>
      <MenuRow icon="file-csv" label={t('transfer.title')} onPress={() => navigation.navigate('ImportExport')} />
      <MenuRow icon="archive" label={t('backup.title')} onPress={() => navigation.navigate('Backup')} />
      <MenuRow icon="trash" label={t('settings.deleteAll')} isDestructive onPress={confirmDeleteAll} />
    </Menu>
  );
}
