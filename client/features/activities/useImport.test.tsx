import { focusManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import type { Services } from '@/platform/Services';
import { buildRoute, DAY_MS, START } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { buildFakeAsset, buildFakeWorkout } from '@test/fakeBuilders';
import { createProviderWrapper } from '@test/renderApp';

import { loadActivityDetails } from './loadActivityDetails';
import { useActivityListQuery, useActivityPreviewQuery } from './queries';
import { useAutomaticImport, useImportStatus } from './useImport';

const workout = buildFakeWorkout({ start: START });

function useImportedList() {
  useAutomaticImport();
  return {
    state: useImportStatus().state,
    activities: useActivityListQuery(null).data?.pages[0].activities,
    preview: useActivityPreviewQuery(workout).data,
  };
}

async function renderImportedList(services: Services, expectedState = 'complete') {
  const { result } = renderHook(useImportedList, { wrapper: createProviderWrapper(services) });
  await waitFor(() => expect(result.current?.state).toBe(expectedState));
  return result;
}

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the list holds the workouts whenever the import reads as complete', async () => {
  const completedCounts: (number | undefined)[] = [];
  const wrapper = createProviderWrapper(createTestServices({ workouts: [workout] }));

  renderHook(
    () => {
      const { state, activities } = useImportedList();
      if (state === 'complete') completedCounts.push(activities?.length);
    },
    { wrapper },
  );

  await waitFor(() => expect(completedCounts).not.toEqual([]));
  expect(new Set(completedCounts)).toEqual(new Set([1]));
});

test('a derived distance reaches the list', async () => {
  const totals = { ...workout.totals, distanceM: null };
  const workouts = [{ ...workout, totals, route: buildRoute({ distanceM: 9000 }) }];

  const result = await renderImportedList(createTestServices({ workouts }));

  expect(result.current.activities?.[0].distanceM).toBeCloseTo(9000);
});

test('a return to the foreground imports a new workout', async () => {
  const services = createTestServices({ workouts: [workout] });
  const result = await renderImportedList(services);
  services.health.workouts.push(buildFakeWorkout({ id: 'new', start: START + DAY_MS }));

  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));

  await waitFor(() => expect(result.current.activities).toHaveLength(2));
});

test('a new photo in the library is matched', async () => {
  const services = createTestServices({ workouts: [workout] });
  const result = await renderImportedList(services);

  services.photos.addAsset(buildFakeAsset({ takenAt: START }));

  await waitFor(() => expect(result.current.preview?.photoCount).toBe(1));
});

test("a route found by a story reaches the activity's row", async () => {
  const services = createTestServices({ workouts: [workout] });
  const result = await renderImportedList(services);
  await waitFor(() => expect(result.current.preview?.outlinePath).toBe(''));
  services.health.workouts = [{ ...workout, route: buildRoute() }];

  await act(() => loadActivityDetails(services, workout.id, { requestConsent: true }));

  await waitFor(() => expect(result.current.preview?.outlinePath).toMatch(/^M/));
});

test('a row whose route read failed gets its outline when the story reads the route', async () => {
  const services = createTestServices({ workouts: [{ ...workout, route: buildRoute() }] });
  const getRoute = jest.spyOn(services.health, 'getRoute').mockRejectedValue(new Error('Busy'));
  jest.spyOn(console, 'warn').mockImplementation();
  const result = await renderImportedList(services);
  await waitFor(() => expect(result.current.preview?.outlinePath).toBe(''));
  getRoute.mockRestore();

  await act(() => loadActivityDetails(services, workout.id, { requestConsent: true }));

  await waitFor(() => expect(result.current.preview?.outlinePath).toMatch(/^M/));
});

test('an import that met the read quota resumes by itself', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const services = createTestServices({ workouts: [workout] });
  services.health.remainingReadCount = 0;
  const result = await renderImportedList(services, 'quotaExceeded');
  services.health.remainingReadCount = Infinity;

  await act(() => jest.advanceTimersByTimeAsync(2 * 60_000));

  await waitFor(() => expect(result.current.activities).toHaveLength(1));
});
