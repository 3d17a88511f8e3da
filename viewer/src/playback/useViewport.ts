import { useLayoutEffect, useState, type RefObject } from 'react';

import type { Viewport } from '@core/story/layout';
import type { Rect } from '@core/story/types';

function measureRect(element: Element): Rect {
  const { x, y, width, height } = element.getBoundingClientRect();
  return { x, y, width, height };
}

/** Follows the two areas that CSS leaves free for the route. Null before the first layout. */
export function useViewport(
  stageRef: RefObject<Element | null>,
  summaryStageRef: RefObject<Element | null>,
): Viewport | null {
  const [viewport, setViewport] = useState<Viewport | null>(null);
  useLayoutEffect(() => {
    const stage = stageRef.current;
    const summaryStage = summaryStageRef.current;
    if (!stage || !summaryStage) return;

    const motionQuery = matchMedia('(prefers-reduced-motion: reduce)');
    const updateViewport = (): void =>
      setViewport({
        width: window.innerWidth,
        height: window.innerHeight,
        pixelRatio: window.devicePixelRatio,
        stage: measureRect(stage),
        summaryStage: measureRect(summaryStage),
        isMotionReduced: motionQuery.matches,
      });
    const observer = new ResizeObserver(updateViewport);
    observer.observe(stage);
    observer.observe(summaryStage);
    motionQuery.addEventListener('change', updateViewport);
    return () => {
      observer.disconnect();
      motionQuery.removeEventListener('change', updateViewport);
    };
  }, [stageRef, summaryStageRef]);
  return viewport;
}
