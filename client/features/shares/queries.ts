import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { photoKeys } from '@/features/photos/queries';
import { useServices } from '@/platform/ServicesContext';

import { loadShareSource, type ShareSource } from './loadShareSource';
import { refreshShares } from './refreshShares';
import { discardShare } from './removeShares';
import { revokeShare, type RevocationResult } from './revokeShare';
import { getRunningUploads } from './RunningUploads';
import { sendShareLink, ShareKeyMissingError } from './sendShareLink';
import type { ActiveShare, FailedShare, Share } from './share';
import { listShares, subscribeToShares } from './shareStore';
import type { UploadProgress } from './upload/types';

const LIST_QUERY_KEY = ['shares', 'list'];
const REFRESH_QUERY_KEY = ['shares', 'refresh'];
const REFRESH_INTERVAL_MS = 30_000;

/** Follows every write, including those of an upload that another screen started. */
export function useSharesQuery(): UseQueryResult<Share[]> {
  const services = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      subscribeToShares(services, () => {
        // Invalidation alone would not restart a first read that began before the write.
        void queryClient.cancelQueries({ queryKey: LIST_QUERY_KEY });
        void queryClient.invalidateQueries({ queryKey: LIST_QUERY_KEY });
      }),
    [queryClient, services],
  );

  // Without a subscriber the list would miss writes, so it is not cached beyond the last one.
  return useQuery({
    queryKey: LIST_QUERY_KEY,
    queryFn: () => listShares(services),
    gcTime: 0,
    refetchOnWindowFocus: 'always',
  });
}

export function useActiveShareCount(): number {
  return useSharesQuery().data?.filter((share) => share.state === 'active').length ?? 0;
}

/** Polls the view counts while `isEnabled`; the results arrive through `useSharesQuery`. */
export function useRefreshSharesQuery(isEnabled: boolean): UseQueryResult<{ failedCount: number }> {
  const services = useServices();
  return useQuery({
    queryKey: REFRESH_QUERY_KEY,
    queryFn: () => refreshShares(services),
    enabled: isEnabled,
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useShareSourceQuery(activityId: string): UseQueryResult<ShareSource> {
  const services = useServices();
  return useQuery({
    queryKey: [...photoKeys.all, 'shareSource', activityId],
    queryFn: () => loadShareSource(services, activityId),
    gcTime: 0,
    structuralSharing: false,
  });
}

export function useUploadProgress(shareId: string): UploadProgress | null {
  const runningUploads = getRunningUploads(useServices());
  return useSyncExternalStore(runningUploads.subscribe, () => runningUploads.getProgress(shareId));
}

export function useStopUpload(shareId: string): () => void {
  const runningUploads = getRunningUploads(useServices());
  return () => runningUploads.stop(shareId);
}

export function useSendShareLinkMutation(): UseMutationResult<void, Error, ActiveShare> {
  const services = useServices();
  const { t } = useTranslation('shares');
  return useMutation({
    mutationFn: (share) => sendShareLink(services, share),
    onError: (error) =>
      showToast(
        t(error instanceof ShareKeyMissingError ? 'send.keyMissing' : 'send.failed'),
        'error',
      ),
  });
}

export function useRevokeShareMutation(): UseMutationResult<RevocationResult, Error, ActiveShare> {
  const services = useServices();
  const { t } = useTranslation('shares');
  return useMutation({
    mutationFn: (share) => revokeShare(services, share),
    onSuccess: (result) =>
      showToast(t(`unshare.results.${result}`), result === 'revoked' ? 'success' : 'error'),
  });
}

export function useDiscardShareMutation(): UseMutationResult<void, Error, FailedShare> {
  const services = useServices();
  return useMutation({ mutationFn: (share) => discardShare(services, share) });
}
