import { useTranslation } from 'react-i18next';
import { PageScroll } from '@/components/Page';
import { useSession } from '@/hooks/useAccount';
import { useUnsentChanges } from '@/hooks/useSync';
import { Screen } from '@/navigation/Screen';
import { Invitations } from '../sharing/Invitations';
import { SharesMenu } from '../sharing/SharesMenu';
import { AccountMenu } from './AccountMenu';
import { SignIn } from './SignIn';
import { StatusCard } from './StatusCard';
import { StuckCard } from './StuckCard';

export function SyncScreen() {
  const { t } = useTranslation();
  const { isSignedIn } = useSession();
  const unsent = useUnsentChanges();

  return (
    <Screen title={t('sync.title')}>
      {isSignedIn ? (
        <PageScroll>
          <StatusCard unsent={unsent?.count ?? 0} />
          {unsent?.stuck.map((changes) => (
            <StuckCard key={changes.logbook.vehicle.id} {...changes} />
          ))}
          <Invitations />
          <SharesMenu />
          <AccountMenu />
        </PageScroll>
      ) : (
        <SignIn />
      )}
    </Screen>
  );
}
