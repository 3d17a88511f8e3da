import type { ReactElement } from 'react';

import { map as mapStrings } from '@/locales/en/story.json';
import { computeCamera } from '@core/story/camera';
import type { Frame } from '@core/story/frame';
import type { StoryLayout } from '@core/story/layout';
import { buildRoutePaths, PATH_UNITS_PER_POINT } from '@core/story/routePaths';
import {
  DRAWN_STROKES,
  HIGHLIGHT_STROKE,
  UPCOMING_STROKES,
  type RouteStroke,
} from '@core/story/routeStyle';

import { setOpacity, useAnimatedRef } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';

interface StretchProps {
  layout: StoryLayout;
  strokes: RouteStroke[];
  getRange: (frame: Frame) => { startProgress: number; endProgress: number };
  getOpacity?: (frame: Frame) => number;
}

function Stretch({ layout, strokes, getRange, getOpacity }: StretchProps): ReactElement {
  const { keyframes } = usePlayer().story;
  const ref = useAnimatedRef<SVGGElement>((group, frame) => {
    const opacity = getOpacity?.(frame) ?? 1;
    setOpacity(group, opacity);
    if (opacity === 0) return;
    const { startProgress, endProgress } = getRange(frame);
    const camera = computeCamera(layout.cameraPath, frame.positionS);
    const paths = buildRoutePaths(keyframes, startProgress, endProgress, camera, layout.viewport);
    strokes.forEach(({ edgeKind }, index) => {
      const element = group.children[index];
      // Setting an unchanged path would still repaint it.
      if (element.getAttribute('d') !== paths[edgeKind]) element.setAttribute('d', paths[edgeKind]);
    });
  });
  return (
    <g ref={ref}>
      {strokes.map(({ color, width, opacity, dashes }, index) => (
        <path
          key={index}
          stroke={color}
          strokeWidth={width * PATH_UNITS_PER_POINT}
          strokeOpacity={opacity}
          strokeDasharray={dashes?.map((length) => length * PATH_UNITS_PER_POINT).join(' ')}
        />
      ))}
    </g>
  );
}

export function RouteLine({ layout }: { layout: StoryLayout }): ReactElement {
  const { story } = usePlayer();
  const { width, height } = layout.viewport;
  const highlightRange = story.highlights.find(({ stretch }) => stretch !== null)?.stretch;
  return (
    <svg
      className="fill route-line"
      viewBox={`0 0 ${width * PATH_UNITS_PER_POINT} ${height * PATH_UNITS_PER_POINT}`}
      role="img"
      aria-label={mapStrings.label}
      aria-hidden={story.origin === null}
    >
      <Stretch
        layout={layout}
        strokes={UPCOMING_STROKES}
        getRange={({ progress }) => ({ startProgress: progress, endProgress: 1 })}
      />
      <Stretch
        layout={layout}
        strokes={DRAWN_STROKES}
        getRange={({ progress }) => ({ startProgress: 0, endProgress: progress })}
      />
      {highlightRange && (
        <Stretch
          layout={layout}
          strokes={[HIGHLIGHT_STROKE]}
          getRange={() => highlightRange}
          getOpacity={(frame) => frame.summaryOpacity}
        />
      )}
    </svg>
  );
}
