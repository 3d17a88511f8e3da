import type { ReactElement, ReactNode } from 'react';

import { media as mediaStrings } from '@/locales/en/story.json';
import { computeCamera } from '@core/story/camera';
import type { Frame } from '@core/story/frame';
import type { StoryLayout } from '@core/story/layout';
import { getMarkerCenter, type Marker } from '@core/story/markers';
import { computePinOpacity } from '@core/story/mediaAnimation';
import { describeMoment, HIGHLIGHT_ICONS } from '@core/story/readouts';

import { Icon } from '../components/Icon';
import { MediaImage } from '../components/MediaImage';
import { setOpacity, useAnimatedRef, usePlaybackState } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';
import { interpolate } from '../strings';

const START_MARKER_SIZE = 11;
const HEAD_MARKER_SIZE = 32;
const NO_OFFSET = { x: 0, y: 0 };

interface MarkerViewProps {
  layout: StoryLayout;
  getMarker: (frame: Frame) => Marker;
  getOpacity: (frame: Frame) => number;
  className?: string;
  children?: ReactNode;
}

function MarkerView(props: MarkerViewProps): ReactElement {
  const { layout, getMarker, getOpacity, className = '', children } = props;
  const ref = useAnimatedRef((element, frame) => {
    const marker = getMarker(frame);
    const { x, y } = getMarkerCenter(computeCamera(layout.cameraPath, frame.positionS), marker);
    element.style.width = `${marker.size}px`;
    setOpacity(element, getOpacity(frame));
    element.style.transform = `translate(${x - marker.size / 2}px, ${y - marker.size / 2}px)`;
  });
  return (
    <div ref={ref} className={`marker ${className}`}>
      {children}
    </div>
  );
}

export function Markers({ layout }: { layout: StoryLayout }): ReactElement {
  const { story, formatter, openGallery } = usePlayer();
  const reachedPinCount = usePlaybackState(
    ({ frame }) => frame.segmentIndex + (frame.phase === 'media' ? 1 : 0),
  );
  return (
    <div>
      <MarkerView
        layout={layout}
        className="marker-start"
        getMarker={() => ({
          anchor: story.keyframes[0],
          offset: NO_OFFSET,
          size: START_MARKER_SIZE,
        })}
        getOpacity={(frame) => frame.overlayOpacity}
      />
      {layout.pins.slice(0, reachedPinCount).map((pin, segmentIndex) => {
        const [mediaIndex] = story.segments[segmentIndex].mediaIndices;
        const moment = describeMoment(story, mediaIndex, formatter);
        return (
          <MarkerView
            key={segmentIndex}
            layout={layout}
            getMarker={() => pin}
            getOpacity={(frame) => computePinOpacity(frame, segmentIndex)}
          >
            <button
              type="button"
              className="fill pin"
              tabIndex={-1}
              aria-label={interpolate(mediaStrings.showPin, { moment })}
              onClick={() => openGallery(mediaIndex)}
            >
              <MediaImage mediaId={story.media[mediaIndex].id} priority="background" />
            </button>
          </MarkerView>
        );
      })}
      {layout.highlightMarkers.map((marker) => (
        <MarkerView
          key={marker.kind}
          layout={layout}
          className="marker-highlight"
          getMarker={() => marker}
          getOpacity={(frame) => frame.summaryOpacity}
        >
          <Icon name={HIGHLIGHT_ICONS[marker.kind]} size={12} isFilled />
        </MarkerView>
      ))}
      <MarkerView
        layout={layout}
        className="marker-head"
        getMarker={({ head }) => ({ anchor: head, offset: NO_OFFSET, size: HEAD_MARKER_SIZE })}
        getOpacity={(frame) => frame.overlayOpacity - frame.summaryOpacity}
      />
    </div>
  );
}
