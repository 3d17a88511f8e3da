import { MutationCache, QueryClient } from '@tanstack/react-query';

import { showToast } from '@/components/toast';
import { i18n } from '@/locales/i18n';
import { defineSingleton } from '@/platform/Services';

export const getQueryClient = defineSingleton(
  () =>
    new QueryClient({
      // Most queries read the phone's own storage: they work offline and go stale by invalidation.
      defaultOptions: {
        queries: { networkMode: 'always', retry: false, staleTime: Infinity },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
      mutationCache: new MutationCache({
        onError: (_error, _variables, _context, mutation) => {
          if (mutation.options.onError === undefined) showToast(i18n.t('errors.generic'), 'error');
        },
      }),
    }),
);
