import type { HrSample, TimeRange, Timestamp } from '@core/activity/types';

export function sortByTime<Sample extends { t: Timestamp }>(samples: Sample[]): Sample[] {
  return samples.sort((left, right) => left.t - right.t);
}

/** Returns the samples inside `range`, in time order. */
export function clipHeartRate(samples: HrSample[], { start, end }: TimeRange): HrSample[] {
  return sortByTime(samples.filter(({ t }) => t >= start && t <= end));
}
