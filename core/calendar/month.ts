import { getDayKey, getMonthKey, parseDateKey } from '@core/activity/localTime';
import { SPORTS, type ActivitySummary, type Sport } from '@core/activity/types';

const MIN_OPACITY = 0.2;
const OPACITY_RANGE = 0.8;
const ZERO_DISTANCE_SNOW_OPACITY = 0.4;

type CalendarActivity = Pick<
  ActivitySummary,
  'sport' | 'start' | 'utcOffsetMinutes' | 'distanceM' | 'durationS'
>;

export interface SportTotal {
  sport: Sport;
  activityCount: number;
  distanceM: number;
  durationS: number;
}

export interface DayShade {
  sport: Sport;
  opacity: number;
  /** Of all sports on that day. */
  distanceM: number;
  activityCount: number;
}

export function addMonths(monthKey: string, monthCount: number): string {
  const date = new Date(parseDateKey(monthKey).start);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonthKey({ start: date.getTime(), utcOffsetMinutes: 0 });
}

function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Returns one total for each sport that occurs, in the order of `SPORTS`. */
export function computeSportTotals(activities: readonly CalendarActivity[]): SportTotal[] {
  return SPORTS.map((sport) => {
    const ofSport = activities.filter((activity) => activity.sport === sport);
    return {
      sport,
      activityCount: ofSport.length,
      distanceM: sumBy(ofSport, (activity) => activity.distanceM ?? 0),
      durationS: sumBy(ofSport, (activity) => activity.durationS),
    };
  }).filter((total) => total.activityCount > 0);
}

function groupByDay<Item extends CalendarActivity>(
  activities: readonly Item[],
): Map<string, Item[]> {
  const activitiesByDay = new Map<string, Item[]>();
  for (const activity of activities) {
    const dayKey = getDayKey(activity);
    const dayActivities = activitiesByDay.get(dayKey);
    if (dayActivities) dayActivities.push(activity);
    else activitiesByDay.set(dayKey, [activity]);
  }
  return activitiesByDay;
}

/** The sport with the most distance; the longer duration breaks a tie. */
function findMainSport(totals: SportTotal[]): Sport {
  return [...totals].sort(
    (left, right) => right.distanceM - left.distanceM || right.durationS - left.durationS,
  )[0].sport;
}

function computeDayOpacity(sport: Sport, dayDistanceM: number, maxDayDistanceM: number): number {
  if (dayDistanceM === 0) return sport === 'snow' ? ZERO_DISTANCE_SNOW_OPACITY : MIN_OPACITY;
  return MIN_OPACITY + OPACITY_RANGE * Math.min(1, dayDistanceM / maxDayDistanceM);
}

/** Returns the shade of each day of one month that has an activity, by day key. */
export function computeDayShades(
  monthActivities: readonly CalendarActivity[],
): Map<string, DayShade> {
  const days = [...groupByDay(monthActivities)].map(([dayKey, activities]) => {
    const totals = computeSportTotals(activities);
    const distanceM = sumBy(totals, (total) => total.distanceM);
    return { dayKey, sport: findMainSport(totals), distanceM, activityCount: activities.length };
  });
  const maxDayDistanceM = Math.max(0, ...days.map((day) => day.distanceM));
  return new Map(
    days.map(({ dayKey, ...day }) => [
      dayKey,
      { ...day, opacity: computeDayOpacity(day.sport, day.distanceM, maxDayDistanceM) },
    ]),
  );
}
