import { buildMedia, buildTestStory } from '@test/storyBuilders';

import { computeFrame } from './frame';
import { computeMapDimming, computeMediaAnimation, computePinOpacity } from './mediaAnimation';

const story = buildTestStory({ media: [buildMedia(1800)] });
const TARGET = {
  segmentIndex: 0,
  rect: { x: 0, y: 0, width: 400, height: 300 },
  pinCenter: { x: 50, y: 50 },
  pinSize: 40,
  isMotionReduced: false,
};

function animateAt(segmentTimeS: number, isMotionReduced = false) {
  return computeMediaAnimation(computeFrame(story, 15 + segmentTimeS), {
    ...TARGET,
    isMotionReduced,
  });
}

describe('a photo', () => {
  it('is invisible outside its segment', () => {
    expect([animateAt(-0.1).opacity, animateAt(3.1).opacity]).toEqual([0, 0]);
  });

  it('develops from amber into full color', () => {
    expect(animateAt(0.4)).toMatchObject({ opacity: 1, tintOpacity: 1 });
    expect(animateAt(1.5)).toMatchObject({ opacity: 1, tintOpacity: 0, shadeOpacity: 0, scale: 1 });
  });

  it('shrinks to its pin', () => {
    expect(animateAt(2.9999)).toMatchObject({
      translateX: expect.closeTo(-150),
      translateY: expect.closeTo(-100),
      scale: expect.closeTo(0.1),
    });
  });

  it('only cross-fades with Reduce Motion', () => {
    expect(animateAt(2.75, true)).toMatchObject({
      opacity: 0.5,
      scale: 1,
      driftScale: 1,
      tintOpacity: 0,
    });
  });

  it('dims the map while it shows', () => {
    expect(
      [14, 16, 19].map((positionS) => computeMapDimming(story, computeFrame(story, positionS))),
    ).toEqual([0, 0.8, 0]);
  });

  it('leaves a pin', () => {
    expect(
      [16, 19].map((positionS) => computePinOpacity(computeFrame(story, positionS), 0)),
    ).toEqual([0, 1]);
  });
});
