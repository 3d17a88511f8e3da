import type { Services } from '@/platform/Services';

import { cleanUpFailedShare, revokeShare } from './revokeShare';
import { getRunningUploads } from './RunningUploads';
import { isEnded, isUnfinished, toFailedShare, type Share } from './share';
import { deleteShareSecrets } from './shareSecrets';
import { listStoredShares, updateShare } from './shareStore';

async function sendPendingRevocation(services: Services, share: Share): Promise<void> {
  if (share.state === 'failed') await cleanUpFailedShare(services, share);
  if (share.state === 'active' && share.revocation === 'pending')
    await revokeShare(services, share);
}

/** Repeats every DELETE that the server has not confirmed. */
export async function sendPendingRevocations(services: Services): Promise<void> {
  const shares = await listStoredShares(services);
  await Promise.all(shares.map((share) => sendPendingRevocation(services, share)));
}

/** Completes whatever a killed process left undone. Call it at launch. */
export async function recoverShares(services: Services): Promise<void> {
  const runningUploads = getRunningUploads(services);
  for (const share of await listStoredShares(services)) {
    if (isEnded(share)) await deleteShareSecrets(services, share.id);
    if (isUnfinished(share) && !runningUploads.has(share.id)) {
      await updateShare(services, share, (current) => toFailedShare(current, 'interrupted'));
    }
  }
  if (runningUploads.isEmpty) await services.files.clearTemporaryFiles();
  await sendPendingRevocations(services);
}
