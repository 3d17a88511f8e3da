import {
  useMutation,
  useQueryClient,
  useSuspenseQuery,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useServices } from '@/platform/ServicesContext';

import { loadSettings, updateSettings, type Settings } from './settingsStore';

export const SETTINGS_QUERY_KEY = ['settings'];

/** Suspends once, at launch, behind the splash screen. */
export function useSettings(): Settings {
  const services = useServices();
  return useSuspenseQuery({ queryKey: SETTINGS_QUERY_KEY, queryFn: () => loadSettings(services) })
    .data;
}

export function useUpdateSettingsMutation(): UseMutationResult<Settings, Error, Partial<Settings>> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => updateSettings(services, changes),
    onSuccess: (settings) => queryClient.setQueryData(SETTINGS_QUERY_KEY, settings),
  });
}
