import { toTime } from '@test/routeBuilders';

import {
  computeTimerDurationS,
  computeTimerValuesS,
  normalizePauses,
  toTimerS,
  toTimestamp,
} from './timer';

const buildRange = (startS: number, endS: number) => ({ start: toTime(startS), end: toTime(endS) });
const workout = { ...buildRange(0, 100), pauses: [buildRange(20, 50)] };

describe('normalizePauses', () => {
  it('sorts and merges overlapping pauses', () => {
    const pauses = [buildRange(60, 70), buildRange(10, 30), buildRange(20, 40), buildRange(62, 64)];
    expect(normalizePauses(pauses, workout)).toEqual([buildRange(10, 40), buildRange(60, 70)]);
  });

  it('clips pauses to the workout', () => {
    const pauses = [buildRange(-10, 5), buildRange(90, 200), buildRange(300, 400)];
    expect(normalizePauses(pauses, workout)).toEqual([buildRange(0, 5), buildRange(90, 100)]);
  });

  it('drops empty and inverted pauses', () => {
    expect(normalizePauses([buildRange(10, 10), buildRange(30, 20)], workout)).toEqual([]);
  });
});

describe('the timer', () => {
  it('ends at the wall-clock duration minus the pauses', () => {
    expect(computeTimerDurationS(workout, workout.pauses)).toBe(70);
  });

  it.each([
    ['before the start', -5, 0],
    ['before a pause', 10, 10],
    ['inside a pause', 35, 20],
    ['after a pause', 60, 30],
    ['after the end', 500, 70],
  ])('has the expected value %s', (_, offsetS, expectedS) => {
    expect(toTimerS(workout, toTime(offsetS))).toBe(expectedS);
    expect(computeTimerValuesS(workout, [{ t: toTime(offsetS) }])[0]).toBe(expectedS);
  });

  it('maps the value at a pause to the start of that pause', () => {
    expect(toTimestamp(workout, 20)).toBe(toTime(20));
  });

  it('maps a later value past the pause', () => {
    expect(toTimestamp(workout, 21)).toBe(toTime(51));
  });
});
