import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/platform/ServicesContext';

import { recoverShares, sendPendingRevocations } from './recoverShares';

/** Recovers at launch, and repeats pending DELETEs on each return to the foreground or network. */
export function useShareRecovery(): void {
  const services = useServices();
  // The common scope runs them one after another.
  const scope = { id: 'shareRecovery' };
  const { mutate: recover } = useMutation({ scope, mutationFn: () => recoverShares(services) });
  const { mutate: resend } = useMutation({
    scope,
    mutationFn: () => sendPendingRevocations(services),
  });

  useEffect(() => {
    recover();
    const resendIfAvailable = (isAvailable: boolean): void => {
      if (isAvailable) resend();
    };
    const unsubscribers = [
      services.connectivity.subscribe(resendIfAvailable),
      focusManager.subscribe(resendIfAvailable),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [recover, resend, services]);
}
