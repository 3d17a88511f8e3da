import { useCalendars } from 'expo-localization';
import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { FadeInView } from '@/components/FadeInView';
import { useFormatter } from '@/features/settings/useFormatter';
import { parseDateKey } from '@core/activity/localTime';
import type { DayShade } from '@core/calendar/month';
import { colors } from '@core/theme/colors';
import { spacing } from '@core/theme/metrics';

import { DayCell } from './DayCell';

const SWIPE_ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;
/** The day keys of one week, Sunday first. */
const WEEKDAY_KEYS = ['01', '02', '03', '04', '05', '06', '07'].map((day) => `2023-01-${day}`);
const THEME: CalendarProps['theme'] = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

interface GridState {
  todayKey: string;
  selectedDayKey: string | null;
  dayShades: Map<string, DayShade>;
  onDayPress: (dayKey: string) => void;
}

/** The library memoizes its day cells; a context reaches them regardless. */
const GridStateContext = createContext<GridState | null>(null);

function GridDay({ date }: { date?: DateData }): ReactElement | null {
  const state = useContext(GridStateContext);
  if (state === null || date === undefined) return null;
  const dayKey = date.dateString;
  return (
    <DayCell
      dayKey={dayKey}
      dayOfMonth={date.day}
      shade={state.dayShades.get(dayKey)}
      isToday={dayKey === state.todayKey}
      isSelected={dayKey === state.selectedDayKey}
      onPress={state.onDayPress}
    />
  );
}

function WeekdayRow({ firstDay }: { firstDay: number }): ReactElement {
  const formatter = useFormatter();
  return (
    <View aria-hidden style={styles.weekdays}>
      {[...WEEKDAY_KEYS.slice(firstDay), ...WEEKDAY_KEYS.slice(0, firstDay)].map((dayKey) => (
        <AppText
          key={dayKey}
          variant="label"
          color={colors.textMuted}
          isCentered
          style={styles.weekday}
        >
          {formatter.formatDate(parseDateKey(dayKey), 'weekdayInitial')}
        </AppText>
      ))}
    </View>
  );
}

interface MonthGridProps extends GridState {
  monthKey: string;
  onSwipe: (monthCount: number) => void;
}

export function MonthGrid({ monthKey, onSwipe, ...gridState }: MonthGridProps): ReactElement {
  // expo-localization numbers the weekdays from 1 = Sunday, the library from 0 = Sunday.
  const [{ firstWeekday }] = useCalendars();
  const firstDay = firstWeekday === null ? 1 : firstWeekday - 1;

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false}>
        <WeekdayRow firstDay={firstDay} />
        <FadeInView key={monthKey}>
          <GridStateContext value={gridState}>
            <Calendar
              initialDate={`${monthKey}-01`}
              firstDay={firstDay}
              hideExtraDays
              customHeader={EmptyHeader}
              dayComponent={GridDay}
              theme={THEME}
              style={styles.calendar}
            />
          </GridStateContext>
        </FadeInView>
      </View>
    </GestureDetector>
  );
}

/** Replaces the library's header, whose names do not follow the device's locale. */
function EmptyHeader(): null {
  return null;
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
  weekday: { flex: 1 },
});
