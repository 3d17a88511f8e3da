import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { useServices } from '@/platform/ServicesContext';

/** Captures the view at `posterRef` as a PNG and opens the share sheet. The caller shows a failure. */
export function useSharePosterMutation(
  posterRef: RefObject<View | null>,
): UseMutationResult<void, Error, void> {
  const { shareSheet } = useServices();
  return useMutation({
    mutationFn: async () => shareSheet.shareImage(await captureRef(posterRef, { format: 'png' })),
    onError: (error) => console.warn('Failed to share the poster', error),
  });
}
