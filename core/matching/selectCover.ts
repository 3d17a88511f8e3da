import type { TimeRange, Timestamp } from '@core/activity/types';

export interface CoverCandidate {
  id: string;
  takenAt: Timestamp;
  isFavorite: boolean;
}

/**
 * Returns the id of the cover: `chosenId` when it is among `assets`, else the favorite nearest the
 * middle of `activity`, else the asset nearest the middle. Null when `assets` is empty.
 */
export function selectCover(
  assets: readonly CoverCandidate[],
  activity: TimeRange,
  chosenId: string | null,
): string | null {
  if (assets.length === 0) return null;
  if (assets.some(({ id }) => id === chosenId)) return chosenId;
  const favorites = assets.filter(({ isFavorite }) => isFavorite);
  const middle = (activity.start + activity.end) / 2;
  return (favorites.length > 0 ? favorites : assets).reduce((nearest, asset) =>
    Math.abs(asset.takenAt - middle) < Math.abs(nearest.takenAt - middle) ? asset : nearest,
  ).id;
}
