import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { StoryMap } from '@core/map/types';
import { layoutStory, type StoryLayout } from '@core/story/layout';
import type { Rect, Story } from '@core/story/types';
import { sizes, spacing } from '@core/theme/metrics';

import { getDashboardHeights, getEndCardHeights, type PlayerMetrics } from './usePlayerMetrics';

/** The row of the scale bar and the attribution, at the bottom of the map. */
export const LEGEND_HEIGHT = 24;
const CHIP_ROW_HEIGHT = sizes.touchTarget;

/** `noticeHeight` is that of the banner below the weather chip, or 0. */
export function useStoryLayout(
  story: Story,
  map: StoryMap | null,
  metrics: PlayerMetrics,
  noticeHeight: number,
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
    const top = headingHeight + CHIP_ROW_HEIGHT + noticeHeight;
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
  }, [story, map, metrics, noticeHeight, isMotionReduced]);
}
