import { useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { computeFrame, type Frame } from '@core/story/frame';
import { START_POSITION_S } from '@core/story/timeline';

import type { Playhead } from './usePlayback';

/** Returns the current frame, re-rendering the caller up to ten times a second. Keep callers small. */
export function useReadoutFrame({ story, readoutPositionS }: Playhead): Frame {
  const [positionS, setPositionS] = useState(START_POSITION_S);
  useAnimatedReaction(
    () => readoutPositionS.get(),
    (current) => scheduleOnRN(setPositionS, current),
  );
  return computeFrame(story, positionS);
}

/** Returns a field that is constant within a segment, re-rendering the caller when it changes. */
export function useFrameField<Field extends 'phase' | 'segmentIndex'>(
  { story, frame }: Playhead,
  field: Field,
): Frame[Field] {
  const [value, setValue] = useState(() => computeFrame(story, START_POSITION_S)[field]);
  useAnimatedReaction(
    () => frame.get()[field],
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setValue, current);
    },
  );
  return value;
}
