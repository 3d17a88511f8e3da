import type { ReactElement } from 'react';

import { media as mediaStrings } from '@/locales/en/story.json';

import { Icon } from '../components/Icon';
import { useClipSource } from '../components/useClipSource';
import { useAnimatedRef } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';

/** A seek interrupts decoding, so a playing clip may drift this far from the story's clock. */
const MAX_PLAYING_DRIFT_S = 0.6;
const MAX_PAUSED_DRIFT_S = 0.1;

interface MutedClipProps {
  mediaId: string;
  segmentIndex: number;
}

/** Plays in step with its segment. Until it can, the poster frame below it shows. */
export function MutedClip({ mediaId, segmentIndex }: MutedClipProps): ReactElement | null {
  const { clock } = usePlayer();
  const { resource, videoProps } = useClipSource(mediaId, 'background');

  const ref = useAnimatedRef<HTMLVideoElement>((video, frame) => {
    const isOnScreen = frame.phase === 'media' && frame.segmentIndex === segmentIndex;
    const { isPlaying, speed } = clock.state;
    const timeS = isOnScreen ? frame.segmentTimeS : 0;
    const shouldPlay = isOnScreen && isPlaying && !(timeS >= video.duration);
    const maxDriftS = shouldPlay ? MAX_PLAYING_DRIFT_S * speed : MAX_PAUSED_DRIFT_S;

    if (video.playbackRate !== speed) video.playbackRate = speed;
    if (
      !video.seeking &&
      Math.abs(video.currentTime - Math.min(timeS, video.duration)) > maxDriftS
    ) {
      video.currentTime = timeS;
    }
    if (shouldPlay && video.paused && !video.ended) video.play().catch(console.warn);
    if (!shouldPlay && !video.paused) video.pause();
  });

  if (resource.status === 'failed') return null;
  return (
    <>
      {videoProps && <video ref={ref} className="fill media-image" muted {...videoProps} />}
      <span className="clip-hint text-caption-strong">
        <Icon name="volume-2" size={14} />
        {mediaStrings.tapForSound}
      </span>
    </>
  );
}
