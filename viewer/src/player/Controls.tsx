import './Controls.css';

import type { ReactElement } from 'react';
import { Grid, Maximize, Minimize, Pause, Play, RotateCcw } from 'react-feather';

import { controls as controlStrings, media as mediaStrings } from '@/locales/en/story.json';
import type { UnitSystem } from '@core/format/units';
import { getEndPositionS } from '@core/story/timeline';

import { IconButton } from '../components/Button';
import { usePlaybackState } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';
import { toggleFullscreen, useIsFullscreen } from '../playback/useFullscreen';
import { interpolate } from '../strings';

const ACTION_ICONS = {
  play: <Play size={22} fill="currentColor" className="play-icon" aria-hidden />,
  pause: <Pause size={22} fill="currentColor" strokeWidth={1} aria-hidden />,
  replay: <RotateCcw size={22} aria-hidden />,
};

interface ControlsProps {
  onUnitsChange: (units: UnitSystem) => void;
}

export function Controls({ onUnitsChange }: ControlsProps): ReactElement {
  const { story, clock, formatter, openGallery } = usePlayer();
  const speed = usePlaybackState((state) => state.speed);
  const action = usePlaybackState(({ isPlaying, frame }) => {
    if (isPlaying) return 'pause';
    return frame.positionS >= getEndPositionS(story) ? 'replay' : 'play';
  });
  const isFullscreen = useIsFullscreen();
  const FullscreenIcon = isFullscreen ? Minimize : Maximize;
  const isMetric = formatter.units === 'km';

  return (
    <>
      <IconButton
        label={controlStrings[action]}
        variant="accent"
        className="play-button"
        aria-keyshortcuts="Space K"
        autoFocus
        onClick={clock.togglePlayback}
      >
        {ACTION_ICONS[action]}
      </IconButton>
      <div className="options">
        <IconButton
          label={interpolate(controlStrings.speed, { speed })}
          className="speed-button"
          aria-keyshortcuts="S"
          onClick={clock.cycleSpeed}
        >
          {speed}×
        </IconButton>
        <IconButton
          label={isMetric ? 'Units: km. Switch to miles' : 'Units: mi. Switch to kilometres'}
          onClick={() => onUnitsChange(isMetric ? 'mi' : 'km')}
        >
          {formatter.units}
        </IconButton>
        {story.media.length > 0 && (
          <IconButton
            label={mediaStrings.gallery}
            aria-keyshortcuts="G"
            onClick={() => openGallery(null)}
          >
            <Grid size={17} aria-hidden />
          </IconButton>
        )}
        {document.fullscreenEnabled && (
          <IconButton
            label={isFullscreen ? 'Exit full screen' : 'Full screen'}
            aria-keyshortcuts="F"
            onClick={toggleFullscreen}
          >
            <FullscreenIcon size={17} aria-hidden />
          </IconButton>
        )}
      </div>
    </>
  );
}
