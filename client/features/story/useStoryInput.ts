import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { listNearbyRoutes } from '@/features/activities/listNearbyRoutes';
import {
  type ActivityDetails,
  loadActivityDetails,
} from '@/features/activities/loadActivityDetails';
import { mapKeys } from '@/features/maps/queries';
import { loadStoryMedia } from '@/features/photos/loadStoryMedia';
import { photoKeys } from '@/features/photos/queries';
import { useServices } from '@/platform/ServicesContext';
import type { LatLon } from '@core/geo/types';
import type { StoryInput, StoryMedia } from '@core/story/input';

import { loadCachedMap } from './loadCachedMap';

/** The input of a story on the phone, which knows more than a share carries. */
export interface LocalStoryInput extends ActivityDetails, Pick<StoryInput, 'map'> {
  media: (StoryMedia & { isMissing: boolean })[];
}

export interface LoadedStory {
  input: LocalStoryInput;
  /** The athlete's other routes, drawn only where there is no street detail. */
  nearbyRoutes: LatLon[][];
  /** The story plays without a part that failed to load. */
  failedPart: 'media' | 'map' | null;
}

export type StoryInputState = { retryLoad: () => void } & (
  { status: 'pending' } | { status: 'error'; error: Error } | ({ status: 'success' } & LoadedStory)
);

const NO_MEDIA: LocalStoryInput['media'] = [];
const NO_ROUTES: LatLon[][] = [];

/**
 * Loads the parts of a story as separate queries, so that a change of photos or street maps reloads
 * only that part and never repeats the route consent dialog.
 */
export function useStoryInput(activityId: string): StoryInputState {
  const services = useServices();
  const detailsQuery = useQuery({
    queryKey: ['storyDetails', activityId],
    queryFn: () => loadActivityDetails(services, activityId, { requestConsent: true }),
    gcTime: 0,
  });
  const details = detailsQuery.data;
  const partKey = ['story', activityId, details?.route.length];

  const mediaQuery = useQuery({
    queryKey: [...photoKeys.all, ...partKey],
    queryFn: details ? () => loadStoryMedia(services, activityId) : skipToken,
    gcTime: 0,
  });
  const mapQuery = useQuery({
    queryKey: [...mapKeys.all, ...partKey],
    queryFn: details
      ? async () => {
          const map = await loadCachedMap(services, activityId, details.route);
          const needsRoutes = map !== null && !map.hasStreetDetail;
          return {
            map,
            nearbyRoutes: needsRoutes ? await listNearbyRoutes(services, activityId) : NO_ROUTES,
          };
        }
      : skipToken,
    gcTime: 0,
  });

  const media = mediaQuery.data ?? NO_MEDIA;
  const map = mapQuery.data?.map ?? null;
  const input = useMemo(() => details && { ...details, media, map }, [details, media, map]);

  function retryLoad(): void {
    const failedQueries = [mediaQuery, mapQuery].filter((query) => query.isError);
    for (const query of failedQueries.length > 0 ? failedQueries : [detailsQuery])
      void query.refetch();
  }

  if (detailsQuery.isLoadingError) return { status: 'error', error: detailsQuery.error, retryLoad };
  if (!input || mediaQuery.isPending || mapQuery.isPending) return { status: 'pending', retryLoad };
  const failedMap = mapQuery.isError ? 'map' : null;
  return {
    status: 'success',
    input,
    nearbyRoutes: mapQuery.data?.nearbyRoutes ?? NO_ROUTES,
    failedPart: mediaQuery.isError ? 'media' : failedMap,
    retryLoad,
  };
}
