import './MediaSegments.css';

import type { ReactElement } from 'react';

import { computeCamera } from '@core/story/camera';
import type { Frame } from '@core/story/frame';
import type { StoryLayout } from '@core/story/layout';
import { getMarkerCenter } from '@core/story/markers';
import { computeMediaAnimation, type MediaAnimation } from '@core/story/mediaAnimation';
import { describeMoment } from '@core/story/readouts';
import type { Rect } from '@core/story/types';

import { MutedClip } from './MutedClip';
import { MediaImage } from '../components/MediaImage';
import { setOpacity, useAnimatedRef, useOpacityRef, usePlaybackState } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';
import { formatMediaLabel } from '../strings';

/** Segments are mounted, and so downloaded, this far ahead of the one on screen. */
const PRELOADED_SEGMENT_COUNT = 2;

function toPosition({ x, y, width, height }: Rect): Record<string, number> {
  return { left: x, top: y, width, height };
}

interface SegmentProps {
  layout: StoryLayout;
  segmentIndex: number;
  isCurrent: boolean;
}

function Segment({ layout, segmentIndex, isCurrent }: SegmentProps): ReactElement {
  const { story, formatter, openGallery } = usePlayer();
  const { mediaIndices } = story.segments[segmentIndex];
  const { rect, tiles } = layout.collages[segmentIndex];
  const pin = layout.pins[segmentIndex];

  const computeAnimation = (frame: Frame): MediaAnimation =>
    computeMediaAnimation(frame, {
      segmentIndex,
      rect,
      pinCenter: getMarkerCenter(computeCamera(layout.cameraPath, frame.positionS), pin),
      pinSize: pin.size,
      isMotionReduced: layout.viewport.isMotionReduced,
    });
  const pictureRef = useAnimatedRef((element, frame) => {
    const animation = computeAnimation(frame);
    setOpacity(element, animation.opacity);
    if (animation.opacity === 0) return;
    const { translateX, translateY, scale } = animation;
    element.style.transform = `translate(${translateX}px, ${translateY}px) scale(${scale})`;
    element.style.setProperty('--drift-scale', String(animation.driftScale));
    element.style.setProperty('--tint-opacity', String(animation.tintOpacity));
    element.style.setProperty('--shade-opacity', String(animation.shadeOpacity));
  });
  const captionRef = useOpacityRef((frame) => computeAnimation(frame).captionOpacity);

  return (
    <div className="segment" style={toPosition(rect)}>
      <div ref={pictureRef} className="fill segment-picture">
        {mediaIndices.map((mediaIndex, tileIndex) => {
          const { id, mediaType } = story.media[mediaIndex];
          return (
            <button
              key={id}
              type="button"
              className="segment-tile"
              style={toPosition(tiles[tileIndex])}
              aria-label={formatMediaLabel(story, mediaIndex)}
              onClick={() => openGallery(mediaIndex)}
            >
              <MediaImage mediaId={id} priority={isCurrent ? 'visible' : 'upcoming'} isLarge />
              {mediaType === 'video' && <MutedClip mediaId={id} segmentIndex={segmentIndex} />}
            </button>
          );
        })}
      </div>
      <p ref={captionRef} className="segment-caption text-label">
        <span className="accent">
          {segmentIndex + 1} / {story.segments.length}
        </span>
        <span className="secondary">{describeMoment(story, mediaIndices[0], formatter)}</span>
      </p>
    </div>
  );
}

export function MediaSegments({ layout }: { layout: StoryLayout }): ReactElement[] {
  const currentIndex = usePlaybackState(({ frame }) => frame.segmentIndex);
  return layout.collages
    .slice(currentIndex, currentIndex + 1 + PRELOADED_SEGMENT_COUNT)
    .map((_, offset) => (
      <Segment
        key={currentIndex + offset}
        layout={layout}
        segmentIndex={currentIndex + offset}
        isCurrent={offset === 0}
      />
    ));
}
