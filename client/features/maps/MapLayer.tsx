import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { describeMapLayer, type MapLayerOptions } from '@core/map/describeMapLayer';
import type { MapContext, MapView } from '@core/map/types';

interface MapLayerProps extends MapLayerOptions {
  map: MapContext;
  view: MapView;
}

/** Draws `bounds` of one view, opaque and without labels. Any prop change redraws the whole bitmap. */
export const MapLayer = memo(function MapLayer({
  map,
  view,
  ...options
}: MapLayerProps): ReactElement {
  const { viewBox, backgroundColor, paths } = describeMapLayer(map, view, options);
  const { bounds, scale } = options;
  const width = (bounds.maxX - bounds.minX) * scale;
  const height = (bounds.maxY - bounds.minY) * scale;
  return (
    <View aria-hidden style={{ width, height, backgroundColor }}>
      <Svg width={width} height={height} viewBox={viewBox} preserveAspectRatio="none">
        {paths.map(({ id, attributes }) => (
          <Path key={id} {...attributes} />
        ))}
      </Svg>
    </View>
  );
});
