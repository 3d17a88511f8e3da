import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import {
  type DerivedValue,
  type FrameInfo,
  type SharedValue,
  useAnimatedReaction,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { computeFrame, type Frame } from '@core/story/frame';
import {
  advancePosition,
  getEndPositionS,
  getNextSpeed,
  type PlaybackSpeed,
  START_POSITION_S,
} from '@core/story/timeline';
import type { Story } from '@core/story/types';

const READOUT_INTERVAL_MS = 100;
/** After a longer stall, such as the first drawing of the map, playback resumes where it was. */
const MAX_FRAME_DURATION_MS = 250;

/** The shared values of one story. The object's identity changes only with the story. */
export interface Playhead {
  story: Story;
  positionS: SharedValue<number>;
  frame: DerivedValue<Frame>;
  /** Follows `positionS` at most once every READOUT_INTERVAL_MS. */
  readoutPositionS: SharedValue<number>;
  /** The clock stands still while a finger holds the playhead. */
  isScrubbing: SharedValue<boolean>;
}

export interface Playback {
  playhead: Playhead;
  isPlaying: boolean;
  hasEnded: boolean;
  speed: PlaybackSpeed;
  /** Plays, pauses or, at the end, replays. */
  togglePlayback: () => void;
  pause: () => void;
  cycleSpeed: () => void;
}

function usePlayhead(story: Story): Playhead {
  const positionS = useSharedValue(START_POSITION_S);
  const readoutPositionS = useSharedValue(START_POSITION_S);
  const isScrubbing = useSharedValue(false);
  const isReadoutScheduled = useSharedValue(false);
  const frame = useDerivedValue(() => computeFrame(story, positionS.get()));

  useAnimatedReaction(
    () => positionS.get(),
    () => {
      if (isReadoutScheduled.get()) return;
      isReadoutScheduled.set(true);
      setTimeout(() => {
        isReadoutScheduled.set(false);
        readoutPositionS.set(positionS.get());
      }, READOUT_INTERVAL_MS);
    },
  );

  return useMemo(
    () => ({ story, positionS, frame, readoutPositionS, isScrubbing }),
    [story, positionS, frame, readoutPositionS, isScrubbing],
  );
}

/** Starts playing at once. The clock runs on the UI thread; leaving the screen or the app pauses it. */
export function usePlayback(story: Story): Playback {
  const playhead = usePlayhead(story);
  const { positionS, isScrubbing } = playhead;
  const [isPlayRequested, setIsPlayRequested] = useState(true);
  const [hasEnded, setHasEnded] = useState(false);
  const [speed, setSpeed] = useState<PlaybackSpeed>(1);
  const isPlaying = useIsFocused() && isPlayRequested && !hasEnded;

  const clock = useFrameCallback(
    useCallback(
      ({ timeSincePreviousFrame }: FrameInfo) => {
        'worklet';
        if (isScrubbing.get()) return;
        const elapsedS = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS) / 1000;
        positionS.set(advancePosition(story, positionS.get(), elapsedS, speed));
      },
      [story, speed, positionS, isScrubbing],
    ),
    false,
  );
  useEffect(() => clock.setActive(isPlaying), [clock, isPlaying]);

  const endPositionS = getEndPositionS(story);
  useAnimatedReaction(
    () => positionS.get() >= endPositionS,
    (isAtEnd, wasAtEnd) => {
      if (isAtEnd !== wasAtEnd) scheduleOnRN(setHasEnded, isAtEnd);
    },
  );

  const pause = useCallback(() => setIsPlayRequested(false), []);
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'active') pause();
      });
      return () => {
        subscription.remove();
        pause();
      };
    }, [pause]),
  );

  function togglePlayback(): void {
    if (hasEnded) positionS.set(START_POSITION_S);
    setIsPlayRequested(!isPlaying);
  }

  return {
    playhead,
    isPlaying,
    hasEnded,
    speed,
    togglePlayback,
    pause,
    cycleSpeed: () => setSpeed(getNextSpeed),
  };
}
