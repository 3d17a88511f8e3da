import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeInView } from '@/components/FadeInView';
import { loadStoryMap } from '@/features/maps/loadStoryMap';
import { MapLayer } from '@/features/maps/MapLayer';
import { useServices } from '@/platform/ServicesContext';
import { computeBounds } from '@core/geo/bounds';
import { computeCenter, createProjection } from '@core/geo/projection';
import type { Bounds, Size } from '@core/geo/types';
import { spacing } from '@core/theme/metrics';

import { ARTWORK_ROUTE } from './artworkRoute';
import { SelfDrawingRoute } from './SelfDrawingRoute';

const ROUTE_POINTS = ARTWORK_ROUTE.map(createProjection(computeCenter(ARTWORK_ROUTE)).project);
const ROUTE_BOUNDS = computeBounds(ROUTE_POINTS);

/** Centers the route below `topInset`. Returns points per meter and the visible area in meters. */
function fitRoute(size: Size, topInset: number): { scale: number; bounds: Bounds } {
  const freeHeight = size.height - topInset;
  const scale = Math.min(
    (size.width - 2 * spacing.xxl) / (ROUTE_BOUNDS.maxX - ROUTE_BOUNDS.minX),
    (freeHeight * 0.74) / (ROUTE_BOUNDS.maxY - ROUTE_BOUNDS.minY),
  );
  const minX = -size.width / 2 / scale;
  const minY = -(topInset + freeHeight * 0.46) / scale;
  return { scale, bounds: { minX, minY, maxX: -minX, maxY: minY + size.height / scale } };
}

/** Fills its parent. The route draws on the plain background until the map has loaded. */
export function WelcomeArtwork({ topInset }: { topInset: number }): ReactElement {
  const services = useServices();
  const [size, setSize] = useState<Size | null>(null);
  const { data: map } = useQuery({
    queryKey: ['welcomeMap'],
    queryFn: () => loadStoryMap(services, ARTWORK_ROUTE),
    gcTime: 0,
  });

  function renderLayers(measuredSize: Size): ReactElement {
    const { scale, bounds } = fitRoute(measuredSize, topInset);
    const points = ROUTE_POINTS.map(({ x, y }) => ({
      x: (x - bounds.minX) * scale,
      y: (y - bounds.minY) * scale,
    }));
    return (
      <>
        {map && (
          <FadeInView testID="welcome-map">
            <MapLayer map={map} view={map.routeView} bounds={bounds} scale={scale} />
          </FadeInView>
        )}
        <SelfDrawingRoute points={points} />
      </>
    );
  }

  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size !== null && size.height > topInset && renderLayers(size)}
    </View>
  );
}
