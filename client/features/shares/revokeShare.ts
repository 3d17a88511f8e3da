import { ApiStatusError, hasStatus, isTransientError } from '@/api/errors';
import type { Services } from '@/platform/Services';

import { toEndedShare, type ActiveShare, type FailedShare } from './share';
import { deleteShare } from './shareApi';
import { deleteShareSecrets, loadShareSecret } from './shareSecrets';
import { removeShare, updateShare } from './shareStore';

/** `pending`: the server was unreachable, and `sendPendingRevocations` will repeat the DELETE. */
export type RevocationResult = 'revoked' | 'pending' | 'rejected';

async function sendRevocation(
  services: Services,
  shareId: string,
  serverId: string,
): Promise<RevocationResult> {
  const ownerSecret = await loadShareSecret(services, shareId, 'ownerSecret');
  if (ownerSecret === null) return 'rejected';
  try {
    await deleteShare(services, { id: serverId, ownerSecret });
    return 'revoked';
  } catch (error) {
    if (hasStatus(error, 410)) return 'revoked';
    if (isTransientError(error)) return 'pending';
    if (error instanceof ApiStatusError) return 'rejected';
    throw error;
  }
}

/** Records that the server no longer has `share`. */
export async function endShare(services: Services, share: ActiveShare): Promise<void> {
  await updateShare(services, share, (current) => toEndedShare(current, Date.now()));
  await deleteShareSecrets(services, share.id);
}

/** The intent is stored first. The share stays active until the server answers 204 or 410. */
export async function revokeShare(
  services: Services,
  share: ActiveShare,
): Promise<RevocationResult> {
  const stored = await updateShare(services, share, (current) => ({
    ...current,
    revocation: 'pending',
  }));
  if (stored === null) return 'revoked';
  const result = await sendRevocation(services, share.id, share.serverId);
  if (result === 'revoked') await endShare(services, share);
  if (result === 'rejected') {
    await updateShare(services, share, (current) => ({ ...current, revocation: 'rejected' }));
  }
  return result;
}

/**
 * Deletes the partial upload of `share`, then its secrets and, once dismissed, its record. A
 * rejected DELETE is not repeated: the key never left the phone, and the server expires the rest.
 */
export async function cleanUpFailedShare(services: Services, share: FailedShare): Promise<void> {
  if (share.serverId !== null) {
    const result = await sendRevocation(services, share.id, share.serverId);
    if (result === 'pending') return;
  }
  await deleteShareSecrets(services, share.id);
  const stored = await updateShare(services, share, (current) => ({ ...current, serverId: null }));
  if (stored?.state === 'failed' && stored.isDismissed) await removeShare(services, stored);
}
