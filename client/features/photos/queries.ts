import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PhotoAccess } from '@/platform/photos/PhotoLibrary';
import { useServices } from '@/platform/ServicesContext';

import { changePhotoAccess } from './changePhotoAccess';
import { loadPhotoMatches, type PhotoMatches } from './loadPhotoMatches';
import { savePhotoMatches, type PhotoEdits } from './savePhotoMatches';

/** Every query under `all` is invalidated when the matches, the library or its access change. */
export const photoKeys = { all: ['photos'] } as const;

export function usePhotoAccessQuery(): UseQueryResult<PhotoAccess> {
  const { photos } = useServices();
  return useQuery({
    queryKey: [...photoKeys.all, 'access'],
    queryFn: () => photos.getAccess(),
    refetchOnWindowFocus: 'always',
  });
}

export function useChangePhotoAccessMutation(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => changePhotoAccess(services),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: photoKeys.all }),
  });
}

export function usePhotoMatchesQuery(activityId: string): UseQueryResult<PhotoMatches> {
  const services = useServices();
  return useQuery({
    queryKey: [...photoKeys.all, 'matches', activityId],
    queryFn: () => loadPhotoMatches(services, activityId),
    gcTime: 0,
  });
}

export function useSavePhotoMatchesMutation(
  activityId: string,
  onError: () => void,
): UseMutationResult<void, Error, PhotoEdits> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (edits) => savePhotoMatches(services, activityId, edits),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: photoKeys.all }),
    onError,
  });
}

export function useIsAssetInCloudQuery(assetId: string): UseQueryResult<boolean> {
  const { photos } = useServices();
  return useQuery({
    queryKey: ['isAssetInCloud', assetId],
    queryFn: () => photos.isInCloud(assetId),
    gcTime: 60_000,
  });
}
