import type { ReactElement } from 'react';

import { counters as counterStrings } from '@/locales/en/story.json';
import { computeCamera } from '@core/story/camera';
import { DIAL_RADIUS } from '@core/story/dial';
import type { StoryLayout } from '@core/story/layout';
import { describeCounters } from '@core/story/readouts';

import { DIAL_VIEW_BOX, DialTicks } from '../components/DialTicks';
import { useAnimatedRef, useOpacityRef, usePlaybackState } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';

/** The face of a numbers-only story, with its first counter. `RouteLine` draws the rim. */
export function Dial({ layout }: { layout: StoryLayout }): ReactElement {
  const { story, formatter } = usePlayer();
  const readoutFrame = usePlaybackState((state) => state.readoutFrame);
  const [{ kind, quantity }] = describeCounters(story, readoutFrame, formatter);
  const faceRef = useAnimatedRef((element, frame) => {
    const { x, y, scale } = computeCamera(layout.cameraPath, frame.positionS);
    const radius = DIAL_RADIUS * scale;
    element.style.width = `${2 * radius}px`;
    element.style.transform = `translate(${x - radius}px, ${y - radius}px)`;
  });
  const counterRef = useOpacityRef((frame) => frame.overlayOpacity);
  return (
    <div ref={faceRef} className="dial">
      <svg className="fill" viewBox={DIAL_VIEW_BOX} aria-hidden>
        <DialTicks />
      </svg>
      <div ref={counterRef} className="fill dial-counter" data-kind={kind}>
        <p className="text-label muted">No route</p>
        <p className="text-number-display">{quantity.value}</p>
        <p className="text-heading secondary">{quantity.unit || counterStrings[kind]}</p>
      </div>
    </div>
  );
}
