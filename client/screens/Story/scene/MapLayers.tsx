import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';

import { MapLayer } from '@/features/maps/MapLayer';
import type { Playhead } from '@/features/story/usePlayback';
import type { LatLon } from '@core/geo/types';
import { MAP_LABEL_STYLES } from '@core/map/labelStyles';
import type { StoryMap } from '@core/map/types';
import { computeLabelOpacity, type LabelLayer, layoutLabelLayers } from '@core/story/labelLayers';
import type { StoryLayout } from '@core/story/layout';
import { computeRouteLayerOpacity } from '@core/story/mapLayers';
import { colors } from '@core/theme/colors';

import { LayerView } from './LayerView';
import type { CameraValue } from './useCamera';

interface LabelsProps {
  playhead: Playhead;
  camera: CameraValue;
  layer: LabelLayer;
  isMotionReduced: boolean;
}

function Labels({
  playhead: { frame },
  camera,
  layer,
  isMotionReduced,
}: LabelsProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: computeLabelOpacity(layer, frame.get(), camera.get(), isMotionReduced),
  }));
  return (
    <LayerView camera={camera} layer={layer} style={fadeStyle}>
      {layer.labels.map(({ text, kind, x, y, width }) => (
        <Text
          key={text}
          allowFontScaling={false}
          numberOfLines={1}
          style={[MAP_LABEL_STYLES[kind], styles.label, { left: x, top: y, width }]}
        >
          {text}
        </Text>
      ))}
    </LayerView>
  );
}

interface MapLayersProps {
  playhead: Playhead;
  camera: CameraValue;
  layout: StoryLayout;
  map: StoryMap;
  nearbyRoutes: LatLon[][];
}

/** The wide view, the route view and their labels. Playback only transforms and fades them. */
export const MapLayers = memo(function MapLayers(props: MapLayersProps): ReactElement {
  const { playhead, camera, layout, map, nearbyRoutes } = props;
  const { t } = useTranslation('story');
  const { wideLayer, routeLayer, viewport } = layout;
  const { story, frame } = playhead;
  const labelLayers = useMemo(() => layoutLabelLayers(story, map, layout), [story, map, layout]);

  const wideStyle = useAnimatedStyle(() => ({ opacity: frame.get().phase === 'intro' ? 1 : 0 }));
  const routeStyle = useAnimatedStyle(() => ({
    opacity: computeRouteLayerOpacity(routeLayer, camera.get(), viewport),
  }));

  return (
    <View accessible role="img" aria-label={t('map.label')} style={StyleSheet.absoluteFill}>
      {wideLayer && (
        <LayerView camera={camera} layer={wideLayer} style={wideStyle}>
          <MapLayer
            map={map}
            view={map.wideView}
            bounds={wideLayer.bounds}
            scale={wideLayer.scale}
            nearbyRoutes={nearbyRoutes}
          />
        </LayerView>
      )}
      <LayerView camera={camera} layer={routeLayer} style={routeStyle}>
        <MapLayer
          map={map}
          view={map.routeView}
          bounds={routeLayer.bounds}
          scale={routeLayer.scale}
          nearbyRoutes={nearbyRoutes}
        />
      </LayerView>
      {labelLayers.map((layer) => (
        <Labels
          key={layer.shot}
          playhead={playhead}
          camera={camera}
          layer={layer}
          isMotionReduced={viewport.isMotionReduced}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    textAlign: 'center',
    textShadowColor: colors.background,
    textShadowRadius: 3,
  },
});
