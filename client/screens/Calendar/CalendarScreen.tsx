import { useLayoutEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { HeaderButton } from '@/components/HeaderButton';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Panel } from '@/components/Panel';
import { RowSkeleton } from '@/components/RowSkeleton';
import { ScrollScreen } from '@/components/Screen';
import { useMonthActivitiesQuery } from '@/features/activities/queries';
import type { TabScreenProps } from '@/navigation/routes';
import { getDayKey, getMonthKey } from '@core/activity/localTime';
import { addMonths, computeDayShades, computeSportTotals } from '@core/calendar/month';
import { spacing } from '@core/theme/metrics';

import { DayActivities } from './DayActivities';
import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthTotals } from './MonthTotals';
import { useToday } from './useToday';

export function CalendarScreen({ navigation }: TabScreenProps<'Calendar'>): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const today = useToday();
  const currentMonthKey = getMonthKey(today);
  const [monthKey, setMonthKey] = useState(currentMonthKey);
  const [tappedDayKey, setTappedDayKey] = useState<string | null>(null);
  const monthQuery = useMonthActivitiesQuery(monthKey);
  const activities = monthQuery.data ?? [];
  const dayShades = computeDayShades(activities);
  // Until a day of this month is tapped, its last active day is listed.
  const selectedDayKey = tappedDayKey?.startsWith(monthKey)
    ? tappedDayKey
    : ([...dayShades.keys()].sort().at(-1) ?? null);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        monthKey !== currentMonthKey && (
          <HeaderButton label={t('today')} isPrimary onPress={() => setMonthKey(currentMonthKey)} />
        ),
      headerRightContainerStyle: styles.headerButton,
    });
  }, [currentMonthKey, monthKey, navigation, t]);

  function stepMonth(monthCount: number): void {
    setMonthKey(addMonths(monthKey, monthCount));
  }

  function renderMonthContent(): ReactElement {
    if (monthQuery.isError) {
      const action = { label: t('common:actions.retry'), onPress: () => void monthQuery.refetch() };
      return <Banner icon="alert-circle" tone="danger" message={t('loadError')} action={action} />;
    }
    if (monthQuery.isPending) {
      return (
        <ListGroup title={t('monthTotals')}>
          <RowSkeleton />
        </ListGroup>
      );
    }
    if (activities.length === 0 || selectedDayKey === null) {
      return (
        <ListGroup title={t('monthTotals')}>
          <ListRow icon="moon" title={t('emptyMonth.title')} subtitle={t('emptyMonth.message')} />
        </ListGroup>
      );
    }
    return (
      <>
        <MonthTotals totals={computeSportTotals(activities)} />
        <DayActivities
          dayKey={selectedDayKey}
          activities={activities.filter((activity) => getDayKey(activity) === selectedDayKey)}
          onActivityPress={(activityId) => navigation.navigate('Story', { activityId })}
        />
      </>
    );
  }

  return (
    <ScrollScreen contentContainerStyle={styles.content}>
      <Panel style={styles.panel}>
        <MonthHeader monthKey={monthKey} onStep={stepMonth} />
        <MonthGrid
          monthKey={monthKey}
          todayKey={getDayKey(today)}
          selectedDayKey={selectedDayKey}
          dayShades={dayShades}
          onDayPress={setTappedDayKey}
          onSwipe={stepMonth}
        />
      </Panel>
      {renderMonthContent()}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  headerButton: { paddingRight: spacing.xs },
  content: { gap: spacing.lg },
  panel: { padding: spacing.xs, paddingBottom: spacing.sm },
});
