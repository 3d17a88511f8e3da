import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFrameField, useReadoutFrame } from '@/features/story/useFrameState';
import type { Playback } from '@/features/story/usePlayback';
import { useServices } from '@/platform/ServicesContext';

/** A playing clip is left alone while it is this close to the story's clock: a seek stutters. */
const MAX_DRIFT_S = 0.4;

function synchronizeClip(player: VideoPlayer, timeS: number, rate: number): void {
  const clipTimeS = player.duration > 0 ? timeS % player.duration : timeS;
  if (Math.abs(player.currentTime - clipTimeS) > MAX_DRIFT_S * rate) player.currentTime = clipTimeS;
}

function startClip(player: VideoPlayer, rate: number): void {
  player.playbackRate = rate;
  player.play();
}

/** Keeps the clip on the story's clock through pauses, scrubbing and changes of speed. */
function ClipClock({ player, playback }: { player: VideoPlayer; playback: Playback }): null {
  const { playhead, isPlaying, speed } = playback;
  const rate = isPlaying ? speed : 0;
  const frame = useReadoutFrame(playhead);
  // The readout lags the picture, so at first it can still be in the previous segment.
  const isCurrent = frame.segmentIndex === useFrameField(playhead, 'segmentIndex');
  const timeS = isCurrent ? frame.segmentTimeS : 0;
  useEffect(() => synchronizeClip(player, timeS, rate), [player, timeS, rate]);
  return null;
}

interface MutedClipProps {
  assetId: string;
  playback: Playback;
  isActive: boolean;
}

/** Covers the clip's still once it has a frame, so the still remains if the clip cannot load. */
export function MutedClip({ assetId, playback, isActive }: MutedClipProps): ReactElement {
  const { photos } = useServices();
  const [hasFrame, setHasFrame] = useState(false);
  const player = useVideoPlayer(photos.getVideoUri(assetId), (newPlayer) => {
    newPlayer.muted = true;
    newPlayer.loop = true;
    // The default on iOS stops the user's music.
    newPlayer.audioMixingMode = 'mixWithOthers';
  });

  const { isPlaying, speed } = playback;
  useEffect(() => {
    if (isActive && isPlaying) startClip(player, speed);
    else player.pause();
  }, [player, isActive, isPlaying, speed]);

  return (
    <>
      <VideoView
        player={player}
        nativeControls={false}
        playsInline
        contentFit="cover"
        // Android's default surface ignores opacity, transforms and rounded corners.
        surfaceType="textureView"
        onFirstFrameRender={() => setHasFrame(true)}
        style={[styles.video, !hasFrame && styles.hidden]}
      />
      {isActive && <ClipClock player={player} playback={playback} />}
    </>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%', pointerEvents: 'none' },
  hidden: { opacity: 0 },
});
