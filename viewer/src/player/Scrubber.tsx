import './Scrubber.css';

import { useMemo, useRef, type PointerEvent, type ReactElement, type Ref } from 'react';

import { controls as controlStrings, strip as stripStrings } from '@/locales/en/story.json';
import { formatDuration } from '@core/format/formatter';
import { describeElevation, describeHeartRate } from '@core/story/readouts';
import { buildStripGeometry, type StripGeometry } from '@core/story/strip';
import { getScrubPositionS } from '@core/story/timeline';

import { Icon } from '../components/Icon';
import { useAnimatedRef, useOpacityRef, usePlaybackState } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';
import { interpolateTemplate } from '../strings';

/** The strip's own coordinates; CSS stretches it to the available width. */
const STRIP_SIZE = { width: 1000, height: 44 };

/** `getOffset` returns a fraction of the element's own width. */
function useTranslationRef(getOffset: (progress: number) => number): Ref<HTMLDivElement> {
  return useAnimatedRef((element, { progress }) => {
    element.style.transform = `translateX(${100 * getOffset(progress)}%)`;
  });
}

function Readouts(): ReactElement {
  const { story, formatter } = usePlayer();
  const frame = usePlaybackState((state) => state.readoutFrame);
  const elevation = describeElevation(story, frame, formatter);
  const heartRate = describeHeartRate(story, frame, formatter);
  return (
    <p className="scrubber-readouts text-number-small">
      {elevation && (
        <span className="accent">
          <Icon name="triangle" size={9} isFilled />
          {interpolateTemplate(stripStrings[elevation.key], elevation.values)}
        </span>
      )}
      {heartRate && (
        <span className="scrubber-heart-rate secondary">
          <Icon name="heart" size={12} />
          {interpolateTemplate(stripStrings[heartRate.key], heartRate.values)}
        </span>
      )}
    </p>
  );
}

function Strip({ geometry }: { geometry: StripGeometry }): ReactElement {
  const viewBox = `0 0 ${STRIP_SIZE.width} ${STRIP_SIZE.height}`;
  return (
    <>
      {(geometry.altitudeLine || geometry.heartRateLine) && (
        <svg className="strip" viewBox={viewBox} preserveAspectRatio="none" aria-hidden>
          <path className="strip-altitude-area" d={geometry.altitudeArea} />
          <path className="strip-altitude-line" d={geometry.altitudeLine} />
          <path className="strip-heart-rate-line" d={geometry.heartRateLine} />
        </svg>
      )}
      <div className="scrubber-track" />
    </>
  );
}

/** The elevation and heart-rate strip above the scrub bar. Together they are one slider. */
export function Scrubber(): ReactElement {
  const { story, clock } = usePlayer();
  const geometry = useMemo(() => buildStripGeometry(story, STRIP_SIZE), [story]);
  const wasPlaying = useRef(false);

  const rootRef = useOpacityRef((frame) => frame.overlayOpacity);
  const sliderRef = useAnimatedRef((element, { progress, timerS }) => {
    const percentage = String(Math.round(progress * 100));
    if (element.ariaValueNow === percentage && element.ariaValueText !== null) return;
    element.ariaValueNow = percentage;
    element.ariaValueText = interpolateTemplate(controlStrings.positionValue, {
      elapsed: formatDuration(timerS),
      total: formatDuration(story.activity.durationS),
    });
  });
  // The clip and its content move in opposite directions, which reveals without repainting.
  const playedClipRef = useTranslationRef((progress) => progress - 1);
  const playedContentRef = useTranslationRef((progress) => 1 - progress);
  const thumbRef = useTranslationRef((progress) => progress);

  function seekToPointer(event: PointerEvent): void {
    if (!event.currentTarget.hasPointerCapture(event.pointerId)) return;
    const { left, width } = event.currentTarget.getBoundingClientRect();
    clock.seek(getScrubPositionS(story, (event.clientX - left) / width));
  }

  function startScrubbing(event: PointerEvent): void {
    if (event.button !== 0) return;
    wasPlaying.current = clock.state.isPlaying;
    clock.pause();
    event.currentTarget.setPointerCapture(event.pointerId);
    seekToPointer(event);
  }

  function finishScrubbing(): void {
    if (wasPlaying.current && clock.state.frame.phase !== 'outro') clock.play();
  }

  return (
    <div ref={rootRef} className="scrubber">
      <Readouts />
      <div
        ref={sliderRef}
        className="scrubber-slider"
        role="slider"
        tabIndex={0}
        aria-label={controlStrings.position}
        aria-valuenow={0}
        onPointerDown={startScrubbing}
        onPointerMove={seekToPointer}
        onLostPointerCapture={finishScrubbing}
      >
        <div className="scrubber-layer">
          <Strip geometry={geometry} />
        </div>
        <div ref={playedClipRef} className="scrubber-layer scrubber-played">
          <div ref={playedContentRef}>
            <Strip geometry={geometry} />
          </div>
        </div>
        {story.segments.map(({ progress }, index) => (
          <span key={index} className="scrubber-mark" style={{ left: `${100 * progress}%` }} />
        ))}
        <div ref={thumbRef} className="scrubber-thumb" />
      </div>
    </div>
  );
}
