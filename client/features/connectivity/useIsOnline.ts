import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/platform/ServicesContext';

const QUERY_KEY = ['isOnline'];

/** True until the first reading arrives, so that controls do not flash their offline state. */
export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  const queryClient = useQueryClient();

  useEffect(
    () => connectivity.subscribe((isOnline) => queryClient.setQueryData(QUERY_KEY, isOnline)),
    [connectivity, queryClient],
  );

  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => connectivity.isOnline(),
    staleTime: 0,
  });
  return query.data ?? true;
}
