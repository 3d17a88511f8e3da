import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { StoryMap } from '@core/map/types';
import { layoutStory, type StoryLayout } from '@core/story/layout';
import type { Rect, Story } from '@core/story/types';
import { spacing } from '@core/theme/metrics';

import { getDashboardHeights, getEndCardHeights, type PlayerMetrics } from './usePlayerMetrics';

/** The row of the scale bar and the attribution, at the bottom of the map. */
export const LEGEND_HEIGHT = 24;

/** `extrasHeight` is that of the weather chip and the banner below the heading. */
export function useStoryLayout(
  story: Story,
  map: StoryMap | null,
  metrics: PlayerMetrics,
  extrasHeight: number,
): StoryLayout {
  const isMotionReduced = useReducedMotion();
  return useMemo(() => {
    const { width, height, pixelRatio, headingHeight, isShort } = metrics;
    const createRect = (top: number, bottom: number): Rect => ({
      x: 0,
      y: top,
      width,
      height: bottom - top,
    });
    const top = headingHeight + extrasHeight;
    // On a short screen, pictures and the closing view take the space of the chip and the banner.
    const expandedTop = isShort ? headingHeight + spacing.xs : top + spacing.xs;
    const bottom = height - getDashboardHeights(story, metrics).total;
    const legendHeight = map ? LEGEND_HEIGHT : 0;
    const endCardHeight = getEndCardHeights(story, metrics).total + spacing.sm;
    return layoutStory(story, map, {
      width,
      height,
      pixelRatio,
      isMotionReduced,
      stage: createRect(top, bottom - legendHeight),
      mediaStage: createRect(expandedTop, bottom),
      summaryStage: createRect(expandedTop, bottom - endCardHeight - legendHeight),
    });
  }, [story, map, metrics, extrasHeight, isMotionReduced]);
}
