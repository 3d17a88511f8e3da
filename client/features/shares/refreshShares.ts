import { hasStatus } from '@/api/errors';
import type { Services } from '@/platform/Services';

import { endShare, revokeShare } from './revokeShare';
import type { ActiveShare } from './share';
import { getShareStatus } from './shareApi';
import { loadShareSecret } from './shareSecrets';
import { listStoredShares, updateShare } from './shareStore';

async function refreshShare(services: Services, share: ActiveShare): Promise<void> {
  if (share.revocation === 'pending') {
    await revokeShare(services, share);
    return;
  }
  const ownerSecret = await loadShareSecret(services, share.id, 'ownerSecret');
  if (ownerSecret === null) return;
  try {
    const { viewCount } = await getShareStatus(services, { id: share.serverId, ownerSecret });
    if (viewCount === share.viewCount) return;
    await updateShare(services, share, (current) => ({ ...current, viewCount }));
  } catch (error) {
    if (!hasStatus(error, 410)) throw error;
    await endShare(services, share);
  }
}

/** Updates view counts, repeats pending revocations and ends the shares that the server no longer has. */
export async function refreshShares(services: Services): Promise<{ failedCount: number }> {
  const activeShares = (await listStoredShares(services)).filter(
    (share) => share.state === 'active',
  );
  const results = await Promise.allSettled(
    activeShares.map((share) => refreshShare(services, share)),
  );
  return { failedCount: results.filter(({ status }) => status === 'rejected').length };
}
