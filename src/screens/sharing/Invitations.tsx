import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Point } from '@/components/Point';
import { useSession } from '@/hooks/useAccount';
import { useAnswerInvitation } from '@/hooks/useSharing';
import type { Invitation } from '@contract/wire';

function InvitationCard({ vehicleId, vehicleName, ownerName, role }: Invitation) {
  const { t } = useTranslation();
  const answer = useAnswerInvitation(vehicleId);
  return (
    <Card>
      <Point
        icon="envelope-open-text"
        title={t('sharing.invitation', { owner: ownerName || t('sharing.someone'), vehicle: vehicleName })}
        detail={`${t(`sharing.roles.${role}`)}. ${t(`sharing.roleHints.${role}`)}`}
      />
      <Grid minWidth={120}>
        <Button preset="outline" label={t('sharing.decline')} onPress={() => answer('decline')} />
        <Button label={t('sharing.accept')} onPress={() => answer('accept')} />
      </Grid>
    </Card>
  );
}

export function Invitations() {
  const { account, isSignedIn } = useSession();
  if (!isSignedIn || !account?.syncEnabled) return null;
  return account.invitations.map((invitation) => <InvitationCard key={invitation.vehicleId} {...invitation} />);
}
