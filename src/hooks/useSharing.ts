import { useMutation } from '@tanstack/react-query';
import { acceptShare, leaveShare, removeParticipant, sendInvite } from '@/api/shares';
import { eraseVehicle } from '@/db/logRows/erase';
import type { Vehicle } from '@/domain/log/entities';
import { refreshAccountTier } from '@/services/billing/accountTier';
import type { Invite } from '@contract/wire';
import { type RunningApp, useApp } from './useApp';
import { useReplacingWrite } from './useGarage';

/** A change to a share is made on the server. The sync after it brings the result to this device. */
function useShareChange<Input>(change: (app: RunningApp, input: Input) => Promise<unknown>) {
  const app = useApp();
  return useMutation({ mutationFn: (input: Input) => change(app, input), onSettled: () => app.sync.now() }).mutateAsync;
}

/** Inviting someone who is already there changes their role. */
export function useInvite() {
  return useShareChange(async (app, invite: Invite) => {
    // The server has to know of both the vehicle and the subscription.
    await Promise.all([app.sync.now(), refreshAccountTier(app)]);
    await sendInvite(app.http, invite);
  });
}

export function useRemoveParticipant(vehicleId: string) {
  return useShareChange(({ http }, participantId: string) => removeParticipant(http, vehicleId, participantId));
}

export function useAnswerInvitation(vehicleId: string) {
  return useShareChange(({ http }, answer: 'accept' | 'decline') =>
    (answer === 'accept' ? acceptShare : leaveShare)(http, vehicleId),
  );
}

/** Leaves a share, unless it has ended already, and removes this device's copy. */
export function useLeaveShare() {
  const { http } = useApp();
  const erase = useReplacingWrite(eraseVehicle);

  return async ({ id, role }: Vehicle) => {
    if (role !== 'removed') await leaveShare(http, id);
    await erase(id);
  };
}
