import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import { playHaptic } from '@/components/haptics';
import { showToast } from '@/components/toast';
import { useServices } from '@/platform/ServicesContext';

import { createShare, type ShareRequest } from './createShare';
import { useSendShareLinkMutation } from './queries';
import type { ActiveShare, FailedShare } from './share';

interface CreateShareVariables {
  request: ShareRequest;
  replacedShare?: FailedShare;
}

/** The system suspends an upload when the phone locks. A refused wake lock is not an error. */
async function runWithScreenOn<Result>(tag: string, task: () => Promise<Result>): Promise<Result> {
  await Promise.allSettled([activateKeepAwakeAsync(tag)]);
  try {
    return await task();
  } finally {
    await Promise.allSettled([deactivateKeepAwake(tag)]);
  }
}

/** The upload, the share sheet and the failure message outlive the calling screen. */
export function useCreateShareMutation(): UseMutationResult<
  ActiveShare | FailedShare,
  Error,
  CreateShareVariables
> {
  const services = useServices();
  const navigation = useNavigation();
  const { t } = useTranslation('shares');
  const keepAwakeTag = useId();
  const sendMutation = useSendShareLinkMutation();

  return useMutation({
    mutationFn: ({ request, replacedShare }) =>
      runWithScreenOn(keepAwakeTag, () => createShare(services, request, replacedShare)),
    onSuccess: (share) => {
      if (share.state === 'active') {
        playHaptic('success');
        sendMutation.mutate(share);
      } else if (share.failure !== 'stopped') {
        playHaptic('error');
        if (!navigation.isFocused()) showToast(t('upload.failedInBackground'), 'error');
      }
    },
  });
}
