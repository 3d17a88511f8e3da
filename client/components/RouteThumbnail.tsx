import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Sport } from '@core/activity/types';
import { colors } from '@core/theme/colors';
import { radii, sizes } from '@core/theme/metrics';

import { SportIcon } from './SportIcon';

/** The outline's 0..1000 box with a margin. */
const VIEW_BOX = '-170 -170 1340 1340';

interface RouteThumbnailProps {
  /** From `buildOutlinePath`. Null while it loads; when empty, the sport's icon is shown. */
  outlinePath: string | null;
  sport: Sport;
  color?: string;
}

export const RouteThumbnail = memo(function RouteThumbnail({
  outlinePath,
  sport,
  color,
}: RouteThumbnailProps): ReactElement {
  if (outlinePath === null) return <View testID="thumbnail-loading" style={styles.tile} />;
  return (
    <View aria-hidden style={styles.tile}>
      {outlinePath === '' ? (
        <SportIcon sport={sport} size={24} color={color ?? colors.textMuted} />
      ) : (
        <Svg width={sizes.thumbnail} height={sizes.thumbnail} viewBox={VIEW_BOX}>
          <Path
            d={outlinePath}
            fill="none"
            stroke={color ?? colors.accent}
            strokeWidth={44}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.background,
  },
});
