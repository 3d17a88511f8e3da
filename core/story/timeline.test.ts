import { buildMedia, buildTestStory } from '@test/storyBuilders';

import { computeFrame } from './frame';
import {
  advancePosition,
  getEndPositionS,
  getNextSpeed,
  getScrubPositionS,
  START_POSITION_S,
} from './timeline';

const story = buildTestStory({ media: [buildMedia(900), buildMedia(2700)] });

describe('advancePosition', () => {
  it('multiplies the elapsed time by the speed', () => {
    expect(advancePosition(story, 10, 0.5, 4)).toBe(12);
  });

  it('plays the title and the pull-back at normal speed', () => {
    expect(advancePosition(story, -2, 0.5, 4)).toBe(-1.5);
    expect(advancePosition(story, 36, 0.5, 4)).toBe(36.5);
  });

  it('stops after the pull-back', () => {
    expect(advancePosition(story, 37.9, 1, 1)).toBe(38);
  });
});

describe('getScrubPositionS', () => {
  it('gives the same frame as playing to that position', () => {
    let positionS = 0;
    while (computeFrame(story, positionS).progress < 0.5)
      positionS = advancePosition(story, positionS, 1 / 64, 1);
    expect(computeFrame(story, getScrubPositionS(story, 0.5))).toEqual(
      computeFrame(story, positionS),
    );
  });

  it('leaves the opening title outside the scrub bar', () => {
    expect(START_POSITION_S).toBeLessThan(0);
    expect(getScrubPositionS(story, -0.1)).toBe(0);
  });

  it('shows the end card at the right end', () => {
    expect(getScrubPositionS(story, 1)).toBe(getEndPositionS(story));
  });

  it('shows the photo near its mark', () => {
    expect(computeFrame(story, getScrubPositionS(story, 0.755))).toMatchObject({
      phase: 'media',
      segmentIndex: 1,
    });
  });
});

describe('getNextSpeed', () => {
  it('cycles through 1x, 2x and 4x', () => {
    expect(([1, 2, 4] as const).map(getNextSpeed)).toEqual([2, 4, 1]);
  });
});
