import { useMemo, type ReactElement, type ReactNode } from 'react';

import { describeMapLayer } from '@core/map/describeMapLayer';
import { MAP_LABEL_STYLES } from '@core/map/labelStyles';
import type { MapView, StoryMap } from '@core/map/types';
import { computeCamera, type Camera } from '@core/story/camera';
import type { Frame } from '@core/story/frame';
import { computeLabelOpacity, layoutLabelLayers } from '@core/story/labelLayers';
import type { StoryLayout } from '@core/story/layout';
import {
  computeLayerTransform,
  computeRouteLayerOpacity,
  type LayerLayout,
} from '@core/story/mapLayers';

import { setOpacity, useAnimatedRef } from '../playback/hooks';
import { usePlayer } from '../playback/PlayerContext';
import { WEB_FONTS } from '../theme';

interface LayerViewProps {
  layout: StoryLayout;
  layer: LayerLayout;
  getOpacity: (frame: Frame, camera: Camera) => number;
  children: ReactNode;
}

/** The browser paints `children` once; the camera only transforms the result. */
function LayerView({ layout, layer, getOpacity, children }: LayerViewProps): ReactElement {
  const ref = useAnimatedRef((element, frame) => {
    const camera = computeCamera(layout.cameraPath, frame.positionS);
    const opacity = getOpacity(frame, camera);
    setOpacity(element, opacity);
    if (opacity === 0) return;
    const { translateX, translateY, scale } = computeLayerTransform(layer, camera);
    element.style.transform = `translate(${translateX}px, ${translateY}px) scale(${scale})`;
  });
  return (
    <div ref={ref} className="map-layer" style={{ width: layer.width, height: layer.height }}>
      {children}
    </div>
  );
}

interface MapDrawingProps {
  map: StoryMap;
  view: MapView;
  layer: LayerLayout;
}

function MapDrawing({ map, view, layer }: MapDrawingProps): ReactElement {
  const { viewBox, backgroundColor, paths } = describeMapLayer(map, view, layer);
  const { minX, minY, maxX, maxY } = view.bounds;
  const dataRect = {
    left: (minX - layer.bounds.minX) * layer.scale,
    top: (minY - layer.bounds.minY) * layer.scale,
    width: (maxX - minX) * layer.scale,
    height: (maxY - minY) * layer.scale,
  };
  return (
    <div className="fill map-drawing" style={{ backgroundColor }}>
      <svg className="fill" viewBox={viewBox}>
        {paths.map(({ id, attributes }) => (
          <path key={id} {...attributes} />
        ))}
      </svg>
      <div className="map-edge" style={dataRect} />
    </div>
  );
}

export function MapLayers({ layout, map }: { layout: StoryLayout; map: StoryMap }): ReactElement {
  const { story } = usePlayer();
  const { wideLayer, routeLayer, viewport } = layout;
  const labelLayers = useMemo(() => layoutLabelLayers(story, map, layout), [story, map, layout]);
  return (
    <div aria-hidden>
      {wideLayer && (
        <LayerView
          layout={layout}
          layer={wideLayer}
          getOpacity={({ phase }) => (phase === 'intro' ? 1 : 0)}
        >
          <MapDrawing map={map} view={map.wideView} layer={wideLayer} />
        </LayerView>
      )}
      <LayerView
        layout={layout}
        layer={routeLayer}
        getOpacity={(_, camera) => computeRouteLayerOpacity(routeLayer, camera, viewport)}
      >
        <MapDrawing map={map} view={map.routeView} layer={routeLayer} />
      </LayerView>
      {labelLayers.map((layer) => (
        <LayerView
          key={layer.shot}
          layout={layout}
          layer={layer}
          getOpacity={(frame, camera) =>
            computeLabelOpacity(layer, frame, camera, viewport.isMotionReduced)
          }
        >
          {layer.labels.map(({ text, kind, x, y, width }) => {
            const { fontFamily, lineHeight, ...textStyle } = MAP_LABEL_STYLES[kind];
            const box = { left: x, top: y, width, lineHeight: `${lineHeight}px` };
            return (
              <span
                key={text}
                className="map-label"
                style={{ ...textStyle, ...WEB_FONTS[fontFamily], ...box }}
              >
                {text}
              </span>
            );
          })}
        </LayerView>
      ))}
    </div>
  );
}
