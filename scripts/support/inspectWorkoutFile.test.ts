import { buildRoute } from '@test/builders';

import { inspectWorkoutFile } from './inspectWorkoutFile';

const recording = {
  sport: 'run',
  start: '2025-09-06T10:00:00Z',
  end: '2025-09-06T11:00:00Z',
  route: buildRoute().map((point) => ({ ...point, t: new Date(point.t).toISOString() })),
};

test('reports the totals of a recording and the duration of its story', async () => {
  expect(await inspectWorkoutFile(JSON.stringify(recording))).toEqual({
    distanceM: 10_000,
    ascentM: null,
    durationS: 3600,
    movingDurationS: 3600,
    storyDurationS: 30,
  });
});

test.each([
  ['truncated JSON', '{"sport": "ru', /JSON/],
  ['an unknown sport', JSON.stringify({ ...recording, sport: 'swim' }), /sport/],
  ['a point with no time', JSON.stringify({ ...recording, route: [{}] }), /route\.0\.t/],
  ['an end before the start', JSON.stringify({ ...recording, end: '2025-09-06T09:00:00Z' }), /end/],
])('names the cause for %s', async (_description, text, expectedMessage) => {
  await expect(inspectWorkoutFile(text)).rejects.toThrow(expectedMessage);
});
