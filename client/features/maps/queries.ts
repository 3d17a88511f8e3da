import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useServices } from '@/platform/ServicesContext';
import type { MapPreview } from '@core/map/buildMapPreview';

import { importStreetMap, removeImportedMap } from './importedMaps';
import type { ImportedMap } from './importedMapStore';
import { listStreetMaps, type StreetMapList } from './listStreetMaps';
import { loadMapPreview } from './loadMapPreview';

export const mapKeys = {
  /** Invalidated when a street map is added or removed. */
  all: ['maps'] as const,
  list: ['maps', 'list'] as const,
  /** Outside `all`, because the file behind an id never changes. */
  preview: (id: string) => ['mapPreview', id] as const,
};

export function useStreetMapsQuery(): UseQueryResult<StreetMapList> {
  const services = useServices();
  return useQuery({
    queryKey: mapKeys.list,
    queryFn: () => listStreetMaps(services),
    // A story can find a map damaged at any time.
    refetchOnMount: 'always',
  });
}

export function useMapPreviewQuery(id: string): UseQueryResult<MapPreview | null> {
  const services = useServices();
  return useQuery({
    queryKey: mapKeys.preview(id),
    queryFn: () => loadMapPreview(services, id),
  });
}

export function useImportStreetMapMutation(
  onError: (error: Error) => void,
): UseMutationResult<ImportedMap | null, Error, void> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => importStreetMap(services),
    onSuccess: (map) => map && queryClient.invalidateQueries({ queryKey: mapKeys.all }),
    onError,
  });
}

export function useRemoveStreetMapMutation(): UseMutationResult<void, Error, string> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => removeImportedMap(services, id),
    onSettled: () => queryClient.invalidateQueries({ queryKey: mapKeys.all }),
  });
}
