import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PageScroll } from '@/components/Page';
import { PaidPrompt } from '@/components/PaidPrompt';
import { fillUpsOf } from '@/domain/economy/fuelHistory';
import type { Vehicle } from '@/domain/log/entities';
import type { Logbook } from '@/domain/log/logbook';
import { useSession } from '@/hooks/useAccount';
import { usePlan } from '@/hooks/usePlan';
import { useLeaveShare } from '@/hooks/useSharing';
import type { ScreenProps, StackNavigation } from '@/navigation/routes';
import { Screen } from '@/navigation/Screen';
import { askToConfirm } from '@/store/dialog';
import { LockNotice } from '../vehicles/LockNotice';
import { WithLogbook } from '../vehicles/WithLogbook';
import { InviteForm } from './InviteForm';
import { People } from './People';

function OwnerSharing({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPaid } = usePlan();
  const { account, isSignedIn } = useSession();

  if (!isPaid) {
    return (
      <PageScroll>
        <PaidPrompt feature="sharing" {...t('upgrade.benefits.sharing', { returnObjects: true })} />
        <People vehicle={vehicle} />
      </PageScroll>
    );
  }
  if (isSignedIn && account?.syncEnabled) return <InviteForm vehicle={vehicle} />;
  return (
    <EmptyState
      icon="users"
      title={t('sharing.needsSyncTitle')}
      detail={t('sharing.needsSync')}
      action={{ label: t('sync.title'), onPress: () => navigation.navigate('Sync') }}
    />
  );
}

function MemberSharing({ logbook: { vehicle, history, records } }: { logbook: Logbook }) {
  const { t } = useTranslation();
  const navigation = useNavigation<StackNavigation>();
  const leave = useLeaveShare();
  const hasEnded = vehicle.role === 'removed';

  async function confirmLeave() {
    const count = [...fillUpsOf(history), ...records].filter(({ pending }) => pending).length;
    const confirmed = await askToConfirm({
      title: t('sharing.leaveTitle', { name: vehicle.name }),
      message: t('sharing.leaveDetail', { unsent: t('sync.unsentLost', { count }) }),
      confirmLabel: t(hasEnded ? 'sharing.remove' : 'sharing.leaveConfirm'),
      isDestructive: true,
    });
    if (!confirmed) return;
    await leave(vehicle);
    navigation.popTo('Vehicles');
  }

  return (
    <PageScroll>
      <LockNotice vehicle={vehicle} />
      <People vehicle={vehicle} />
      <Button
        preset="danger"
        icon="sign-out-alt"
        label={t(hasEnded ? 'sharing.removeCopy' : 'sharing.leave')}
        onPress={confirmLeave}
      />
    </PageScroll>
  );
}

export function SharingScreen({ route }: ScreenProps<'Sharing'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('sharing.title')}>
      <WithLogbook id={route.params.vehicleId}>
        {(logbook) =>
          logbook.vehicle.role === 'owner' ? (
            <OwnerSharing vehicle={logbook.vehicle} />
          ) : (
            <MemberSharing logbook={logbook} />
          )
        }
      </WithLogbook>
    </Screen>
  );
}
