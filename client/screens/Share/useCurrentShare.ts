import { useState } from 'react';

import { isUnfinished, type Share } from '@/features/shares/share';

/**
 * Returns the newest share of the activity that was created on this screen or was still uploading
 * when the screen opened. Earlier shares are other people's links.
 */
export function useCurrentShare(
  shares: Share[] | undefined,
  activityId: string,
): Share | undefined {
  const [earlierIds, setEarlierIds] = useState<string[] | null>(null);
  if (shares === undefined) return undefined;
  if (earlierIds === null) {
    setEarlierIds(shares.filter((share) => !isUnfinished(share)).map((share) => share.id));
    return undefined;
  }
  return shares.find((share) => share.activityId === activityId && !earlierIds.includes(share.id));
}
