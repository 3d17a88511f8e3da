import { useEffect, useRef, type PointerEvent, type ReactElement } from 'react';

import { media as mediaStrings } from '@/locales/en/story.json';
import { getAspectRatio } from '@core/story/collage';
import { describeMoment } from '@core/story/readouts';

import { IconButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { MediaImage } from '../components/MediaImage';
import { useClipSource } from '../components/useClipSource';
import { usePlayer } from '../playback/PlayerContext';

const MIN_SWIPE_PX = 48;
const KEY_STEPS: Partial<Record<string, number>> = { ArrowLeft: -1, ArrowRight: 1 };

function FullClip({ mediaId }: { mediaId: string }): ReactElement {
  const { resource, isUndecodable, videoProps } = useClipSource(mediaId, 'visible');
  if (videoProps) return <video className="fill" controls autoPlay {...videoProps} />;

  let message = 'This clip couldn’t be loaded.';
  if (isUndecodable) message = 'This browser can’t play this clip. Safari usually can.';
  if (resource.status === 'loading')
    message = `Loading clip… ${Math.round(100 * resource.fraction)}%`;
  return (
    <p className="lightbox-message text-caption" role="status">
      {message}
    </p>
  );
}

/** One photo, or one whole clip with sound. The arrow keys and a swipe move through the rest. */
export function Lightbox({ mediaIndex }: { mediaIndex: number }): ReactElement {
  const { story, formatter, openGallery } = usePlayer();
  const { media } = story;
  const item = media[mediaIndex];
  const swipeStartX = useRef<number | null>(null);

  function moveBy(step: number): void {
    openGallery((mediaIndex + step + media.length) % media.length);
  }

  useEffect(() => {
    function handleKeyDown({ key, target }: KeyboardEvent): void {
      const step = KEY_STEPS[key];
      if (step && !(target instanceof HTMLVideoElement)) moveBy(step);
    }
    window.addEventListener('keydown', handleKeyDown);
    return () => window.removeEventListener('keydown', handleKeyDown);
  });

  function startSwipe({ clientX, target, isPrimary }: PointerEvent): void {
    // A drag on a clip belongs to its own controls, and a second finger starts a pinch.
    swipeStartX.current = isPrimary && !(target instanceof HTMLVideoElement) ? clientX : null;
  }

  function finishSwipe({ clientX }: PointerEvent): void {
    const distancePx = (swipeStartX.current ?? clientX) - clientX;
    swipeStartX.current = null;
    if (Math.abs(distancePx) >= MIN_SWIPE_PX) moveBy(Math.sign(distancePx));
  }

  return (
    <>
      <div className="lightbox" onPointerDown={startSwipe} onPointerUp={finishSwipe}>
        <div
          key={item.id}
          className="lightbox-picture"
          style={{ '--aspect-ratio': getAspectRatio(item) }}
        >
          <MediaImage mediaId={item.id} priority="visible" isLarge />
          {item.mediaType === 'video' && <FullClip mediaId={item.id} />}
        </div>
      </div>
      <footer className="lightbox-footer">
        {media.length > 1 && (
          <IconButton label={mediaStrings.previous} onClick={() => moveBy(-1)}>
            <Icon name="chevron-left" size={20} />
          </IconButton>
        )}
        <p className="text-label secondary">{describeMoment(story, mediaIndex, formatter)}</p>
        {media.length > 1 && (
          <IconButton label={mediaStrings.next} onClick={() => moveBy(1)}>
            <Icon name="chevron-right" size={20} />
          </IconButton>
        )}
      </footer>
    </>
  );
}
