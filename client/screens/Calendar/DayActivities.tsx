import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { ActivityRow } from '@/features/activities/ActivityRow';
import { useFormatter } from '@/features/settings/useFormatter';
import { parseDateKey } from '@core/activity/localTime';
import type { Activity } from '@core/activity/types';

interface DayActivitiesProps {
  dayKey: string;
  activities: Activity[];
  onActivityPress: (activityId: string) => void;
}

export function DayActivities({
  dayKey,
  activities,
  onActivityPress,
}: DayActivitiesProps): ReactElement {
  const { t } = useTranslation('calendar');
  const formatter = useFormatter();
  return (
    <ListGroup title={formatter.formatDate(parseDateKey(dayKey), 'fullDay')}>
      {activities.length === 0 && (
        <ListRow icon="moon" title={t('emptyDay.title')} subtitle={t('emptyDay.message')} />
      )}
      {activities.map((activity) => (
        <ActivityRow
          key={activity.id}
          activity={activity}
          isDayShown={false}
          onPress={onActivityPress}
        />
      ))}
    </ListGroup>
  );
}
