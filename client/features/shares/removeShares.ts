import type { Services } from '@/platform/Services';

import { cleanUpFailedShare } from './revokeShare';
import { isEnded, type FailedShare } from './share';
import { listShares, removeShare, updateShare } from './shareStore';

/** Unlists `share` and erases its details. Only what a pending DELETE needs stays stored. */
async function dismissShare(services: Services, share: FailedShare): Promise<void> {
  const stored = await updateShare(services, share, (current) => ({
    ...current,
    activity: { ...current.activity, placeName: null },
    outlinePath: '',
    recipientLabel: null,
    isDismissed: true,
  }));
  if (stored?.state === 'failed' && stored.serverId === null) await removeShare(services, stored);
}

/** Dismisses `share` and repeats its DELETE if that is still pending. */
export async function discardShare(services: Services, share: FailedShare): Promise<void> {
  await dismissShare(services, share);
  if (share.serverId !== null) await cleanUpFailedShare(services, share);
}

/** Removes ended and failed shares. Active shares, their secrets and pending DELETEs stay. */
export async function clearEndedShares(services: Services): Promise<void> {
  for (const share of await listShares(services)) {
    if (isEnded(share)) await removeShare(services, share);
    if (share.state === 'failed') await dismissShare(services, share);
  }
}
