import { buildActivity, MINUTE_MS, START } from '@test/builders';

import { selectCover } from './selectCover';

const early = { id: 'early', takenAt: START + 5 * MINUTE_MS, isFavorite: false };
const middle = { id: 'middle', takenAt: START + 33 * MINUTE_MS, isFavorite: false };
const favorite = { id: 'favorite', takenAt: START + 58 * MINUTE_MS, isFavorite: true };

test("prefers the user's choice", () => {
  expect(selectCover([early, middle, favorite], buildActivity(), 'early')).toBe('early');
});

test('prefers a favorite when the chosen asset is gone', () => {
  expect(selectCover([middle, favorite], buildActivity(), 'early')).toBe('favorite');
});

test('takes the asset nearest the middle when there is no favorite', () => {
  expect(selectCover([early, middle], buildActivity(), null)).toBe('middle');
});

test('is null without assets', () => {
  expect(selectCover([], buildActivity(), 'early')).toBeNull();
});
