import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { clearActivityData } from '@/features/activities/clearActivityData';
import { deleteImportedMaps } from '@/features/maps/importedMaps';
import { SETTINGS_QUERY_KEY } from '@/features/settings/queries';
import { clearSettings } from '@/features/settings/settingsStore';
import { clearEndedShares } from '@/features/shares/removeShares';
import { getRunningUploads } from '@/features/shares/RunningUploads';
import { clearWeather } from '@/features/weather/loadWeather';
import type { Services } from '@/platform/Services';
import { useServices } from '@/platform/ServicesContext';

/** Active shares, their secrets and pending revocations stay, so that Unshare still works. */
export async function deleteLocalData(services: Services): Promise<void> {
  // First, because a share that is prepared without the photo choices would include excluded photos.
  await getRunningUploads(services).stopAll();
  await clearActivityData(services);
  await clearWeather(services);
  await deleteImportedMaps(services);
  await clearEndedShares(services);
  await clearSettings(services);
}

/** Ends on Welcome, so that nothing is imported again until the user continues. */
export function useDeleteLocalDataMutation(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation('settings');
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteLocalData(services),
    onSuccess: async () => {
      await queryClient.invalidateQueries({ queryKey: SETTINGS_QUERY_KEY });
      queryClient.removeQueries({
        predicate: (query) => query.queryKey[0] !== SETTINGS_QUERY_KEY[0],
      });
      showToast(t('deleteData.success'));
    },
  });
}
