import { useTranslation } from 'react-i18next';
import { Menu, MenuRow } from '@/components/Menu';
import { useCloseAccount, useSession, useSignOut } from '@/hooks/useAccount';
import { askToConfirm } from '@/store/dialog';

export function AccountMenu() {
  const { t } = useTranslation();
  const { account } = useSession();
  const signOut = useSignOut();
  const closeAccount = useCloseAccount();

  async function confirmDelete() {
    const question = {
      title: t('sync.deleteTitle'),
      message: t('sync.deleteDetail'),
      confirmLabel: t('sync.deleteConfirm'),
      isDestructive: true,
    };
    if (await askToConfirm(question)) await closeAccount();
  }

  return (
    <Menu title={t('sync.account')}>
      <MenuRow icon="user" label={account?.email ?? ''} />
      <MenuRow icon="sign-out-alt" label={t('sync.signOut')} onPress={signOut} />
      <MenuRow icon="user-slash" label={t('sync.deleteAccount')} isDestructive onPress={confirmDelete} />
    </Menu>
  );
}
