import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Point } from '@/components/Point';
import { Section } from '@/components/Section';
import { Row } from '@/components/Stack';
import type { Vehicle } from '@/domain/log/entities';
import { usePaidGate } from '@/hooks/useAccess';
import { useSession } from '@/hooks/useAccount';
import { useInvite, useRemoveParticipant } from '@/hooks/useSharing';
import { joinDetails } from '@/i18n/format';
import { askToConfirm } from '@/store/dialog';
import type { Participant } from '@contract/wire';

function OwnerControls({ vehicle, participant }: { vehicle: Vehicle; participant: Participant }) {
  const { t } = useTranslation();
  const ifPaid = usePaidGate('sharing');
  const invite = useInvite();
  const remove = useRemoveParticipant(vehicle.id);
  const email = participant.email ?? '';
  const role = participant.role === 'editor' ? 'viewer' : 'editor';
  const changeRole = () => invite({ vehicleId: vehicle.id, email, role });

  async function confirmRemove() {
    const confirmed = await askToConfirm({
      title: t('sharing.removeTitle', { name: participant.displayName || email }),
      message: t('sharing.removeDetail'),
      confirmLabel: t('sharing.removeConfirm'),
      isDestructive: true,
    });
    if (confirmed) await remove(participant.id);
  }

  return (
    <Row wrap style={styles.controls}>
      <Button
        preset="plain"
        label={t(role === 'editor' ? 'sharing.makeEditor' : 'sharing.makeViewer')}
        onPress={participant.status === 'accepted' ? changeRole : () => ifPaid(changeRole)}
      />
      <Button preset="plain" label={t('sharing.remove')} onPress={confirmRemove} />
    </Row>
  );
}

export function People({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation();
  const { account } = useSession();
  const people = vehicle.participants.filter(({ status }) => status !== 'removed');

  function describe({ accountId, displayName, email, role, status }: Participant) {
    const title = accountId === account?.id ? t('sharing.you') : displayName || email || t('sharing.someone');
    return {
      title,
      detail: joinDetails(
        t(`sharing.roles.${role}`),
        role !== 'owner' && t(`sharing.statuses.${status}`),
        email !== title && email,
      ),
    };
  }

  if (people.length < 2) return null;
  return (
    <Section title={t('sharing.people')}>
      {people.map((participant) => (
        <View key={participant.id}>
          <Point icon={participant.status === 'invited' ? 'envelope' : 'user'} {...describe(participant)} />
          {vehicle.role === 'owner' && participant.role !== 'owner' && (
            <OwnerControls vehicle={vehicle} participant={participant} />
          )}
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ controls: { justifyContent: 'flex-end' } });
