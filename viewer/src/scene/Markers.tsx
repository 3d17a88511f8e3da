import './Markers.css';

import type { ReactElement, ReactNode } from 'react';

import { media as mediaStrings } from '@/locales/en/story.json';
import { computeCamera, projectToScreen, type Camera } from '@core/story/camera';
import type { Frame } from '@core/story/frame';
import type { StoryLayout } from '@core/story/layout';
import { computeEdgeOpacity, getLeader, getMarkerCenter, type Marker } from '@core/story/markers';
import { computePinOpacity } from '@core/story/mediaAnimation';
import { describeMoment, HIGHLIGHT_ICONS } from '@core/story/readouts';

import { Icon } from '../components/Icon';
import { MediaImage } from '../components/MediaImage';
import { setOpacity, useAnimatedRef, usePlaybackState } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';
import { interpolateTemplate } from '../strings';

const START_MARKER_SIZE = 11;
/** At the end the head shrinks by this fraction, and remains as the finish. */
const HEAD_SHRINKAGE = 0.4;

interface MarkerViewProps {
  layout: StoryLayout;
  marker: Marker;
  getOpacity?: (frame: Frame, camera: Camera) => number;
  children: ReactNode;
}

/** A box of constant size whose center follows a point of the map. */
function MarkerView({ layout, marker, getOpacity, children }: MarkerViewProps): ReactElement {
  const { size } = marker;
  const leader = getLeader(marker);
  const ref = useAnimatedRef((element, frame) => {
    const camera = computeCamera(layout.cameraPath, frame.positionS);
    const opacity = getOpacity?.(frame, camera) ?? 1;
    setOpacity(element, opacity);
    if (opacity === 0) return;
    const { x, y } = getMarkerCenter(camera, marker);
    element.style.transform = `translate(${x - size / 2}px, ${y - size / 2}px)`;
  });
  return (
    <div ref={ref} className="marker" style={{ width: size, height: size }}>
      {leader && (
        <span
          className="marker-leader"
          style={{ width: leader.length, rotate: `${leader.angleRad}rad` }}
        />
      )}
      {children}
    </div>
  );
}

function Pin({
  layout,
  segmentIndex,
}: {
  layout: StoryLayout;
  segmentIndex: number;
}): ReactElement {
  const { story, formatter, openGallery } = usePlayer();
  const marker = layout.pins[segmentIndex];
  const { mediaIndices } = story.segments[segmentIndex];
  const [mediaIndex] = mediaIndices;
  const moment = describeMoment(story, mediaIndex, formatter);
  return (
    <MarkerView
      layout={layout}
      marker={marker}
      getOpacity={(frame, camera) =>
        computePinOpacity(frame, segmentIndex) *
        computeEdgeOpacity(camera, marker, layout.viewport.stage)
      }
    >
      {mediaIndices.length > 1 && <span className="fill pin-stack" />}
      <button
        type="button"
        className="fill pin"
        tabIndex={-1}
        aria-label={interpolateTemplate(mediaStrings.showPin, { moment })}
        onClick={() => openGallery(mediaIndex)}
      >
        <span className="fill pin-frame">
          <MediaImage mediaId={story.media[mediaIndex].id} priority="background" />
        </span>
      </button>
    </MarkerView>
  );
}

export function Markers({ layout }: { layout: StoryLayout }): ReactElement {
  const { story } = usePlayer();
  const start = { anchor: story.keyframes[0], offset: { x: 0, y: 0 }, size: START_MARKER_SIZE };
  const reachedPinCount = usePlaybackState(
    ({ frame }) => frame.segmentIndex + (frame.phase === 'media' ? 1 : 0),
  );
  const headRef = useAnimatedRef((element, { positionS, head, summaryOpacity }) => {
    const { x, y } = projectToScreen(computeCamera(layout.cameraPath, positionS), head);
    const scale = 1 - HEAD_SHRINKAGE * summaryOpacity;
    element.style.transform = `translate(${x}px, ${y}px) scale(${scale})`;
  });
  return (
    <>
      <MarkerView layout={layout} marker={start}>
        <span className="fill marker-start" />
      </MarkerView>
      <div ref={headRef} className="marker marker-head" />
      {layout.highlightMarkers.map((marker) => (
        <MarkerView
          key={marker.kind}
          layout={layout}
          marker={marker}
          getOpacity={(frame) => frame.summaryOpacity}
        >
          <span className="fill marker-highlight">
            <Icon name={HIGHLIGHT_ICONS[marker.kind]} size={12} isFilled />
          </span>
        </MarkerView>
      ))}
      {layout.pins.slice(0, reachedPinCount).map((_, segmentIndex) => (
        <Pin key={segmentIndex} layout={layout} segmentIndex={segmentIndex} />
      ))}
    </>
  );
}
