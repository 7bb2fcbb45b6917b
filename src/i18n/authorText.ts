import type { Log, Vehicle } from '@/domain/log/entities';
import { t } from '.';

/** Who added an entry, on a vehicle that more than one person has been part of. */
export function describeAuthor(
  { participants }: Vehicle,
  { createdBy }: Log,
  ownAccountId: string | undefined,
): string | null {
  if (participants.filter(({ accountId }) => accountId).length < 2) return null;
  if (!createdBy || createdBy === ownAccountId) return t('sharing.addedByYou');

  const author = participants.find(({ accountId }) => accountId === createdBy);
  if (author?.displayName) return t('sharing.addedBy', { name: author.displayName });
  return t(author?.role === 'owner' ? 'sharing.addedByOwner' : 'sharing.addedByMember');
}
