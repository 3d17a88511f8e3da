import { act, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import { playHaptic } from '@/components/haptics';
import { describeMapLayer } from '@core/map/describeMapLayer';
import { colors } from '@core/theme/colors';
import { buildRoute, MINUTE_MS, START } from '@test/builders';
import { buildFakeAsset } from '@test/fakeBuilders';
import {
  advanceClock,
  buildStoryWorkout,
  createStoryServices,
  getReading,
  pressButton,
  renderStory,
  scrubTo,
} from '@test/renderStory';
import { buildRouteFromLegs } from '@test/routeBuilders';

import { Counters } from './dashboard/Counters';
import { MediaStage } from './media/MediaStage';
import { PlayerText } from './PlayerText';

jest.mock('expo-keep-awake');
jest.mock('@/components/haptics');
jest.mock('@core/map/describeMapLayer', () => ({
  describeMapLayer: jest.fn(jest.requireActual('@core/map/describeMapLayer').describeMapLayer),
}));
jest.mock('./dashboard/Counters', () => ({
  Counters: jest.fn(jest.requireActual('./dashboard/Counters').Counters),
}));
jest.mock('./PlayerText', () => ({
  PlayerText: jest.fn(jest.requireActual('./PlayerText').PlayerText),
}));

let keepAwakeCount = 0;
jest.mocked(useKeepAwake).mockImplementation(function useCountedKeepAwake() {
  useEffect(() => {
    keepAwakeCount += 1;
    return () => void (keepAwakeCount -= 1);
  }, []);
});

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

function getTimerS(): number {
  return getReading('Time')
    .split(':')
    .reduce((total, part) => total * 60 + Number(part), 0);
}

/** Returns the path data of the route's opaque amber stroke. */
function getAmberLine(): string {
  const { props } = screen
    .UNSAFE_getAllByType(Path)
    .find(
      (path) =>
        path.props.jestAnimatedProps &&
        path.props.stroke === colors.accent &&
        path.props.strokeOpacity === 1,
    )!;
  return props.jestAnimatedProps.value.d;
}

describe('playback', () => {
  it('acceptance check 7: a ride draws in amber, at distance over moving time in km/h', async () => {
    const route = buildRouteFromLegs([
      { durationS: 1200, northM: 9000 },
      { durationS: 1200, northM: 0 },
      { durationS: 1200, northM: 7000 },
    ]);
    const totals = { distanceM: 16_000, ascentM: null, avgHrBpm: null, maxHrBpm: null };
    await renderStory(
      createStoryServices({ workouts: [buildStoryWorkout({ sport: 'ride', route, totals })] }),
    );
    expect(getAmberLine()).toBe('');

    await advanceClock(4);
    expect(getAmberLine()).toMatch(/^M[-\d ]+(L[-\d ]+){2,}$/);
    expect(getReading('Speed')).toBe('27.0 km/h');

    await scrubTo(1);
    expect(getReading('Speed')).toBe('24.0 km/h');
  });

  it('acceptance check 8: offline, Share is disabled with its message and the story plays', async () => {
    const services = createStoryServices();
    services.connectivity.setOnline(false);
    await renderStory(services);
    await advanceClock(4);

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(getTimerS()).toBeGreaterThan(0);
  });

  it('stands still while paused', async () => {
    await renderStory(createStoryServices());
    await scrubTo(0.5);
    pressButton('Pause');
    await advanceClock(0.3);
    const timerS = getTimerS();

    await advanceClock(1);

    expect(getTimerS()).toBe(timerS);
  });

  it('gives haptic feedback on pause', async () => {
    await renderStory(createStoryServices());
    pressButton('Pause');
    expect(playHaptic).toHaveBeenLastCalledWith('impact');
  });

  it('advances four times as fast at 4x', async () => {
    await renderStory(createStoryServices());
    pressButton('Playback speed: 1×');
    pressButton('Playback speed: 2×');
    await scrubTo(0.1);
    const timerS = getTimerS();

    await advanceClock(2);

    expect((getTimerS() - timerS) / (2 * 120)).toBeCloseTo(4, 0);
  });

  it('scrubs with the slider', async () => {
    await renderStory(createStoryServices());
    pressButton('Pause');
    await scrubTo(0.5);
    expect([getReading('Distance'), getReading('Time')]).toEqual(['5.00 km', '30:00']);
  });

  it('scrubs by dragging the strip', async () => {
    const route = buildRoute().map((point) => ({ ...point, altM: 400 }));
    await renderStory(createStoryServices({ workouts: [buildStoryWorkout({ route })] }));
    pressButton('Pause');
    const { width } = screen.getByTestId('story-strip', { includeHiddenElements: true }).props
      .style;

    fireGestureHandler(getByGestureTestId('strip-scrub'), [{ x: 0 }, { x: 10 }, { x: width / 4 }]);
    await advanceClock(0.3);

    expect(getReading('Time')).toBe('15:00');
  });

  it('replays from the start after the end', async () => {
    await renderStory(createStoryServices());
    await scrubTo(1);
    pressButton('Replay');
    await advanceClock(0.3);
    expect(getReading('Time')).toBe('0:00');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('the app pauses playback and releases keep-awake', async () => {
    await renderStory(createStoryServices());
    expect(keepAwakeCount).toBe(1);

    const changeCalls = jest
      .mocked(AppState.addEventListener)
      .mock.calls.filter(([type]) => type === 'change');
    act(() => changeCalls.forEach(([, listener]) => listener('background')));

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
    expect(keepAwakeCount).toBe(0);
  });

  it('the screen pauses playback and releases keep-awake', async () => {
    await renderStory(createStoryServices());
    pressButton('Photos');
    await advanceClock(0.3);
    expect(keepAwakeCount).toBe(0);

    pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  const assets = [buildFakeAsset({ takenAt: START + 2 * MINUTE_MS })];

  it('draws each map layer once, from the title through a photo to the end card', async () => {
    await renderStory(createStoryServices({ assets }));
    await advanceClock(7);
    await scrubTo(1);
    expect(describeMapLayer).toHaveBeenCalledTimes(2);
  });

  it('updates the counters at most ten times a second', async () => {
    await renderStory(createStoryServices());
    await scrubTo(0.2);
    jest.mocked(Counters).mockClear();

    await advanceClock(2);

    expect(jest.mocked(Counters).mock.calls.length).toBeGreaterThan(10);
    expect(jest.mocked(Counters).mock.calls.length).toBeLessThanOrEqual(20);
  });

  it('renders no text but the readouts within a segment', async () => {
    await renderStory(createStoryServices({ assets }));
    await scrubTo(0.2);
    jest.mocked(PlayerText).mockClear();

    await advanceClock(2);

    const texts = new Set(jest.mocked(PlayerText).mock.calls.map(([{ children }]) => children));
    expect(texts).toEqual(
      new Set(['Distance', 'Time', 'Pace', expect.stringMatching(/^\d+ k?m$/)]),
    );
  });

  it('loads the next photo before its segment', async () => {
    await renderStory(createStoryServices({ assets }));
    const image = screen.UNSAFE_getByType(MediaStage).findByType(Image);
    expect(image.props.source.uri).toBe(assets[0].imageUri);
    expect(screen.queryByRole('button', { name: 'Photo 1 of 1' })).toBeNull();
  });
});
