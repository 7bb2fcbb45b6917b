import { z } from 'zod';
import { isRefusal } from '@/domain/log/refusal';
import type { Invite } from '@contract/wire';
import type { Http } from './client';

export function sendInvite(http: Http, data: Invite) {
  return http({ method: 'POST', url: '/shares', data }, z.unknown(), {
    402: 'notVerified',
    403: 'notSynced',
    409: 'tooManyPeople',
    422: 'ownAddress',
  });
}

export function acceptShare(http: Http, vehicleId: string) {
  return http({ method: 'POST', url: `/shares/${vehicleId}/accept` }, z.unknown(), {
    402: 'ownerLapsed',
    404: 'invitationGone',
  });
}

/** A share that the server no longer has counts as left. */
export async function leaveShare(http: Http, vehicleId: string): Promise<void> {
  try {
    await http({ method: 'POST', url: `/shares/${vehicleId}/leave` }, z.unknown(), { 404: 'invitationGone' });
  } catch (error) {
    if (!isRefusal(error, 'invitationGone')) throw error;
  }
}

export function removeParticipant(http: Http, vehicleId: string, participantId: string) {
  return http({ method: 'DELETE', url: `/shares/${vehicleId}/participants/${participantId}` }, z.unknown());
}
