import { getDayKey } from '@core/activity/localTime';
import type { ActivitySummary, RoutePoint, Sport } from '@core/activity/types';
import type { UnitSystem } from '@core/format/units';
import { buildOutlinePath } from '@core/route/outline';
import { trimRouteEnds } from '@core/route/trim';

/** In code points, as the server counts. */
const MAX_PLACE_LENGTH = 80;

/** The only unencrypted content of a share. */
export interface PreviewCard {
  sport: Sport;
  /** The local day, as `YYYY-MM-DD`. */
  date: string;
  /** May be empty. */
  place: string;
  distanceM: number | null;
  durationS: number;
  ascentM: number | null;
  /** From `buildOutlinePath`. May be empty. */
  routeSvgPath: string;
  units: UnitSystem;
}

function truncatePlace(place: string): string {
  const codePoints = [...place.trim()];
  if (codePoints.length <= MAX_PLACE_LENGTH) return codePoints.join('');
  return `${codePoints.slice(0, MAX_PLACE_LENGTH - 1).join('')}…`;
}

/** `route` is the whole route. The card always omits its ends, whatever the share's options. */
export function buildPreviewCard(
  activity: ActivitySummary,
  route: readonly RoutePoint[],
  units: UnitSystem,
): PreviewCard {
  return {
    sport: activity.sport,
    date: getDayKey(activity),
    place: truncatePlace(activity.placeName ?? ''),
    distanceM: activity.distanceM,
    durationS: activity.durationS,
    ascentM: activity.ascentM,
    routeSvgPath: buildOutlinePath(trimRouteEnds(route)),
    units,
  };
}
