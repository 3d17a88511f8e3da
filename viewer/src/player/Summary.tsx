import './Summary.css';

import type { ReactElement } from 'react';

import { highlights as highlightStrings } from '@/locales/en/story.json';
import { describeHighlight } from '@core/story/readouts';

import { Icon } from '../components/Icon';
import { MediaThumbnail } from '../components/MediaThumbnail';
import { Statistic } from '../components/Statistic';
import { useOpacityRef, usePlaybackState } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';

const SLOT_COUNT = 6;

/** The end card. It is always laid out, because the closing camera frames the space beside it. */
export function Summary(): ReactElement | null {
  const { story, formatter, openGallery } = usePlayer();
  const { highlights, media } = story;
  const ref = useOpacityRef<HTMLElement>((frame) => frame.summaryOpacity);
  const isOutro = usePlaybackState(({ frame }) => frame.phase === 'outro');
  if (highlights.length === 0 && media.length === 0) return null;

  const thumbnailCount = media.length > SLOT_COUNT ? SLOT_COUNT - 1 : media.length;
  const remainingCount = media.length - thumbnailCount;
  return (
    <section ref={ref} className="summary" aria-label="Highlights and photos">
      {highlights.length > 0 && (
        <div className="summary-highlights">
          {highlights.map((highlight) => {
            const { key, icon, quantity } = describeHighlight(highlight, formatter);
            return (
              <div key={key} className="summary-highlight">
                <span className="summary-icon accent">
                  <Icon name={icon} size={15} />
                </span>
                <dl>
                  <Statistic label={highlightStrings[key]} quantity={quantity} />
                </dl>
              </div>
            );
          })}
        </div>
      )}
      {media.length > 0 && (
        <ul className="summary-media">
          {media.slice(0, thumbnailCount).map(({ id }, mediaIndex) => (
            <li key={id}>{isOutro && <MediaThumbnail mediaIndex={mediaIndex} />}</li>
          ))}
          {remainingCount > 0 && (
            <li>
              <button
                type="button"
                className="thumbnail summary-more text-number"
                aria-label={`+${remainingCount} more in the gallery`}
                onClick={() => openGallery(null)}
              >
                +{remainingCount}
              </button>
            </li>
          )}
        </ul>
      )}
    </section>
  );
}
