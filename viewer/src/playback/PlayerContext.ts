import { createContext, use } from 'react';

import type { Formatter } from '@core/format/formatter';
import type { Story } from '@core/story/types';

import type { PlaybackClock } from './PlaybackClock';
import type { MediaLoader } from '../share/MediaLoader';

export interface PlayerContextValue {
  story: Story;
  formatter: Formatter;
  clock: PlaybackClock;
  mediaLoader: MediaLoader;
  /** Pauses the story and shows one item of `story.media`, or all of them for null. */
  openGallery(mediaIndex: number | null): void;
}

export const PlayerContext = createContext<PlayerContextValue | null>(null);

export function usePlayer(): PlayerContextValue {
  const value = use(PlayerContext);
  if (value === null) throw new Error('usePlayer requires a PlayerContext provider');
  return value;
}
