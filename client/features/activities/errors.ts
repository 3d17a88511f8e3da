/** The workout is no longer in the health store, or access to it was withdrawn. */
export class ActivityNotFoundError extends Error {
  override name = 'ActivityNotFoundError';

  constructor(activityId: string) {
    super(`No activity with id=${activityId}`);
  }
}
