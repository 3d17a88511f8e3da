import { Mutex } from 'async-mutex';

import { defineSingleton, type Services } from '@/platform/Services';

type ActivityLock = <Result>(
  services: Services,
  activityId: string,
  task: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs the tasks of one activity one at a time. It is not reentrant. */
export function defineActivityLock(): ActivityLock {
  const getMutexes = defineSingleton(() => new Map<string, Mutex>());
  return async (services, activityId, task) => {
    const mutexes = getMutexes(services);
    const mutex = mutexes.get(activityId) ?? new Mutex();
    mutexes.set(activityId, mutex);
    try {
      return await mutex.runExclusive(task);
    } finally {
      if (!mutex.isLocked()) mutexes.delete(activityId);
    }
  };
}
