import { useEffect, useState } from 'react';
import { View } from 'react-native';

/** The part of expo-video's player that the app uses. */
export class MockVideoPlayer {
  audioMixingMode = 'doNotMix';
  currentTime = 0;
  duration = 6;
  loop = false;
  muted = false;
  playbackRate = 1;
  playing = false;
  status = 'readyToPlay';

  constructor(public source: string | null) {}

  async replaceAsync(source: string): Promise<void> {
    this.source = source;
  }

  play(): void {
    this.playing = true;
  }

  pause(): void {
    this.playing = false;
  }

  addListener(): { remove: () => void } {
    return { remove: () => {} };
  }
}

/** The players of the mounted components, oldest first. */
export const mountedPlayers = new Set<MockVideoPlayer>();

export function useVideoPlayer(source: string | null, setup?: (player: MockVideoPlayer) => void) {
  const [player] = useState(() => {
    const newPlayer = new MockVideoPlayer(source);
    setup?.(newPlayer);
    return newPlayer;
  });
  useEffect(() => {
    mountedPlayers.add(player);
    return () => void mountedPlayers.delete(player);
  }, [player]);
  return player;
}

export function VideoView() {
  return <View />;
}
