import { createContext, type ReactElement, use } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AssetImage } from '@/features/photos/AssetImage';
import type { StoryMedia } from '@core/story/input';
import { colors } from '@core/theme/colors';

/** The ids of the assets that were deleted from the library. */
export const MissingMediaContext = createContext<ReadonlySet<string>>(new Set());

export function useIsMissing({ id }: StoryMedia): boolean {
  return use(MissingMediaContext).has(id);
}

interface StoryImageProps {
  media: StoryMedia;
  style?: StyleProp<ViewStyle>;
}

/** A photo, a clip's still, or the placeholder of a deleted one. */
export function StoryImage({ media, style }: StoryImageProps): ReactElement {
  return (
    <AssetImage assetId={media.id} isMissing={useIsMissing(media)} style={[styles.image, style]} />
  );
}

const styles = StyleSheet.create({ image: { backgroundColor: colors.surface } });
