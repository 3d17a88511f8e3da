import { buildStory } from '@core/story/buildStory';
import { computeFrame } from '@core/story/frame';
import { getEndPositionS, START_POSITION_S } from '@core/story/timeline';
import { buildActivity, buildRoute } from '@test/builders';

import { MAX_BUFFERING_S, PlaybackClock } from './PlaybackClock';

const FRAME_S = 1 / 60;
const PHOTO = {
  id: 'photo',
  mediaType: 'photo',
  offsetS: 1800,
  width: 4,
  height: 3,
  durationS: null,
  isCover: true,
  isFavorite: false,
} as const;
const story = buildStory(
  {
    activity: { ...buildActivity(), movingDurationS: 3600 },
    route: buildRoute(),
    heartRate: [],
    media: [PHOTO],
    map: null,
  },
  'km',
);
const photoStartS = story.segments[0].startS;

function startClock(positionS: number, isSegmentLoading = () => false): PlaybackClock {
  const clock = new PlaybackClock(story, isSegmentLoading);
  clock.seek(positionS);
  clock.play();
  return clock;
}

function advanceFor(clock: PlaybackClock, durationS: number): void {
  for (let index = 0; index < Math.round(durationS / FRAME_S); index++) clock.advance(FRAME_S);
}

it('advances by the elapsed time multiplied by the speed', () => {
  const clock = startClock(0);
  clock.cycleSpeed();
  advanceFor(clock, 2);
  expect(clock.state.frame.positionS).toBeCloseTo(4);
});

it('does not skip ahead after a stall', () => {
  const clock = startClock(0);
  clock.advance(20);
  expect(clock.state.frame.positionS).toBeLessThan(1);
});

it('stops with the totals in its readout', () => {
  const clock = startClock(story.durationS - 1);
  advanceFor(clock, 5);
  expect(clock.state).toMatchObject({
    isPlaying: false,
    readoutFrame: computeFrame(story, getEndPositionS(story)),
  });
});

it('plays from the title when it is at the end', () => {
  expect(startClock(getEndPositionS(story)).state.frame.positionS).toBe(START_POSITION_S);
});

it('changes the readout at most 10 times a second', () => {
  const clock = startClock(0);
  const readoutFrames = new Set();
  clock.subscribe(() => readoutFrames.add(clock.state.readoutFrame));
  advanceFor(clock, 3);
  expect(readoutFrames.size).toBeLessThanOrEqual(31);
});

it('waits at the start of a segment whose picture is loading', () => {
  const clock = startClock(photoStartS, () => true);
  advanceFor(clock, MAX_BUFFERING_S);
  expect(clock.state.frame.segmentTimeS).toBeLessThan(0.5);
});

it('goes on when a picture takes too long', () => {
  const clock = startClock(photoStartS, () => true);
  advanceFor(clock, MAX_BUFFERING_S + 3.5);
  expect(clock.state.frame.segmentIndex).toBe(1);
});
