import { HOUR_MS } from '@test/builders';
import { buildFakeWorkout } from '@test/fakeBuilders';
import { createImportedServices } from '@test/importedServices';

import { countActivities, listActivityPage } from './activityReads';

/** 30 workouts in June 2025, newest first; every third is a ride. */
const workouts = Array.from({ length: 30 }, (_, index) =>
  buildFakeWorkout({
    id: `workout-${index}`,
    sport: index % 3 === 0 ? 'ride' : 'run',
    start: Date.parse('2025-06-30T10:00Z') - index * 12 * HOUR_MS,
  }),
);

test('consecutive pages hold every activity once', async () => {
  const services = await createImportedServices({ workouts });

  const first = await listActivityPage(services, null, null);
  const second = await listActivityPage(services, null, first.nextCursor);

  const ids = [...first.activities, ...second.activities].map(({ id }) => id);
  expect(ids).toEqual(workouts.map(({ id }) => id));
  expect(second.nextCursor).toBeNull();
});

test('a month count includes the activities of later pages', async () => {
  const page = await listActivityPage(await createImportedServices({ workouts }), null, null);

  expect(page.monthCounts).toEqual({ '2025-06': 30 });
});

test('the sport filter applies to the rows and to the month count', async () => {
  const page = await listActivityPage(await createImportedServices({ workouts }), 'ride', null);

  expect(page.activities.map(({ sport }) => sport)).toEqual(Array(10).fill('ride'));
  expect(page.monthCounts).toEqual({ '2025-06': 10 });
});

test('the count leaves out duplicates', async () => {
  const duplicate = { ...workouts[0], id: 'duplicate' };
  const services = await createImportedServices({ workouts: [...workouts, duplicate] });

  expect(await countActivities(services)).toBe(30);
});
