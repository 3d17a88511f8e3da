import { screen, userEvent } from '@testing-library/react-native';
import { useCalendars } from 'expo-localization';

import { getMonthKey, toDeviceTime } from '@core/activity/localTime';
import type { Sport } from '@core/activity/types';
import { colors, sportColors } from '@core/theme/colors';
import { blendColors } from '@core/theme/contrast';
import { createTestServices } from '@test/createTestServices';
import { buildFakeWorkout } from '@test/fakeBuilders';
import { openTab, renderApp } from '@test/renderApp';

const MONTH_KEY = getMonthKey(toDeviceTime(Date.now()));
const RUN_DAY_KEY = `${MONTH_KEY}-03`;
const RIDE_DAY_KEY = `${MONTH_KEY}-05`;

function buildDayWorkout(dayKey: string, sport: Sport, distanceM: number) {
  const totals = { distanceM, ascentM: null, avgHrBpm: null, maxHrBpm: null };
  return buildFakeWorkout({ id: dayKey, sport, start: Date.parse(`${dayKey}T10:00Z`), totals });
}

async function openCalendar(): Promise<void> {
  const workouts = [
    buildDayWorkout(RUN_DAY_KEY, 'run', 5000),
    buildDayWorkout(RIDE_DAY_KEY, 'ride', 20_000),
  ];
  await renderApp(createTestServices({ workouts }));
  await openTab('Calendar');
  await screen.findByText('1 ride');
}

it('acceptance check 6: a 20 km ride day is fully opaque and a 5 km run day is at 0.4', async () => {
  await openCalendar();

  expect(screen.getByTestId(`day-fill-${RIDE_DAY_KEY}`)).toHaveStyle({
    backgroundColor: sportColors.ride.toLowerCase(),
  });
  expect(screen.getByTestId(`day-fill-${RUN_DAY_KEY}`)).toHaveStyle({
    backgroundColor: blendColors(sportColors.run, colors.surface, 0.4),
  });
});

it('lists the activities of the tapped day', async () => {
  await openCalendar();

  await userEvent.press(screen.getByRole('radio', { name: /Run, 5\.00/ }));

  expect(screen.getByRole('button', { name: /^Morning run/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Morning ride/ })).toBeNull();
});

it('says that a month is empty', async () => {
  await openCalendar();

  await userEvent.press(screen.getByRole('button', { name: 'Previous month' }));

  expect(await screen.findByText('Nothing this month')).toBeOnTheScreen();
});

it('returns from another month to today', async () => {
  await openCalendar();
  await userEvent.press(screen.getByRole('button', { name: 'Next month' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Today' }));

  expect(await screen.findByRole('radio', { name: /Today/ })).toBeOnTheScreen();
});

it.each([
  [1, 'SMTWTFS'],
  [2, 'MTWTFSS'],
])('starts the week on firstWeekday=%d of the locale', async (firstWeekday, expectedInitials) => {
  jest.mocked(useCalendars).mockReturnValue([{ ...useCalendars()[0], firstWeekday }]);
  await openCalendar();

  const initials = screen.getAllByText(/^[A-Z]$/, { includeHiddenElements: true });
  expect(initials.map((initial) => initial.props.children).join('')).toBe(expectedInitials);
});
