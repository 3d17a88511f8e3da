import type { Services } from '@/platform/Services';

/** Shows the system's request, the picker of limited access or the settings, whichever applies. */
export async function changePhotoAccess({ photos, systemSettings }: Services): Promise<void> {
  const access = await photos.getAccess();
  if (access === 'undetermined' || access === 'denied') await photos.requestAccess();
  else if (access === 'limited') await photos.presentLimitedPicker();
  else await systemSettings.openAppSettings();
}
