import type { ReactElement } from 'react';

import { computeScaleBar } from '@core/map/scaleBar';
import { computeCamera } from '@core/story/camera';
import type { StoryLayout } from '@core/story/layout';

import { useOpacityRef, usePlaybackState } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';

export function ScaleBar({ layout }: { layout: StoryLayout }): ReactElement {
  const { formatter } = usePlayer();
  const scale = usePlaybackState(
    ({ readoutFrame }) => computeCamera(layout.cameraPath, readoutFrame.positionS).scale,
  );
  const ref = useOpacityRef((frame) => frame.overlayOpacity * (1 - frame.summaryOpacity));
  const { width, text } = computeScaleBar(scale, formatter.units);
  const { y, height } = layout.viewport.stage;
  return (
    <div
      ref={ref}
      className="scale-bar text-footnote muted"
      style={{ top: y + height }}
      aria-hidden
    >
      <span style={{ width }} />
      {text}
    </div>
  );
}
