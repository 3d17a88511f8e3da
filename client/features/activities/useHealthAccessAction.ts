import { useMutation } from '@tanstack/react-query';

import type { HealthAccess } from '@/platform/health/HealthSource';
import { useServices } from '@/platform/ServicesContext';

import { useRequestHealthAccessMutation } from './queries';

export interface HealthAccessAction {
  kind: 'allow' | 'change' | 'install';
  perform: () => void;
}

/** Returns the step that lets the user change `access`, or null when there is none. */
export function useHealthAccessAction(access: HealthAccess | undefined): HealthAccessAction | null {
  const { systemSettings } = useServices();
  const requestAccess = useRequestHealthAccessMutation();
  const openSettings = useMutation({ mutationFn: () => systemSettings.openHealthSettings() });
  const openListing = useMutation({ mutationFn: () => systemSettings.openHealthStoreListing() });

  switch (access) {
    case undefined:
    case 'unsupported':
      return null;
    case 'undetermined':
      return { kind: 'allow', perform: () => requestAccess.mutate() };
    case 'updateRequired':
      return { kind: 'install', perform: () => openListing.mutate() };
    default:
      return { kind: 'change', perform: () => openSettings.mutate() };
  }
}
