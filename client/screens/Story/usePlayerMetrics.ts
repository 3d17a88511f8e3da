import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Size } from '@core/geo/types';
import type { Story } from '@core/story/types';
import { sizes, spacing } from '@core/theme/metrics';

/** Text over the map grows no further, or it would leave the story no room. */
export const MAX_FONT_SCALE = 1.3;

const MIN_REGULAR_HEIGHT = 700;
const MIN_REGULAR_WIDTH = 385;

/** The dimensions of the player's parts. They are computed, not measured, so the map draws once. */
export interface PlayerMetrics extends Size {
  pixelRatio: number;
  fontScale: number;
  isShort: boolean;
  isNarrow: boolean;
  gutter: number;
  topPadding: number;
  bottomPadding: number;
  /** From the top of the screen to below the title. */
  headingHeight: number;
  playButtonSize: number;
}

export interface DashboardHeights {
  counters: number;
  readouts: number;
  strip: number;
  scrubBar: number;
  /** From the top of the counters to the bottom of the screen. */
  total: number;
}

export interface EndCardHeights {
  /** The row above the gallery. Without a gallery, the highlights take its place. */
  highlights: number;
  lastRow: number;
  padding: number;
  total: number;
}

export function usePlayerMetrics(): PlayerMetrics {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const { scale: pixelRatio, fontScale: systemFontScale } = useWindowDimensions();
  return useMemo(() => {
    const isShort = height < MIN_REGULAR_HEIGHT;
    const isNarrow = width < MIN_REGULAR_WIDTH;
    const fontScale = Math.min(Math.max(systemFontScale, 1), MAX_FONT_SCALE);
    const topPadding = top + (isShort ? spacing.sm : spacing.md);
    return {
      width,
      height,
      pixelRatio,
      fontScale,
      isShort,
      isNarrow,
      gutter: isNarrow ? spacing.lg : 20,
      topPadding,
      bottomPadding: Math.max(bottom, isShort ? spacing.sm : spacing.xl),
      headingHeight: topPadding + sizes.touchTarget * fontScale,
      playButtonSize: isShort ? 48 : 56,
    };
  }, [width, height, top, bottom, pixelRatio, systemFontScale]);
}

export function getDashboardHeights(story: Story, metrics: PlayerMetrics): DashboardHeights {
  const { activity, origin, altitudesM, heartRatesBpm } = story;
  const { isShort, fontScale } = metrics;
  const hasSeries = altitudesM !== null || heartRatesBpm !== null;
  const hasReadouts = hasSeries || activity.ascentM !== null || activity.avgHrBpm !== null;
  const hasCounters = origin !== null || Boolean(activity.distanceM);
  const counters = hasCounters ? (isShort ? 52 : 64) * fontScale : 0;
  const readouts = hasReadouts ? (isShort ? 20 : 28) * fontScale : 0;
  const strip = hasSeries ? (isShort ? 28 : 46) : 0;
  const scrubBar = isShort ? 28 : 36;
  const total =
    counters + readouts + strip + scrubBar + metrics.playButtonSize + metrics.bottomPadding;
  return { counters, readouts, strip, scrubBar, total };
}

export function getEndCardHeights(
  story: Story,
  { isShort, fontScale }: PlayerMetrics,
): EndCardHeights {
  const padding = isShort ? spacing.sm : spacing.md;
  const hasHighlights = story.highlights.length > 0;
  const hasGallery = story.media.length > 0;
  const highlights = hasGallery && hasHighlights ? 38 * fontScale + padding : 0;
  const lastRow = Math.max(
    isShort || !hasGallery ? sizes.touchTarget : sizes.thumbnail,
    38 * fontScale,
  );
  return { highlights, lastRow, padding, total: highlights + lastRow + 2 * padding };
}
