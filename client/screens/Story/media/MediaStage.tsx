import type { ReactElement } from 'react';

import { useFrameField } from '@/features/story/useFrameState';
import type { Playback } from '@/features/story/usePlayback';
import type { StoryLayout } from '@core/story/layout';

import { SegmentView } from './SegmentView';
import type { CameraValue } from '../scene/useCamera';

interface MediaStageProps {
  playback: Playback;
  camera: CameraValue;
  layout: StoryLayout;
  onOpenMedia: (mediaIndex: number) => void;
}

/** Mounts the current or upcoming segment and the one after it, which preloads their pictures. */
export function MediaStage(props: MediaStageProps): ReactElement {
  const { playhead } = props.playback;
  const currentIndex = useFrameField(playhead, 'segmentIndex');
  const isInSegment = useFrameField(playhead, 'phase') === 'media';
  const indices = [currentIndex + 1, currentIndex].filter(
    (index) => index < playhead.story.segments.length,
  );
  return (
    <>
      {indices.map((index) => (
        <SegmentView
          key={index}
          {...props}
          segmentIndex={index}
          isActive={isInSegment && index === currentIndex}
        />
      ))}
    </>
  );
}
