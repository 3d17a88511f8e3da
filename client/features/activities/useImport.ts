import {
  focusManager,
  useQueryClient,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { photoKeys } from '@/features/photos/queries';
import { useServices } from '@/platform/ServicesContext';

import { getActivityEvents } from './activityEvents';
import { getActivityImporter, type ImportStatus } from './ActivityImporter';
import { activityKeys } from './queries';

const QUOTA_RETRY_DELAY_MS = 2 * 60_000;
/** The library reports a burst of changes while it synchronizes. */
const LIBRARY_DEBOUNCE_MS = 300;

/**
 * A fetch in flight may have read its data before the change. It is awaited and repeated, not
 * canceled, so that a page which the list is waiting for still arrives.
 */
async function invalidateAfterFetches(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey });
}

/** Not awaited: a preview that is being fetched can itself be the source of the change. */
function invalidatePhotos(queryClient: QueryClient): void {
  void invalidateAfterFetches(queryClient, photoKeys.all);
}

export function useImportStatus(): ImportStatus {
  const importer = getActivityImporter(useServices());
  return useSyncExternalStore(importer.subscribe, importer.getStatus);
}

/** The returned function resolves when the list is current; `useImportStatus` reports the rest. */
export function useRefreshActivities(): () => Promise<void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    await getActivityImporter(services).start().summaries;
    invalidatePhotos(queryClient);
  }, [services, queryClient]);
}

function useCacheInvalidation(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      getActivityEvents(services).subscribe(async (change) => {
        if (change === 'routes') invalidatePhotos(queryClient);
        await invalidateAfterFetches(queryClient, activityKeys.all);
      }),
    [services, queryClient],
  );
}

function useLibraryInvalidation(): void {
  const { photos } = useServices();
  const queryClient = useQueryClient();
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = photos.subscribe(() => {
      clearTimeout(timeout);
      timeout = setTimeout(() => invalidatePhotos(queryClient), LIBRARY_DEBOUNCE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [photos, queryClient]);
}

/** Imports on mount, on return to the foreground and after the read quota; mount it once. */
export function useAutomaticImport(): void {
  const importer = getActivityImporter(useServices());
  const refreshActivities = useRefreshActivities();
  const state = useSyncExternalStore(importer.subscribe, () => importer.getStatus().state);
  useCacheInvalidation();
  useLibraryInvalidation();

  useEffect(() => {
    void refreshActivities();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) void refreshActivities();
    });
  }, [refreshActivities]);

  useEffect(() => {
    if (state !== 'quotaExceeded') return;
    const timeout = setTimeout(() => void refreshActivities(), QUOTA_RETRY_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [state, refreshActivities]);
}
