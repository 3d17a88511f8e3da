import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Services } from '@/platform/Services';
import { useServices } from '@/platform/ServicesContext';

/** Shows the two system prompts in turn. Returns true when neither needs the user's attention. */
async function requestAccess({ health, photos }: Services): Promise<boolean> {
  const healthAccess = await health.requestAccess();
  const photoAccess = await photos.requestAccess();
  return (healthAccess === 'granted' || healthAccess === 'requested') && photoAccess === 'full';
}

export function useRequestAccessMutation(): UseMutationResult<boolean, Error, void> {
  const services = useServices();
  return useMutation({ mutationFn: () => requestAccess(services) });
}
