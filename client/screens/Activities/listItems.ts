import { getMonthKey } from '@core/activity/localTime';
import type { Activity } from '@core/activity/types';

export type ListItem =
  | { type: 'latest'; key: string; activity: Activity }
  | { type: 'month'; key: string; activityCount: number }
  | { type: 'row'; key: string; activity: Activity; isFirst: boolean; isLast: boolean };

interface ActivityPage {
  activities: Activity[];
  monthCounts: Record<string, number>;
}

/** Flattens pages, newest first, into the latest card followed by month sections. */
export function buildListItems(pages: ActivityPage[]): ListItem[] {
  const [latest, ...earlier] = pages.flatMap((page) => page.activities);
  if (latest === undefined) return [];

  const monthCounts: Record<string, number> = Object.assign(
    {},
    ...pages.map((page) => page.monthCounts),
  );
  const activitiesByMonth = new Map<string, Activity[]>();
  for (const activity of earlier) {
    const monthKey = getMonthKey(activity);
    activitiesByMonth.set(monthKey, [...(activitiesByMonth.get(monthKey) ?? []), activity]);
  }

  const items: ListItem[] = [{ type: 'latest', key: latest.id, activity: latest }];
  for (const [monthKey, activities] of activitiesByMonth) {
    items.push({ type: 'month', key: monthKey, activityCount: monthCounts[monthKey] });
    activities.forEach((activity, index) =>
      items.push({
        type: 'row',
        key: activity.id,
        activity,
        isFirst: index === 0,
        isLast: index === activities.length - 1,
      }),
    );
  }
  return items;
}
