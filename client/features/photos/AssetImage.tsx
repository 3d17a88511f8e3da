import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOnline } from '@/features/connectivity/useIsOnline';
import { useServices } from '@/platform/ServicesContext';

import { AssetPlaceholder, type PlaceholderReason } from './AssetPlaceholder';
import { useIsAssetInCloudQuery } from './queries';

interface AssetImageProps {
  assetId: string;
  contentFit?: ImageContentFit;
  /** Shows the placeholder at once, without an attempt to load the asset. */
  isMissing?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The outcome of loading `assetId`. It names the asset because lists recycle this component. */
interface LoadResult {
  assetId: string;
  wasOnline: boolean;
  isLoaded: boolean;
}

/** A photo or a clip's still, straight from the library: no copy is ever written to disk. */
export function AssetImage({
  assetId,
  contentFit = 'cover',
  isMissing = false,
  style,
}: AssetImageProps): ReactElement {
  const { photos } = useServices();
  const isOnline = useIsOnline();
  const { data: isInCloud } = useIsAssetInCloudQuery(assetId);
  const [lastResult, setLastResult] = useState<LoadResult | null>(null);
  const result = lastResult?.assetId === assetId ? lastResult : null;
  // A failure is forgotten when the connection changes, which mounts the image again.
  const hasFailed = result?.isLoaded === false && result.wasOnline === isOnline;

  function getPlaceholderReason(): PlaceholderReason | null {
    if (isMissing) return 'missing';
    if (result?.isLoaded) return null;
    if (isInCloud) return hasFailed || !isOnline ? 'offline' : 'downloading';
    return hasFailed && isInCloud === false ? 'missing' : null;
  }

  const reason = getPlaceholderReason();
  return (
    <View style={[styles.container, style]}>
      {reason !== null && <AssetPlaceholder reason={reason} />}
      {!isMissing && !hasFailed && (
        <Image
          accessibilityLabel=""
          source={{ uri: photos.getImageUri(assetId) }}
          recyclingKey={assetId}
          cachePolicy="memory"
          contentFit={contentFit}
          onLoad={() => setLastResult({ assetId, wasOnline: isOnline, isLoaded: true })}
          onError={() => setLastResult({ assetId, wasOnline: isOnline, isLoaded: false })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
