import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useSession } from '@/hooks/useAccount';

/** Sync stops when a session ends, and only the driver can start it again. */
export function SignedOutNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, isSignedIn } = useSession();
  if (!account?.syncEnabled || isSignedIn) return null;

  const signIn = { label: t('sync.signIn'), onPress: () => navigation.navigate('Sync', undefined, { pop: true }) };
  return <Notice kind="info" message={t('sync.stopped')} actions={[signIn]} />;
}
