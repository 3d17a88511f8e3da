import { clamp } from '@core/story/interpolation';
import { getEndPositionS } from '@core/story/timeline';

import { usePlayer } from './PlayerContext';
import { toggleFullscreen } from './useFullscreen';
import { useShortcuts } from './useShortcuts';

const SEEK_STEP_S = 3;

export function useKeyboardControl(): void {
  const { clock, story, openGallery } = usePlayer();

  function seekBy(offsetS: number): void {
    const targetS = Math.max(0, clamp(clock.state.frame.positionS, 0, story.durationS) + offsetS);
    clock.seek(targetS >= story.durationS ? getEndPositionS(story) : targetS);
  }

  useShortcuts({
    ' ': clock.togglePlayback,
    k: clock.togglePlayback,
    arrowleft: () => seekBy(-SEEK_STEP_S),
    arrowdown: () => seekBy(-SEEK_STEP_S),
    arrowright: () => seekBy(SEEK_STEP_S),
    arrowup: () => seekBy(SEEK_STEP_S),
    home: () => clock.seek(0),
    end: () => clock.seek(getEndPositionS(story)),
    s: clock.cycleSpeed,
    f: toggleFullscreen,
    g: story.media.length > 0 ? () => openGallery(null) : undefined,
  });
}
