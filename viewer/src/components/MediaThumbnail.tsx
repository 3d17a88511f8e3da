import './MediaThumbnail.css';

import { useEffect, useRef, useState, type ReactElement } from 'react';

import { formatDuration } from '@core/format/formatter';

import { MediaImage } from './MediaImage';
import { usePlayer } from '../playback/PlayerContext';
import { formatMediaLabel } from '../strings';
import { Icon } from './Icon';

/** A square that opens one item of `story.media`, and downloads it only while it is on screen. */
export function MediaThumbnail({ mediaIndex }: { mediaIndex: number }): ReactElement {
  const { story, openGallery } = usePlayer();
  const { id, durationS } = story.media[mediaIndex];
  const ref = useRef<HTMLButtonElement>(null);
  const [isOnScreen, setIsOnScreen] = useState(false);

  useEffect(() => {
    const observer = new IntersectionObserver((entries) =>
      setIsOnScreen(entries[entries.length - 1].isIntersecting),
    );
    if (ref.current) observer.observe(ref.current);
    return () => observer.disconnect();
  }, []);

  return (
    <button
      ref={ref}
      type="button"
      className="thumbnail"
      aria-label={formatMediaLabel(story, mediaIndex)}
      onClick={() => openGallery(mediaIndex)}
    >
      {isOnScreen && <MediaImage mediaId={id} priority="upcoming" />}
      {durationS !== null && (
        <span className="thumbnail-badge text-number-small">
          <Icon name="play" size={9} isFilled />
          {formatDuration(durationS)}
        </span>
      )}
    </button>
  );
}
