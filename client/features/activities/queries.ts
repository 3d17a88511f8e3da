import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { photoKeys } from '@/features/photos/queries';
import type { HealthAccess } from '@/platform/health/HealthSource';
import { useServices } from '@/platform/ServicesContext';
import type { Activity, Sport } from '@core/activity/types';

import { getActivityImporter } from './ActivityImporter';
import {
  countActivities,
  listActivityPage,
  listMonthActivities,
  type ActivityPage,
  type PageCursor,
} from './cache/activityReads';
import { loadActivityPreview, type ActivityPreview } from './loadActivityPreview';

export const activityKeys = {
  all: ['activities'],
  healthAccess: ['healthAccess'],
} as const;

export function useActivityListQuery(
  sport: Sport | null,
): UseInfiniteQueryResult<InfiniteData<ActivityPage>> {
  const services = useServices();
  return useInfiniteQuery({
    queryKey: [...activityKeys.all, 'list', sport],
    queryFn: ({ pageParam }) => listActivityPage(services, sport, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function useMonthActivitiesQuery(monthKey: string): UseQueryResult<Activity[]> {
  const services = useServices();
  return useQuery({
    queryKey: [...activityKeys.all, 'month', monthKey],
    queryFn: () => listMonthActivities(services, monthKey),
  });
}

export function useActivityCountQuery(): UseQueryResult<number> {
  const services = useServices();
  return useQuery({
    queryKey: [...activityKeys.all, 'count'],
    queryFn: () => countActivities(services),
  });
}

export function useActivityPreviewQuery({
  id,
}: Pick<Activity, 'id'>): UseQueryResult<ActivityPreview> {
  const services = useServices();
  return useQuery({
    queryKey: [...photoKeys.all, 'preview', id],
    queryFn: ({ signal }) => loadActivityPreview(services, id, signal),
  });
}

export function useHealthAccessQuery(): UseQueryResult<HealthAccess> {
  const { health } = useServices();
  return useQuery({
    queryKey: activityKeys.healthAccess,
    queryFn: () => health.getAccess(),
    refetchOnWindowFocus: 'always',
  });
}

export function useRequestHealthAccessMutation(): UseMutationResult<HealthAccess, Error, void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => services.health.requestAccess(),
    onSuccess: (access) => {
      queryClient.setQueryData(activityKeys.healthAccess, access);
      getActivityImporter(services).start();
    },
  });
}
