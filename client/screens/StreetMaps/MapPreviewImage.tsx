import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeInView } from '@/components/FadeInView';
import { Skeleton } from '@/components/Skeleton';
import { MapLayer } from '@/features/maps/MapLayer';
import { useMapPreviewQuery } from '@/features/maps/queries';
import { getLongerSide } from '@core/map/rectangles';
import { mapColors } from '@core/theme/colors';
import { radii, spacing } from '@core/theme/metrics';

/** A decoration: the frame stays empty when the preview cannot be built. */
export function MapPreviewImage({ mapId }: { mapId: string }): ReactElement {
  const { data: preview, isPending } = useMapPreviewQuery(mapId);
  const [width, setWidth] = useState(0);
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {isPending && <Skeleton width="100%" height="100%" />}
      {preview && width > 0 && (
        <FadeInView testID="map-preview">
          <MapLayer
            map={preview}
            view={preview.view}
            bounds={preview.view.bounds}
            scale={width / getLongerSide(preview.view.bounds)}
          />
        </FadeInView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 2.8,
    justifyContent: 'center',
    margin: spacing.sm,
    marginBottom: 0,
    borderRadius: radii.md,
    overflow: 'hidden',
    backgroundColor: mapColors.land,
  },
});
