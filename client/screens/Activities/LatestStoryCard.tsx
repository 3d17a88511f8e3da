import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FadeInView } from '@/components/FadeInView';
import { PressableScale } from '@/components/PressableScale';
import { SportIcon } from '@/components/SportIcon';
import { PhotoCount } from '@/features/activities/PhotoCount';
import { useActivityDescription } from '@/features/activities/useActivityDescription';
import { AssetImage } from '@/features/photos/AssetImage';
import type { Activity } from '@core/activity/types';
import { joinQuantity } from '@core/format/formatter';
import { applyOpacity, colors } from '@core/theme/colors';
import { radii, sizes, spacing } from '@core/theme/metrics';

import { RouteArtwork } from './RouteArtwork';

export const LATEST_CARD_HEIGHT = 224;

const SCRIM_COLORS = [
  applyOpacity(colors.background, 0),
  applyOpacity(colors.background, 0.72),
  applyOpacity(colors.background, 0.92),
] as const;

interface LatestStoryCardProps {
  activity: Activity;
  onPress: (activityId: string) => void;
}

export function LatestStoryCard({ activity, onPress }: LatestStoryCardProps): ReactElement {
  const { t } = useTranslation('activities');
  const { title, day, distance, duration, preview, accessibilityLabel } =
    useActivityDescription(activity);

  return (
    <FadeInView>
      <PressableScale
        aria-label={`${t('latest')}, ${accessibilityLabel}`}
        onPress={() => onPress(activity.id)}
        style={styles.card}
      >
        {preview.coverAssetId === null ? (
          <RouteArtwork outlinePath={preview.outlinePath} sport={activity.sport} />
        ) : (
          <AssetImage
            assetId={preview.coverAssetId}
            contentFit="cover"
            style={StyleSheet.absoluteFill}
          />
        )}
        <LinearGradient colors={SCRIM_COLORS} locations={[0, 0.38, 1]} style={styles.caption}>
          <View style={styles.text}>
            <AppText variant="label">{`${t('latest')} · ${day}`}</AppText>
            <AppText variant="title" numberOfLines={2}>
              {title}
            </AppText>
            <View style={styles.numbers}>
              <SportIcon sport={activity.sport} />
              <AppText variant="caption">
                {activity.distanceM === null ? duration : `${joinQuantity(distance)} · ${duration}`}
              </AppText>
              <PhotoCount count={preview.photoCount} color={colors.text} />
            </View>
          </View>
          <View style={styles.playIcon}>
            <MaterialCommunityIcons name="play" size={30} color={colors.textInverse} aria-hidden />
          </View>
        </LinearGradient>
        <View style={styles.edge} />
      </PressableScale>
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: LATEST_CARD_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.background,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: 44,
  },
  text: { flex: 1 },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  playIcon: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  edge: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.surfaceEdge,
  },
});
