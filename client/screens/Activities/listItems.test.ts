import { buildActivity } from '@test/builders';

import { buildListItems } from './listItems';

function buildPage(days: string[], monthCounts: Record<string, number>) {
  return {
    activities: days.map((day) => buildActivity({ id: day, start: Date.parse(day) })),
    monthCounts,
  };
}

it('puts the newest activity first and the others under their months', () => {
  const page = buildPage(['2025-09-06', '2025-09-02', '2025-08-30'], {
    '2025-09': 2,
    '2025-08': 1,
  });
  expect(buildListItems([page]).map(({ type, key }) => `${type} ${key}`)).toEqual([
    'latest 2025-09-06',
    'month 2025-09',
    'row 2025-09-02',
    'month 2025-08',
    'row 2025-08-30',
  ]);
});

it('continues a month section across pages', () => {
  const pages = [
    buildPage(['2025-09-06', '2025-09-04'], { '2025-09': 3 }),
    buildPage(['2025-09-02'], { '2025-09': 3 }),
  ];
  expect(buildListItems(pages).slice(1)).toMatchObject([
    { type: 'month', activityCount: 3 },
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
  ]);
});
