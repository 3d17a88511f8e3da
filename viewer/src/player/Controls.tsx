import './Controls.css';

import type { ReactElement } from 'react';

import { controls as controlStrings, media as mediaStrings } from '@/locales/en/story.json';
import type { UnitSystem } from '@core/format/units';
import { getEndPositionS } from '@core/story/timeline';

import { IconButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { usePlaybackState } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';
import { toggleFullscreen, useIsFullscreen } from '../playback/useFullscreen';
import { interpolateTemplate } from '../strings';

const ACTION_ICONS = {
  play: <Icon name="play" size={22} isFilled />,
  pause: <Icon name="pause" size={22} isFilled />,
  replay: <Icon name="rotate-ccw" size={22} />,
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
          label={interpolateTemplate(controlStrings.speed, { speed })}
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
            <Icon name="grid" size={17} />
          </IconButton>
        )}
        {document.fullscreenEnabled && (
          <IconButton
            label={isFullscreen ? 'Exit full screen' : 'Full screen'}
            aria-keyshortcuts="F"
            onClick={toggleFullscreen}
          >
            <Icon name={isFullscreen ? 'minimize' : 'maximize'} size={17} />
          </IconButton>
        )}
      </div>
    </>
  );
}
