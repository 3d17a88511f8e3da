import { useEffect } from 'react';

import { getEndPositionS } from '@core/story/timeline';

import { usePlayer } from './PlayerContext';
import { toggleFullscreen } from './useFullscreen';

const SEEK_STEP_S = 3;

/** The player's shortcuts. They yield to the browser's own, and to an open dialog. */
export function useKeyboardControl(): void {
  const { clock, story, openGallery } = usePlayer();
  useEffect(() => {
    function seekBy(offsetS: number): void {
      const positionS = Math.max(0, Math.min(story.durationS, clock.state.frame.positionS));
      const targetS = Math.max(0, positionS + offsetS);
      clock.seek(targetS >= story.durationS ? getEndPositionS(story) : targetS);
    }

    const actions: Partial<Record<string, () => void>> = {
      ' ': clock.togglePlayback,
      k: clock.togglePlayback,
      arrowleft: () => seekBy(-SEEK_STEP_S),
      arrowright: () => seekBy(SEEK_STEP_S),
      home: () => clock.seek(0),
      end: () => clock.seek(getEndPositionS(story)),
      s: clock.cycleSpeed,
      f: toggleFullscreen,
      g: story.media.length > 0 ? () => openGallery(null) : undefined,
    };

    function handleKeyDown(event: KeyboardEvent): void {
      const action = actions[event.key.toLowerCase()];
      const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
      const activatesButton = event.key === ' ' && event.target instanceof HTMLButtonElement;
      if (!action || hasModifier || activatesButton || document.querySelector('dialog[open]'))
        return;
      event.preventDefault();
      action();
    }

    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  }, [clock, story, openGallery]);
}
