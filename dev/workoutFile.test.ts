import { parseWorkoutFile } from './workoutFile';

const RUN = { sport: 'run', start: '2025-01-29T12:00:00Z', end: '2025-01-29T14:00:00+01:00' };

it('reads times with any UTC offset', () => {
  const { start, end } = parseWorkoutFile(JSON.stringify(RUN));

  expect(end - start).toBe(3_600_000);
});

it('uses the device’s totals and leaves the others null', () => {
  const { totals } = parseWorkoutFile(JSON.stringify({ ...RUN, device: { distanceM: 4835.38 } }));

  expect(totals).toEqual({ distanceM: 4835.38, ascentM: null, avgHrBpm: null, maxHrBpm: null });
});

it('ends a pause that was never resumed at the end of the workout', () => {
  const pauses = [{ start: '2025-01-29T12:50:00Z', end: null }];

  const workout = parseWorkoutFile(JSON.stringify({ ...RUN, pauses }));

  expect(workout.pauses).toMatchObject([{ end: workout.end }]);
});

it.each(['device', 'pauses', 'route', 'heartRate'])('reads a null %s as absent', (field) => {
  expect(parseWorkoutFile(JSON.stringify({ ...RUN, [field]: null }))).toEqual(
    parseWorkoutFile(JSON.stringify(RUN)),
  );
});

it('names the field that is invalid', () => {
  const route = [{ t: RUN.start, lat: '47', lon: 8 }];

  expect(() => parseWorkoutFile(JSON.stringify({ ...RUN, route }))).toThrow('route.0.lat');
});
