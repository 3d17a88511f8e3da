import './Scene.css';

import type { ReactElement } from 'react';

import type { StoryMap } from '@core/map/types';
import type { StoryLayout } from '@core/story/layout';
import { computeMapDimming } from '@core/story/mediaAnimation';

import { Dial } from './Dial';
import { MapLayers } from './MapLayers';
import { Markers } from './Markers';
import { MediaSegments } from './MediaSegments';
import { RouteLine } from './RouteLine';
import { ScaleBar } from './ScaleBar';
import { useOpacityRef } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';

interface SceneProps {
  layout: StoryLayout;
  map: StoryMap | null;
}

/** Everything that the camera moves, bottom first, and the pictures above it. */
export function Scene({ layout, map }: SceneProps): ReactElement {
  const { story } = usePlayer();
  const dimmingRef = useOpacityRef((frame) => computeMapDimming(story, frame));
  return (
    <>
      <div className="fill scene">
        {map && <MapLayers layout={layout} map={map} />}
        {story.origin === null && <Dial layout={layout} />}
        <RouteLine layout={layout} />
        <Markers layout={layout} />
        {map && !map.hasStreetDetail && <ScaleBar layout={layout} />}
        <div ref={dimmingRef} className="fill scene-dimming" />
      </div>
      <MediaSegments layout={layout} />
    </>
  );
}
