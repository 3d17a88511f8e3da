import { useQuery } from '@tanstack/react-query';

import { toDeviceTime, type ZonedTime } from '@core/activity/localTime';

const REFRESH_INTERVAL_MS = 60_000;

function readDeviceTime(): ZonedTime {
  return toDeviceTime(Date.now());
}

/** The current time, kept recent because a tab stays mounted past midnight. */
export function useToday(): ZonedTime {
  return useQuery({
    queryKey: ['deviceTime'],
    queryFn: readDeviceTime,
    initialData: readDeviceTime,
    refetchInterval: REFRESH_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  }).data;
}
