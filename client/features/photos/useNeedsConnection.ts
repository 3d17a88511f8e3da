import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/features/connectivity/useIsOnline';
import { useServices } from '@/platform/ServicesContext';

/** True while the phone is offline and the original of any of `assetIds` is in iCloud. */
export function useNeedsConnection(assetIds: string[]): boolean {
  const { photos } = useServices();
  const isOnline = useIsOnline();
  const { data: isAnyInCloud = false } = useQuery({
    queryKey: ['isAnyAssetInCloud', assetIds],
    queryFn: async () =>
      (await Promise.all(assetIds.map((id) => photos.isInCloud(id)))).includes(true),
    enabled: !isOnline,
    gcTime: 0,
  });
  return !isOnline && isAnyInCloud;
}
